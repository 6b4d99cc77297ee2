import { onlineManager } from '@tanstack/react-query';
import { newId } from '@/lib/newId';
import { ReadableError } from '@/lib/ReadableError';
import { openRecordStore } from '@/storage/recordStore';
import { findProduct, renewalsBy, SANDBOX_PRODUCTS, termsOf } from './sandboxProducts';

const LAST_PURCHASE = 'lastPurchase';

/** A Billing that charges nothing. Like a store account, it belongs to the device, not to a member. */
export function createSandboxBilling() {
  let opening;
  const openStore = () => (opening ??= openRecordStore('fourte-sandbox-store'));

  async function getEntitlement() {
    const last = (await (await openStore()).readAll('values')).get(LAST_PURCHASE);
    if (!last) return null;
    const { id, productId, boughtAt } = last;
    const renewals = renewalsBy(Date.now(), findProduct(productId), boughtAt);
    const { expiresAt } = termsOf(findProduct(productId), boughtAt, renewals);
    return {
      productId,
      receipt: `sandbox-${id}@${boughtAt}+${renewals}`,
      active: expiresAt === null || Date.parse(expiresAt) > Date.now(),
      expiresAt,
    };
  }

  return {
    getProducts: async () => SANDBOX_PRODUCTS,
    getEntitlement,
    restore: getEntitlement,

    async purchase(productId) {
      if (!onlineManager.isOnline()) {
        throw new ReadableError('The store can’t be reached. You weren’t charged.');
      }
      const purchase = { id: newId(), productId, boughtAt: Date.now() };
      await (await openStore()).update('values', [LAST_PURCHASE], () => purchase);
      return getEntitlement();
    },
  };
}
