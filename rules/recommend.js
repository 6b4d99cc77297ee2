import { byBestFit, judgeFit } from './fit.js';

const isShortWorkout = ({ durationMin }, longest) =>
  durationMin >= 10 && durationMin <= Math.min(20, longest);

const PICK_COUNT = 4;

// A swap has to save enough time to be worth it.
const MINUTES_SAVED_BY_SWAP = 5;

/** The version of a workout that makes most of what she owns. */
function versionFor(versions, profile, classesById) {
  const lessons = [versions.dumbbells, versions.bands].flatMap((id) => classesById.get(id) ?? []);
  return lessons.find((lesson) => judgeFit(lesson, profile).hasEquipment)?.id ?? versions.none;
}

/** Her class for each of a program day's slots; undefined where the catalog lacks it. */
export function classesOfDay({ versions, classIds }, profile, classesById) {
  return (versions ? [versionFor(versions, profile, classesById)] : classIds).map((id) =>
    classesById.get(id),
  );
}

/** What she has the equipment for, best fit first, with the classes that she has done behind the others that fit. */
export function recommendClasses(classes, profile, doneIds = new Set()) {
  const doable = classes
    .map((lesson) => ({ lesson, ...judgeFit(lesson, profile) }))
    .filter((fit) => fit.hasEquipment);
  const tier = ({ fits, lesson }) => (fits ? Number(doneIds.has(lesson.id)) : 2);
  return doable.sort((a, b) => tier(a) - tier(b) || a.rank - b.rank).map(({ lesson }) => lesson);
}

/** A shorter Express class that shares most body parts with `lesson`, or undefined. */
export function expressSwapFor(lesson, classes, profile) {
  const longest = lesson.durationMin - MINUTES_SAVED_BY_SWAP;
  const sharedParts = (other) =>
    other.bodyParts.filter((part) => lesson.bodyParts.includes(part)).length;
  // Fit and category only settle a tie: they add up to less than one shared body part.
  const likeness = (other) =>
    sharedParts(other) +
    0.5 * judgeFit(other, profile).fits +
    0.25 * (other.category === lesson.category);
  const candidates = classes.filter(
    (other) => isShortWorkout(other, longest) && sharedParts(other) > 0,
  );
  return recommendClasses(candidates, profile).sort((a, b) => likeness(b) - likeness(a))[0];
}

/** The optional fifth class of her week, chosen by her goal. */
export function shortClassFor(minutesFree, classes, profile, doneIds) {
  return recommendClasses(
    classes.filter((lesson) => isShortWorkout(lesson, minutesFree)),
    profile,
    doneIds,
  )[0];
}

/** A program fits her as its least fitting class does. Among those that fit alike, her goal and level decide. */
export function judgeProgramFit(program, profile, classesById) {
  const lessons = program.days
    .flatMap((day) => classesOfDay(day, profile, classesById))
    .filter(Boolean);
  const hardest = byBestFit(lessons, profile).at(-1);
  if (!hardest) return null;
  const fit = judgeFit(hardest, profile);
  const isOffLevel = program.level !== null && program.level !== profile.level;
  return {
    ...fit,
    lessons,
    rank:
      8 * !fit.hasEquipment +
      4 * isOffLevel +
      2 * !program.goals.includes(profile.goal) +
      !fit.fits,
  };
}

/** A few classes for her, each from a different category. */
export function picksFor(classes, profile, doneIds) {
  const bestByCategory = new Map();
  for (const lesson of recommendClasses(classes, profile, doneIds)) {
    if (!bestByCategory.has(lesson.category)) bestByCategory.set(lesson.category, lesson);
  }
  return [...bestByCategory.values()].slice(0, PICK_COUNT);
}
