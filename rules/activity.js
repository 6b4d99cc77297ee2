import { addDays, mondayOf } from './days.js';
import { sumOf } from './numbers.js';

export const WEEKLY_TARGET_MINUTES = 180;

/** The logs of the Monday-to-Sunday week that holds `today`. */
export function logsOfWeek(logs, today) {
  const monday = mondayOf(today);
  const sunday = addDays(monday, 6);
  return logs.filter(({ day }) => day >= monday && day <= sunday);
}

export const weeklyMinutes = (logs, today) => sumOf(logsOfWeek(logs, today), (log) => log.minutes);

/** Consecutive weeks with a workout. The week under way counts once it has one, and never breaks the run. */
export function weekStreak(logs, today) {
  const trainedDays = new Set(logs.map(({ day }) => day));
  const hasWorkout = (monday) =>
    [0, 1, 2, 3, 4, 5, 6].some((offset) => trainedDays.has(addDays(monday, offset)));
  const thisMonday = mondayOf(today);
  let earlierWeeks = 0;
  while (hasWorkout(addDays(thisMonday, -7 * (earlierWeeks + 1)))) earlierWeeks += 1;
  return earlierWeeks + Number(hasWorkout(thisMonday));
}

/** More weight, or the same weight for more reps. */
export const beats = (load, other) =>
  load.kg > other.kg || (load.kg === other.kg && load.reps > other.reps);

/** Her best `{exercise, kg, reps, day}` by exercise, from logs that are oldest first. */
export function bestLoads(logs) {
  const bests = new Map();
  for (const { loads, day } of logs) {
    for (const load of loads) {
      const best = bests.get(load.exercise);
      if (load.reps > 0 && (!best || beats(load, best))) bests.set(load.exercise, { ...load, day });
    }
  }
  return bests;
}
