import { sumOf } from '../basics/numbers.js';
import { SHORTER_LENGTHS } from '../profile/answers.js';

/** The lengths that she can choose, and the shares of them that a class can get on a day with several. */
export const VERSION_LENGTHS = [5, 6, 7, 8, 9, 10, 12, 15, 20, 25, 30];

/** A limit, and then the longer ones to fall back on. None for the whole class. */
export const lengthsFrom = (limit) =>
  limit ? [limit, ...SHORTER_LENGTHS.filter((length) => length > limit)] : [];

/** How many minutes a class takes with her `limit`, from its preview alone. */
export function minutesWithin({ shorterMin, durationMin }, limit) {
  const length = lengthsFrom(limit).find((one) => shorterMin?.[one]);
  return length ? shorterMin[length] : durationMin;
}

/** How long her version lasts. Its `parts` are the stretches of the video that she plays. */
export const secondsOf = (parts) => sumOf(parts, ({ startSec, endSec }) => endSec - startSec);

/** The second of the video that plays at `clockSec` on her clock. */
export function toVideoSec({ parts }, clockSec) {
  let leftSec = Math.max(0, clockSec);
  for (const { startSec, endSec } of parts) {
    if (leftSec < endSec - startSec) return startSec + leftSec;
    leftSec -= endSec - startSec;
  }
  return parts.at(-1).endSec;
}

/** Her clock at a second of the video. Through a skipped stretch, it stands at the start of what follows. */
export const toClockSec = ({ parts }, videoSec) =>
  sumOf(parts, ({ startSec, endSec }) => Math.max(0, Math.min(videoSec, endSec) - startSec));
