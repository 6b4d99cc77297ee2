import { sumOf } from '../basics/numbers.js';
import { beats, comparableEntries, historiesByExercise } from '../loads/history.js';
import { datesDone } from './progress.js';

/** What an enrollment added up to: its workouts, its minutes, and each lift that ended above where it began. */
export function recapEnrollment({ days }, allLogs) {
  const counted = new Set(days.flatMap(({ slots }) => slots.map(({ log }) => log?.id)));
  const logs = allLogs.filter(({ id }) => counted.has(id));
  const lifts = [...historiesByExercise(logs)].map(([exercise, history]) => {
    const entries = comparableEntries(history);
    return { exercise, from: entries[0], to: entries.at(-1) };
  });
  return {
    workouts: datesDone(days).length,
    minutes: sumOf(logs, ({ minutes }) => minutes),
    risenLifts: lifts.filter(({ from, to }) => beats(to, from)),
  };
}
