import { useFormFactor } from '@/shared/hooks/useFormFactor';

export function useCardColumns() {
  const { isPhone, isDesktop } = useFormFactor();
  if (isPhone) return 1;
  return isDesktop ? 3 : 2;
}
