import { StyleSheet, Text } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { arrange, colors, radius, sizes, spacing, text } from '@/shared/theme';

/** One destination of the tab bar or the side rail. `wide` sets its name beside the icon. */
export function NavItem({ name, icon: Icon, isCurrent, wide, style, onPress }) {
  const color = isCurrent ? colors.accent : colors.textSecondary;
  return (
    <Tappable
      role="tab"
      aria-selected={isCurrent}
      onPress={onPress}
      style={[wide ? styles.wide : styles.narrow, style]}
    >
      <Icon size={22} color={color} />
      <Text
        maxFontSizeMultiplier={1.3}
        style={[wide ? text.label : text.tab, styles.name, { color }]}
      >
        {name}
      </Text>
    </Tappable>
  );
}

const item = { minHeight: spacing.xxl, borderRadius: radius.md };

const styles = StyleSheet.create({
  narrow: { ...item, ...arrange.center, gap: spacing.xs, paddingVertical: spacing.sm },
  wide: { ...item, ...arrange.row, gap: sizes.rowGap, paddingHorizontal: spacing.md },
  name: { maxWidth: '100%', textAlign: 'center' },
});
