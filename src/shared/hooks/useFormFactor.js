import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../theme';

export function useFormFactor() {
  const { width, height } = useWindowDimensions();
  return {
    isPhone: width < breakpoints.tablet,
    isDesktop: width >= breakpoints.desktop,
    isUpright: height > width,
    isShort: height < breakpoints.short,
  };
}

export function useColumnCount(onDesktop = 3) {
  const { isPhone, isDesktop } = useFormFactor();
  if (isPhone) return 1;
  return isDesktop ? onDesktop : 2;
}
