import { oldestFirst } from '@fourte/rules/progress/measurements';
import { useMemo } from 'react';
import { useRecords } from '@/shared/state/useRecords';

/** Her measurements, oldest first. */
export function useMeasurements() {
  const { items, remove } = useRecords('measurement');
  return { measurements: useMemo(() => oldestFirst(items), [items]), remove };
}
