import { byWhenDone } from '@fourte/rules/workouts/activity';
import { oncePer } from '@/lib/oncePer';
import { useRecords } from './useRecords';

const oldestFirst = oncePer((logs) => [...logs].sort(byWhenDone));
const classIdsOf = oncePer((logs) => new Set(logs.map(({ classId }) => classId)));

/** Her workout logs, oldest first. `useSaveLog` saves one. */
export function useWorkoutLogs() {
  const { items, remove } = useRecords('workoutLog');
  return { logs: oldestFirst(items), remove };
}

export const useDoneClassIds = () => classIdsOf(useWorkoutLogs().logs);
