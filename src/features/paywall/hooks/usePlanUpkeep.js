import { MINUTE_MS } from '@fourte/rules/basics/days';
import { isUnreported } from '@fourte/rules/plans/purchases';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useServices } from '@/shared/state/useServices';
import { useReceipts } from './useReceipts';

const queryKey = [ENTITLEMENT_PATH];
const isOtherReply = (query) => query.queryKey[0] !== ENTITLEMENT_PATH;

/** Keeps the store, the server and the cached replies in step about her plan. */
export function usePlanUpkeep() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { openPurchase, confirm } = useReceipts();
  const { entitlement, entitled } = useEntitlement();
  const isDue = useServerNow(MINUTE_MS) > Date.parse(entitlement?.expiresAt) && entitled;

  const compareWithStore = useEffectEvent(async (checked) => {
    if (!billing || !checked) return;
    const purchase = openPurchase?.receipt ? openPurchase : await billing.getEntitlement();
    if (isUnreported(purchase, checked, openPurchase?.productId)) await confirm(purchase);
  });

  useEffect(() => {
    let last = queryClient.getQueryData(queryKey);
    compareWithStore(last).catch(reportProblem);
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type !== 'success' || isOtherReply(query)) return;
      // The answer to a receipt is put in the cache by hand; any other comes from a check.
      const answersReceipt = action.manual;
      const hasFlipped = last ? last.active !== query.state.data.active : answersReceipt;
      last = query.state.data;
      // Many replies hold more with a plan than without.
      if (hasFlipped) queryClient.invalidateQueries({ predicate: isOtherReply });
      if (!answersReceipt) compareWithStore(last).catch(reportProblem);
    });
  }, [queryClient]);

  useEffect(() => {
    if (isDue) queryClient.invalidateQueries({ queryKey });
  }, [isDue, queryClient]);
}
