import { addDays, MINUTE_MS, weekdayOf } from '../basics/days.js';
import { isDayOff } from '../programs/breaks.js';
import { startOf } from './live.js';

export const LIVE_ALERT_LEAD_MIN = 15;

/** The hours of her day that a training reminder can come at. */
export const REMINDER_HOURS = Array.from({ length: 17 }, (_, index) => 5 + index);

/** A little before the class, or as it starts if she asked later than that. */
export function liveAlertTime(session, askedAt) {
  const early = startOf(session) - LIVE_ALERT_LEAD_MIN * MINUTE_MS;
  return askedAt < early ? early : startOf(session);
}

// Eight weeks of her four days, and half of the 64 alerts that iOS lets an app set.
const DATED_REMINDERS = 32;

/**
 * The next dates to remind her on: her program's, and after it her weekdays outside breaks. Null if
 * those are simply her weekdays, and her reminders can repeat weekly, with no end.
 *
 * @param agenda - From `agendaOf`.
 */
export function reminderDates({ schedule, extra }, { weekdays, breaks, today }) {
  if (weekdays.length === 0) return null;
  const planned = [...schedule.map(({ date }) => date), extra?.date];
  const freed = schedule.flatMap(({ freedDates }) => freedDates ?? []);
  const dates = [];
  let isAsUsual = true;
  for (let date = today; dates.length < DATED_REMINDERS; date = addDays(date, 1)) {
    const isHerDay = weekdays.includes(weekdayOf(date));
    const isScheduled = date <= schedule.at(-1)?.date || freed.includes(date);
    const trains = isScheduled ? planned.includes(date) : isHerDay && !isDayOff(breaks, date);
    if (trains) dates.push(date);
    isAsUsual &&= trains === isHerDay;
  }
  return isAsUsual ? null : dates;
}
