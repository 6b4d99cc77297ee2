import { prescribeLoad } from '@fourte/rules/loads/overload';
import { StyleSheet, Text, View } from 'react-native';
import { useProfile } from '@/shared/state/useProfile';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';
import { colors, spacing, text } from '@/shared/theme';
import { formatLoad } from '@/shared/utils/format';

/**
 * The one instruction for a move, with last time's load beside it and the reason beneath.
 *
 * @param {boolean} [props.large] - Readable from the mat.
 * @param {boolean} [props.nextTime] - For a later day, which today's energy and equipment don't touch.
 */
export function LoadAdvice({ step, large, onlyWithHistory, nextTime }) {
  const today = useTrainingProfile();
  const { equipment } = useProfile().profile;
  const profile = nextTime ? { ...today, energy: 'good', equipment } : today;
  const { instruction, reason, last } = prescribeLoad(step, useExerciseHistories(), profile);
  if (onlyWithHistory && !last) return null;
  return (
    <View style={styles.advice}>
      <View style={styles.loads}>
        <Text style={[large ? text.figure : text.subheading, styles.instruction]}>
          {instruction}
        </Text>
        {last && <Text style={text.caption}>{`Last time ${formatLoad(last, profile.units)}`}</Text>}
      </View>
      <Text style={large ? text.secondary : text.caption}>{reason}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: 2 },
  loads: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  instruction: { color: colors.success },
});
