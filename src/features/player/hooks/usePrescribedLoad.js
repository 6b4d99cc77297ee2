import { loadToLog, prescribeLoad } from '@fourte/rules/loads/overload';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';

/** Returns `prescribedLoadOf(step)`: the load to log for a step if she does as suggested. */
export function usePrescribedLoad() {
  const profile = useTrainingProfile();
  const histories = useExerciseHistories();
  return (step) => loadToLog(step, prescribeLoad(step, histories, profile));
}
