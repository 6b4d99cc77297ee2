import { productsOnOffer } from '@fourte/rules/plans/purchases';
import { useQueryClient } from '@tanstack/react-query';
import { ReadableError } from '@/lib/ReadableError';
import { paywallCopy } from '@/shared/copy/paywall';
import { useAction } from '@/shared/hooks/useAction';
import { ENTITLEMENT_PATH } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { useReceipts } from './useReceipts';

/** Buying and restoring, one at a time. `isUnconfirmed` means that she paid and the server hasn't heard. */
export function useCheckout({ isChangingPlan, onUnlocked }) {
  const { api, billing } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const { openPurchase, setOpenPurchase, confirm } = useReceipts();

  const { run, busy, failure } = useAction(async (obtainPurchase) => {
    const purchase = await obtainPurchase();
    if (!purchase) return;
    if (!(await confirm(purchase)).active) throw new ReadableError(paywallCopy.purchaseEnded);
    // `usePlanUpkeep` is now refreshing the screens beneath. Waiting for it returns her to unlocked ones.
    await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    onUnlocked();
  });

  /** She may have bought a plan on another device since this screen was drawn. */
  async function checkPlan() {
    const entitlement = await api.get(ENTITLEMENT_PATH).catch((cause) => {
      throw new ReadableError(paywallCopy.unreachable, { cause });
    });
    queryClient.setQueryData([ENTITLEMENT_PATH], entitlement);
    return entitlement;
  }

  async function buy(product) {
    const entitlement = await checkPlan();
    if (productsOnOffer([product], entitlement, isChangingPlan).length === 0) {
      throw new ReadableError(paywallCopy.alreadyHers);
    }
    const purchase = await billing.purchase(product.id, {
      accountId: memberId,
      replaces: product.source === 'subscription' ? entitlement.renewingProductId : null,
    });
    if (purchase) await setOpenPurchase(purchase);
    return purchase;
  }

  async function restore() {
    const purchase = await billing.restore();
    if (!purchase) throw new ReadableError(paywallCopy.nothingToRestore);
    return purchase;
  }

  return {
    busy,
    failure,
    isUnconfirmed: openPurchase !== null,
    buy: (product) => run(() => buy(product)),
    restore: () => run(restore),
    confirmAgain: () => run(() => openPurchase),
  };
}
