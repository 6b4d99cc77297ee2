import { countOf } from '@fourte/rules/basics/text';
import { prescribeLoad } from '@fourte/rules/loads/overload';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';

/** Returns `amountOf(step)`: how much of it she does next time, as "14 reps" or "40 sec". */
export function useAmountOf() {
  const profile = useTrainingProfile();
  const histories = useExerciseHistories();
  return (step) =>
    step.reps
      ? countOf(prescribeLoad(step, histories, profile).reps, 'rep')
      : `${step.lengthSec} sec`;
}
