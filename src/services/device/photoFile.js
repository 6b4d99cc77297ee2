import { PHOTO_SIDE } from '@fourte/rules/community/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A picked photo as a form's file. As a new JPEG it is small, never HEIC, and has no location. */
export async function photoFileOf({ uri }) {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const longSide = original.width > original.height ? 'width' : 'height';
  const fitted = await editor
    .resize({ [longSide]: Math.min(original[longSide], PHOTO_SIDE) })
    .renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  for (const held of [editor, original, fitted]) held.release();
  return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
