import { daysBetween, weekdayOf, WEEKDAYS } from '@fourte/rules/basics/days';
import { workoutsOf } from '@fourte/rules/programs/progress';
import { METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { formatFarDay, joinFacts, nameNearDay } from '@/shared/utils/format';

export const METHOD_NAME = 'Four-day method';

export const STATE_LABELS = { active: 'Active', paused: 'Paused', completed: 'Completed' };

export const nameOf = ({ blockNumber, title }) =>
  blockNumber ? `Block ${blockNumber}: ${title}` : title;

export const methodWeekOf = ({ dayIndex }) => Math.ceil(dayIndex / METHOD_WORKOUTS.length);

/** A method day's number within its week. */
export const workoutNumberOf = ({ dayIndex }) => ((dayIndex - 1) % METHOD_WORKOUTS.length) + 1;

export const numberOfDay = (program, day) =>
  program.blockNumber ? workoutNumberOf(day) : day.dayIndex;

export const titleOfDay = ({ title, dayIndex }) => title ?? `Day ${dayIndex}`;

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

/** Nothing where the length isn't known, as for a class that has left the catalog. */
export const describeMinutes = (minutes) => minutes > 0 && `${minutes} min`;

/** A weekday alone always means the coming one, so a past day has its date. */
export function describeWhen(date, today) {
  const isComingSoon = date > today && daysBetween(today, date) < 7;
  return (
    nameNearDay(date, today) ??
    (isComingSoon ? WEEKDAYS[weekdayOf(date)] : formatFarDay(date, today, 'short'))
  );
}
