import { formatLoad } from '@fourte/rules/basics/units';
import { avoidedDemands, describeDemands } from '@fourte/rules/classes/demands';
import { historyOf } from '@fourte/rules/loads/history';
import { prescribeLoad } from '@fourte/rules/loads/overload';
import { StyleSheet, Text, View } from 'react-native';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { colors, spacing, text } from '@/shared/theme';
import { useStepOfLoad } from '../hooks/useStepOfLoad';

function Advice({ step, profile, large, onlyWithHistory, showsLast }) {
  const histories = useExerciseHistories();
  const { instruction, reason, last } = prescribeLoad(step, histories, profile);
  if (onlyWithHistory && !last) return null;
  // After an easier day, the advice builds on the workout before it.
  const isLatest = last === historyOf(step, histories).at(-1);
  const before = last && formatLoad(last, profile.units);
  const usual = before === instruction ? 'Your usual' : `Your usual is ${before}`;
  const beside = last && (isLatest ? showsLast && `Last time ${before}` : usual);
  return (
    <View style={styles.advice}>
      <View style={styles.loads}>
        <Text style={[large ? text.figure : text.subheading, styles.instruction]}>
          {instruction}
        </Text>
        {beside && <Text style={text.caption}>{beside}</Text>}
      </View>
      <Text style={large ? text.secondary : text.caption}>{reason}</Text>
    </View>
  );
}

/**
 * Today's one instruction for a step, with last time's load beside it and the reason beneath.
 *
 * @param {boolean} [props.large] - Readable from the mat.
 */
export function LoadAdvice(props) {
  return <Advice showsLast profile={useTrainingProfile()} {...props} />;
}

/** The same for the next time that she does a logged `exercise`. `profile` is from `useNextWorkoutProfile`. */
export function NextTimeAdvice({ exercise, seconds, profile, large }) {
  const history = historyOf({ move: { id: exercise }, seconds }, useExerciseHistories());
  // A lighter class's target isn't the one that she will meet next.
  const usual = history.filter(({ eased }) => !eased).at(-1) ?? history.at(-1);
  const step = useStepOfLoad()({ ...usual, exercise, eased: false });
  const avoided = avoidedDemands(profile).filter((demand) => step.move.demands?.includes(demand));
  if (avoided.length > 0) {
    return (
      <Text style={text.secondary}>
        {`While you avoid ${describeDemands(avoided, 'and')}, classes give you another move instead.`}
      </Text>
    );
  }
  return <Advice large={large} step={step} profile={profile} />;
}

const styles = StyleSheet.create({
  advice: { gap: 2 },
  loads: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  instruction: { color: colors.success },
});
