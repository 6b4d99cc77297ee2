import { lessonsOfDay, agendaOf } from '@fourte/rules/programs/agenda';
import { followEnrollments, startedEnrollment } from '@fourte/rules/programs/enrollments';
import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { useToday } from '@/shared/hooks/useToday';
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { usePrograms } from '@/shared/state/usePrograms';
import { useRecords } from '@/shared/state/useRecords';
import { useServices } from '@/shared/state/useServices';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { useDayChoices } from './useDayChoices';

/** Her enrollments with their progress, the latest first. */
function useEnrollments() {
  const { clock } = useServices();
  const { items: stored, save } = useRecords('enrollment');
  const { programs } = usePrograms();
  const { logs } = useWorkoutLogs();
  const today = useToday();
  const enrollments = useMemo(
    () => followEnrollments({ enrollments: stored, programs, logs, today }),
    [stored, programs, logs, today],
  );

  const resume = (enrollment) =>
    save(startedEnrollment(enrollment, { enrollments: stored, now: clock.now(), today }));
  return {
    enrollments,
    resume,
    enroll: (program) => resume({ id: newId(), programId: program.id }),
    leave: ({ id }) =>
      save({ ...stored.find((enrollment) => enrollment.id === id), state: 'abandoned' }),
  };
}

/** Her enrollments and their verbs, with what `agendaOf` makes of them and `lessonsOf(enrollment, day)`. */
export function useAgenda() {
  const { enrollments, ...verbs } = useEnrollments();
  const { profile } = useProfile();
  const { classesById } = useClasses();
  const { logs } = useWorkoutLogs();
  const { chosenIdOf } = useDayChoices();
  const today = useToday();
  const ahead = useMemo(
    () => agendaOf(enrollments, { profile, classesById, logs, today, chosenIdOf }),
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
