import { DateTime, Info } from 'luxon';
import { CellFault } from './cells.js';

const LOCALE = { locale: 'en-US' };
const MONTHS = Info.months('long', LOCALE);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /i;
const ZONE = /(?<=:\d\d(?:\.\d+)?|[ap]m) ?(?:Z|UTC|GMT|(?:UTC|GMT)?([+-]\d\d):?(\d\d)?)$/i;
const TIME =
  /(?:T|,? (?:at )?)(\d\d?)(?::([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?|(?= ?[ap]))(?: ?([ap])\.?m\.?)?$/i;
const DAY_OR_MONTH_FIRST = /^(\d\d?)[/.-] ?(\d\d?)[/.-] ?(\d{4}|\d\d)\b/;
const NAMED_FORMS = ['yyyy M d', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];

/** Whether a column's dates such as 1/13/2027 put the month first, and the one that shows it. */
function findOrder(cells) {
  const dates = cells
    .map((cell) => DAY_OR_MONTH_FIRST.exec(cell.replace(WEEKDAY, '')))
    .filter(Boolean);
  const dayFirst = dates.find(([, first, second]) => first > 12 && second <= 12);
  const monthFirst = dates.find(([, first, second]) => second > 12 && first <= 12);
  if (Boolean(dayFirst) === Boolean(monthFirst)) return null;
  return { isMonthFirst: Boolean(monthFirst), example: (monthFirst ?? dayFirst)[0] };
}

function readDay(written, order, note) {
  const [whole, first, second, year] = DAY_OR_MONTH_FIRST.exec(written) ?? [];
  if (whole !== written) {
    const words = written
      .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
      .replace(/[\s,./-]+/g, ' ');
    const found = NAMED_FORMS.map((form) =>
      DateTime.fromFormat(words, form, { ...LOCALE, zone: 'utc' }),
    );
    return found.find(({ isValid }) => isValid);
  }
  if (first <= 12 && second <= 12 && Number(first) !== Number(second)) {
    if (!order) {
      const [one, other] = [
        `${MONTHS[first - 1]} ${Number(second)}`,
        `${MONTHS[second - 1]} ${Number(first)}`,
      ];
      throw new CellFault(
        `"${written}" could be ${one} or ${other}. Write it like 2027-01-31, or save the sheet as .xlsx.`,
      );
    }
    note(`dates are read ${order.isMonthFirst ? 'month' : 'day'} first, as in ${order.example}.`);
  }
  const isMonthFirst = second > 12 || (first <= 12 && order?.isMonthFirst);
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  return DateTime.utc(Number(year.padStart(4, '20')), Number(month), Number(day));
}

/** Without am or pm it is on the 24-hour clock, which is how spreadsheets save a time. Null if it can't be. */
function readTime(written) {
  const [, hour = 0, minutes = 0, seconds = 0, half] = TIME.exec(written) ?? [];
  if (hour > (half ? 12 : 23)) return null;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return { hours, minutes: Number(minutes), seconds: Number(seconds) };
}

/**
 * Returns the reader for a column of dates, with or without a time and a zone.
 * `note(sentence)` hears of each thing that it assumes.
 */
export function dateReader(cells, { timeZone, note }) {
  const order = findOrder(cells);

  return (cell) => {
    if (/^\d{5}([.,]\d+)?$/.test(cell)) {
      throw new CellFault(
        `"${cell}" isn’t a date, but a spreadsheet’s number for one. Format the column as dates.`,
      );
    }
    const spaced = cell.replace(/\s+/g, ' ').replace(WEEKDAY, '');
    const [writtenZone, offsetHours = '+00', offsetMinutes = '00'] = ZONE.exec(spaced) ?? [];
    const local = spaced.replace(ZONE, '');
    const time = readTime(local);
    const date = readDay(local.replace(TIME, ''), order, note);
    if (!date?.isValid || !time) {
      throw new CellFault(`"${cell}" isn’t a date like 2027-01-31 or 2027-01-31 18:00.`);
    }

    if (!writtenZone) note(`dates without a zone are in ${timeZone}. TIME_ZONE sets another.`);
    const zone = writtenZone ? `UTC${offsetHours}:${offsetMinutes}` : timeZone;
    const wallTime = date.plus(time);
    const moment = wallTime.setZone(zone, { keepLocalTime: true });
    if (moment.hour !== wallTime.hour || moment.getPossibleOffsets().length > 1) {
      throw new CellFault(`The clocks change in ${timeZone} at "${cell}". Choose another hour.`);
    }
    return moment.toUTC().toISO();
  };
}
