import { FEELINGS } from '@fourte/rules/workouts/logAnswers';
import { useController } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { arrange, colors, sizes, spacing, surfaces, text } from '@/shared/theme';

/**
 * How one load in a form felt. It is optional, so a second tap takes the answer back.
 *
 * @param {string} [props.path] - Where the load is in the form, such as "loads.0.".
 * @param {string} props.name - The move's.
 */
export function FeelingPicker({ control, path = '', name }) {
  const { field } = useController({ control, name: `${path}felt` });
  return (
    <View role="radiogroup" aria-label={`How ${name} felt`} style={styles.feelings}>
      {Object.entries(FEELINGS).map(([felt, label]) => {
        const isChosen = felt === field.value;
        return (
          <Tappable
            key={felt}
            role="radio"
            checked={isChosen}
            style={[styles.feeling, isChosen && styles.chosen]}
            onPress={() => field.onChange(isChosen ? null : felt)}
          >
            <Text style={isChosen ? styles.chosenLabel : text.caption}>{label}</Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  feelings: { ...arrange.wrap, gap: spacing.xs },
  feeling: {
    ...surfaces.pill,
    ...arrange.center,
    flexGrow: 1,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  chosenLabel: { ...text.caption, color: colors.onColor },
});
