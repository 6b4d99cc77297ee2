import { onlineManager } from '@tanstack/react-query';
import { createListeners } from '@/lib/listeners';
import { newId } from '@/lib/newId';
import { ReadableError } from '@/lib/ReadableError';
import { openRecordStore } from '@/storage/recordStore';
import { findProduct, SANDBOX_PRODUCTS, termsAt } from './sandboxProducts';

function toStorePurchase({ productId, boughtAt, receipt, accountId }) {
  const { expiresAt } = termsAt(Date.now(), findProduct(productId), boughtAt);
  const active = expiresAt === null || Date.parse(expiresAt) > Date.now();
  return { productId, receipt, accountId, active, expiresAt };
}

/** A Billing that charges nothing. Like a store account, it belongs to the device, not to a member. */
export function createSandboxBilling() {
  const listeners = createListeners();
  let opening;
  const openStore = () => (opening ??= openRecordStore('sandbox-purchases'));

  async function oldestFirst() {
    const stored = await (await openStore()).readAll('values');
    return [...stored.values()].sort((a, b) => a.boughtAt - b.boughtAt);
  }

  const getEntitlement = async () => (await oldestFirst()).map(toStorePurchase).at(-1) ?? null;

  return {
    getProducts: async () => SANDBOX_PRODUCTS,
    getEntitlement,
    restore: getEntitlement,
    subscribe: listeners.subscribe,

    getUnfinished: async () =>
      (await oldestFirst()).filter(({ isFinished }) => !isFinished).map(toStorePurchase),

    async purchase(productId, { accountId }) {
      if (!onlineManager.isOnline()) {
        throw new ReadableError('The store can’t be reached. You weren’t charged.');
      }
      const boughtAt = Date.now();
      const receipt = `sandbox-${newId()}@${boughtAt}~${accountId}`;
      const purchase = { productId, boughtAt, receipt, accountId };
      await (await openStore()).update('values', [receipt], () => purchase);
      // As on Google Play, listeners hear of a purchase that the app made itself.
      listeners.notify();
      return toStorePurchase(purchase);
    },

    async finish({ receipt }) {
      await (
        await openStore()
      ).update('values', [receipt], (purchase) => ({ ...purchase, isFinished: true }));
    },
  };
}
