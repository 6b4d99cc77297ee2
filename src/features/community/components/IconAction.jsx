import { StyleSheet, Text } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/display/Icon';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';

/** A bare icon on a card, with an optional `count` beside it. Other props go to Tappable. */
export function IconAction({ icon, count, ...rest }) {
  const color = rest.checked ? colors.accent : colors.textSecondary;
  return (
    <Tappable style={styles.action} {...rest}>
      <Icon icon={icon} color={color} fill={rest.checked ? color : colors.clear} />
      {count !== undefined && <Text style={[text.label, { color }]}>{count}</Text>}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    ...arrange.row,
    justifyContent: 'center',
    minWidth: sizes.target,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
  },
});
