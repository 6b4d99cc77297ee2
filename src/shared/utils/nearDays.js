import { daysBetween } from '@fourte/rules/basics/days';
import { formatDay } from './format';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Undefined for a day that is further off. */
export const nameNearDay = (day, today) => NEAR_DAYS[daysBetween(today, day)];

/** A day in `style`, or with its year if that isn't this one. */
export const formatFarDay = (day, today, style) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? style : 'year');
