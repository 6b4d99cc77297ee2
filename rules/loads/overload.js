import { clamp } from '../basics/numbers.js';
import { WEIGHT_UNITS } from '../basics/units.js';
import { isSwapped } from '../classes/fit.js';
import { countedMoves } from '../classes/timeline.js';
import { beats } from '../workouts/activity.js';

const EASY_RPE = 7;
const REPS_STEP = 2;
const MAX_EXTRA_REPS = 4;
const BIG_MUSCLES = ['legs', 'glutes', 'back', 'chest'];
const RACK_SHARE_BY_LEVEL = { beginner: 0, intermediate: 0.25, advanced: 0.5 };
const WEIGHT_STEPS = { metric: 0.5, imperial: 1 };

// Less than any two dumbbells differ by, and more than a change of units shifts one.
const SAME_KG = 0.06;

// The nudge keeps an exact half, such as 5.25, from falling just short in binary.
const toHalfKg = (kg) => Math.round(kg * 2 + 1e-9) / 2;

/** Each exercise's `{kg, reps, targetReps, rpe, day}` entries, one a log, from logs that are oldest first. */
export function historiesByExercise(logs) {
  const histories = new Map();
  const latestLogs = new Map();
  for (const log of logs) {
    for (const { exercise, kg, reps, targetReps } of log.loads) {
      if (!histories.has(exercise)) histories.set(exercise, []);
      const history = histories.get(exercise);
      if (latestLogs.get(exercise) === log) history.pop();
      latestLogs.set(exercise, log);
      history.push({ kg, reps, targetReps, rpe: log.rpe, day: log.day });
    }
  }
  return histories;
}

function verdictOn(history) {
  const { rpe, reps, targetReps } = history.at(-1);
  if (rpe === 10 && history.at(-2)?.rpe === 10) return 'tooHard';
  if (reps < targetReps) return 'unfinished';
  return rpe <= EASY_RPE ? 'easy' : 'hard';
}

const extraRepsOf = ({ reps, targetReps }, usualTarget) => reps - (targetReps ?? usualTarget);

const repsAfterEasy = (last, targetReps) =>
  targetReps + Math.min(extraRepsOf(last, targetReps) + REPS_STEP, MAX_EXTRA_REPS);

/**
 * The next load for one exercise, from its entries, oldest first; null with none.
 *
 * @param [nextTargetReps] - The target in the class ahead, where it isn't the same as last time.
 * @param [nextChallenge] - What a band or bodyweight move leads to once more reps are no challenge.
 */
export function suggestLoad(history, nextTargetReps, nextChallenge = 'the harder option') {
  const last = history.at(-1);
  if (!last) return null;
  const verdict = verdictOn(history);
  const stay = (reason) => ({ kg: last.kg, reason });

  if (verdict === 'unfinished') {
    return stay(
      `You did ${last.reps} of ${last.targetReps} reps, so stay here until you have them all.`,
    );
  }
  if (verdict === 'hard') return stay('That was hard work, so stay here.');
  if (verdict === 'tooHard') {
    const kg = toHalfKg(last.kg * 0.9);
    const because = 'The last two took all you had, so';
    return kg < last.kg
      ? { kg, reason: `${because} go 10% lighter.` }
      : stay(`${because} ease off a little.`);
  }

  const kg = toHalfKg(last.kg * 1.05);
  if (kg > last.kg) return { kg, reason: 'You had reps to spare, so go up 5%.' };
  const targetReps = nextTargetReps ?? last.targetReps ?? last.reps;
  return extraRepsOf(last, targetReps) >= MAX_EXTRA_REPS
    ? stay(
        `Even ${last.reps} reps felt easy, so you’re ready for ${last.kg > 0 ? 'a heavier weight' : nextChallenge}.`,
      )
    : stay(`That felt easy, so try ${repsAfterEasy(last, targetReps)} reps.`);
}

/**
 * The `{kg, reps}` that she can really lift next, since nobody owns a 10.5 kg dumbbell.
 *
 * @param ownedKg - Her dumbbells, lightest first. None for a band or bodyweight move.
 */
export function practicalLoad(history, targetReps, ownedKg) {
  const last = history.at(-1);
  const suggestedKg = suggestLoad(history).kg;
  // Without a list of her weights, the one that she last lifted is all that she is known to own.
  const weights = ownedKg.length > 0 ? ownedKg : [last.kg];
  const heaviestUpTo = (kg) => weights.filter((weight) => weight <= kg + SAME_KG).at(-1);
  const currentKg = heaviestUpTo(last.kg) ?? (last.kg && weights[0]);
  const extraReps = extraRepsOf(last, targetReps);
  const verdict = verdictOn(history);

  if (verdict === 'tooHard') {
    const lighter = weights.filter((weight) => weight < last.kg - SAME_KG);
    if (lighter.length === 0) {
      return { kg: currentKg, reps: Math.max(1, Math.min(last.reps, targetReps) - REPS_STEP) };
    }
    return {
      kg: Math.min(lighter.at(-1), heaviestUpTo(suggestedKg) ?? lighter[0]),
      reps: targetReps,
    };
  }
  if (verdict !== 'easy') {
    return { kg: currentKg, reps: targetReps + clamp(extraReps, 0, MAX_EXTRA_REPS) };
  }

  const heavier = weights.find((weight) => weight > last.kg + SAME_KG);
  if (heavier <= suggestedKg + SAME_KG) return { kg: heaviestUpTo(suggestedKg), reps: targetReps };
  if (heavier && extraReps >= MAX_EXTRA_REPS) return { kg: heavier, reps: targetReps };
  return { kg: currentKg, reps: repsAfterEasy(last, targetReps) };
}

export const usesDumbbells = (move) => move.equipment.includes('dumbbells');

/** A first try takes her lightest dumbbell, or for the big muscles one further up her rack, by her level. */
function firstWeight(move, ownedKg, profile) {
  const isHeavy = BIG_MUSCLES.includes(move.bodyParts[0]) && !isSwapped(move, profile);
  const share = isHeavy ? RACK_SHARE_BY_LEVEL[profile.level] : 0;
  return ownedKg[Math.floor((ownedKg.length - 1) * share)] ?? 0;
}

/** All that she is told about a step's load: her `targetReps`, `last` entry, `suggestion` and `practical` load. */
export function prescribeLoad({ move, reps }, histories, profile) {
  const targetReps = reps[profile.level];
  const history = histories.get(move.id) ?? [];
  const ownedKg = usesDumbbells(move) && usesDumbbells(profile) ? profile.dumbbellsKg : [];
  // The harder option is never the way on from a move that she goes easy on.
  const nextChallenge = isSwapped(move, profile)
    ? 'a slower pace'
    : move.harder && `the harder option: ${move.harder.name}`;
  return {
    targetReps,
    last: history.at(-1),
    suggestion: suggestLoad(history, targetReps, nextChallenge),
    practical:
      history.length > 0
        ? practicalLoad(history, targetReps, ownedKg)
        : { kg: firstWeight(move, ownedKg, profile), reps: targetReps },
  };
}

/** How many of a class's moves ask more of her than last time. */
export function countRises(steps, histories, profile) {
  const loads = countedMoves(steps).map((step) => prescribeLoad(step, histories, profile));
  return loads.filter(({ last, practical }) => last && beats(practical, last)).length;
}

/** The dumbbells that a class's moves call for, lightest first. */
export function dumbbellsToSetOut(steps, histories, profile) {
  const weights = countedMoves(steps).map(
    (step) => prescribeLoad(step, histories, profile).practical.kg,
  );
  return [...new Set(weights)].filter((kg) => kg > 0).sort((a, b) => a - b);
}

/** One tap up or down from a weight: to the next dumbbell that she owns, or past them by a round step in her unit. */
export function nextWeight(kg, direction, { dumbbellsKg, units }) {
  const beyond = dumbbellsKg.filter((owned) => (owned - kg) * direction > SAME_KG);
  if (beyond.length > 0) return direction > 0 ? beyond[0] : beyond.at(-1);
  const { show, store } = WEIGHT_UNITS[units];
  const steps = show(kg) / WEIGHT_STEPS[units];
  return store(
    Math.max(0, direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * WEIGHT_STEPS[units],
  );
}
