import { sumOf } from '../basics/numbers.js';

// A range is a stretch of a video, `{startSec, endSec}`. Ranges in a list are in order and don't overlap.

/** How many seconds of one range the list covers. */
export const overlapOf = (ranges, { startSec, endSec }) =>
  sumOf(ranges, (range) =>
    Math.max(0, Math.min(range.endSec, endSec) - Math.max(range.startSec, startSec)),
  );

/** The list with one more range, joined to those that it touches. */
export function withRange(ranges, added) {
  const before = ranges.filter(({ endSec }) => endSec < added.startSec);
  const after = ranges.filter(({ startSec }) => startSec > added.endSec);
  const joined = [added, ...ranges.slice(before.length, ranges.length - after.length)];
  return [
    ...before,
    {
      startSec: Math.min(...joined.map(({ startSec }) => startSec)),
      endSec: Math.max(...joined.map(({ endSec }) => endSec)),
    },
    ...after,
  ];
}
