import { isAtLevel, LEVEL_ORDER } from '../classes/fit.js';
import { awaitsBirthAnswer, lifeStageOf } from '../profile/lifeStage.js';
import { isLowDay } from './logAnswers.js';

const RUNS = [
  { step: 1, length: 6, holds: (rpe) => rpe <= 5 },
  { step: -1, length: 3, holds: (rpe) => rpe >= 9 },
];

/** Not in pregnancy, nor while she is coming back from a birth or may be. */
function mayStepUp(profile) {
  const { kind, phase } = lifeStageOf(profile);
  const isComingBack = kind === 'after_birth' && phase !== 'later';
  return kind !== 'pregnant' && !isComingBack && !awaitsBirthAnswer(profile);
}

/**
 * The `{level, isUp}` to offer her, or null. Only workouts since she last chose her level, and since
 * any birth, count. Those on a low day say nothing about her level.
 */
export function adviseLevel(logs, profile, classesById) {
  const { level, levelReviewedAt, birthDate } = profile;
  const efforts = logs
    .filter(
      (log) =>
        log.startedAt > (levelReviewedAt ?? '') &&
        log.day > (birthDate ?? '') &&
        !isLowDay(log) &&
        classesById.has(log.classId) &&
        isAtLevel(classesById.get(log.classId), level),
    )
    .map(({ rpe }) => rpe);
  const run = RUNS.find(
    ({ length, holds }) => efforts.length >= length && efforts.slice(-length).every(holds),
  );
  if (!run || (run.step > 0 && !mayStepUp(profile))) return null;
  const offered = LEVEL_ORDER[LEVEL_ORDER.indexOf(level) + run.step];
  return offered ? { level: offered, isUp: run.step > 0 } : null;
}
