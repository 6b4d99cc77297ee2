import { weekdayOf, WEEKDAYS } from '@fourte/rules/basics/days';
import { countOf } from '@fourte/rules/basics/text';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';

/** A calendar day as "Jan 7" (short), "Thursday, Jan 7" (weekday) or "Jan 7, 2027" (year). */
export function formatDay(day, style = 'short') {
  // Not Intl: its first use loads locale data, which holds Today back by a tenth of a second on a slow phone.
  const [, date, month, year] = new Date(day).toUTCString().split(' ');
  const short = `${month} ${Number(date)}`;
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
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

/** A load in her units: "10 kg × 12", or "12 reps" without a weight. */
export function formatLoad({ kg, reps }, units) {
  return kg > 0 ? `${WEIGHT_UNITS[units].format(kg)} × ${reps}` : countOf(reps, 'rep');
}
