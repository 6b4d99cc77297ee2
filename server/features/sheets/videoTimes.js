import { parseDecimal } from '@fourte/rules/basics/numbers';
import { CellFault } from './cells.js';

// A spreadsheet takes a typed 12:30 for half past twelve, and saves 12:30:00. So 0:45:00 is either
// 45 seconds or 45 minutes, and only the sheet's other times can tell which.

const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?(?:[.,]\d+)?\s?(?:([ap])m)?$/i;
const IN_WORDS = /^(?:([\d.,]+) ?m(?:in(?:ute)?s?)?)? ?(?:([\d.,]+) ?(?:s(?:ec(?:ond)?s?)?)?)?$/i;

const LONGEST_REPLAY_MIN = 125;
const LONGEST_STEP_MIN = 15;
const SHORTEST_STEP_SEC = 5;

/** `front` is the first two parts, counted in the unit of the second. `last` is the third, if any. */
function splitClock(cell) {
  const [, first, second, third, half] = CLOCK.exec(cell) ?? [];
  if (!first) return null;
  const large = half ? (first % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(first);
  return { front: large * 60 + Number(second), last: third && Number(third) };
}

/** Whether a sheet's times that end in :00 were typed as minutes and seconds. Null if it doesn't show. */
function wasPadded(places, lengths) {
  const clocksOf = (cells) =>
    [...new Set(cells)].map(splitClock).filter((clock) => clock?.last >= 0);
  const steps = clocksOf(lengths);
  const all = [...clocksOf(places), ...steps];
  const isAnyOver = (clocks, minutes) => clocks.some(({ front }) => front > minutes);
  if (all.some(({ last }) => last > 0)) return isAnyOver(all, LONGEST_REPLAY_MIN) ? null : false;
  if (isAnyOver(steps, LONGEST_STEP_MIN)) return true;
  if (steps.some(({ front }) => front < SHORTEST_STEP_SEC)) return false;
  return isAnyOver(all, LONGEST_REPLAY_MIN) ? true : null;
}

/** Returns the reader for a sheet's places in a video and its lengths: 750, "12:30", "0:12:30" or "40 s". */
export function videoTimeReader(places, lengths) {
  const isPadded = wasPadded(places, lengths);

  return (cell) => {
    const { front, last } = splitClock(cell) ?? {};
    if (front === undefined) {
      const [whole, minutes = 0, seconds = 0] = IN_WORDS.exec(cell) ?? [];
      const total = (parseDecimal(minutes) ?? NaN) * 60 + (parseDecimal(seconds) ?? NaN);
      if (whole && Number.isInteger(total)) return total;
      throw new CellFault(`"${cell}" isn’t a time like 12:30, or a whole number of seconds.`);
    }
    if (last > 0) return front * 60 + last;
    if (last === undefined || front === 0 || front > LONGEST_REPLAY_MIN) return front;
    if (isPadded !== null) return isPadded ? front : front * 60;
    throw new CellFault(
      `"${cell}" could be ${front} seconds or ${front} minutes. Write it as "${front} s" or "${front} min".`,
    );
  };
}
