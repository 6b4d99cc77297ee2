import { useQueryClient } from '@tanstack/react-query';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { ENTITLEMENT_PATH } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';

const FINAL_REFUSALS = ['receipt_refused', 'purchase_taken'];

/**
 * Carries the store's receipts to the server. `openPurchase` is the one under way, `{productId, receipt?}`.
 * It stays on the device until the server has ruled on it, so that nothing she paid for is lost.
 */
export function useReceipts() {
  const api = useServices().api.onlyAs(useMemberData().memberId);
  const queryClient = useQueryClient();
  const [openPurchase, setOpenPurchase] = useDeviceValue('openPurchase');

  async function confirm({ productId, receipt }) {
    try {
      const entitlement = await api.post('/purchases', { productId, receipt });
      await queryClient.cancelQueries({ queryKey: [ENTITLEMENT_PATH] });
      queryClient.setQueryData([ENTITLEMENT_PATH], entitlement);
      await setOpenPurchase(undefined);
      return entitlement;
    } catch (error) {
      if (FINAL_REFUSALS.includes(error.code)) await setOpenPurchase(undefined);
      throw error;
    }
  }

  return { openPurchase, setOpenPurchase, confirm };
}
