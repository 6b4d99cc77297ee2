import { addDays, mondayOf, weekNumberOf } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';

export const WEEKLY_TARGET_MINUTES = 180;

/** How much more can be planned in a week of `minutes` without reaching the target. */
export const minutesFreeAfter = (minutes) => WEEKLY_TARGET_MINUTES - 1 - minutes;

const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** Sorts logs oldest first. The day leads, because she can correct it. */
export const byWhenDone = (a, b) => compare(a.day, b.day) || compare(a.startedAt, b.startedAt);

/** The logs of the Monday-to-Sunday week that holds `today`. */
export function logsOfWeek(logs, today) {
  const monday = mondayOf(today);
  const sunday = addDays(monday, 6);
  return logs.filter(({ day }) => day >= monday && day <= sunday);
}

export const weeklyMinutes = (logs, today) => sumOf(logsOfWeek(logs, today), (log) => log.minutes);

/**
 * Consecutive weeks with a workout. A week that a break touches never ends the run, and nor does the
 * week under way; each adds to it once it has a workout.
 */
export function weekStreak(logs, today, breaks = []) {
  const trainedWeeks = new Set(logs.map(({ day }) => weekNumberOf(day)));
  const thisWeek = weekNumberOf(today);
  const isExcused = (week) =>
    week === thisWeek ||
    breaks.some(({ from, to }) => weekNumberOf(from) <= week && week <= weekNumberOf(to));
  let streak = 0;
  for (let week = thisWeek; trainedWeeks.has(week) || isExcused(week); week -= 1) {
    streak += Number(trainedWeeks.has(week));
  }
  return streak;
}

/** `{monday, minutes}` for each of the last `count` weeks, oldest first and ending with this one. */
export function minutesByWeek(logs, today, count) {
  return Array.from({ length: count }, (_, index) => {
    const monday = addDays(mondayOf(today), 7 * (index + 1 - count));
    return { monday, minutes: weeklyMinutes(logs, monday) };
  });
}
