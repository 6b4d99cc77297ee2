import { useController } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { FieldError } from '@/shared/components/FieldError';
import { Tappable } from '@/shared/components/Tappable';
import { EFFORT_WORDS } from '@/shared/copy/training';
import { arrange, colors, spacing, surfaces, text } from '@/shared/theme';

const SCALE = Object.keys(EFFORT_WORDS).map(Number);

export function EffortPicker({ control }) {
  const { field, fieldState } = useController({ control, name: 'rpe' });
  return (
    <>
      <View role="radiogroup" aria-label="Effort" style={arrange.wrap}>
        {SCALE.map((rpe) => (
          <Tappable
            key={rpe}
            role="radio"
            label={`RPE ${rpe}`}
            checked={rpe === field.value}
            style={[styles.step, rpe === field.value && styles.chosen]}
            onPress={() => field.onChange(rpe)}
          >
            <Text style={[text.subheading, rpe === field.value && styles.chosenNumber]}>{rpe}</Text>
          </Tappable>
        ))}
      </View>
      <Text style={text.secondary}>
        {field.value
          ? `RPE ${field.value} · ${EFFORT_WORDS[field.value]}`
          : '1 is barely any effort, and 10 is all you had.'}
      </Text>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    ...surfaces.field,
    ...arrange.center,
    flexGrow: 1,
    flexBasis: '17%',
    minHeight: spacing.xxl,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  chosenNumber: { color: colors.onColor },
});
