import { addDays, mondayOf, weekdayOf } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';
import { METHOD_WORKOUTS } from '../vocabulary.js';
import { minutesFreeAfter } from '../workouts/activity.js';
import { isDayOff } from './breaks.js';
import { workoutsOf } from './progress.js';

export const methodDaysPerWeek = ({ daysPerWeek }) => Math.min(daysPerWeek, METHOD_WORKOUTS.length);

/** Weekdays with rest between them, offered for each number of days. */
export const USUAL_WEEKDAYS = { 2: [1, 4], 3: [1, 3, 5], 4: [1, 2, 4, 6], 5: [1, 2, 4, 5, 6] };

/** The `{date}` entries that fall in the same week as `date`. */
export function inWeekOf(date, entries) {
  const monday = mondayOf(date);
  const sunday = addDays(monday, 6);
  return entries.filter((entry) => entry.date >= monday && entry.date <= sunday);
}

const laterOf = (date, other) => (other > date ? other : date);

function restDaysBefore(days, { dayIndex }) {
  let count = 0;
  while (days[dayIndex - 2 - count]?.restDay) count += 1;
  return count;
}

/**
 * The workouts that she has moved, each with its new `date` and the `freedDates` that it left.
 * A move lapses once its date has passed, or is taken by a break or another workout.
 */
function standingMoves(days, { movedWorkouts, profile, done, today }) {
  const takenDates = new Set(done.map(({ date }) => date));
  const standing = new Map();
  for (const day of days) {
    const moves = movedWorkouts.filter(({ dayId }) => dayId === day.id);
    if (moves.length === 0) continue;
    const date = moves.at(-1).to;
    const isFree = date >= today && !takenDates.has(date) && !isDayOff(profile.breaks, date);
    if (!day.isDone && !isFree) continue;
    if (!day.isDone) takenDates.add(date);
    standing.set(day, { date, freedDates: moves.map(({ from }) => from) });
  }
  return standing;
}

/**
 * A `{day, date, minutes}` for each workout that is left, by date, from `today` on. Nothing is ever
 * skipped. The method follows her weekdays, and other programs their own rest days. A workout that
 * would bring the program's own week to the weekly target `waitsForNextWeek`.
 *
 * @param enrollment - From `followEnrollments`.
 * @param member.minutesOf - `(day, date)` to how long what is left of that day would take her.
 * @param member.done - A `{date, minutes}` for each workout of the program that she has done; for
 *   the method, in any block.
 * @param member.movedWorkouts - This enrollment's moves, oldest first.
 */
export function scheduleWorkouts({ program, days, starts }, member) {
  const { profile, today, minutesOf, done } = member;
  const moved = standingMoves(days, member);
  const freedDates = [...moved.values()].flatMap((move) => move.freedDates);
  const entryOf = (day, date) => ({ day, date, minutes: minutesOf(day, date) });
  const scheduled = [...moved]
    .filter(([day]) => !day.isDone)
    .map(([day, move]) => ({ ...entryOf(day, move.date), freedDates: move.freedDates }));
  const bookedInWeekOf = (date) => inWeekOf(date, [...done, ...scheduled]);

  function isTrainingDay(date) {
    // On the day that she starts or resumes, she wants to train whatever the weekday.
    const isHerDay = profile.weekdays.includes(weekdayOf(date)) || date === starts.at(-1).day;
    if (program.blockNumber && !isHerDay) return false;
    if (isDayOff(profile.breaks, date) || freedDates.includes(date)) return false;
    const booked = bookedInWeekOf(date);
    if (booked.some((entry) => entry.date === date)) return false;
    return !program.blockNumber || booked.length < methodDaysPerWeek(profile);
  }

  function place(day, earliest) {
    let waitsForNextWeek = false;
    for (let date = earliest; ; date = addDays(date, 1)) {
      if (!isTrainingDay(date)) continue;
      const entry = entryOf(day, date);
      const minutesBooked = sumOf(bookedInWeekOf(date), ({ minutes }) => minutes);
      if (minutesBooked === 0 || entry.minutes <= minutesFreeAfter(minutesBooked)) {
        return { ...entry, waitsForNextWeek };
      }
      waitsForNextWeek = true;
    }
  }

  // Travel can date a log tomorrow. Anything later came from a wrong clock, and mustn't hold her schedule up.
  let previousDate = days
    .flatMap((day) => (day.doneOn && !moved.has(day) ? day.doneOn : []))
    .filter((date) => date <= addDays(today, 1))
    .sort()
    .at(-1);
  for (const day of workoutsOf(days)) {
    // The workouts after a moved one are placed as if it had stayed, so they keep their dates.
    if (moved.has(day)) previousDate = laterOf(moved.get(day).freedDates[0], previousDate);
    else if (!day.isDone) {
      const rested = previousDate && addDays(previousDate, 1 + restDaysBefore(days, day));
      scheduled.push(place(day, laterOf(today, rested)));
      previousDate = scheduled.at(-1).date;
    }
  }
  return scheduled.sort((a, b) => (a.date < b.date ? -1 : 1));
}
