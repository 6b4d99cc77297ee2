import { identifyDays } from '@fourte/rules/programs/dayIds';
import { startedEnrollment } from '@fourte/rules/programs/enrollments';
import { logOf } from './records.js';

/** A day in January 2027, whose 4th is a Monday. */
export const jan = (date) => `2027-01-${String(date).padStart(2, '0')}`;

const daysOf = (lists) =>
  lists.map((letters, index) => ({
    dayIndex: index + 1,
    classIds: [...letters],
    restDay: letters === '',
  }));

/** Each day is a string of one-letter class ids, and an empty one is a rest day. */
export const programOf = (id, days, more) => ({
  id,
  goals: [],
  ...identifyDays(daysOf(days)),
  ...more,
});

/** The program after the instructor has imported it with other days, on a date in January. */
export const reimported = (program, days, date) => ({
  ...program,
  ...identifyDays(daysOf(days), program, Date.parse(jan(date))),
});

export const did = (classId, date, more) =>
  logOf({ classId, title: classId, day: jan(date), ...more });

/** @param [enrollments] - Those that her device knows of. */
export const started = (enrollment, date, enrollments = []) =>
  startedEnrollment(enrollment, {
    enrollments,
    now: Date.parse(`${jan(date)}T08:00Z`),
    today: jan(date),
  });
