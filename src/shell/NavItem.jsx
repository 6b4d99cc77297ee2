import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/display/Icon';
import { CountBadge } from '@/shared/components/status/CountBadge';
import { arrange, colors, radius, sizes, spacing, text } from '@/shared/theme';

/** One destination of the tab bar or the side rail. `wide` sets its name beside the icon. */
export function NavItem({ name, icon, badge, isCurrent, wide, style, onPress }) {
  const color = isCurrent ? colors.accent : colors.textSecondary;
  const count = badge && (
    <CountBadge id={`${name}-badge`} badge={badge} style={wide ? styles.atEnd : styles.overIcon} />
  );
  return (
    <Tappable
      role="tab"
      label={name}
      accessibilityHint={badge?.meaning}
      aria-describedby={badge ? `${name}-badge` : undefined}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[wide ? styles.wide : styles.narrow, style]}
    >
      <View>
        <Icon icon={icon} size={22} color={color} />
        {!wide && count}
      </View>
      <Text
        maxFontSizeMultiplier={1.3}
        style={[wide ? text.label : text.tab, styles.name, { color }]}
      >
        {name}
      </Text>
      {wide && count}
    </Tappable>
  );
}

const item = { minHeight: spacing.xxl, borderRadius: radius.md };

const styles = StyleSheet.create({
  narrow: { ...item, ...arrange.center, gap: spacing.xs, paddingVertical: spacing.sm },
  wide: { ...item, ...arrange.row, gap: sizes.rowGap, paddingHorizontal: spacing.md },
  atEnd: { right: spacing.md },
  overIcon: { top: -spacing.sm, right: -10 },
  name: { maxWidth: '100%', textAlign: 'center' },
});
