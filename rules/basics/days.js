// A day is a 'YYYY-MM-DD' string. Arithmetic counts whole days, so no time zone can move one.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Weekdays are numbered as in ISO 8601: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

/** Counts up each day. */
export const ordinalOf = (day) => Date.parse(day) / DAY_MS;
const dayAt = (ordinal) => new Date(ordinal * DAY_MS).toISOString().slice(0, 10);

/** The day that this device's calendar shows at an instant. */
export function localDay(instant) {
  const date = new Date(instant);
  return dayAt(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS);
}

export const addDays = (day, count) => dayAt(ordinalOf(day) + count);

export const daysBetween = (earlier, later) => ordinalOf(later) - ordinalOf(earlier);

export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

export const mondayOf = (day) => addDays(day, 1 - weekdayOf(day));

/** Counts up each Monday. Day 0, in 1970, was a Thursday. */
export const weekNumberOf = (day) => Math.floor((ordinalOf(day) + 3) / 7);

/** Monday to Sunday of the week that holds `day`. */
export function weekOf(day) {
  const monday = mondayOf(day);
  return Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
}
