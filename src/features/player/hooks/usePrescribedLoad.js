import { prescribeLoad } from '@fourte/rules/loads/overload';
import { useProfile } from '@/shared/state/useProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';

/** Returns `prescribedLoadOf(step)`: the load to log for a step if she does as suggested. */
export function usePrescribedLoad() {
  const { profile } = useProfile();
  const histories = useExerciseHistories();
  return (step) => {
    const { practical, targetReps } = prescribeLoad(step, histories, profile);
    return { exercise: step.move.id, ...practical, targetReps };
  };
}
