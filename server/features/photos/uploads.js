import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { DAY_MS } from '@fourte/rules/basics/days';
import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@fourte/rules/community/photos';
import multer from 'multer';
import { invalid, Refusal } from '../../services/refusal.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 };
const NAME_START = 'fourte-upload-';

// Uploads wait their turn on disk, so that many at once can't fill the memory.
const storage = multer.diskStorage({
  filename: (request, file, done) => done(null, NAME_START + randomUUID()),
});
const readForm = promisify(multer({ storage, limits: LIMITS }).any());

const tooHeavy = () => new Refusal(413, 'too_large', PHOTO_REFUSALS.tooHeavy);
const noPhoto = () => invalid({ file: 'Attach one photo.' });

/** Resolves to what `work(path)` makes of the one file in a multipart form. The file isn't kept. */
export async function withUpload(request, response, work) {
  if (request.get('Content-Length') > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) throw tooHeavy();
  await readForm(request, response).catch((error) => {
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooHeavy() : noPhoto();
  });
  const [file] = request.files ?? [];
  if (!file) throw noPhoto();
  return work(file.path).finally(() => rm(file.path, { force: true }));
}

function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

async function removeOldFiles(folder, isLeftOver) {
  const names = (await readdir(folder).catch(unlessMissing)) ?? [];
  for (const file of names.filter(isLeftOver).map((name) => path.join(folder, name))) {
    const details = await stat(file).catch(unlessMissing);
    if (details?.mtimeMs < Date.now() - DAY_MS) await rm(file, { force: true });
  }
}

/** Removes the originals and half-written photos that a process left when it was killed. */
export async function removeInterruptedUploads({ media }) {
  await removeOldFiles(tmpdir(), (name) => name.startsWith(NAME_START));
  await removeOldFiles(await media.locate('photos'), (name) => name.endsWith('.part'));
}
