import { countedMoves } from '@fourte/rules/classes/timeline';
import { workoutLogSchema } from '@fourte/rules/schemas/workoutLog';
import { summarizeHeartRate } from '@fourte/rules/workouts/heartRate';
import { loadsToLog, minutesToLog, withEdits } from '@fourte/rules/workouts/workoutDraft';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LogFields } from '@/features/workouts/components/LogFields';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { usePrescribedLoad } from '../hooks/usePrescribedLoad';

let SlidingPanel;

/** Its animation libraries outweigh all the screens together, so they load while she trains. */
export async function preloadLogSheet() {
  ({ SlidingPanel } = await import('./SlidingPanel'));
}

/** The Log sheet's form, filled in from the draft. Every edit goes back to the draft, so closing it loses nothing. */
function useLogForm(draft, steps) {
  const navigation = useNavigation();
  const { save } = useWorkoutLogs();
  const prescribedLoadOf = usePrescribedLoad();

  const [opened] = useState(draft.current);
  const [offered] = useState(() => {
    const prescribed = countedMoves(steps).map((step) => ({
      ...prescribedLoadOf(step),
      startSec: step.startSec,
    }));
    return {
      ...opened,
      ...summarizeHeartRate(opened.heart),
      rpe: null,
      note: '',
      minutes: minutesToLog(opened),
      ...opened.answers,
      loads: loadsToLog(opened, prescribed),
    };
  });

  const form = useSchemaForm({
    schema: workoutLogSchema,
    defaultValues: offered,
    async onSubmit(log) {
      await save({ ...log, id: opened.id, note: log.note || null });
      navigation.replace('WorkoutRecap', { logId: opened.id });
      await draft.remove();
    },
  });

  const { watch } = form;
  useEffect(
    () => watch((edited) => draft.change(withEdits(opened, offered, edited))).unsubscribe,
    [watch, draft, opened, offered],
  );
  return form;
}

export function LogSheet({ draft, steps = [], onClose }) {
  const form = useLogForm(draft, steps);
  // Logging never waits for that download: without it, the sheet simply doesn't slide.
  const [Panel] = useState(() => SlidingPanel);
  return (
    <Sheet
      Panel={Panel}
      eyebrow={draft.current().title}
      title="How did it feel?"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save workout" />}
    >
      <LogFields withAdvice control={form.control} />
    </Sheet>
  );
}
