import { addDays, localDay } from './days.js';

const TRAINING_HOURS = { first: 7, last: 21 };

const TYPED_TIME = /^(\d{1,2})(?:[:.h]?(\d\d))?(?:([ap])\.?(?:m\.?)?)?$/;

/**
 * Each time of day that typed text could mean, in minutes after midnight:
 * one for "6:30 pm", "630p" or "18:30", two for "6:30", and none for what isn't a time.
 */
export function readTimeOfDay(text) {
  const [, typedHour, typedMinute = '0', half] =
    TYPED_TIME.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, '')) ?? [];
  const hour = Number(typedHour);
  const minute = Number(typedMinute);
  if (!(hour < 24 && minute < 60)) return [];

  const morning = (hour % 12) * 60 + minute;
  const evening = morning + 12 * 60;
  if (half === 'a') return hour <= 12 ? [morning] : [];
  if (half === 'p') return hour > 0 ? [evening] : [];
  const isOn24HourClock = hour > 12 || typedHour.startsWith('0');
  return isOn24HourClock ? [hour * 60 + minute] : [morning, evening];
}

/** The moment at which this device's clock shows `minutes` after midnight on `day`. */
export function localMoment(day, minutes) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 0, minutes);
}

/** The next full hour after `now` at which she is likely to be up for a class. */
export function nextTrainingHour(now) {
  const { first, last } = TRAINING_HOURS;
  const hour = new Date(now).getHours() + 1;
  return hour > last
    ? localMoment(addDays(localDay(now), 1), first * 60)
    : localMoment(localDay(now), Math.max(hour, first) * 60);
}
