import { countOf, listOf } from '../basics/text.js';
import { goalOf, lifeStageOf } from '../profile/lifeStage.js';
import { LEVELS } from '../vocabulary.js';
import { isLowDay } from '../workouts/logAnswers.js';
import { avoidedDemands, describeDemands, NEWER_DEMANDS } from './demands.js';

/** The categories that serve each goal best. */
const GOAL_CATEGORIES = {
  lose_fat: ['hiit', 'cardio', 'sculpt'],
  tone: ['toning', 'sculpt', 'pilates', 'barre'],
  strength: ['strength', 'band', 'sculpt'],
};

export const STAGE_NOTES = {
  pregnancy: 'Made for pregnancy',
  postnatal: 'Made for after a birth',
  menopause: 'Made for menopause',
};

/** What each thing adds to a class's rank. Recommendations start from the lowest. */
const COSTS = {
  missingEquipment: 10_000,
  levelUp: 1000,
  obstacle: 1000,
  unchecked: 500,
  otherStage: 200,
  notHerStage: 100,
  swap: 10,
  tiring: 5,
  offGoal: 3,
  levelDown: 1,
};

export const LEVEL_ORDER = Object.keys(LEVELS);

export const isAtLevel = (lesson, level) => lesson.allLevels || lesson.level === level;

/** Whether a class is made for a life stage that isn't hers. */
export function isForOtherStage({ tags }, profile) {
  return !tags.includes(needsOf(profile).stage.tag) && tags.some((tag) => tag in STAGE_NOTES);
}

/** How many levels a class is above `level`; negative if it is below. */
export const stepsUpFrom = (level, lesson) =>
  lesson.allLevels ? 0 : LEVEL_ORDER.indexOf(lesson.level) - LEVEL_ORDER.indexOf(level);

/** A class that was downloaded with the first release has only its `moveDemands`. */
const withDemandSummary = (lesson) =>
  lesson.moveSwaps
    ? lesson
    : {
        tags: [],
        ...lesson,
        isTimed: true,
        demands: [...new Set(lesson.moveDemands.flat())],
        unknownDemands: NEWER_DEMANDS,
        moveSwaps: lesson.moveDemands.map(() => [{ isUnchecked: true }]),
      };

/** Whether a class, as filmed, is known never to make a demand. */
export function isFreeOf(lesson, demand) {
  const { demands, unknownDemands } = withDemandSummary(lesson);
  return !demands.includes(demand) && !unknownDemands.includes(demand);
}

const needsByProfile = new WeakMap();

/** What her profile asks of every class. It is worked out once, because thousands are judged in a row. */
function needsOf(profile) {
  if (!needsByProfile.has(profile)) {
    const stage = lifeStageOf(profile);
    const goal = stage.kind === 'menopause' ? 'strength' : goalOf(profile);
    needsByProfile.set(profile, { stage, goal, avoided: avoidedDemands(profile) });
  }
  return needsByProfile.get(profile);
}

/** What a class does with the demands that she avoids. It picks swaps as `personalMove` does. */
function meetDemands(lesson, profile) {
  const { avoided } = needsOf(profile);
  const isAvoided = (demand) => avoided.includes(demand);
  const suitsHer = ({ demands = [], equipment = [] }) =>
    !demands.some(isAvoided) && equipment.every((item) => profile.equipment.includes(item));
  const swaps = lesson.moveSwaps
    .filter((_, index) => lesson.moveDemands[index].some(isAvoided))
    .map((options) => options.find(suitsHer));
  const isUnchecked = (demand) =>
    lesson.unknownDemands.includes(demand) ||
    (NEWER_DEMANDS.includes(demand) && swaps.some((swap) => swap?.isUnchecked));
  return {
    met: lesson.demands.filter(isAvoided),
    unchecked: avoided.filter(isUnchecked),
    swapCount: swaps.filter(Boolean).length,
    restCount: swaps.filter((swap) => !swap).length,
  };
}

// A class's card has room to name two.
const describeFew = (demands, conjunction) =>
  demands.length > 2 ? 'moves that you avoid' : describeDemands(demands, conjunction);

function obstacleOfDemands({ isTimed, moveIds }, { met, swapCount, restCount }) {
  if (met.length === 0) return null;
  if (!isTimed) return `Includes ${describeFew(met, 'and')}`;
  if (restCount > 0) return `No swap for ${countOf(restCount, 'move')} that you avoid`;
  return swapCount > 1 && swapCount > moveIds.length / 2 ? 'You avoid most of its moves' : null;
}

function obstacleAfterBirth(lesson, phase) {
  if (phase === 'recovery') {
    const isGentle = lesson.tags.includes('recovery') && !lesson.equipment.includes('dumbbells');
    return isGentle ? null : 'For later in your recovery';
  }
  if (phase !== 'rebuilding') return null;
  const isLowImpact = lesson.category !== 'hiit' && !lesson.demands.includes('jumping');
  return isLowImpact && isAtLevel(lesson, 'beginner') ? null : 'For when you’ve built back up';
}

function verdictOn(obstacles, { met, unchecked, swapCount }, stageNote) {
  const doubts = unchecked.length > 0 ? [`May include ${describeFew(unchecked, 'or')}`] : [];
  const swapped =
    swapCount > 0
      ? [`${countOf(swapCount, 'move')} changed to avoid ${describeDemands(met, 'and')}`]
      : [];
  if (obstacles.length > 0) return ['misfit', [...obstacles, ...doubts, ...swapped]];
  if (doubts.length > 0) return ['unknown', [...doubts, ...swapped]];
  if (swapped.length > 0) return ['adapted', ['Adapted for you', ...swapped]];
  return ['fits', [stageNote ?? 'Fits you']];
}

/**
 * How a class fits her, from its preview alone.
 *
 * @returns The `verdict`: 'fits' as filmed, 'adapted' with swaps, 'unknown' or 'misfit'. `fits` is
 *   true for the first two. `reasons` are for her to read, the weightiest first. `avoided` are the
 *   demands in the video that she avoids, and `rank` orders recommendations, lowest first.
 */
export function judgeFit(preview, profile) {
  const lesson = withDemandSummary(preview);
  const { stage, goal } = needsOf(profile);
  const missing = lesson.equipment.filter((item) => !profile.equipment.includes(item));
  const stepsUp = stepsUpFrom(profile.level, lesson);
  const demands = meetDemands(lesson, profile);
  const bodyObstacles = [
    obstacleAfterBirth(lesson, stage.phase),
    obstacleOfDemands(lesson, demands),
  ].filter(Boolean);
  const obstacles = [
    ...bodyObstacles,
    missing.length > 0 && `Needs ${listOf(missing)}`,
    stepsUp > 0 && `${stepsUp === 1 ? 'A step' : 'Two steps'} up from your level`,
  ].filter(Boolean);

  const isForHerStage = lesson.tags.includes(stage.tag);
  const [verdict, reasons] = verdictOn(
    obstacles,
    demands,
    STAGE_NOTES[isForHerStage ? stage.tag : lesson.tags.find((tag) => tag in STAGE_NOTES)],
  );
  return {
    verdict,
    fits: verdict === 'fits' || verdict === 'adapted',
    hasEquipment: missing.length === 0,
    avoided: demands.met,
    reasons,
    rank:
      COSTS.missingEquipment * missing.length +
      (stepsUp > 0 ? COSTS.levelUp * stepsUp : COSTS.levelDown * -stepsUp) +
      COSTS.obstacle * bodyObstacles.length +
      COSTS.unchecked * (demands.unchecked.length > 0) +
      COSTS.otherStage * isForOtherStage(lesson, profile) +
      COSTS.notHerStage * (stage.tag !== null && stage.phase !== 'later' && !isForHerStage) +
      COSTS.swap * demands.swapCount +
      COSTS.tiring * (isLowDay(profile) && !lesson.tags.includes('recovery')) +
      COSTS.offGoal * !GOAL_CATEGORIES[goal]?.includes(lesson.category),
  };
}

/** Best fit first. Classes that fit alike keep their order. */
export function byBestFit(classes, profile) {
  return classes
    .map((lesson) => ({ lesson, rank: judgeFit(lesson, profile).rank }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ lesson }) => lesson);
}
