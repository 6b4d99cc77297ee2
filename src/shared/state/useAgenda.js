import { agendaOf, lessonsOfDay } from '@fourte/rules/programs/agenda';
import {
  enrollmentIn,
  followEnrollments,
  isOpenToHer,
  startedEnrollment,
} from '@fourte/rules/programs/enrollments';
import { useMemo } from 'react';
import { newId } from '@/lib/newId';
import { useClasses } from './useCatalog';
import { usePrograms } from './usePrograms';
import { useRecords } from './useRecords';
import { useServices } from './useServices';
import { useTrainingProfile } from './useTrainingProfile';
import { useWorkoutLogs } from './useWorkoutLogs';

/** Her enrollments with their progress, the latest first. */
function useEnrollments(profile) {
  const { clock } = useServices();
  const { items: stored, save } = useRecords('enrollment');
  const { programs } = usePrograms();
  const { logs } = useWorkoutLogs();
  const { today } = profile;
  const enrollments = useMemo(
    () =>
      followEnrollments({ enrollments: stored, programs, logs, today }).filter(({ program }) =>
        isOpenToHer(program, profile),
      ),
    [stored, programs, logs, today, profile],
  );

  return {
    enrollments,
    /** Resumes a paused program, and otherwise starts it from its first day. */
    join(program) {
      const known = enrollmentIn(program, enrollments);
      const enrollment = known?.state === 'paused' ? known : { id: newId(), programId: program.id };
      return save(startedEnrollment(enrollment, { enrollments: stored, now: clock.now(), today }));
    },
    leave: ({ ids }) =>
      save(
        ...stored
          .filter(({ id }) => ids.includes(id))
          .map((record) => ({ ...record, state: 'abandoned' })),
      ),
  };
}

/** Her enrollments and what `agendaOf` makes of them, with her training `profile` and the verbs that change them. */
export function useAgenda() {
  const profile = useTrainingProfile();
  const { enrollments, ...verbs } = useEnrollments(profile);
  const { classesById } = useClasses();
  const { logs } = useWorkoutLogs();
  const { items: movedWorkouts, save: saveMove } = useRecords('movedWorkout');
  const agenda = useMemo(
    () => agendaOf(enrollments, { profile, classesById, logs, movedWorkouts }),
    [enrollments, profile, classesById, logs, movedWorkouts],
  );
  return {
    ...verbs,
    ...agenda,
    enrollments,
    profile,
    classesById,
    today: profile.today,
    /** A day's classes that are `left`, and the `lesson` to do now, unless that has left the catalog. */
    workoutOf(enrollment, day) {
      const left = lessonsOfDay(day, profile, classesById).filter(({ isDone }) => !isDone);
      return { enrollment, day, left, lesson: left[0]?.lesson };
    },
    move: ({ day, date }, to) =>
      saveMove({ id: newId(), enrollmentId: agenda.enrollment.id, dayId: day.id, from: date, to }),
  };
}
