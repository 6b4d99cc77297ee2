import { useMoveName } from '@/shared/state/useCatalog';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';

/** Returns `nameOf(exercise)`: the name that she last logged it under, whatever has become of the move since. */
export function useExerciseName() {
  const histories = useExerciseHistories();
  const catalogNameOf = useMoveName();
  return (exercise) => histories.get(exercise)?.at(-1).name || catalogNameOf(exercise);
}
