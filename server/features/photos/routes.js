import { avatarSchema } from '@fourte/rules/schemas/community';
import { jsonBody } from '../../http/jsonBody.js';
import { validate } from '../../services/refusal.js';
import { readProfile } from '../profile/profiles.js';
import { removeAvatar, setAvatar } from './avatars.js';
import { discardAbandonedPhotos, storePhoto } from './photos.js';
import { receivePhoto } from './receivePhoto.js';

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
