import { ACTIVITIES } from '@fourte/rules/workouts/logAnswers';
import { useClasses, useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useLiveSchedule } from '@/shared/state/useLiveSchedule';

/** Returns `titleOf(log)`. Logs from the first release hold no title, so theirs is looked up. */
export function useLogTitle() {
  const { classesById } = useClasses();
  const withdrawn = useWithdrawnClasses();
  const { data: recentLive = [] } = useLiveSchedule();
  return ({ title, activity, classId, liveSessionId }) => {
    if (title || activity) return title || ACTIVITIES[activity];
    if (classId) return (classesById.get(classId) ?? withdrawn.get(classId))?.title ?? 'Workout';
    return recentLive.find(({ id }) => id === liveSessionId)?.title ?? 'Live class';
  };
}
