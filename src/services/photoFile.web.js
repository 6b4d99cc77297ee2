import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@fourte/rules/photos';
import { ReadableError } from './ReadableError';

export async function photoFileOf({ file }) {
  if (file.size > MAX_PHOTO_BYTES) throw new ReadableError(PHOTO_REFUSALS.tooHeavy);
  return file;
}
