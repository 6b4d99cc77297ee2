import { usesDumbbells } from '@fourte/rules/loads/overload';
import { loadSchema } from '@fourte/rules/schemas/workoutLog';
import { Text } from 'react-native';
import { LoadCounters } from '@/features/workouts/components/LoadCounters';
import { Button } from '@/shared/components/controls/Button';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProfile } from '@/shared/state/useProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';
import { text } from '@/shared/theme';
import { joinFacts, formatDay, formatLoad } from '@/shared/utils/format';
import { usePrescribedLoad } from '../hooks/usePrescribedLoad';

const RECENT_ENTRIES = 4;

export function NoteLoadSheet({ draft, step, onClose }) {
  const { move } = step;
  const { units } = useProfile().profile;
  const prescribedLoadOf = usePrescribedLoad();
  const recent = useExerciseHistories().get(move.id)?.slice(-RECENT_ENTRIES).reverse();
  const form = useSchemaForm({
    schema: loadSchema,
    defaultValues: draft.current().loads[move.id] ?? prescribedLoadOf(step),
    onSubmit(load) {
      draft.change({ loads: { ...draft.current().loads, [move.id]: load } });
      onClose();
    },
  });
  return (
    <Sheet
      title={move.name}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Note it" onPress={form.submit} />}
    >
      <Text style={text.secondary}>
        {usesDumbbells(move)
          ? 'The weight of one dumbbell, and your reps in a set.'
          : 'Your reps in a set.'}
      </Text>
      <LoadCounters control={form.control} move={move} name={move.name} />
      {recent && (
        <Section title="Lately">
          <Text style={text.secondary}>
            {recent
              .map((entry) =>
                joinFacts(formatDay(entry.day), formatLoad(entry, units), `RPE ${entry.rpe}`),
              )
              .join('\n')}
          </Text>
        </Section>
      )}
    </Sheet>
  );
}
