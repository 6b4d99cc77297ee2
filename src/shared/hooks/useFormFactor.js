import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../theme';

export function useFormFactor() {
  const { width, height } = useWindowDimensions();
  return {
    isPhone: width < breakpoints.tablet,
    isDesktop: width >= breakpoints.desktop,
    isShort: height < breakpoints.short,
  };
}
