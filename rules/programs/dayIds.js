import { slotsOf } from './progress.js';

const classesOf = (day) => slotsOf(day).flat();

const haveSameClasses = (a, b) => String(classesOf(a)) === String(classesOf(b));

// From the surest sign that two days are the same workout to the weakest.
const LIKENESSES = [
  (a, b) => a.title === b.title && haveSameClasses(a, b),
  haveSameClasses,
  (a, b) => Boolean(a.title) && a.title === b.title,
  (a, b) => classesOf(a).some((id) => classesOf(b).includes(id)),
];

/**
 * Gives each day of an imported program an `id`, by which logs name it. A workout that the stored
 * program already had keeps its id wherever it now stands. Any other gets an id that was never
 * used, and an `addedAt` if members may have begun the program without it.
 */
export function identifyDays(days, stored, now) {
  const unmatched = new Set(stored?.days);
  const matches = new Map();
  for (const isAlike of LIKENESSES) {
    for (const day of days.filter((each) => !matches.has(each))) {
      const match = [...unmatched].find((old) => old.restDay === day.restDay && isAlike(old, day));
      if (unmatched.delete(match)) matches.set(day, match);
    }
  }

  let lastDayId = stored?.lastDayId ?? 0;
  const newIdentity = () => ({
    id: (lastDayId += 1),
    addedAt: stored ? new Date(now).toISOString() : undefined,
  });
  const identified = days.map((day) => {
    const { id, addedAt } = matches.get(day) ?? newIdentity();
    return { ...day, id, addedAt };
  });
  return { days: identified, lastDayId };
}
