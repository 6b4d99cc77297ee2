import { MOVES } from '../moves/index.js';

// Light forms of the lifts to come, which a calm class does without.
const REHEARSALS = [
  'quarter-squat',
  'standing-back-squeeze',
  'chest-squeeze',
  'arm-press-back',
  'step-touch',
];
const LOOSENERS = [
  'good-morning',
  'knee-hug',
  'hip-sway',
  'arm-circles',
  'elbow-circles',
  'side-reach',
  'side-lean',
];
const STRETCHES = [
  'hamstring-stretch',
  'quad-stretch',
  'standing-hip-stretch',
  'calf-stretch',
  'chest-opener',
  'triceps-stretch',
  'cross-body-stretch',
  'childs-pose',
  'standing-backbend',
  'side-lean',
];

/** The candidates that serve the work best. None repeats it, or makes a demand that it doesn't make. */
function bestFor(workMoves, candidateIds, count) {
  const demands = workMoves.flatMap((move) => move.demands);
  const worked = workMoves.flatMap((move) => move.bodyParts);
  const candidates = candidateIds
    .map((id) => MOVES[id])
    .filter((move) => !workMoves.includes(move))
    .filter((move) => move.demands.every((demand) => demands.includes(demand)));

  // A body part counts for less each time that it is served, so that the others get a turn.
  const served = {};
  const needs = candidates.map(({ id, bodyParts: [part] }) => {
    served[part] = (served[part] ?? 0) + 1;
    return { id, need: worked.filter((one) => one === part).length / served[part] };
  });
  return needs
    .sort((first, second) => second.need - first.need)
    .slice(0, count)
    .map(({ id }) => id);
}

/** The ids of an opening move and `count` more that loosen what is about to work. */
export const warmUpFor = (workMoves, count, { isCalm }) => [
  isCalm ? 'rib-breath' : 'march-in-place',
  ...bestFor(workMoves, isCalm ? LOOSENERS : [...REHEARSALS, ...LOOSENERS], count),
];

/** The ids of `count` stretches for what worked most, and a closing breath. */
export const coolDownFor = (workMoves, count) => [
  ...bestFor(workMoves, STRETCHES, count),
  workMoves.some(({ demands }) => demands.includes('overhead')) ? 'deep-breath' : 'rib-breath',
];
