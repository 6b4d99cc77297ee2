import { useQueryClient } from '@tanstack/react-query';
import { ReadableError } from '@/lib/ReadableError';
import { paywallCopy } from '@/shared/copy/paywall';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/state/useServices';
import { useReceipts } from './useReceipts';

/** Buying and restoring, one at a time. `isUnconfirmed` means that she paid and the server hasn't heard. */
export function useCheckout(onUnlocked) {
  const { billing } = useServices();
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

  async function buy(productId) {
    await setOpenPurchase({ productId });
    const purchase = await billing.purchase(productId);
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
    isUnconfirmed: Boolean(openPurchase?.receipt),
    buy: (productId) => run(() => buy(productId)),
    restore: () => run(restore),
    confirmAgain: () => run(() => openPurchase),
  };
}
