import { daysBetween, weekdayOf, WEEKDAYS } from '@fourte/rules/basics/days';
import { METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { joinFacts, formatDay } from '@/shared/utils/format';

export const METHOD_NAME = 'Four-day method';

export const STATE_LABELS = { active: 'Active', paused: 'Paused', completed: 'Completed' };

export const nameOf = ({ blockNumber, title }) =>
  blockNumber ? `Block ${blockNumber}: ${title}` : title;

export const workoutsOf = (days) => days.filter(({ restDay }) => !restDay);

export const methodWeekOf = ({ dayIndex }) => Math.ceil(dayIndex / METHOD_WORKOUTS.length);

/** A method day's number within its week. */
export const workoutNumberOf = ({ dayIndex }) => ((dayIndex - 1) % METHOD_WORKOUTS.length) + 1;

export const numberOfDay = (program, day) =>
  program.blockNumber ? workoutNumberOf(day) : day.dayIndex;

export const describeDay = (program, day) =>
  program.blockNumber
    ? `Week ${methodWeekOf(day)} · Day ${workoutNumberOf(day)}`
    : `Day ${day.dayIndex}`;

export function describeProgress({ days }) {
  const workouts = workoutsOf(days);
  return `${workouts.filter(({ isDone }) => isDone).length} of ${workouts.length} workouts done`;
}

export const describeStanding = (enrollment) =>
  joinFacts(STATE_LABELS[enrollment.state], describeProgress(enrollment));

/** "Today", "Tomorrow", a weekday within a week either way, or a date. */
export function describeWhen(date, today) {
  const distance = daysBetween(today, date);
  return (
    ['Today', 'Tomorrow'][distance] ??
    (Math.abs(distance) < 7 ? WEEKDAYS[weekdayOf(date)] : formatDay(date))
  );
}

/** What the Player needs so that a log counts toward this day. */
export const programDayOf = (enrollment, { dayIndex }) =>
  enrollment?.state === 'active' ? { enrollmentId: enrollment.id, dayIndex } : {};
