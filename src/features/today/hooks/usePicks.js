import { picksFor, picksFreely } from '@fourte/rules/classes/picks';
import { isDayOff } from '@fourte/rules/programs/breaks';
import { useDeferredValue, useMemo } from 'react';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { usePrograms } from '@/shared/state/usePrograms';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';

/** Her picks: the `lead`, if she picks freely and has yet to train today, and the `others`. */
export function usePicks({ enrollment, profile, classesById, today }) {
  const { query, programs } = usePrograms();
  const { logs } = useWorkoutLogs();
  const { isLocked } = useClassViewer();
  const hasLead =
    picksFreely(enrollment, logs) &&
    !isDayOff(profile.breaks, today) &&
    !logs.some(({ day, activity }) => day === today && !activity);
  // The picks judge the whole catalog, so unless one leads they wait until her workout is on the screen.
  const hasDrawnWorkout = useDeferredValue(true, false);
  const isTime = (hasLead || hasDrawnWorkout) && !query.isLoading;
  const picks = useMemo(
    () => (isTime ? picksFor({ classesById, programs, profile, logs, isLocked }) : []),
    [isTime, classesById, programs, profile, logs, isLocked],
  );
  return hasLead && picks[0]?.fits ? { lead: picks[0], others: picks.slice(1) } : { others: picks };
}
