import { formatLoad } from '@fourte/rules/basics/units';
import { usesDumbbells } from '@fourte/rules/loads/dumbbells';
import { loadSchema } from '@fourte/rules/schemas/workoutLog';
import { withSet } from '@fourte/rules/workouts/sets';
import { Text } from 'react-native';
import { LoadCounters } from '@/features/workouts/components/LoadCounters';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { Section } from '@/shared/components/layout/Section';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';

const RECENT_ENTRIES = 4;

export function EditSetSheet({ player: { draft, closeSheet }, step, set: { load, advice } }) {
  const move = step.options.find((option) => option.move.id === load.exercise)?.move ?? step.move;
  const { units } = useProfile().profile;
  const recent = useExerciseHistories().get(move.id)?.slice(-RECENT_ENTRIES).reverse();
  const form = useSchemaForm({
    schema: loadSchema,
    defaultValues: load,
    onSubmit(corrected) {
      // Only what she said of this very set is its answer.
      const noted = draft.current().sets[step.startSec];
      const felt = noted?.exercise === move.id ? noted.felt : null;
      draft.change(withSet(draft.current(), step, { ...corrected, felt }));
      closeSheet();
    },
  });
  const describeEntry = (entry) =>
    joinFacts(
      formatDay(entry.day),
      formatLoad(entry, units),
      entry.effort && `Effort ${entry.effort}/10`,
    );

  return (
    <FormSheet form={form} title={move.name} onClose={closeSheet} submitLabel="Save set">
      <Text style={text.secondary}>
        {usesDumbbells(move)
          ? `The weight of one dumbbell${load.seconds ? '' : ', and your reps'}.`
          : 'Your reps.'}
      </Text>
      <LoadCounters control={form.control} move={move} name={move.name} />
      {Boolean(advice?.reason) && <Text style={text.caption}>{advice.reason}</Text>}
      {recent && (
        <Section title="Lately">
          <Text style={text.secondary}>{recent.map(describeEntry).join('\n')}</Text>
        </Section>
      )}
    </FormSheet>
  );
}
