import { picksFor, picksFreely } from '@fourte/rules/classes/picks';
import { breakOn, isDayOff } from '@fourte/rules/programs/breaks';
import { useDeferredValue, useMemo } from 'react';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { usePrograms } from '@/shared/state/usePrograms';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';

/**
 * Her picks. If she picks freely, one is the `lead` until she has trained, and then `doneLogs` are today's classes.
 * The `others` follow below, with a `why` unless the lead gives its own. There are none while she is ill.
 */
export function usePicks({ enrollment, profile, classesById, today }) {
  const { query, programs } = usePrograms();
  const { logs } = useWorkoutLogs();
  const { isLocked } = useClassViewer();
  const isPicking = picksFreely(enrollment, logs) && !isDayOff(profile.breaks, today);
  const doneLogs = isPicking ? logs.filter(({ day, activity }) => day === today && !activity) : [];
  const hasLead = isPicking && doneLogs.length === 0;
  const isIll = breakOn(profile.breaks, today)?.reason === 'ill';
  // The picks judge the whole catalog, so unless one leads they let the screen draw first.
  const deferredLogs = useDeferredValue(logs, null);
  const pickLogs = !query.isLoading && !isIll && (hasLead ? logs : deferredLogs);
  const { picks, why } = useMemo(
    () =>
      pickLogs
        ? picksFor({ classesById, programs, profile, logs: pickLogs, isLocked })
        : { picks: [] },
    [classesById, programs, profile, pickLogs, isLocked],
  );
  const lead = hasLead && picks[0]?.fits ? picks[0] : undefined;
  return { lead, doneLogs, others: lead ? picks.slice(1) : picks, why: lead ? null : why };
}
