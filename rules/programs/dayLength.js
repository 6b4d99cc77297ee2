import { sumOf } from '../basics/numbers.js';
import { minutesWithin, VERSION_LENGTHS } from '../classes/classLength.js';

export const minutesOfAll = (lessons) => sumOf(lessons, ({ minutes }) => minutes);

const atLimit = (lesson, limit) => ({
  lesson,
  limit,
  minutes: lesson ? minutesWithin(lesson, limit) : 0,
});

const nextShorter = ({ lesson, minutes }) =>
  VERSION_LENGTHS.findLast((length) => length < minutes && lesson.shorterMin?.[length]);

/**
 * Shares her `limit` among the classes of one day, as `{lesson, limit, minutes}`. The longest gives
 * way first. If they can't all fit, each is as short as it comes.
 *
 * @param [minutesUsed] - What the day's earlier classes took of it.
 */
export function shareTime(lessons, limit, minutesUsed = 0) {
  const shares = lessons.map((lesson) => atLimit(lesson, limit));
  while (limit && minutesOfAll(shares) > limit - minutesUsed) {
    const [longest] = shares.filter(nextShorter).sort((a, b) => b.minutes - a.minutes);
    if (!longest) break;
    shares[shares.indexOf(longest)] = atLimit(longest.lesson, nextShorter(longest));
  }
  return shares;
}
