import { byWhenDone } from '@fourte/rules/workouts/activity';
import { useDeferredValue } from 'react';
import { oncePer } from '@/lib/oncePer';
import { useRecords } from './useRecords';

const oldestFirst = oncePer((logs) => [...logs].sort(byWhenDone));
const classIdsOf = oncePer((logs) => new Set(logs.map(({ classId }) => classId)));

/** Her workout logs, oldest first. `useSaveLog` saves one. */
export function useWorkoutLogs() {
  const { items, remove } = useRecords('workoutLog');
  return { logs: oldestFirst(items), remove };
}

/** It follows a new log a moment late, so that saving one doesn't wait for lists of classes to redraw. */
export const useDoneClassIds = () => classIdsOf(useDeferredValue(useWorkoutLogs().logs));
