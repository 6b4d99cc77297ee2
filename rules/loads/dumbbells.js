import { roundTo } from '../basics/numbers.js';
import { WEIGHT_UNITS } from '../basics/units.js';
import { isSet } from '../classes/timeline.js';

// Less than any two dumbbells differ by, and more than a change of units shifts one.
const SAME_KG = 0.06;

const LIGHT_KG = 2.5;

// For the small muscles. The big ones can start with twice as much.
const MOST_TO_START_KG = { beginner: 5, intermediate: 7, advanced: 9.5 };

const BIG_MUSCLES = ['legs', 'glutes', 'back', 'chest'];

const SOLD_SIZES = {
  metric: [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 22, 24, 28, 32, 36, 40],
  imperial: [2, 3, 4, 5, 6, 8, 10, 12, 15, 17.5, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90],
};

const COUNTER_STEPS = { metric: 0.5, imperial: 1 };

/** Takes a move or her profile. */
export const usesDumbbells = ({ equipment }) => equipment.includes('dumbbells');

export const worksBigMuscles = (move) => BIG_MUSCLES.includes(move.bodyParts[0]);

export const isHeavier = (kg, otherKg) => kg > otherKg + SAME_KG;

export const isSameWeight = (kg, otherKg) => Math.abs(kg - otherKg) <= SAME_KG;

export const isListed = (kg, ownedKg) => ownedKg.some((owned) => isSameWeight(owned, kg));

/** To the nearest half kilogram, or half pound. */
export function toNearestHalf(kg, units) {
  const { store } = WEIGHT_UNITS[units];
  // The nudge keeps an exact half, such as 5.25, from falling just short in binary.
  return store(Math.round((kg / store(1)) * 2 + 1e-9) / 2);
}

/** Whether a dumbbell is too much for a move that she has never done with a weight. */
export const isTooHeavyToStart = (kg, { move, level }) =>
  kg > MOST_TO_START_KG[level] * (worksBigMuscles(move) ? 2 : 1);

/** How big the step between two dumbbells is for a `move` at her `level`: 'near', 'far' or 'tooFar'. */
export function sizeOfStep(fromKg, toKg, { move, level }) {
  const isWithin = (limitKg) => toKg <= limitKg + 1e-9;
  if (fromKg === 0) {
    if (isTooHeavyToStart(toKg, { move, level })) return 'tooFar';
    return worksBigMuscles(move) || isWithin(LIGHT_KG) ? 'near' : 'far';
  }
  const nearKg = worksBigMuscles(move) ? Math.max(fromKg * 1.35, fromKg + 2) : fromKg * 1.25;
  if (isWithin(nearKg)) return 'near';
  return isWithin(Math.min(fromKg * 1.7, fromKg + 4)) ? 'far' : 'tooFar';
}

/** The next size that shops sell, or undefined past the heaviest. */
export const nextSizeAfter = (kg, units) =>
  SOLD_SIZES[units].map(WEIGHT_UNITS[units].store).find((size) => size > kg * 1.07);

/** One tap up or down from a weight: to the next dumbbell that she owns, or past them by a round step in her unit. */
export function nextWeight(kg, direction, { dumbbellsKg, units }) {
  const beyond = dumbbellsKg.filter((owned) => (owned - kg) * direction > SAME_KG);
  if (beyond.length > 0) return direction > 0 ? beyond[0] : beyond.at(-1);
  const { show, store } = WEIGHT_UNITS[units];
  const steps = show(kg) / COUNTER_STEPS[units];
  const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return store(Math.max(0, next) * COUNTER_STEPS[units]);
}

/** Every setting of an adjustable dumbbell, in the unit that she typed. The top one always counts. */
export function settingsOf({ from, to, step }) {
  const count = Math.ceil((to - from) / step - 1e-9);
  return [...Array.from({ length: count }, (_, index) => roundTo(from + index * step, 2)), to];
}

/** The weights in `loads` that her list lacks. With no list she can lift any weight, so none is missing. */
export function unlistedWeights(loads, { dumbbellsKg }) {
  if (dumbbellsKg.length === 0) return [];
  const lifted = loads.filter((load) => load.kg >= 0.25 && isSet(load)).map(({ kg }) => kg);
  return [...new Set(lifted)].filter((kg) => !isListed(kg, dumbbellsKg)).sort((a, b) => a - b);
}
