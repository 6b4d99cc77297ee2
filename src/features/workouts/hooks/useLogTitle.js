import { useClasses } from '@/shared/state/useCatalog';
import { useLiveSchedule } from '@/shared/state/useLiveSchedule';

export function useLogTitle() {
  const { classesById } = useClasses();
  const { data: recentLive = [] } = useLiveSchedule();
  return ({ classId, liveSessionId }) => {
    if (classId) return classesById.get(classId)?.title ?? 'Workout';
    return recentLive.find(({ id }) => id === liveSessionId)?.title ?? 'Live class';
  };
}
