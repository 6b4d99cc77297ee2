import { countOf } from '@fourte/rules/basics/text';
import { adaptStep } from '@fourte/rules/classes/fit';
import { distinctMoves, roundsOf, sectionsOf } from '@fourte/rules/classes/timeline';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { LoadAdvice } from '@/features/workouts/components/LoadAdvice';
import { useAmountOf } from '@/features/workouts/hooks/useAmountOf';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';

/** A move as she will do it. One that is counted in reps opens its history. */
function MoveRow({ step, number, color }) {
  const navigation = useNavigation();
  const { profile } = useProfile();
  const { name, cue, swapNote } = adaptStep(step, profile);
  const amountOf = useAmountOf();
  const amount = amountOf(step);
  return (
    <Card
      style={styles.row}
      onPress={
        step.reps
          ? () => navigation.navigate('ExerciseProgress', { moveId: step.move.id })
          : undefined
      }
    >
      <Disc number={number} size={spacing.xl} color={step.reps ? color : undefined} />
      <View style={styles.words}>
        <Text style={text.subheading}>{name}</Text>
        <Text style={text.secondary}>
          {joinFacts(step.side ? `${amount} a side` : amount, cue)}
        </Text>
        {swapNote && <Text style={styles.swap}>{swapNote}</Text>}
        {step.reps && <LoadAdvice step={step} />}
      </View>
      {step.reps && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
    </Card>
  );
}

export function ClassSections({ lesson, color }) {
  return sectionsOf(lesson).map(({ name, steps, startSec, lengthSec }) => (
    <Section
      key={startSec}
      title={joinFacts(
        name,
        roundsOf(steps) > 1 && countOf(roundsOf(steps), 'round'),
        `${Math.max(1, Math.round(lengthSec / 60))} min`,
      )}
    >
      {distinctMoves(steps).map((step, index) => (
        <MoveRow key={step.startSec} step={step} number={index + 1} color={color} />
      ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: sizes.rowGap },
  words: { ...arrange.fill, ...arrange.tight },
  swap: { ...text.captionStrong, color: colors.warm },
});
