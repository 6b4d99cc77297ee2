import { avatarSchema } from '@fourte/rules/schemas/community';
import { jsonBody } from '../../http/jsonBody.js';
import { validate } from '../../services/refusal.js';
import { createTurnsByMember } from '../../services/turns.js';
import { requireUnsuspended } from '../community/members.js';
import { readProfile } from '../profile/profiles.js';
import { removeAvatar, setAvatar } from './avatars.js';
import { encodePhoto } from './encodePhoto.js';
import { discardSurplusUploads, storePhoto } from './photos.js';
import { withUpload } from './uploads.js';

export function photoRoutes(context) {
  const uploads = context.rateLimits.shared('photo', { count: 120, seconds: 60 * 60 });
  // Photos are encoded one at a time, so another member's waits for at most one of hers.
  const inHerTurn = createTurnsByMember({ atOnce: 1, mostInLine: 5 });

  return {
    'POST /media': async (request, response) => {
      const { memberId } = request;
      await requireUnsuspended(context, memberId);
      await uploads.spend(memberId);
      const photo = await withUpload(request, response, (file) =>
        inHerTurn(memberId, () => encodePhoto(file)),
      );
      const key = await storePhoto(context, memberId, photo);
      await discardSurplusUploads(context, memberId);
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
