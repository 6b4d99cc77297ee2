import { addDays, weekdayOf } from '../basics/days.js';
import { isDayOff } from './breaks.js';

function nextWorkoutDate({ schedule, profile: { today, weekdays, breaks } }, logs) {
  const hasTrained = logs.some(({ day, activity }) => day === today && !activity);
  let date = hasTrained ? addDays(today, 1) : today;
  const planned = schedule.find((entry) => entry.date >= date);
  if (planned) return planned.date;
  const isHerDay = (day) => weekdays.length === 0 || weekdays.includes(weekdayOf(day));
  while (!isHerDay(date) || isDayOff(breaks, date)) date = addDays(date, 1);
  return date;
}

/**
 * Her training profile on her program's next day, or else on her next weekday, with her usual energy
 * and equipment. A hold that ends before then is gone from it.
 */
export const profileAtNextWorkout = (agenda, logs) => ({
  ...agenda.profile,
  today: nextWorkoutDate(agenda, logs),
  energy: 'good',
  equipment: agenda.profile.ownEquipment,
});
