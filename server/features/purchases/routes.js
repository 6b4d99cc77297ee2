import { purchaseSchema } from '@fourte/rules/schemas/purchase';
import { jsonBody } from '../../http/jsonBody.js';
import { Refusal, validate } from '../../services/refusal.js';

/**
 * `verifyReceipt({productId, receipt})` asks the store. It resolves to null for a bad receipt, or to
 * `{id, productId, source, expiresAt, trialEndsAt}`, where `id` stays the same across renewals.
 */
export const purchaseRoutes = ({ entitlements, verifyReceipt }) => ({
  'GET /entitlement': async ({ memberId }, response) => {
    response.json(await entitlements.read(memberId));
  },

  'POST /purchases': [
    jsonBody,
    async ({ memberId, body }, response) => {
      const claim = validate(purchaseSchema, body);
      if (!verifyReceipt) throw new Refusal(403, 'no_store', 'Plans can’t be bought here yet.');
      const purchase = await verifyReceipt(claim);
      if (!purchase) {
        throw new Refusal(402, 'receipt_refused', 'The store didn’t confirm this purchase.');
      }
      response.json(await entitlements.record(memberId, purchase));
    },
  ],
});
