import { historiesByExercise } from '@fourte/rules/loads/history';
import { byWhenDone } from '@fourte/rules/workouts/activity';
import { oncePer } from '@/lib/oncePer';
import { useRecords } from './useRecords';

const oldestFirst = oncePer((logs) => [...logs].sort(byWhenDone));
const classIdsOf = oncePer((logs) => new Set(logs.map(({ classId }) => classId)));
const historiesOf = oncePer(historiesByExercise);

/** Her workout logs, oldest first. */
export function useWorkoutLogs() {
  const { items, save, remove } = useRecords('workoutLog');
  return { logs: oldestFirst(items), save, remove };
}

export const useDoneClassIds = () => classIdsOf(useWorkoutLogs().logs);

export const useExerciseHistories = () => historiesOf(useWorkoutLogs().logs);
