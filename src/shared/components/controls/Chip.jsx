import { StyleSheet, Text } from 'react-native';
import { arrange, colors, sizes, spacing, surfaces, text } from '../../theme';
import { Icon } from '../display/Icon';
import { Tappable } from './Tappable';

const ICON_SIZE = 16;

/**
 * A pill. With `selected` it is a checkbox, or a radio by `role`; without, a small button.
 *
 * @param {string} [props.spokenLabel] - What a screen reader says, where `label` isn't enough.
 */
export function Chip({ label, spokenLabel, icon, trailingIcon, selected, style, ...rest }) {
  const color = selected ? colors.onColor : colors.text;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={spokenLabel}
      checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} size={ICON_SIZE} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
      {trailingIcon && <Icon icon={trailingIcon} size={ICON_SIZE} color={color} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaces.pill,
    ...arrange.row,
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { ...text.label, flexShrink: 1 },
});
