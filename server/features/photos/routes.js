import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@fourte/rules/community/photos';
import { avatarSchema } from '@fourte/rules/schemas/community';
import multer from 'multer';
import { jsonBody } from '../../http/jsonBody.js';
import { invalid, Refusal, validate } from '../../services/refusal.js';
import { readProfile } from '../profile/profiles.js';
import { removeAvatar, setAvatar } from './avatars.js';
import { encodePhoto } from './encodePhoto.js';
import { discardAbandonedPhotos, storePhoto } from './photos.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 };

// Uploads wait their turn on disk, so that many at once can't fill the memory.
const readForm = promisify(multer({ dest: tmpdir(), limits: LIMITS }).any());

const tooHeavy = () => new Refusal(413, 'too_large', PHOTO_REFUSALS.tooHeavy);
const noPhoto = () => invalid({ file: 'Attach one photo.' });

/** The one file of a multipart form, as `encodePhoto` makes it. The original isn't kept. */
async function receivePhoto(request, response) {
  if (request.get('Content-Length') > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) throw tooHeavy();
  await readForm(request, response).catch((error) => {
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooHeavy() : noPhoto();
  });
  const [file] = request.files ?? [];
  if (!file) throw noPhoto();
  return encodePhoto(file.path).finally(() => rm(file.path, { force: true }));
}

export function photoRoutes(context) {
  const uploads = context.rateLimits.shared('photo', { count: 120, seconds: 60 * 60 });

  return {
    'POST /media': async (request, response) => {
      await uploads.spend(request.memberId);
      const photo = await receivePhoto(request, response);
      await discardAbandonedPhotos(context);
      const key = await storePhoto(context, request.memberId, photo);
      response.status(201).json({ url: context.mediaLinks.urlOf(key) });
    },

    'PUT /profile/avatar': [
      jsonBody,
      async ({ memberId, body }, response) => {
        await setAvatar(context, memberId, validate(avatarSchema, body).photoUrl);
        response.json(await readProfile(context, memberId));
      },
    ],

    'DELETE /profile/avatar': async ({ memberId }, response) => {
      await removeAvatar(context, memberId);
      response.json(await readProfile(context, memberId));
    },
  };
}
