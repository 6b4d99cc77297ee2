import { byBestFit, judgeFit, stepsUpFrom } from './fit.js';

const isShortWorkout = ({ durationMin }, longest) =>
  durationMin >= 10 && durationMin <= Math.min(20, longest);

const PICK_COUNT = 4;

// A swap has to save enough time to be worth it.
const MINUTES_SAVED_BY_SWAP = 5;

// What counts against a swap, where 1 is the worth of sharing every body part.
const SWAP_COSTS = { levelUp: 1.5, levelDown: 0.35, otherKind: 0.5 };

const KINDS_OF_WORK = [
  ['strength', 'sculpt', 'toning', 'band'],
  ['cardio', 'hiit'],
  ['pilates', 'barre', 'yoga'],
];

const isSameKind = (...lessons) =>
  KINDS_OF_WORK.some((kind) => lessons.every(({ category }) => kind.includes(category)));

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

/** What she has the equipment for. Classes that she has done are a `tier` behind the others that fit. */
function candidatesFor(classes, profile, doneIds = new Set()) {
  return classes.flatMap((lesson, place) => {
    const { hasEquipment, fits, rank } = judgeFit(lesson, profile);
    const tier = fits ? Number(doneIds.has(lesson.id)) : 2;
    return hasEquipment ? { lesson, tier, rank, place } : [];
  });
}

const byPreference = (a, b) => a.tier - b.tier || a.rank - b.rank || a.place - b.place;

const bestFirst = (candidates) => candidates.sort(byPreference).map(({ lesson }) => lesson);

const recommendClasses = (classes, profile, doneIds) =>
  bestFirst(candidatesFor(classes, profile, doneIds));

/** A shorter Express class for the same body parts as `lesson`, as near her level as there is one; or undefined. */
export function expressSwapFor(lesson, classes, profile) {
  const longest = lesson.durationMin - MINUTES_SAVED_BY_SWAP;
  const sharedParts = (other) =>
    other.bodyParts.filter((part) => lesson.bodyParts.includes(part)).length;
  function likeness(other) {
    const stepsUp = stepsUpFrom(profile.level, other);
    const overlap = sharedParts(other) / Math.max(lesson.bodyParts.length, other.bodyParts.length);
    const levelCost = stepsUp > 0 ? stepsUp * SWAP_COSTS.levelUp : -stepsUp * SWAP_COSTS.levelDown;
    return overlap - levelCost - (isSameKind(lesson, other) ? 0 : SWAP_COSTS.otherKind);
  }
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
  const isOnlyPartly = !fit.fits && lessons.some((lesson) => judgeFit(lesson, profile).fits);
  const isOffLevel = program.level !== null && program.level !== profile.level;
  return {
    ...fit,
    reasons: isOnlyPartly
      ? fit.reasons.map((reason) => `Some days: ${reason.toLowerCase()}`)
      : fit.reasons,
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
  for (const candidate of candidatesFor(classes, profile, doneIds)) {
    const { category } = candidate.lesson;
    const best = bestByCategory.get(category);
    if (!best || byPreference(candidate, best) < 0) bestByCategory.set(category, candidate);
  }
  return bestFirst([...bestByCategory.values()]).slice(0, PICK_COUNT);
}
