import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@fourte/rules/community/photos';
import multer from 'multer';
import { invalid, Refusal } from '../../services/refusal.js';
import { encodePhoto } from './encodePhoto.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 };

// Uploads wait their turn on disk, so that many at once can't fill the memory.
const readForm = promisify(multer({ dest: tmpdir(), limits: LIMITS }).any());

const tooHeavy = () => new Refusal(413, 'too_large', PHOTO_REFUSALS.tooHeavy);
const noPhoto = () => invalid({ file: 'Attach one photo.' });

/** The one file of a multipart form, as `encodePhoto` makes it. The original isn't kept. */
export async function receivePhoto(request, response) {
  if (request.get('Content-Length') > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) throw tooHeavy();
  await readForm(request, response).catch((error) => {
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooHeavy() : noPhoto();
  });
  const [file] = request.files ?? [];
  if (!file) throw noPhoto();
  return encodePhoto(file.path).finally(() => rm(file.path, { force: true }));
}
