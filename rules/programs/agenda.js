import { sumOf } from '../basics/numbers.js';
import { classesOfDay, shortClassFor } from '../classes/recommend.js';
import { currentEnrollment, datesDone } from './enrollments.js';
import { fifthDay, scheduleWorkouts } from './schedule.js';

/**
 * Each of a day's slots with the `lesson` that she will do, or did.
 *
 * @param [chosenId] - A class that she chose for this day's next open slot, in place of her usual one.
 */
export function lessonsOfDay(day, { profile, classesById }, chosenId) {
  const usualClasses = classesOfDay(day, profile, classesById);
  const nextOpen = day.slots.find(({ log }) => !log);
  return day.slots.map((slot, index) => ({
    isDone: Boolean(slot.log),
    lesson:
      classesById.get(slot === nextOpen ? chosenId : slot.log?.classId) ?? usualClasses[index],
  }));
}

/**
 * Where she stands: her current `enrollment` and, while it is active, its `schedule` and this week's optional `extra`.
 *
 * @param enrollments - From `followEnrollments`.
 * @param [member.chosenIdOf] - `(enrollment, day)` to the class that she chose for that day.
 */
export function agendaOf(enrollments, { chosenIdOf = () => undefined, ...member }) {
  const enrollment = currentEnrollment(enrollments);
  if (enrollment?.state !== 'active') return { enrollment, schedule: [], extra: null };

  const minutesOf = (day) =>
    sumOf(lessonsOfDay(day, member, chosenIdOf(enrollment, day)), ({ isDone, lesson }) =>
      isDone || !lesson ? 0 : lesson.durationMin,
    );
  const methodDates = enrollments
    .filter(({ program }) => program.blockNumber)
    .flatMap(({ days }) => datesDone(days));
  const schedule = scheduleWorkouts(enrollment, { ...member, minutesOf, methodDates });

  const fifth = enrollment.program.blockNumber && fifthDay(schedule, member);
  const lesson =
    fifth &&
    shortClassFor(
      fifth.minutesFree,
      [...member.classesById.values()],
      member.profile,
      new Set(member.logs.map(({ classId }) => classId)),
    );
  return { enrollment, schedule, extra: lesson ? { date: fifth.date, lesson } : null };
}

/** The block to offer after this one: the next that she hasn't finished, whether or not it is out yet. */
export function blockAfter({ blockNumber }, blocks, enrollments) {
  const isFinished = ({ id }) =>
    enrollments.some(({ programId, state }) => programId === id && state === 'completed');
  return blocks.find((block) => block.blockNumber > blockNumber && !isFinished(block));
}
