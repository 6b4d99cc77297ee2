import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme';
import { useFormFactor } from './useFormFactor';

/** Styles for a screen: `screen` keeps clear of the system's bars, and `column` centers its content. */
export function usePageFrame(width = 'reading') {
  const insets = useSafeAreaInsets();
  const { isPhone } = useFormFactor();
  const isAboveTabBar = useNavigationState(({ type }) => type === 'tab') && isPhone;
  return useMemo(
    () => ({
      screen: {
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: isAboveTabBar ? 0 : insets.bottom,
      },
      column: {
        width: '100%',
        maxWidth: sizes[width],
        alignSelf: 'center',
        paddingHorizontal: isPhone ? spacing.md : spacing.xl,
      },
    }),
    [insets, isAboveTabBar, isPhone, width],
  );
}
