import { daysBetween, weekdayOf, WEEKDAYS } from '@fourte/rules/basics/days';
import { roundTo } from '@fourte/rules/basics/numbers';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** A calendar day as "Jan 7" (short), "Thursday, Jan 7" (weekday) or "Jan 7, 2027" (year). */
export function formatDay(day, style = 'short') {
  const [year, month, date] = day.split('-').map(Number);
  const short = `${MONTHS[month - 1]} ${date}`;
  return { short, weekday: `${WEEKDAYS[weekdayOf(day)]}, ${short}`, year: `${short}, ${year}` }[
    style
  ];
}

/** An instant's time in her zone: "6:30 PM". */
export function formatTime(instant) {
  return new Date(instant).toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });
}

/** Seconds as "9:05". */
export function formatSeconds(seconds) {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Facts on one line, leaving out the missing ones: "28 min · Dumbbells". */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** "8.4 MB", "412 MB" or "1.2 GB", in the decimal units that phones show their storage in. */
export function formatBytes(bytes) {
  const megabytes = roundTo(bytes / 1e6, bytes < 1e7 ? 1 : 0);
  return megabytes < 1000 ? `${megabytes} MB` : `${roundTo(bytes / 1e9, 1)} GB`;
}

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Undefined for a day that is further off. */
export const nameNearDay = (day, today) => NEAR_DAYS[daysBetween(today, day)];

/** A day in `style`, or with its year if that isn't this one. */
export const formatFarDay = (day, today, style) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? style : 'year');
