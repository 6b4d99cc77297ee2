import { useFormFactor } from './useFormFactor';

export function useColumnCount(onDesktop = 3) {
  const { isPhone, isDesktop } = useFormFactor();
  if (isPhone) return 1;
  return isDesktop ? onDesktop : 2;
}
