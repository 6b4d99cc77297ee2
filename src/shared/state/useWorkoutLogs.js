import { useMemo } from 'react';
import { useRecords } from './useRecords';

const byStart = (a, b) => (a.startedAt < b.startedAt ? -1 : Number(a.startedAt > b.startedAt));

/** Her workout logs, oldest first. */
export function useWorkoutLogs() {
  const { items, save, remove } = useRecords('workoutLog');
  return { logs: useMemo(() => [...items].sort(byStart), [items]), save, remove };
}
