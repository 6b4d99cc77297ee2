import { useMemo } from 'react';
import { useRecords } from '@/shared/state/useRecords';

const isEarlier = (a, b) => (a.date === b.date ? a.updatedAt < b.updatedAt : a.date < b.date);

/** Her measurements, oldest first. */
export function useMeasurements() {
  const { items, remove } = useRecords('measurement');
  const measurements = useMemo(
    () => [...items].sort((a, b) => (isEarlier(a, b) ? -1 : 1)),
    [items],
  );
  return { measurements, remove };
}
