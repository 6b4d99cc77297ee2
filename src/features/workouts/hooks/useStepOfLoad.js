import { useMoves } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';

/** Returns `stepOf(load)`: a logged load in the shape of a class's step, which is what load advice works on. */
export function useStepOfLoad() {
  const { movesById } = useMoves();
  const { level } = useProfile().profile;
  return ({ exercise, kg, reps, targetReps }) => ({
    move: movesById.get(exercise) ?? {
      id: exercise,
      bodyParts: [],
      demands: [],
      equipment: kg === 0 ? [] : ['dumbbells'],
    },
    reps: { [level]: targetReps ?? reps },
  });
}
