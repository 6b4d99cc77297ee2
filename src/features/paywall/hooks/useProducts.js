import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/shared/state/useServices';

/** The store's products. They aren't kept on the device, because she must never be shown an old price. */
export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['store products'],
    queryFn: billing ? () => billing.getProducts() : skipToken,
    meta: { keep: false },
  });
}
