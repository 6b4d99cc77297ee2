import { endOf, isSet } from '../classes/timeline.js';
import { nextRound } from '../loads/nextRound.js';
import { loadToLog, prescribeLoad } from '../loads/overload.js';
import { overlapOf } from './timeRanges.js';

// A set is one step of a class that has a load. A draft's `sets` holds those that she corrected or answered for,
// by where they start in the video. Its `loads` holds what she changed in the Log sheet, by move.

const UNTIMED_REPS = { beginner: 10, intermediate: 12, advanced: 15 };

/**
 * The `exercises` of a class without timings, as steps that each span the class. It sets no reps,
 * so each move keeps the target that it last had for her, and she is asked for what her last recap promised.
 */
export function untimedStepsOf({ exercises, lengthSec }, histories, { level }) {
  return exercises.map((move) => {
    const last = histories.get(move.id)?.findLast(({ targetReps, eased }) => targetReps && !eased);
    const reps = { [level]: last?.targetReps ?? UNTIMED_REPS[level] };
    return { move, reps, startSec: 0, lengthSec };
  });
}

/** The steps of her class that have a load, whether or not it has timings. */
export const loadedStepsOf = (personal, histories, profile) => [
  ...personal.moves.filter(isSet),
  ...untimedStepsOf(personal, histories, profile),
];

/** She did a step if at least half of it played. */
export const hasPlayed = (step, { played }) =>
  overlapOf(played, { startSec: step.startSec, endSec: endOf(step) }) >= step.lengthSec / 2;

const isSameLoad = (a, b) => a.kg === b.kg && a.reps === b.reps;

const isOtherSide = (step, previous) =>
  Boolean(step.side) && step.side !== previous.side && step.round === previous.round;

function firstSet(step, histories, profile) {
  const advice = prescribeLoad(step, histories, profile);
  return { load: loadToLog(step, advice), advice, answer: null };
}

/** A set repeats the one before it, unless she has said how that felt. Both sides get the same load. */
function laterSet(step, previous, profile) {
  const { load, answer } = previous;
  if (!answer || answer === 'just_right' || isOtherSide(step, previous.step)) return previous;
  const advice = nextRound(step, load, answer, profile);
  if (isSameLoad(advice, load)) return { load, advice, answer: null };
  const { kg, reps } = advice;
  // "Too easy" was said of the lighter load. A warning still holds.
  const felt = answer === 'too_easy' ? null : answer;
  return { load: { ...load, kg, reps, askedReps: reps || null, felt }, advice, answer: null };
}

function withHerChanges(set, noted, logged) {
  const { kg, reps } = logged ?? noted ?? set.load;
  const felt = set.load.felt === 'hurt' ? 'hurt' : (noted?.felt ?? set.load.felt);
  const load = { ...set.load, kg, reps, felt };
  return {
    load,
    advice: isSameLoad(load, set.load) ? set.advice : null,
    answer: noted?.felt ?? set.answer,
  };
}

/**
 * A map from each counted step of her class to its set: the `load` to log if she does it, and the `advice` behind it,
 * which is null once she has put in numbers of her own.
 */
export function setsOf(personal, { sets: noted, loads: logged }, histories, profile) {
  const sets = new Map();
  const latestByMove = new Map();
  for (const step of loadedStepsOf(personal, histories, profile)) {
    const { id } = step.move;
    const previous = latestByMove.get(id);
    const planned = previous
      ? laterSet(step, previous, profile)
      : firstSet(step, histories, profile);
    const hers = noted[step.startSec]?.exercise === id ? noted[step.startSec] : null;
    const set = { ...withHerChanges(planned, hers, logged[id]), step };
    sets.set(step, set);
    latestByMove.set(id, set);
  }
  return sets;
}

/** What changes in a draft when she corrects a set or says how it felt. It outranks an earlier edit in the Log sheet. */
export function withSet(draft, step, load) {
  const { [load.exercise]: replaced, ...loads } = draft.loads;
  return { sets: { ...draft.sets, [step.startSec]: load }, loads };
}

/** What changes before she turns to another option of a move: the sets that she has done keep their move. */
export function withSetsKept(draft, sets, moveId) {
  const done = [...sets.values()]
    .filter(({ step }) => step.move.id === moveId && hasPlayed(step, draft))
    .map(({ step, load }) => [step.startSec, load]);
  return { sets: { ...Object.fromEntries(done), ...draft.sets } };
}
