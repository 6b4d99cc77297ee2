import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { useRecords } from '@/shared/state/useRecords';

export function useSavedClasses() {
  const { items, save, remove } = useRecords('savedClass');
  return {
    savedIds: useMemo(() => new Set(items.map(({ classId }) => classId)), [items]),
    toggleSaved(classId) {
      // Two devices may each have saved it.
      const ids = items.filter((item) => item.classId === classId).map(({ id }) => id);
      return ids.length > 0 ? remove(...ids) : save({ id: newId(), classId });
    },
  };
}
