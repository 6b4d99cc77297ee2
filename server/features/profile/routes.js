import { profileChangeSchema } from '@fourte/rules/schemas/profile';
import { jsonBody } from '../../http/jsonBody.js';
import { validate } from '../../services/refusal.js';
import { changeProfile, readProfile } from './profiles.js';

export const profileRoutes = (context) => ({
  'GET /profile': async ({ memberId }, response) => {
    response.json(await readProfile(context, memberId));
  },

  'PATCH /profile': [
    jsonBody,
    async ({ memberId, body }, response) => {
      response.json(await changeProfile(context, memberId, validate(profileChangeSchema, body)));
    },
  ],
});
