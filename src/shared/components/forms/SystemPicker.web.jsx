import { StyleSheet, unstable_createElement as createElement } from 'react-native';
import { spacing, surfaces, text } from '../../theme';

/** The browser's own field for a day ('YYYY-MM-DD') or a time ('HH:MM'). Until it is filled in, it gives null. */
export const SystemPicker = ({ mode, label, value, onChange, earliest, latest }) =>
  createElement('input', {
    type: mode,
    'aria-label': label,
    value: value ?? '',
    min: earliest,
    // Without a limit, the year takes six digits.
    max: latest ?? (mode === 'date' ? '9999-12-31' : undefined),
    onChange: ({ target }) => onChange(target.value || null),
    style: styles.input,
  });

const styles = StyleSheet.create({
  input: {
    ...surfaces.field,
    ...text.input,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    width: '100%',
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
  },
});
