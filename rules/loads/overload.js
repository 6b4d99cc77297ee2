import { distinctMoves, isSet } from '../classes/timeline.js';
import { isPregnant, lifeStageOf } from '../profile/lifeStage.js';
import {
  isHeavier,
  isListed,
  isSameWeight,
  isTooHeavyToStart,
  sizeOfStep,
  unlistedWeights,
  worksBigMuscles,
} from './dumbbells.js';
import {
  beats,
  entriesToBuildOn,
  historyOf,
  sinceBirth,
  wasDuringBreak,
  wasEasy,
  wasNeverOffered,
} from './history.js';
import { reasonToHold } from './holds.js';
import { liftOf, stepDown, stepUp, withInstruction } from './steps.js';
import { easeBackIn, timeOffSince } from './timeOff.js';

// How far up her dumbbells a first try for the big muscles starts, and the most that it may weigh.
const FIRST_WEIGHTS = {
  beginner: { share: 0, mostKg: 0 },
  intermediate: { share: 0.25, mostKg: 8 },
  advanced: { share: 0.5, mostKg: 12 },
};

const AFTER_PAIN = 'This hurt last time. Change the move, and stop if it goes on.';

function firstWeight({ move, ownedKg }, isSwap, profile) {
  const startsLightest = isSwap || profile.birthDate || isPregnant(profile);
  if (startsLightest || !worksBigMuscles(move)) return ownedKg[0];
  const { share, mostKg } = FIRST_WEIGHTS[profile.level];
  const lighterPart = ownedKg.slice(0, Math.floor((ownedKg.length - 1) * share) + 1);
  return lighterPart.filter((kg) => kg <= mostKg).at(-1) ?? ownedKg[0];
}

function firstLoad(lift, { isSwap, isRestart }, profile) {
  const opening = isRestart ? 'A fresh start after the birth' : 'First time';
  const kg = firstWeight(lift, isSwap, profile) ?? 0;
  const start = (weightKg, advice) => ({
    kg: weightKg,
    reps: lift.targetReps,
    reason: `${opening}: ${advice}.`,
  });
  if (isTooHeavyToStart(kg, lift)) {
    return start(0, 'your dumbbells are heavy for this move, so start without');
  }
  const needsWeight = lift.takesDumbbells && kg === 0;
  if (lift.seconds) {
    return start(kg, needsWeight ? 'pick a light weight' : 'find a pace that you can keep up');
  }
  return needsWeight
    ? start(0, 'pick a light weight that leaves a few reps to spare')
    : start(kg, 'stop with a few reps to spare');
}

/** She last lifted a weight that she has declined, or has since taken off her list. */
function withHerOwnDumbbells(last, lift, mayRise) {
  const { ownedKg, targetReps, mostReps, format } = lift;
  if (ownedKg.length === 0 || last.kg === 0 || isListed(last.kg, ownedKg)) return null;
  const canStepUp = mayRise && wasEasy(last) && sizeOfStep(last.kg, ownedKg[0], lift) === 'near';
  const kg = ownedKg.filter((owned) => owned < last.kg).at(-1) ?? (canStepUp ? ownedKg[0] : 0);
  return {
    kg,
    reps: Math.min(last.reps, kg < last.kg ? mostReps : Math.ceil(targetReps / 2)),
    reason: `Your last weight isn’t among your dumbbells, so ${kg > 0 ? `take ${format(kg)}` : 'go without'}.`,
  };
}

/** She lifted it, so she is taken to own it. Saving it again adds it to her list, where she can decline. */
function withWeightFromVersion1(lift, last, histories) {
  const isUnlisted = unlistedWeights([last], { dumbbellsKg: lift.ownedKg }).length > 0;
  if (!isUnlisted || !wasNeverOffered(last, histories)) return lift;
  return { ...lift, ownedKg: [...lift.ownedKg, last.kg].sort((a, b) => a - b) };
}

/** The lightest of the loads that the reasons to go lower call for, if there is any such reason. */
function lowerLoad(entries, lift, { hold, timeOff }) {
  const last = entries.at(-1);
  const tookAllTwice = last.effort === 10 && entries.at(-2)?.effort === 10;
  const replacement = withHerOwnDumbbells(last, lift, !hold && !timeOff && !last.hasHurt);
  return [
    timeOff?.share < 1 && easeBackIn(last, lift, timeOff),
    tookAllTwice && stepDown(last, lift, 'Your last two workouts took all you had'),
  ]
    .filter((load) => load && !(replacement && load.kg === last.kg))
    .concat(replacement ?? [])
    .sort((a, b) => a.kg - b.kg || a.reps - b.reps)[0];
}

function followEffort(last, lift) {
  if (last.reps < last.askedReps) {
    const reps = Math.min(last.askedReps, lift.targetReps);
    const reason = `You did ${last.reps} of ${last.askedReps} reps, so aim for ${reps}.`;
    return { kg: last.kg, reps, reason };
  }
  if (wasEasy(last)) return stepUp(last, lift);
  const reps = Math.min(last.reps, lift.mostReps);
  return { kg: last.kg, reps, reason: 'That was hard work, so nothing goes up yet.' };
}

function steadyLoad(last, { mostReps, isLighter }, reason) {
  const reps = Math.min(last.reps, mostReps);
  if (reps === last.reps) return { kg: last.kg, reps, reason };
  const because = isLighter ? 'This is a lighter week' : 'This class has shorter sets';
  return { kg: last.kg, reps, reason: `${because}, so do fewer reps.` };
}

/** How many of her latest entries were easy, at the weight of the last. */
function countEasyRun(entries) {
  const endsRun = (entry) =>
    !wasEasy(entry) || entry.hasHurt || !isSameWeight(entry.kg, entries.at(-1).kg);
  return entries.length - 1 - entries.findLastIndex(endsRun);
}

function nextLoad(entries, lift, { hold, timeOff }) {
  const last = entries.at(-1);
  const lower = lowerLoad(entries, lift, { hold, timeOff });
  const withNoMoreReps = lower && { ...lower, reps: Math.min(lower.reps, last.reps) };

  if (last.hasHurt) {
    const { kg, reps } = withNoMoreReps ?? steadyLoad(last, lift);
    return { kg, reps, offer: 'swap', reason: AFTER_PAIN };
  }
  if (hold) return withNoMoreReps ?? steadyLoad(last, lift, hold);
  if (lower) return lower;
  if (timeOff) return steadyLoad(last, lift, `${timeOff.because}, keep it steady this time.`);
  return followEffort({ ...last, easyRun: countEasyRun(entries) }, lift);
}

// The 5% or 10% figure opens the reason, unless she is to lift less than it.
function withSuggestion({ suggestedKg, ...advice }, last, { format }) {
  const isRaise = isHeavier(suggestedKg, last.kg);
  const isTakenDrop = isHeavier(last.kg, suggestedKg) && isSameWeight(advice.kg, suggestedKg);
  if (!isRaise && !isTakenDrop) return advice;
  return { ...advice, suggestedKg, reason: `Suggested ${format(suggestedKg)}. ${advice.reason}` };
}

function holdFor(lift, last, profile) {
  const hold = reasonToHold(profile);
  if (hold) return hold;
  if (lift.isLighter) return 'This is a lighter week, so keep it steady.';
  const isJustBack =
    wasDuringBreak(last, profile) && !wasDuringBreak({ day: profile.today }, profile);
  return isJustBack ? 'You’re just back from a break, so keep it steady this time.' : null;
}

function advise(step, lift, histories, profile) {
  if (lift.lacksDumbbells) {
    const load = { kg: 0, reps: lift.targetReps, eased: true };
    return lifeStageOf(profile).phase === 'recovery'
      ? { ...load, reason: 'No dumbbells while you recover. Do what feels gentle.' }
      : {
          ...load,
          isSlower: true,
          reason: 'No dumbbells today, so lower slowly, for a count of three.',
        };
  }

  const wholeHistory = historyOf(step, histories);
  const recent = sinceBirth(wholeHistory, profile);
  // Sets that she was told to do empty-handed say nothing about which dumbbell to take.
  const history = recent.filter(
    ({ kg, eased, hasHurt }) => !(lift.takesDumbbells && kg === 0 && eased && !hasHurt),
  );
  const entries = entriesToBuildOn(history, profile);
  const last = entries.at(-1);
  if (!last) {
    const isRestart = recent.length < wholeHistory.length;
    return firstLoad(lift, { isSwap: step.change === 'swap', isRestart }, profile);
  }

  const load = nextLoad(entries, withWeightFromVersion1(lift, last, histories), {
    hold: holdFor(lift, history.at(-1), profile),
    timeOff: timeOffSince(last, histories, profile),
  });
  return { ...withSuggestion(load, last, lift), last, eased: lift.isLighter };
}

function changeFrom(last, load) {
  if (!last) return 'first';
  if (beats(load, last)) return 'up';
  return beats(last, load) ? 'down' : 'same';
}

/**
 * What she is asked to lift for a step of a class.
 *
 * @returns `kg` and `reps`, worded as one `instruction`, and its `reason`. `last` is the entry that it builds
 *   on, and `change` how it compares: 'first', 'up', 'same' or 'down'. `suggestedKg` is the 5% or 10% figure,
 *   where one is shown. `offer` is the other move to offer her: 'harder', 'easier', 'swap' or null.
 */
export function prescribeLoad(step, histories, profile) {
  const lift = liftOf(step, profile, historyOf(step, histories).at(-1)?.kg);
  const advice = withInstruction(advise(step, lift, histories, profile), lift);
  return {
    suggestedKg: null,
    eased: false,
    ...advice,
    targetReps: lift.targetReps,
    change: changeFrom(advice.last, advice),
  };
}

/** The load to log for a step if she does as she is asked. */
export const loadToLog = ({ move }, { kg, reps, seconds, targetReps, eased }) => ({
  exercise: move.id,
  name: move.name,
  kg,
  reps,
  ...(seconds ? { seconds } : { targetReps, askedReps: reps }),
  felt: null,
  eased,
});

const loadsOf = (steps, histories, profile) =>
  distinctMoves(steps.filter(isSet)).map((step) => prescribeLoad(step, histories, profile));

/** How many of a class's moves ask more of her than they did last time. */
export const countRises = (steps, histories, profile) =>
  loadsOf(steps, histories, profile).filter(
    ({ change, last }) => change === 'up' && last.reps >= last.askedReps,
  ).length;

/** The dumbbells that a class's moves call for, lightest first. */
export function dumbbellsToSetOut(steps, histories, profile) {
  const weights = loadsOf(steps, histories, profile).map(({ kg }) => kg);
  return [...new Set(weights)].filter((kg) => kg > 0).sort((a, b) => a - b);
}
