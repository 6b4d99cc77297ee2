import { MAX_PHOTO_BYTES, PHOTO_REFUSALS, PHOTO_SIDE } from '@fourte/rules/community/photos';
import { ReadableError } from '@/lib/ReadableError';

/** A picked photo as a form's file. One that is too heavy to upload, as a phone's full frame can be, is scaled down first. */
export async function photoFileOf({ file }) {
  if (file.size <= MAX_PHOTO_BYTES) return file;
  const original = await createImageBitmap(file).catch((cause) => {
    throw new ReadableError(PHOTO_REFUSALS.tooHeavy, { cause });
  });
  const scale = Math.min(1, PHOTO_SIDE / Math.max(original.width, original.height));
  const [width, height] = [original.width, original.height].map((side) => Math.ceil(side * scale));
  const canvas = new OffscreenCanvas(width, height);
  const painter = canvas.getContext('2d');
  Object.assign(painter, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  painter.fillRect(0, 0, width, height);
  painter.drawImage(original, 0, 0, width, height);
  original.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
