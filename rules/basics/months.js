import { addDays } from './days.js';

/** Every day of the month that holds `day`. */
export function daysOfMonth(day) {
  const month = day.slice(0, 7);
  const days = Array.from({ length: 31 }, (_, offset) => addDays(`${month}-01`, offset));
  return days.filter((other) => other.startsWith(month));
}
