import { onlineManager } from '@tanstack/react-query';
import { newId } from '@/services/newId';
import { ReadableError } from '@/services/ReadableError';
import { openRecordStore } from '@/storage/recordStore';
import { SANDBOX_PRODUCTS, termsOf } from './sandboxProducts';

const LAST_PURCHASE = 'lastPurchase';

/** A Billing that charges nothing. Like a store account, it belongs to the device, not to a member. */
export function createSandboxBilling() {
  let opening;
  const openStore = () => (opening ??= openRecordStore('fourte-sandbox-store'));

  async function getEntitlement() {
    const last = (await (await openStore()).readAll('values')).get(LAST_PURCHASE);
    if (!last) return null;
    const isAhead = (time) => Date.parse(time) > Date.now();
    return {
      ...last,
      active: last.expiresAt === null || isAhead(last.expiresAt),
      inTrial: isAhead(last.trialEndsAt),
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
      const boughtAt = Date.now();
      const product = SANDBOX_PRODUCTS.find(({ id }) => id === productId);
      const purchase = { ...termsOf(product, boughtAt), receipt: `sandbox-${newId()}@${boughtAt}` };
      await (await openStore()).update('values', [LAST_PURCHASE], () => purchase);
      return getEntitlement();
    },
  };
}
