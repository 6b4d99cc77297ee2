import { followEnrollments, programDayOfLog } from '@fourte/rules/programs/enrollments';
import { usePrograms } from './usePrograms';
import { useRecords } from './useRecords';
import { useWorkoutLogs } from './useWorkoutLogs';

/** Returns a function from a new log to the program day to save with it, which is empty if it counts toward none. */
export function useProgramDayOfLog() {
  const { items: enrollments } = useRecords('enrollment');
  const { programs } = usePrograms();
  const { logs } = useWorkoutLogs();
  return (log) =>
    programDayOfLog(
      log,
      followEnrollments({ enrollments, programs, logs: [...logs, log], today: log.day }),
    );
}
