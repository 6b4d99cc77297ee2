import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@fourte/rules/photos';
import multer from 'multer';
import { invalid, Refusal } from '../../services/refusal.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;

const readForm = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 } }).any(),
);

const tooHeavy = () => new Refusal(413, 'too_large', PHOTO_REFUSALS.tooHeavy);
const noPhoto = () => invalid({ file: 'Attach one photo.' });

/** The bytes of the one file in a multipart form. */
export async function receivePhoto(request, response) {
  if (request.get('Content-Length') > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) throw tooHeavy();
  try {
    await readForm(request, response);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE' ? tooHeavy() : noPhoto();
  }
  const [file] = request.files ?? [];
  if (!file?.size) throw noPhoto();
  return file.buffer;
}
