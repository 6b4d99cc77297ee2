import { addDays, mondayOf } from '../basics/days.js';
import { weeklyMinutes } from './activity.js';

/** `{monday, minutes}` for each of the last `count` weeks, oldest first and ending with this one. */
export function minutesByWeek(logs, today, count) {
  return Array.from({ length: count }, (_, index) => {
    const monday = addDays(mondayOf(today), 7 * (index + 1 - count));
    return { monday, minutes: weeklyMinutes(logs, monday) };
  });
}
