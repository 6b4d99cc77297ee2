import { sumOf } from '../basics/numbers.js';
import { historiesByExercise } from '../loads/overload.js';
import { beats, bestLoads, byWhenDone } from '../workouts/activity.js';

/** What an enrollment added up to: its workouts, its minutes, and each lift that ended above where it began. */
export function recapEnrollment({ days }, allLogs) {
  const counted = new Set(days.flatMap(({ slots }) => slots.map(({ log }) => log?.id)));
  const logs = allLogs.filter(({ id }) => counted.has(id));
  const lifts = [...historiesByExercise(logs)].map(([exercise, history]) => ({
    exercise,
    from: history[0],
    to: history.at(-1),
  }));
  return {
    workouts: logs.length,
    minutes: sumOf(logs, ({ minutes }) => minutes),
    risenLifts: lifts.filter(({ from, to }) => beats(to, from)),
  };
}

/** The loads of one log that beat all that she had logged before it. A first try beats nothing. */
export function newBestsIn(log, allLogs) {
  const earlierBests = bestLoads(allLogs.filter((other) => byWhenDone(other, log) < 0));
  return log.loads.filter(
    (load) =>
      load.reps > 0 &&
      earlierBests.has(load.exercise) &&
      beats(load, earlierBests.get(load.exercise)),
  );
}
