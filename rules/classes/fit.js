import { countOf, listOf } from '../basics/text.js';
import { DEMANDS, LEVELS } from '../vocabulary.js';

/** The demands that each go-easy choice steers her around. */
export const DEMANDS_TO_AVOID = {
  no_jumping: ['jumping'],
  knees: ['jumping', 'deep_knee_bend'],
  wrists: ['weight_on_wrists'],
  pregnancy: ['jumping', 'lying_on_back', 'lying_on_front', 'abdominal_pressure'],
  postpartum: ['jumping', 'abdominal_pressure'],
};

/** The categories that serve each goal best. */
const GOAL_CATEGORIES = {
  lose_fat: ['hiit', 'cardio', 'sculpt'],
  tone: ['toning', 'sculpt', 'pilates', 'barre'],
  strength: ['strength', 'band', 'sculpt'],
};

const OPTIONS_BY_LEVEL = {
  beginner: ['easier'],
  intermediate: ['easier', 'harder'],
  advanced: ['harder'],
};

export const LEVEL_ORDER = Object.keys(LEVELS);

export const needsClinicianNote = ({ goEasyOn }) =>
  goEasyOn.includes('pregnancy') || goEasyOn.includes('postpartum');

export const describeDemands = (demands) =>
  listOf(
    demands.map((demand) => DEMANDS[demand]),
    'or',
  );

const avoidedOf = (demands, { goEasyOn }) =>
  demands.filter((demand) => goEasyOn.some((choice) => DEMANDS_TO_AVOID[choice].includes(demand)));

export const isSwapped = (move, profile) => avoidedOf(move.demands, profile).length > 0;

export const isAtLevel = (lesson, level) => lesson.allLevels || lesson.level === level;

/** How many levels a class is above `level`; negative if it is below. */
export const stepsUpFrom = (level, lesson) =>
  lesson.allLevels ? 0 : LEVEL_ORDER.indexOf(lesson.level) - LEVEL_ORDER.indexOf(level);

/**
 * How a class fits her. `rank` orders recommendations, lowest first: what she can't do at all weighs most,
 * then a level above hers, then swaps, then a category off her goal, then a level below hers.
 */
export function judgeFit(lesson, profile) {
  const missing = lesson.equipment.filter((item) => !profile.equipment.includes(item));
  const stepsUp = stepsUpFrom(profile.level, lesson);
  const swaps = lesson.moveDemands
    .map((demands) => avoidedOf(demands, profile))
    .filter((demands) => demands.length > 0);
  const isOffGoal = !GOAL_CATEGORIES[profile.goal]?.includes(lesson.category);

  const reasons = [];
  if (missing.length > 0) reasons.push(`Needs ${listOf(missing)}`);
  if (stepsUp > 0) reasons.push(`${stepsUp === 1 ? 'A step' : 'Two steps'} up from your level`);
  if (swaps.length > 0) {
    reasons.push(
      `${countOf(swaps.length, 'move')} with ${describeDemands([...new Set(swaps.flat())])}, swaps shown`,
    );
  }

  const levelRank = stepsUp > 0 ? 1000 * stepsUp : -stepsUp;
  return {
    fits: reasons.length === 0,
    hasEquipment: missing.length === 0,
    reasons: reasons.length > 0 ? reasons : ['Fits you'],
    rank: 10_000 * missing.length + levelRank + 10 * swaps.length + 3 * Number(isOffGoal),
  };
}

/** Best fit first. Classes that fit alike keep their order. */
export function byBestFit(classes, profile) {
  return classes
    .map((lesson) => ({ lesson, rank: judgeFit(lesson, profile).rank }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ lesson }) => lesson);
}

/**
 * One step of a class as she does it: the swap in front where the move meets
 * a go-easy choice. `options` are the other ways to do it.
 */
export function adaptStep({ move }, profile) {
  const [avoided] = avoidedOf(move.demands, profile);
  const { name, cue } = avoided ? move.easier : move;
  return {
    name,
    cue,
    swapNote: avoided ? `In place of ${move.name}, which has ${DEMANDS[avoided]}` : null,
    options: avoided
      ? []
      : OPTIONS_BY_LEVEL[profile.level].map((kind) => ({ kind, ...move[kind] })),
  };
}
