import { MINUTE_MS } from '@fourte/rules/basics/days';
import { isEntitled } from '@fourte/rules/plans/entitlement';
import { useServerNow } from '../hooks/useServerNow';
import { useApiQuery } from './useApiQuery';

export const ENTITLEMENT_PATH = '/entitlement';

/** Her last known entitlement, undefined until the first check, and whether it unlocks premium content now. */
export function useEntitlement() {
  const { data: entitlement } = useApiQuery(ENTITLEMENT_PATH);
  return {
    entitlement,
    entitled: isEntitled(entitlement, useServerNow(MINUTE_MS)),
    hasLapsed: Boolean(entitlement?.productId) && !entitlement.active,
  };
}
