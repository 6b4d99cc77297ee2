import { digest } from '@fourte/server/services/secrets';
import { findProduct, termsAt } from './sandboxProducts.js';

const DETAILS = /@(?<boughtAt>\d{13})(?:~(?<accountId>[\da-f-]{36}))?$/;

/**
 * The store's own side of the sandbox. It accepts any receipt that starts with "sandbox-".
 * One that ends in "@<milliseconds>" was bought then, by the account after a further "~", and a subscription
 * renews with the clock. One with no date was bought when it was first seen, and doesn't renew.
 */
export function createSandboxStore(now) {
  const purchases = new Map();
  let beforeAnswering;

  function purchaseOf(receipt) {
    if (!purchases.has(receipt)) {
      const { boughtAt, accountId } = receipt.match(DETAILS)?.groups ?? {};
      purchases.set(receipt, {
        accountId,
        boughtAt: Number(boughtAt ?? now()),
        willRenew: Boolean(boughtAt),
        paysUntil: boughtAt ? Infinity : now(),
      });
    }
    return purchases.get(receipt);
  }

  const change = (receipt, changes) => Object.assign(purchaseOf(receipt), changes);

  return {
    async verifyReceipt({ productId, receipt }) {
      await beforeAnswering?.();
      const product = findProduct(productId);
      if (!product || !receipt.startsWith('sandbox-')) return null;
      const { accountId, boughtAt, paysUntil, willRenew, isRefunded } = purchaseOf(receipt);
      if (isRefunded) return null;
      return {
        id: digest(receipt),
        accountId,
        willRenew: willRenew && product.source === 'subscription',
        ...termsAt(Math.min(now(), paysUntil), product, boughtAt),
      };
    },

    cancel: (receipt) => change(receipt, { willRenew: false, paysUntil: now() }),
    refund: (receipt) => change(receipt, { isRefunded: true }),
    declineCard: (receipt) => change(receipt, { paysUntil: now() }),
    acceptCard: (receipt) => change(receipt, { paysUntil: Infinity }),

    /** Makes every answer wait for `work`, and fail if it does. Without `work`, answers come at once again. */
    answerAfter(work) {
      beforeAnswering = work;
    },
  };
}
