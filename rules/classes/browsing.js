import { lifeStageOf } from '../profile/lifeStage.js';
import { TAGS } from '../vocabulary.js';
import { classesOfDay } from './recommend.js';

const methodWorkoutsOf = (programs) =>
  programs.flatMap(({ blockNumber, days }) =>
    days.filter(({ versions }) => blockNumber && versions),
  );

export const methodClassIdsOf = (programs) =>
  new Set(methodWorkoutsOf(programs).flatMap(({ versions }) => Object.values(versions)));

/** `classes`, with only her own version of each of the method's workouts. */
export function inHerVersions(classes, programs, profile, classesById) {
  const others = methodClassIdsOf(programs);
  for (const workout of methodWorkoutsOf(programs)) {
    const [hers] = classesOfDay(workout, profile, classesById);
    for (const id of hers ? [hers.id] : Object.values(workout.versions)) others.delete(id);
  }
  return classes.filter(({ id }) => !others.has(id));
}

/** `{tag, cover}` for each collection that has a class, hers first. No two share a cover if they can help it. */
export function collectionsOf(classes, profile) {
  const herTag = lifeStageOf(profile).tag;
  const covers = new Set();
  return Object.keys(TAGS)
    .sort((a, b) => (b === herTag) - (a === herTag))
    .flatMap((tag) => {
      const tagged = classes.filter(({ tags }) => tags.includes(tag));
      const cover = tagged.find((lesson) => !covers.has(lesson)) ?? tagged[0];
      covers.add(cover);
      return cover ? { tag, cover } : [];
    });
}

/** `classes`, led by the first of each category that she hasn't done. */
export function variedFirst(classes, isDone) {
  const firsts = new Map();
  for (const lesson of classes) {
    if (!isDone(lesson) && !firsts.has(lesson.category)) firsts.set(lesson.category, lesson);
  }
  return [...new Set([...firsts.values(), ...classes])];
}
