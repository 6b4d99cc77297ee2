import { MINUTE_MS } from '@fourte/rules/basics/days';
import { mayBeHers } from '@fourte/rules/plans/purchases';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { useReceipts } from './useReceipts';

const queryKey = [ENTITLEMENT_PATH];
const isOtherReply = (query) => query.queryKey[0] !== ENTITLEMENT_PATH;

/** Keeps the store, the server and the cached replies in step about her plan. */
export function usePlanUpkeep() {
  const { billing } = useServices();
  const { memberId } = useMemberData();
  const queryClient = useQueryClient();
  const { openPurchase, confirm } = useReceipts();
  const { entitlement, entitled } = useEntitlement();
  const isDue = useServerNow(MINUTE_MS) > Date.parse(entitlement?.expiresAt) && entitled;

  const reportPurchases = useEffectEvent(async (options) => {
    if (!billing) return;
    const inStore = [...(await billing.getUnfinished()), await billing.getEntitlement()];
    const hers = [openPurchase, ...inStore].filter((purchase) => mayBeHers(purchase, memberId));
    await Promise.all(hers.map((purchase) => confirm(purchase, options)));
  });

  useEffect(() => billing?.subscribe(() => reportPurchases().catch(reportProblem)), [billing]);

  useEffect(() => {
    const reportUnsent = () => reportPurchases({ unlessSent: true }).catch(reportProblem);
    let last = queryClient.getQueryData(queryKey);
    reportUnsent();
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type !== 'success' || isOtherReply(query)) return;
      // Checkout puts its answers in the cache by hand; any other comes from a routine check.
      const isFromCheckout = action.manual;
      const hasFlipped = last ? last.active !== query.state.data.active : isFromCheckout;
      last = query.state.data;
      // Many replies hold more with a plan than without.
      if (hasFlipped) queryClient.invalidateQueries({ predicate: isOtherReply });
      if (!isFromCheckout) reportUnsent();
    });
  }, [queryClient]);

  useEffect(() => {
    if (isDue) queryClient.invalidateQueries({ queryKey });
  }, [isDue, queryClient]);
}
