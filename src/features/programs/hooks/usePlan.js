import { lessonsOfDay, planAhead } from '@fourte/rules/programs/agenda';
import { useMemo } from 'react';
import { useToday } from '@/shared/hooks/useToday';
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { useDayChoices } from './useDayChoices';
import { useEnrollments } from './useEnrollments';

/** Her enrollments and their verbs, with what `planAhead` makes of them and `lessonsOf(enrollment, day)`. */
export function usePlan() {
  const { enrollments, ...verbs } = useEnrollments();
  const { profile } = useProfile();
  const { classesById } = useClasses();
  const { logs } = useWorkoutLogs();
  const { chosenIdOf } = useDayChoices();
  const today = useToday();
  const ahead = useMemo(
    () => planAhead(enrollments, { profile, classesById, logs, today, chosenIdOf }),
    [enrollments, profile, classesById, logs, today, chosenIdOf],
  );
  return {
    ...verbs,
    ...ahead,
    enrollments,
    today,
    lessonsOf: (enrollment, day) =>
      lessonsOfDay(day, { profile, classesById }, chosenIdOf(enrollment, day)),
    /** Her latest enrollment in a program, unless she left it. */
    enrollmentIn({ id }) {
      const latest = enrollments.find(({ programId }) => programId === id);
      return latest?.state === 'abandoned' ? undefined : latest;
    },
  };
}
