import { historiesByExercise } from '@fourte/rules/overload';
import { oncePer } from '../utils/oncePer';
import { useRecords } from './useRecords';

const byStart = (a, b) => (a.startedAt < b.startedAt ? -1 : Number(a.startedAt > b.startedAt));

const oldestFirst = oncePer((logs) => [...logs].sort(byStart));
const classIdsOf = oncePer((logs) => new Set(logs.map(({ classId }) => classId)));
const historiesOf = oncePer(historiesByExercise);

/** Her workout logs, oldest first. */
export function useWorkoutLogs() {
  const { items, save, remove } = useRecords('workoutLog');
  return { logs: oldestFirst(items), save, remove };
}

export const useDoneClassIds = () => classIdsOf(useWorkoutLogs().logs);

export const useExerciseHistories = () => historiesOf(useWorkoutLogs().logs);
