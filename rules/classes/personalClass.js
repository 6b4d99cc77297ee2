import { usesDumbbells } from '../loads/dumbbells.js';
import { toClockSec, lengthsFrom, secondsOf } from './classLength.js';
import { personalMove } from './personalMove.js';
import { shorterVersion } from './shorterVersion.js';
import { lengthSecOf, sectionsOf } from './timeline.js';

function versionWithin(lesson, limit) {
  for (const minutes of lengthsFrom(limit)) {
    const parts = shorterVersion(lesson, minutes);
    if (parts) return { minutes, parts };
  }
  return { minutes: null, parts: [{ startSec: 0, endSec: lengthSecOf(lesson) }] };
}

function personalSteps({ moves: steps, isLighter = false }, parts, profile) {
  const isKept = (step) =>
    parts.some(({ startSec, endSec }) => step.startSec >= startSec && step.startSec < endSec);
  const byFilmedId = new Map();
  return steps.filter(isKept).map((step) => {
    const personal = byFilmedId.get(step.move.id) ?? personalMove(step.move, profile);
    byFilmedId.set(step.move.id, personal);
    return {
      ...step,
      ...personal,
      isLighter,
      ...(personal.change === 'rest' && { reps: null, side: null }),
    };
  });
}

/** A log holds one load for each move, so a move that the class also counts in reps has no timed set. */
function withTimedSets(steps, profile) {
  if (!usesDumbbells(profile)) return steps;
  const countedIds = new Set(steps.filter(({ reps }) => reps).map(({ move }) => move.id));
  return steps.map((step) =>
    usesDumbbells(step.move) && !countedIds.has(step.move.id)
      ? { ...step, seconds: step.lengthSec }
      : step,
  );
}

function sectionsOnHerClock(lesson, parts) {
  return sectionsOf(lesson).map((section) => {
    const startSec = toClockSec({ parts }, section.startSec);
    const endSec = toClockSec({ parts }, section.startSec + section.lengthSec);
    return { ...section, startSec, lengthSec: endSec - startSec };
  });
}

/**
 * A class as she does it. `moves` are her steps, each with the fields of `personalMove`, and `parts`
 * the stretches that she plays; both are in the video's seconds. `sections`, `lengthSec` and
 * `durationMin` go by her clock, which leaves out what is skipped.
 *
 * @param limit - In minutes; null for the whole class. Where the class has no version that short,
 *   she gets the next longer one. The result's `minutes` is the limit that held, or null.
 */
export function personalClass(lesson, profile, limit = profile.minutes) {
  const { minutes, parts } = versionWithin(lesson, limit);
  const moves = withTimedSets(personalSteps(lesson, parts, profile), profile);
  const exercises = (lesson.exercises ?? [])
    .map((move) => personalMove(move, profile))
    .flatMap(({ move, change }) => (change === 'rest' ? [] : [[move.id, move]]));
  return {
    ...lesson,
    moves,
    exercises: [...new Map(exercises).values()],
    parts,
    sections: sectionsOnHerClock({ ...lesson, moves }, parts),
    minutes,
    durationMin: minutes ? Math.round(secondsOf(parts) / 60) : lesson.durationMin,
    lengthSec: secondsOf(parts),
    videoLengthSec: lengthSecOf(lesson),
  };
}
