import { StyleSheet, Text, TextInput, View } from 'react-native';
import { arrange, colors, inputColors, sizes, spacing, surfaces, text } from '../../theme';
import { FieldButton } from './FieldButton';
import { FieldError } from './FieldError';

/**
 * A labelled input with its error beneath. Other props go to TextInput.
 *
 * @param {boolean} [props.hideLabel] - Keeps the label for screen readers only.
 * @param {{icon: object, label: string, onPress: () => void}} [props.action] - A button inside its end.
 */
export function TextField({ label, hideLabel, error, action, style, ...input }) {
  return (
    <View style={[arrange.tight, style]}>
      {!hideLabel && <Text style={text.label}>{label}</Text>}
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...inputColors}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            action && styles.beforeButton,
            error && styles.invalid,
          ]}
          {...input}
        />
        {action && <FieldButton {...action} />}
      </View>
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
  beforeButton: { paddingRight: spacing.xxl },
  invalid: { borderColor: colors.danger },
});
