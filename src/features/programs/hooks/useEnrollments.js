import { followEnrollments, startedEnrollment } from '@fourte/rules/programs/enrollments';
import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { useToday } from '@/shared/hooks/useToday';
import { usePrograms } from '@/shared/state/usePrograms';
import { useRecords } from '@/shared/state/useRecords';
import { useServices } from '@/shared/state/useServices';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';

/** Her enrollments with their progress, the latest first. */
export function useEnrollments() {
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
