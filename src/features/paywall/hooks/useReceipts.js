import { useQueryClient } from '@tanstack/react-query';
import { reportProblem } from '@/services/reportProblem';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { ENTITLEMENT_PATH } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';

const FINAL_REFUSALS = ['receipt_refused', 'purchase_taken'];

/** Carries the store's receipts to the server. `openPurchase` is one that she paid for and it hasn't ruled on. */
export function useReceipts() {
  const { api, billing } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const [openPurchase, setOpenPurchase] = useDeviceValue('openPurchase');

  async function send(purchase) {
    const { productId, receipt } = purchase;
    const close = () => setOpenPurchase((open) => (open?.receipt === receipt ? undefined : open));
    const entitlement = await api
      .onlyAs(memberId)
      .post('/purchases', { productId, receipt })
      .catch(async (error) => {
        if (FINAL_REFUSALS.includes(error.code)) await close();
        throw error;
      });
    await queryClient.cancelQueries({ queryKey: [ENTITLEMENT_PATH] });
    queryClient.setQueryData([ENTITLEMENT_PATH], entitlement);
    await close();
    // If this fails, the store lists the purchase as unfinished at the next launch.
    await billing.finish(purchase).catch(reportProblem);
    return entitlement;
  }

  /** Resolves to her entitlement. As a query, a purchase that two callers send at once goes only once. */
  const confirm = (purchase, { unlessSent = false } = {}) =>
    queryClient.fetchQuery({
      queryKey: ['store receipt', purchase],
      queryFn: () => send(purchase),
      staleTime: unlessSent ? 'static' : 0,
      networkMode: 'always',
      retry: false,
      meta: { keep: false },
    });

  return { openPurchase: openPurchase?.receipt ? openPurchase : null, setOpenPurchase, confirm };
}
