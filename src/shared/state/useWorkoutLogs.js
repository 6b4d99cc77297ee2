import { historiesByExercise } from '@fourte/rules/loads/history';
import { byWhenDone } from '@fourte/rules/workouts/activity';
import { oncePer } from '@/lib/oncePer';
import { useAddedWeights } from './useAddedWeights';
import { useRecords } from './useRecords';

const oldestFirst = oncePer((logs) => [...logs].sort(byWhenDone));
const classIdsOf = oncePer((logs) => new Set(logs.map(({ classId }) => classId)));
export const historiesOf = oncePer(historiesByExercise);

const useLogs = () => oldestFirst(useRecords('workoutLog').items);

/** Her workout logs, oldest first. Saving one adds any new weight in it to her dumbbells. */
export function useWorkoutLogs() {
  const { items, save, remove } = useRecords('workoutLog');
  const { addWeightsOf } = useAddedWeights();

  async function saveLog(log) {
    const before = items.find(({ id }) => id === log.id);
    await save(log);
    await addWeightsOf(log, before);
  }

  return { logs: oldestFirst(items), save: saveLog, remove };
}

export const useDoneClassIds = () => classIdsOf(useLogs());

export const useExerciseHistories = () => historiesOf(useLogs());
