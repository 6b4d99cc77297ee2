import { followEnrollments, programDayOfLog } from '@fourte/rules/programs/enrollments';
import { acceptedClassesOf } from '@fourte/rules/programs/progress';
import { usePrograms } from './usePrograms';
import { useRecords } from './useRecords';
import { useWorkoutLogs } from './useWorkoutLogs';

/** Returns a function from a new log to the program day to add to it, if it is a free pick that counts toward one. */
export function useProgramDayOfLog() {
  const { items: enrollments } = useRecords('enrollment');
  const { programs } = usePrograms();
  const { logs } = useWorkoutLogs();
  return (log) => {
    const withItsClass = programs.filter((program) =>
      acceptedClassesOf(program).all.has(log.classId),
    );
    if (log.enrollmentId || withItsClass.length === 0) return {};
    const known = { enrollments, programs: withItsClass, logs: [...logs, log], today: log.day };
    return programDayOfLog(log, followEnrollments(known));
  };
}
