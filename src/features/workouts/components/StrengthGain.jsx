import { countOf } from '@fourte/rules/basics/text';
import { formatLoad } from '@fourte/rules/basics/units';
import { strengthGain } from '@fourte/rules/loads/bests';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, colors, sizes, text } from '@/shared/theme';
import { useExerciseName } from '../hooks/useExerciseName';

const LIFTS_SHOWN = 3;

function GainCard({ gain: { percent, weeks, count, lifts }, units }) {
  const nameOf = useExerciseName();
  return (
    <Card>
      <Text style={text.secondary}>
        <Text style={styles.percent}>{`${percent}% stronger`}</Text>
        {`\nthan ${weeks} weeks ago`}
      </Text>
      <View style={styles.lifts}>
        {lifts.slice(0, LIFTS_SHOWN).map(({ exercise, from, to }) => (
          <View key={exercise} style={styles.lift}>
            <Text style={text.label}>{nameOf(exercise)}</Text>
            <Text style={text.secondary}>
              {`From ${formatLoad(from, units)} to ${formatLoad(to, units)}`}
            </Text>
          </View>
        ))}
      </View>
      <Text style={text.caption}>
        {`Estimated from the weights and reps of ${countOf(count, 'move')} that you did then and now.`}
      </Text>
    </Card>
  );
}

/** How much stronger she is than eight weeks ago. Nothing, while there is no gain to tell of. */
export function StrengthGain() {
  const profile = useTrainingProfile();
  const histories = useExerciseHistories();
  const gain = useMemo(() => strengthGain(histories, profile), [histories, profile]);
  return gain && <GainCard gain={gain} units={profile.units} />;
}

const styles = StyleSheet.create({
  lifts: { ...arrange.wrap, alignItems: 'flex-start', gap: sizes.rowGap },
  lift: { flexGrow: 1, flexBasis: 190 },
  percent: { ...text.figure, color: colors.success },
});
