import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { arrange, colors, radius, sizes, spacing, surfaces, text } from '../../theme';
import { Icon } from '../display/Icon';
import { Tappable } from './Tappable';

const LABEL_COLORS = {
  main: colors.onColor,
  secondary: colors.text,
  quiet: colors.accent,
  danger: colors.danger,
};

/**
 * A full-width button. A screen has one `main`.
 *
 * @param {'main'|'secondary'|'quiet'|'danger'} [props.variant]
 * @param {string} [props.color] - The main variant's fill, such as a training day's color.
 * @param {boolean} [props.busy] - Shows a spinner and ignores taps.
 */
export function Button({
  label,
  icon,
  variant = 'main',
  color = colors.accent,
  busy,
  disabled,
  onPress,
  style,
}) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'main' ? { backgroundColor: color } : styles[variant],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={labelColor} />}
      {!busy && icon && <Icon icon={icon} color={labelColor} />}
      <Text style={[styles.label, { color: labelColor }]}>{label}</Text>
    </Tappable>
  );
}

const outlined = { ...surfaces.field, borderRadius: radius.lg };

const styles = StyleSheet.create({
  button: {
    ...arrange.row,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  secondary: outlined,
  danger: outlined,
  quiet: { minHeight: sizes.target },
  label: { ...text.subheading, flexShrink: 1, textAlign: 'center' },
});
