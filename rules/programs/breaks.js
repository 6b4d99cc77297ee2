import { addDays, weekdayOf } from '../basics/days.js';

// A break is `{reason, from, to}`, both days included. Away, she may choose that she
// `trainsOn`, with the `equipment` that she has with her.

export const BREAK_REASONS = { ill: 'Unwell', away: 'Away', resting: 'Resting' };

export const LONGEST_BREAK_DAYS = 366;

/** The break that covers a date. Where two do, being ill or resting outweighs being away, and then the one saved last. */
export function breakOn(breaks = [], date) {
  const covering = breaks
    .filter(({ from, to }) => from <= date && date <= to)
    .sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1));
  return covering.find(({ reason }) => reason !== 'away') ?? covering[0];
}

/** Whether no workout is planned on a date. Away, she may choose to train on. */
export function isDayOff(breaks, date) {
  const current = breakOn(breaks, date);
  return Boolean(current) && !current.trainsOn;
}

// Eight weeks of her four days, and half of the 64 alerts that iOS lets an app set.
const DATED_REMINDERS = 32;

/**
 * The next dates to remind her on, while a break is under way or ahead. Otherwise null, and her
 * reminders repeat weekly, which can't skip a day.
 */
export function reminderDates({ weekdays, breaks, today }) {
  if (weekdays.length === 0 || !breaks.some(({ to, trainsOn }) => to >= today && !trainsOn)) {
    return null;
  }
  const dates = [];
  for (let date = today; dates.length < DATED_REMINDERS; date = addDays(date, 1)) {
    if (weekdays.includes(weekdayOf(date)) && !isDayOff(breaks, date)) dates.push(date);
  }
  return dates;
}
