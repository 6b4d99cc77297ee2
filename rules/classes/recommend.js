import { isForOtherStage, judgeFit, stepsUpFrom } from './fit.js';

const SHORTEST_WORKOUT_MIN = 10;
const LONGEST_SHORT_CLASS_MIN = 20;
const STAND_IN_COUNT = 3;

// What counts against a stand-in, where 1 is the worth of sharing every body part.
const STAND_IN_COSTS = { levelDown: 0.35, otherKind: 0.5, adapted: 0.25, otherStage: 3 };

export const STRENGTH_CATEGORIES = ['strength', 'sculpt', 'toning', 'band'];

const KINDS_OF_WORK = [STRENGTH_CATEGORIES, ['cardio', 'hiit'], ['pilates', 'barre', 'yoga']];

const isSameKind = (...lessons) =>
  KINDS_OF_WORK.some((kind) => lessons.every(({ category }) => kind.includes(category)));

export const isGentle = ({ tags, category, level }) =>
  tags.includes('recovery') || (category === 'yoga' && level === 'beginner');

/** The version of a workout that makes most of what she has, among those that fit her if any does. */
function versionFor({ dumbbells, bands, none }, profile, classesById) {
  const usable = [dumbbells, bands, none]
    .flatMap((id) => classesById.get(id) ?? [])
    .map((lesson) => ({ lesson, ...judgeFit(lesson, profile) }))
    .filter(({ lesson, hasEquipment }) => hasEquipment || lesson.id === none);
  return (usable.find(({ fits }) => fits) ?? usable[0])?.lesson;
}

/** Her class for each of a program day's slots; undefined where the catalog lacks it. */
export function classesOfDay({ versions, classIds }, profile, classesById) {
  if (versions) return [versionFor(versions, profile, classesById)];
  return classIds.map((id) => classesById.get(id));
}

/**
 * The classes that fit her, as `{lesson, ...fit}`: those that she hasn't done first, then by rank.
 * If she avoids jumping, a class that is filmed with it isn't offered, even with swaps.
 */
function fittingAmong(classes, profile, doneIds = new Set()) {
  const isDone = ({ lesson }) => Number(doneIds.has(lesson.id));
  return classes
    .map((lesson) => ({ lesson, ...judgeFit(lesson, profile) }))
    .filter(({ fits, avoided }) => fits && !avoided.includes('jumping'))
    .sort((a, b) => isDone(a) - isDone(b) || a.rank - b.rank);
}

const lastingUpTo = (minutes, classes) =>
  classes.filter(
    ({ durationMin }) => durationMin >= SHORTEST_WORKOUT_MIN && durationMin <= minutes,
  );

const ANY_WORKOUT = { category: 'strength', bodyParts: ['full_body'], durationMin: 30 };

/**
 * A few classes that fit her and today's minutes, the most alike first. They stand in for one that
 * can't be shortened, that she lacks the equipment for, or that has left the catalog.
 */
export function standInsFor(lesson = ANY_WORKOUT, classes, profile) {
  function likeness({ lesson: other, verdict }) {
    const shared = other.bodyParts.filter((part) => lesson.bodyParts.includes(part)).length;
    return (
      shared / Math.max(lesson.bodyParts.length, other.bodyParts.length) +
      STAND_IN_COSTS.levelDown * stepsUpFrom(profile.level, other) -
      STAND_IN_COSTS.otherKind * !isSameKind(lesson, other) -
      STAND_IN_COSTS.otherStage * isForOtherStage(other, profile) -
      STAND_IN_COSTS.adapted * (verdict === 'adapted')
    );
  }
  return fittingAmong(lastingUpTo(profile.minutes ?? lesson.durationMin, classes), profile)
    .sort((a, b) => likeness(b) - likeness(a))
    .slice(0, STAND_IN_COUNT)
    .map((standIn) => standIn.lesson);
}

/** Stand-ins for a class that she picked herself and that can't be shortened. None if it is short enough already. */
export function shortAlternativesTo(lesson, classes, profile) {
  const minutes = profile.minutes ?? LONGEST_SHORT_CLASS_MIN;
  return lesson.durationMin > minutes ? standInsFor(lesson, classes, { ...profile, minutes }) : [];
}

/** The optional fifth class of her week, chosen by her goal. */
export function shortClassFor(minutesFree, classes, profile, doneIds) {
  const longest = Math.min(minutesFree, profile.minutes ?? Infinity, LONGEST_SHORT_CLASS_MIN);
  return fittingAmong(lastingUpTo(longest, classes), profile, doneIds)[0]?.lesson;
}

/** The class to offer beside her workout when she is low on energy or sore. */
export function gentleClassFor(classes, profile) {
  const gentle = lastingUpTo(profile.minutes ?? LONGEST_SHORT_CLASS_MIN, classes.filter(isGentle));
  return fittingAmong(gentle, profile)[0]?.lesson;
}
