import { isAtLevel, LEVEL_ORDER } from '../classes/fit.js';

const RUNS = [
  { step: 1, length: 6, holds: (rpe) => rpe <= 5 },
  { step: -1, length: 3, holds: (rpe) => rpe >= 9 },
];

/** The `{level, isUp}` to offer her, or null. Only workouts since she last chose her level count. */
export function adviseLevel(logs, { level, levelReviewedAt }, classesById) {
  const efforts = logs
    .filter(
      ({ startedAt, classId }) =>
        startedAt > (levelReviewedAt ?? '') &&
        classesById.has(classId) &&
        isAtLevel(classesById.get(classId), level),
    )
    .map(({ rpe }) => rpe);
  const run = RUNS.find(
    ({ length, holds }) => efforts.length >= length && efforts.slice(-length).every(holds),
  );
  const offered = run && LEVEL_ORDER[LEVEL_ORDER.indexOf(level) + run.step];
  return offered ? { level: offered, isUp: run.step > 0 } : null;
}
