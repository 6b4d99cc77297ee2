import { purchaseSchema } from '@fourte/rules/schemas/purchase';
import { jsonBody } from '../../http/jsonBody.js';
import { validate } from '../../services/refusal.js';

export function purchaseRoutes({ entitlements, rateLimits }) {
  // Each receipt costs a call to the store, which has a quota of its own.
  const receiptsSent = rateLimits.shared('receipt', { count: 120, seconds: 60 * 60 });

  return {
    'GET /entitlement': async ({ memberId }, response) => {
      response.json(await entitlements.read(memberId));
    },

    'POST /purchases': [
      jsonBody,
      async ({ memberId, body }, response) => {
        const claim = validate(purchaseSchema, body);
        await receiptsSent.spend(memberId);
        response.json(await entitlements.redeem(memberId, claim));
      },
    ],
  };
}
