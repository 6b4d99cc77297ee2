import { SIDES } from '@fourte/rules/vocabulary';
import { MOVES } from '../moves/index.js';
import { STRETCH_MOVES } from '../moves/stretch.js';
import { WARM_UP_MOVES } from '../moves/warmUp.js';
import { rotate } from './rotate.js';

/** Videos are joined from loops of this length, so every step starts and ends on a multiple of it. */
export const LOOP_SEC = 5;

const LIFTING = { sectionName: 'Circuit', workSec: 45, restSec: 15, countsReps: true };
const PACES = {
  strength: { ...LIFTING, restSec: 25 },
  sculpt: LIFTING,
  toning: LIFTING,
  band: LIFTING,
  pilates: { sectionName: 'Series', workSec: 50, restSec: 10, countsReps: true },
  barre: { sectionName: 'Series', workSec: 50, restSec: 10 },
  cardio: { sectionName: 'Combo', workSec: 45, restSec: 10 },
  hiit: { sectionName: 'Intervals', workSec: 35, restSec: 20 },
  yoga: { sectionName: 'Flow', workSec: 50, restSec: 5 },
};
const REP_SCHEMES = [
  { beginner: 6, intermediate: 8, advanced: 10 },
  { beginner: 8, intermediate: 10, advanced: 12 },
  { beginner: 10, intermediate: 12, advanced: 15 },
  { beginner: 12, intermediate: 14, advanced: 16 },
];
// When time is tighter than this, the rests shrink instead, so that no set is hurried.
const MOST_TRIMMED_SEC = 10;
const CLOSING_MOVE = 'deep-breath';

const wholeLoops = (seconds) => Math.floor(seconds / LOOP_SEC) * LOOP_SEC;

const onBothSides = (moveIds) =>
  moveIds.flatMap((moveId) =>
    (MOVES[moveId].isOneSided ? Object.keys(SIDES) : [null]).map((side) => ({ moveId, side })),
  );

const repsOf = ({ baseReps }) => REP_SCHEMES.find(({ beginner }) => beginner === baseReps) ?? null;

/** Stretches for what worked most. None makes a demand that the work didn't make already. */
function stretchesAfter(workMoves, count) {
  const demands = workMoves.flatMap((move) => move.demands);
  const worked = workMoves.flatMap((move) => move.bodyParts);
  const need = (id) => worked.filter((part) => MOVES[id].bodyParts.includes(part)).length;
  return Object.keys(STRETCH_MOVES)
    .filter((id) => id !== CLOSING_MOVE && MOVES[id].demands.every((one) => demands.includes(one)))
    .sort((first, second) => need(second) - need(first))
    .slice(0, count);
}

/** A warm-up, rounds of each circuit (a list of move ids) and a cool-down that fill the class. */
export function buildTimeline({ category, durationMin, circuits }) {
  const { sectionName, workSec, restSec, countsReps } = PACES[category];
  const endSec = durationMin * 60;
  const steps = [];
  let clock = 0;
  function add(step, lengthSec) {
    steps.push({ round: null, side: null, reps: null, ...step, startSec: clock, lengthSec });
    clock += lengthSec;
  }

  const [opener, ...looseners] = Object.keys(WARM_UP_MOVES);
  const easySec = durationMin < 15 ? 25 : 40;
  for (const moveId of [opener, ...rotate(looseners, durationMin, Math.ceil(durationMin / 9))]) {
    add({ section: 'Warm-up', moveId }, easySec);
  }
  clock += Math.min(restSec, 15);

  const workMoves = circuits.flat().map((id) => MOVES[id]);
  const stretches = onBothSides(stretchesAfter(workMoves, Math.ceil(durationMin / 12)));
  const stretchSec = easySec - 10;
  const workEndSec = endSec - (stretches.length + 1) * stretchSec;

  for (const [index, circuit] of circuits.entries()) {
    const section = circuits.length > 1 ? `${sectionName} ${index + 1}` : sectionName;
    const sets = onBothSides(circuit);
    const secPerMove = (workEndSec - clock) / onBothSides(circuits.slice(index).flat()).length;
    const rounds = Math.max(1, Math.round(secPerMove / (workSec + restSec)));
    const turnSec = wholeLoops(secPerMove / rounds);
    const lengthSec = Math.max(turnSec - restSec, workSec - MOST_TRIMMED_SEC);
    for (let round = 1; round <= rounds; round += 1) {
      for (const set of sets) {
        const reps = countsReps ? repsOf(MOVES[set.moveId]) : null;
        add({ section, round: rounds > 1 ? round : null, ...set, reps }, lengthSec);
        clock += turnSec - lengthSec;
      }
    }
  }

  const holdSec = wholeLoops((endSec - clock) / (stretches.length + 1));
  for (const stretch of stretches) add({ section: 'Cool-down', ...stretch }, holdSec);
  add({ section: 'Cool-down', moveId: CLOSING_MOVE }, endSec - clock);
  return steps;
}
