import { addDays, localDay } from './days.js';

const TRAINING_HOURS = { first: 7, last: 21 };

/** What this device's clock shows at a moment, as 'HH:MM'. */
export function localTime(moment) {
  const date = new Date(moment);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** The moment at which this device's clock shows `time`, such as '18:30', on `day`. */
export function localMoment(day, time) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, ...time.split(':').map(Number));
}

/** The next full hour after `now` at which she is likely to be up for a class. */
export function nextTrainingHour(now) {
  const { first, last } = TRAINING_HOURS;
  const hour = new Date(now).getHours() + 1;
  return hour > last
    ? localMoment(addDays(localDay(now), 1), `${first}:00`)
    : localMoment(localDay(now), `${Math.max(hour, first)}:00`);
}
