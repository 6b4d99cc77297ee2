import { adaptStep } from '@fourte/rules/classes/fit';
import { roundsOf } from '@fourte/rules/classes/timeline';
import { SIDES } from '@fourte/rules/vocabulary';
import { StyleSheet, Text, View } from 'react-native';
import { useAmountOf } from '@/features/workouts/hooks/useAmountOf';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, sizes, text } from '@/shared/theme';
import { dotted } from '@/shared/utils/format';
import { useCurrentStep } from '../hooks/useCurrentStep';
import { Countdown } from './Countdown';

/** The move, her reps, its cue and its countdown. */
export function MoveHeadline({ playback, steps, color, large }) {
  const { profile } = useProfile();
  const { step, isResting } = useCurrentStep(playback, steps);
  const { name, cue, swapNote } = adaptStep(step, profile);
  const amountOf = useAmountOf();
  const rounds = roundsOf(steps.filter(({ section }) => section === step.section));
  const place = dotted(
    step.section,
    rounds > 1 && step.round && `Round ${step.round} of ${rounds}`,
  );
  return (
    <View style={arrange.tight}>
      <View style={styles.row}>
        <View aria-live="polite" style={arrange.fill}>
          <Text style={[text.eyebrow, isResting && styles.rest]}>
            {isResting ? 'Rest · up next' : place}
          </Text>
          <Text role="heading" aria-level={2} style={large ? text.display : text.figure}>
            {name}
          </Text>
          <Text style={text.heading}>{dotted(amountOf(step), SIDES[step.side])}</Text>
        </View>
        <Countdown
          playback={playback}
          steps={steps}
          color={isResting ? colors.textSecondary : color}
          large={large}
        />
      </View>
      <Text style={large ? text.lead : text.body}>{cue}</Text>
      {swapNote && <Text style={styles.swap}>{swapNote}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...arrange.row, gap: sizes.rowGap },
  rest: { color: colors.success },
  swap: { ...text.label, color: colors.warm },
});
