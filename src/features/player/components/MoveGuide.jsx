import { adaptStep } from '@fourte/rules/classes/fit';
import { SIDES } from '@fourte/rules/vocabulary';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, Text, View } from 'react-native';
import { LoadAdvice } from '@/features/workouts/components/LoadAdvice';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Card } from '@/shared/components/layout/Card';
import { OPTION_LABELS } from '@/shared/copy/training';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, spacing, text } from '@/shared/theme';
import { joinFacts, formatLoad } from '@/shared/utils/format';
import { useCurrentStep } from '../hooks/useCurrentStep';

/** Her load for this move, what comes next, and the other ways to do it. */
export function MoveGuide({ playback, steps, large, notedLoads, onNoteLoad }) {
  const { profile } = useProfile();
  const { step, nextStep, isResting } = useCurrentStep(playback, steps);
  const noted = notedLoads[step.move.id];
  const next =
    nextStep &&
    `${isResting ? 'Then' : 'Next'}: ${joinFacts(adaptStep(nextStep, profile).name, SIDES[nextStep.side])}`;
  return (
    <>
      {step.reps && (
        <Card style={styles.load}>
          <View style={arrange.fill}>
            <LoadAdvice large step={step} />
            {noted && (
              <Text style={styles.noted}>{`Noted: ${formatLoad(noted, profile.units)}`}</Text>
            )}
          </View>
          <RoundButton
            icon={Pencil}
            label="Note weight and reps"
            onPress={() => onNoteLoad(step)}
          />
        </Card>
      )}
      <View style={arrange.tight}>
        <View style={styles.options}>
          {adaptStep(step, profile).options.map(({ kind, name, cue }) => (
            <Text key={kind} style={large ? text.secondary : text.caption}>
              {joinFacts(`${OPTION_LABELS[kind]}: ${name}`, (large || !step.reps) && cue)}
            </Text>
          ))}
        </View>
        <Text style={large ? styles.next : text.subheading}>{next ?? 'Last move'}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  load: { ...arrange.row, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  next: {
    ...text.heading,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  noted: { ...text.label, color: colors.success },
});
