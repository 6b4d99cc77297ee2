import { personalMove } from '@fourte/rules/classes/personalMove';
import { useMoves } from '@/shared/state/useCatalog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';

/** Returns `stepOf(load)`: a logged load in the shape of a class's step, which is what load advice works on. */
export function useStepOfLoad() {
  const { movesById } = useMoves();
  const profile = useTrainingProfile();

  // The load stays with the move that it was logged under, whatever she would do in its place today.
  function harderThan(move) {
    const personal = personalMove(move, { ...profile, energy: 'good', moveChoices: {} });
    return personal.change ? null : personal.harder;
  }

  return ({ exercise, name, kg, reps, seconds, targetReps, eased }) => {
    const move = movesById.get(exercise);
    return {
      move: move ?? { id: exercise, name, bodyParts: [], equipment: kg === 0 ? [] : ['dumbbells'] },
      harder: move && harderThan(move),
      isLighter: eased,
      seconds,
      reps: { [profile.level]: targetReps ?? reps },
    };
  };
}
