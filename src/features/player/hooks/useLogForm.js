import { countedMoves } from '@fourte/rules/classes/timeline';
import { workoutLogSchema } from '@fourte/rules/schemas/workoutLog';
import { summarizeHeartRate } from '@fourte/rules/workouts/heartRate';
import { loadsToLog, minutesToLog, withEdits } from '@fourte/rules/workouts/workoutDraft';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { usePlannedLoad } from './usePlannedLoad';

/** The Log sheet's form, filled in from the draft. Every edit goes back to the draft, so closing it loses nothing. */
export function useLogForm(draft, steps) {
  const navigation = useNavigation();
  const { save } = useWorkoutLogs();
  const plannedLoadOf = usePlannedLoad();

  const [opened] = useState(draft.current);
  const [offered] = useState(() => {
    const planned = countedMoves(steps).map((step) => ({
      ...plannedLoadOf(step),
      startSec: step.startSec,
    }));
    return {
      ...opened,
      ...summarizeHeartRate(opened.heart),
      rpe: null,
      note: '',
      minutes: minutesToLog(opened),
      ...opened.answers,
      loads: loadsToLog(opened, planned),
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
