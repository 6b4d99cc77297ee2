// One step up or down from a load. A `lift` is a move as she meets it today; see `liftOf`.
import { countOf } from '../basics/text.js';
import { formatLoad, WEIGHT_UNITS } from '../basics/units.js';
import { lifeStageOf } from '../profile/lifeStage.js';
import {
  isHeavier,
  isSameWeight,
  nextSizeAfter,
  toNearestHalf,
  sizeOfStep,
  usesDumbbells,
} from './dumbbells.js';

export const REPS_STEP = 2;
const MOST_REPS_OVER_TARGET = 4;
const REPS_UNDER_TARGET_AFTER_A_STEP = 4;
const FEWEST_REPS = 6;
// As many as a counted move takes to go from its target to the most reps, and past them.
const EASY_TIMED_WORKOUTS = 3;
const FIRST_PAIR_OVER_KG = 1.75;

// A member who never said that she has dumbbells may still log a weight, and is taken at her word.
function goesWithoutDumbbells(profile) {
  if (lifeStageOf(profile).phase === 'recovery') return true;
  const hadThem = profile.dumbbellsKg.length > 0 || profile.ownEquipment?.includes('dumbbells');
  return Boolean(hadThem) && !usesDumbbells(profile);
}

/**
 * What the load rules need to know of a class's step and of her.
 *
 * @param [lastKg] - What she last held for it. The instructor may since have taken dumbbells off the move.
 */
export function liftOf({ move, reps, seconds, harder, isLighter = false }, profile, lastKg) {
  const isWeighted = usesDumbbells(move) || lastKg > 0;
  const lacksDumbbells = isWeighted && goesWithoutDumbbells(profile);
  const takesDumbbells = isWeighted && !lacksDumbbells;
  return {
    move,
    harder,
    isLighter,
    level: profile.level,
    lacksDumbbells,
    takesDumbbells,
    seconds,
    targetReps: seconds ? 0 : reps[profile.level],
    mostReps: seconds ? 0 : reps[profile.level] + (isLighter ? 0 : MOST_REPS_OVER_TARGET),
    ownedKg: takesDumbbells ? profile.dumbbellsKg : [],
    units: profile.units,
    format: WEIGHT_UNITS[profile.units].format,
  };
}

/** Completes `{kg, reps, reason}` with the one `instruction` that she reads. */
export function withInstruction(advice, { units, seconds }) {
  const load = seconds ? { ...advice, reps: 0, seconds } : advice;
  const instruction = [
    formatLoad(load, units),
    advice.isSlower && 'slower',
    advice.dropsWeights && 'no weights',
  ]
    .filter(Boolean)
    .join(', ');
  return { isSlower: false, offer: null, ...load, instruction };
}

// Without a list she is taken to have whatever weight is asked for.
const herDumbbellAt = (kg, { ownedKg }) =>
  ownedKg.length > 0 ? ownedKg.find((owned) => isSameWeight(owned, kg)) : kg;

function nextDumbbellAfter(kg, { ownedKg, units }) {
  if (ownedKg.length > 0) return ownedKg.find((owned) => isHeavier(owned, kg));
  return kg > 0 ? nextSizeAfter(kg, units) : undefined;
}

function withoutMoreWeight({ kg, reps }, nextKg, { harder, mostReps, units, format }) {
  const way = harder
    ? `try the harder option, ${harder.name}`
    : 'lower slowly, for a count of three';
  const pairKg = (kg > 0 || nextKg) && nextSizeAfter(kg || FIRST_PAIR_OVER_KG, units);
  const sentences = [
    nextKg
      ? `Your ${format(nextKg)} is too big a jump, so ${way}.`
      : `You reached ${reps} reps, so ${way}.`,
    pairKg &&
      (!nextKg || isHeavier(nextKg, pairKg)) &&
      `A pair of ${format(pairKg)} dumbbells would be your next step.`,
  ];
  return {
    kg,
    reps: mostReps,
    isSlower: !harder,
    offer: harder ? 'harder' : null,
    reason: sentences.filter(Boolean).join(' '),
  };
}

/** A set done for time has no reps to add, so her next dumbbell waits for a run of easy workouts. */
function stepUpTimed({ kg, felt, easyRun = 0 }, { nextKg, size, moveUp }, { format }) {
  const wasTooEasy = felt === 'too_easy';
  const workoutsLeft = EASY_TIMED_WORKOUTS - easyRun;
  const isReady = { near: wasTooEasy || workoutsLeft <= 0, far: wasTooEasy && workoutsLeft <= 0 };
  if (isReady[size]) {
    const because = wasTooEasy ? 'That was too easy' : `That’s ${easyRun} easy workouts in a row`;
    return { kg: nextKg, reason: `${because}, so ${moveUp}.` };
  }
  if (!nextKg) return { kg, reason: 'That went well, so keep it up.' };
  if (size === 'tooFar') {
    return { kg, reason: `Your ${format(nextKg)} is too big a jump, so stay here.` };
  }
  const more = countOf(workoutsLeft, 'more easy workout');
  if (size === 'near') return { kg, reason: `After ${more}, you move up to ${format(nextKg)}.` };
  const until = workoutsLeft > 0 ? ` for ${more}` : '. Tap Too easy when you’re ready';
  return { kg, reason: `Your ${format(nextKg)} is a big jump, so stay here${until}.` };
}

/** What follows a set that was easy: the suggested 5% if she owns it, more reps, her next dumbbell, or a harder way. */
export function stepUp(last, lift) {
  const { targetReps, mostReps, format } = lift;
  const raisedKg = toNearestHalf(last.kg * 1.05, lift.units);
  const isRaised = isHeavier(raisedKg, last.kg);
  const suggestedKg = isRaised ? raisedKg : last.kg;
  const suggest = (advice) => ({ suggestedKg, ...advice });
  const ownedKg = isRaised && herDumbbellAt(raisedKg, lift);
  if (ownedKg) {
    const reps = Math.min(targetReps, last.reps);
    const because = lift.seconds ? 'That went well' : 'You had reps to spare';
    return suggest({ kg: ownedKg, reps, reason: `${because}, so go a little heavier.` });
  }

  const nextKg = nextDumbbellAfter(last.kg, lift);
  const size = nextKg && sizeOfStep(last.kg, nextKg, lift);
  const wasTooEasy = last.felt === 'too_easy';
  const isAtMostReps = last.reps >= mostReps;
  const moveUp = `move up to your ${last.kg > 0 ? 'next' : 'lightest'} dumbbell`;
  if (lift.seconds) return stepUpTimed(last, { nextKg, size, moveUp }, lift);
  if (size === 'near' && (wasTooEasy || isAtMostReps)) {
    const fewerReps = Math.min(targetReps - REPS_UNDER_TARGET_AFTER_A_STEP, last.reps);
    return suggest({
      kg: nextKg,
      reps: Math.max(FEWEST_REPS, fewerReps),
      reason: `${wasTooEasy ? 'That was too easy' : `You reached ${last.reps} reps`}, so ${moveUp}.`,
    });
  }
  if (!isAtMostReps) {
    const reps = Math.min(last.reps + REPS_STEP, mostReps);
    const more = reps - last.reps === 1 ? 'one rep' : 'two reps';
    const because = isRaised ? 'You don’t own that' : 'You had reps to spare';
    return suggest({ kg: last.kg, reps, reason: `${because}, so add ${more}.` });
  }
  if (size !== 'far') return suggest(withoutMoreWeight(last, nextKg, lift));
  return suggest(
    wasTooEasy
      ? {
          kg: nextKg,
          reps: FEWEST_REPS,
          reason: `That was too easy, so ${moveUp} for a short set.`,
        }
      : {
          kg: last.kg,
          reps: mostReps,
          isSlower: true,
          reason: `Your ${format(nextKg)} is a big jump, so lower slowly, for a count of three. Tap Too easy when you’re ready.`,
        },
  );
}

/** What follows sets that were too hard: about 10% less, or fewer reps. `because` opens its reason. */
export function stepDown(last, lift, because) {
  const { ownedKg, targetReps, units } = lift;
  const loweredKg = toNearestHalf(last.kg * 0.9, units);
  const suggestedKg = isHeavier(last.kg, loweredKg) ? loweredKg : last.kg;
  const lighter = (ownedKg.length > 0 ? ownedKg : [suggestedKg]).filter((kg) =>
    isHeavier(last.kg, kg),
  );
  if (lighter.length > 0) {
    return {
      suggestedKg,
      kg: lighter.filter((kg) => !isHeavier(kg, suggestedKg)).at(-1) ?? lighter[0],
      reps: Math.min(targetReps, last.askedReps),
      reason: `${because}, so go lighter.`,
    };
  }
  const reps = Math.max(1, Math.min(last.reps, targetReps) - REPS_STEP);
  if (last.kg > 0 && reps < FEWEST_REPS - REPS_STEP) {
    return {
      kg: 0,
      reps: targetReps,
      dropsWeights: true,
      reason: `${because}, so put the weights down.`,
    };
  }
  return {
    kg: last.kg,
    reps,
    offer: 'easier',
    reason: `${because}, so ${reps < last.reps ? 'do fewer reps, or ' : ''}try an easier option.`,
  };
}
