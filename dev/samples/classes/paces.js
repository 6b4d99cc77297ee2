import { ANIMATIONS } from '../animations/index.js';
import { MOVES } from '../moves/index.js';

/** Videos are joined from loops of this length, so every step starts and ends on a multiple of it. */
export const LOOP_SEC = 5;

const LIFTING = { sectionName: 'Circuit', workSec: 45, restSec: 15, countsReps: true };

/** How each kind of class runs. `workSec` is for a move that is done for time. */
export const PACES = {
  strength: { ...LIFTING, restSec: 25 },
  sculpt: LIFTING,
  toning: LIFTING,
  band: LIFTING,
  pilates: { sectionName: 'Series', workSec: 50, restSec: 10, countsReps: true, isCalm: true },
  barre: { sectionName: 'Series', workSec: 50, restSec: 10 },
  cardio: { sectionName: 'Combo', workSec: 45, restSec: 10 },
  hiit: { sectionName: 'Intervals', workSec: 35, restSec: 20 },
  yoga: { sectionName: 'Flow', workSec: 50, restSec: 5, isCalm: true },
  gentle: { sectionName: 'Sequence', workSec: 40, restSec: 10, isCalm: true },
};

/** At this tempo the instructor takes a whole loop over each rep. */
export const SLOW_TEMPO = 'Slow: 3 counts down, 2 up';

const REP_SCHEMES = [
  { beginner: 6, intermediate: 8, advanced: 10 },
  { beginner: 8, intermediate: 10, advanced: 12 },
  { beginner: 10, intermediate: 12, advanced: 15 },
  { beginner: 12, intermediate: 14, advanced: 16 },
];
const FEWEST_REPS = 5;
// She may be asked for this many over the target, and they have to fit at a brisk pace.
const EXTRA_REPS = 4;
const BRISK_REP_SEC = 2.5;

const roundUpTo = (step, seconds) => Math.ceil(seconds / step) * step;

/** How long one pass of a step's loop lasts in the video. */
export const loopSecOf = ({ moveId, tempo }) =>
  tempo === SLOW_TEMPO && ANIMATIONS[moveId].repsPerLoop > 1 ? 2 * LOOP_SEC : LOOP_SEC;

/** One set of a move at a pace: its reps and tempo, and the time that they need. */
export function setOf(moveId, { workSec, countsReps, moreReps = 0, tempo: liftingTempo = null }) {
  const { baseReps, bodyParts } = MOVES[moveId];
  const scheme = REP_SCHEMES.find(({ beginner }) => beginner === baseReps);
  if (!countsReps || !scheme) return { moveId, lengthSec: workSec };

  const reps = Object.fromEntries(
    Object.entries(scheme).map(([level, usual]) => [
      level,
      Math.max(FEWEST_REPS, usual + moreReps),
    ]),
  );
  const tempo = bodyParts[0] === 'core' ? null : liftingTempo;
  const loopSec = loopSecOf({ moveId, tempo });
  const neededSec = Math.max(
    (reps.advanced * loopSec) / ANIMATIONS[moveId].repsPerLoop,
    (reps.advanced + EXTRA_REPS) * BRISK_REP_SEC,
  );
  return { moveId, reps, tempo, lengthSec: roundUpTo(loopSec, neededSec) };
}
