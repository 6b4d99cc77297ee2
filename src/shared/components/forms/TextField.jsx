import { StyleSheet, Text, TextInput, View } from 'react-native';
import { arrange, colors, inputColors, sizes, spacing, surfaces, text } from '../../theme';
import { FieldError } from './FieldError';

/**
 * A labelled input with its error beneath. Other props go to TextInput.
 *
 * @param {boolean} [props.hideLabel] - Keeps the label for screen readers only.
 */
export function TextField({ label, hideLabel, error, style, ...input }) {
  return (
    <View style={[arrange.tight, style]}>
      {!hideLabel && <Text style={text.label}>{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...inputColors}
        style={[styles.input, input.multiline && styles.multiline, error && styles.invalid]}
        {...input}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...surfaces.field,
    ...text.input,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  multiline: { minHeight: 2 * sizes.target, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
