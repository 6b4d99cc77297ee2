import { judgeFit } from './fit.js';

const OFFERED = 3;
const SHORT_MINUTES = 20;

/** A few classes within her time that fit her, the most like `lesson` first. None if it is short enough itself. */
export function shortAlternativesTo(lesson, classes, profile) {
  const limit = profile.minutes ?? SHORT_MINUTES;
  if (lesson.durationMin <= limit) return [];
  const likeness = ({ category, bodyParts }) =>
    Number(category === lesson.category) +
    bodyParts.filter((part) => lesson.bodyParts.includes(part)).length;
  return classes
    .filter(({ durationMin }) => durationMin <= limit)
    .map((other) => ({ other, ...judgeFit(other, profile), likeness: likeness(other) }))
    .filter(({ fits }) => fits)
    .sort(
      (a, b) =>
        b.likeness - a.likeness || a.rank - b.rank || b.other.durationMin - a.other.durationMin,
    )
    .slice(0, OFFERED)
    .map(({ other }) => other);
}
