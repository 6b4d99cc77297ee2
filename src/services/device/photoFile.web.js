import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@fourte/rules/community/photos';
import { ReadableError } from '@/lib/ReadableError';

export async function photoFileOf({ file }) {
  if (file.size > MAX_PHOTO_BYTES) throw new ReadableError(PHOTO_REFUSALS.tooHeavy);
  return file;
}
