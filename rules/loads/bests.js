import { addDays, daysBetween } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';
import { isSet } from '../classes/timeline.js';
import { isPregnant } from '../profile/lifeStage.js';
import { isHeavier } from './dumbbells.js';
import { beats, historiesByExercise, isCounted, sinceBirth } from './history.js';

const WORKOUT_MILESTONES = [1, 10, 25, 50];
const LATER_MILESTONES_EVERY = 100;

// With fine steps, nearly every workout is her heaviest yet. A first is a tenth more than the last one.
const FIRST_WEIGHT_RATIO = 1.1;

const COMPARED_WEEKS = 8;
const FEWEST_COMPARED_WEEKS = 2;
// Long enough to hold each of the method's workouts, even at two days a week.
const WINDOW_DAYS = 21;

const outlasts = (entry, other) => !beats(other, entry) && entry.seconds > other.seconds;

/** The earliest of a history's best entries. */
export const bestOf = (history) =>
  history.reduce((best, entry) => (beats(entry, best) || outlasts(entry, best) ? entry : best));

function endsInFirstWeight(history) {
  let markKg = history[0].kg;
  let isFirst = false;
  for (const { kg, felt } of history.slice(1)) {
    const wentWell = felt !== 'hurt' && felt !== 'too_hard';
    isFirst = wentWell && isHeavier(kg, markKg) && !isHeavier(markKg * FIRST_WEIGHT_RATIO, kg);
    if (isFirst) markKg = kg;
  }
  return isFirst;
}

/**
 * What earns a trophy in one of her logs, which are oldest first: `workoutNumber` if that is a milestone,
 * and the `loads` that she lifted at a new weight. More reps aren't a first, nor is a first try at a move.
 */
export function firstsIn(log, logs) {
  const soFar = logs.slice(0, logs.indexOf(log) + 1);
  const histories = historiesByExercise(soFar);
  const number = soFar.filter(({ activity }) => !activity).length;
  const isMilestone = WORKOUT_MILESTONES.includes(number) || number % LATER_MILESTONES_EVERY === 0;
  return {
    workoutNumber: isMilestone && !log.activity ? number : null,
    loads: log.loads.filter(
      (load) => isSet(load) && endsInFirstWeight(histories.get(load.exercise)),
    ),
  };
}

// Epley's estimate of the most that she could lift once. Without a weight, only the reps count.
const strengthOf = ({ kg, reps }) => (kg || 1) * (1 + reps / 30);

function strongestUpTo(lastDay, history) {
  const dayBefore = addDays(lastDay, -WINDOW_DAYS);
  let strongest;
  for (let index = history.length - 1; history[index]?.day > dayBefore; index -= 1) {
    const entry = history[index];
    const isStronger = !strongest || strengthOf(entry) > strengthOf(strongest);
    if (entry.day <= lastDay && isStronger) strongest = entry;
  }
  return strongest;
}

// Her first weights are light on purpose, so a set that was too easy says nothing about her strength.
const firstRealTestFrom = (entry, history) =>
  entry && history.slice(history.lastIndexOf(entry)).find(({ felt }) => felt !== 'too_easy');

function liftsComparedOver(weeks, histories, { today }) {
  return histories.flatMap(([exercise, history]) => {
    const from = firstRealTestFrom(strongestUpTo(addDays(today, -7 * weeks), history), history);
    const to = strongestUpTo(today, history);
    // For a newer member the two spans overlap, and one workout could fall in both.
    const isComparable = from && to && from !== history.at(-1) && from.kg > 0 === to.kg > 0;
    return isComparable ? { exercise, from, to, gain: strengthOf(to) / strengthOf(from) - 1 } : [];
  });
}

/**
 * How much stronger she is than eight weeks ago, or than when she began if that is less: the `weeks`, the mean
 * `percent` over the `count` moves that she did both then and now, and the `lifts` that gained, most first.
 * Null where there is no gain to tell of, and in pregnancy, when the aim isn't to gain.
 */
export function strengthGain(allHistories, profile) {
  const histories = [...allHistories]
    .map(([exercise, history]) => [exercise, sinceBirth(history, profile).filter(isCounted)])
    .filter(([, history]) => history.length > 0);
  if (isPregnant(profile) || histories.length === 0) return null;
  const [firstDay] = histories.map(([, [{ day }]]) => day).sort();
  const weeks = Math.min(COMPARED_WEEKS, Math.floor(daysBetween(firstDay, profile.today) / 7));
  if (weeks < FEWEST_COMPARED_WEEKS) return null;

  const compared = liftsComparedOver(weeks, histories, profile);
  const percent = Math.round((100 * sumOf(compared, ({ gain }) => gain)) / compared.length);
  const lifts = compared.filter(({ gain }) => gain > 0).sort((a, b) => b.gain - a.gain);
  return percent > 0 ? { weeks, percent, count: compared.length, lifts } : null;
}
