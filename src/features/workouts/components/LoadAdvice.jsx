import { countOf } from '@fourte/rules/basics/text';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { prescribeLoad, usesDumbbells } from '@fourte/rules/loads/overload';
import { StyleSheet, Text, View } from 'react-native';
import { useProfile } from '@/shared/state/useProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';
import { colors, text } from '@/shared/theme';
import { formatLoad } from '@/shared/utils/format';

/**
 * A move's suggested load, why, and what that means with the weights that she owns.
 *
 * @param {boolean} [props.large] - Readable from the mat.
 */
export function LoadAdvice({ step, large, onlyWithHistory }) {
  const { profile } = useProfile();
  const { last, suggestion, practical, targetReps } = prescribeLoad(
    step,
    useExerciseHistories(),
    profile,
  );
  const { format } = WEIGHT_UNITS[profile.units];

  if (!suggestion) {
    const hint = usesDumbbells(step.move)
      ? `First time: start ${practical.kg > 0 ? `at ${format(practical.kg)}` : 'light'}, with a few reps to spare.`
      : large && 'First time: do the reps that you can.';
    return hint && !onlyWithHistory ? <Text style={text.caption}>{hint}</Text> : null;
  }

  const reps = countOf(practical.reps, 'rep');
  const figure = suggestion.kg > 0 ? format(suggestion.kg) : reps;
  const needsSecondLine =
    practical.kg > 0 && (practical.kg !== suggestion.kg || practical.reps !== targetReps);
  return (
    <View style={styles.advice}>
      <Text style={styles.suggested}>
        Suggested: <Text style={large && text.figure}>{figure}</Text>
      </Text>
      {needsSecondLine && (
        <Text
          style={large ? text.label : text.captionStrong}
        >{`With your weights: ${format(practical.kg)}, ${reps}`}</Text>
      )}
      <Text
        style={text.caption}
      >{`Last time ${formatLoad(last, profile.units)}. ${suggestion.reason}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: 2 },
  suggested: { ...text.label, lineHeight: undefined, color: colors.success },
});
