import { addDays, mondayOf, weekdayOf, weekOf } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';
import { METHOD_WORKOUTS } from '../vocabulary.js';
import { logsOfWeek, minutesFreeAfter, weeklyMinutes } from '../workouts/activity.js';
import { datesDone } from './enrollments.js';

const methodDaysPerWeek = ({ daysPerWeek }) => Math.min(daysPerWeek, METHOD_WORKOUTS.length);

/** Weekdays with rest between them, offered for each number of days. */
export const USUAL_WEEKDAYS = { 2: [1, 4], 3: [1, 3, 5], 4: [1, 2, 4, 6], 5: [1, 2, 4, 5, 6] };

function restDaysBefore(days, { dayIndex }) {
  let count = 0;
  while (days[dayIndex - 2 - count]?.restDay) count += 1;
  return count;
}

const sameWeekAs = (date) => (other) => mondayOf(other) === mondayOf(date);

const minutesFreeOn = (date, logs, scheduledThatWeek) =>
  minutesFreeAfter(weeklyMinutes(logs, date) + sumOf(scheduledThatWeek, ({ minutes }) => minutes));

/**
 * A `{day, date, minutes}` for each workout that is left, in order, from today on. Nothing is ever skipped.
 * The method follows her weekdays; other programs follow their own rest days. With what she has logged,
 * no week is scheduled up to the weekly target.
 *
 * @param enrollment - From `followEnrollments`.
 * @param member.minutesOf - How long what is left of a day takes her.
 * @param member.methodDates - When she did method workouts, in any block.
 */
export function scheduleWorkouts(
  { program, days, starts },
  { profile, logs, today, minutesOf, methodDates },
) {
  const scheduled = [];

  function isMethodDay(date, datesThatWeek) {
    // On the day that she starts or resumes, she wants to train whatever the weekday.
    const isHerDay = profile.weekdays.includes(weekdayOf(date)) || date === starts.at(-1).day;
    return (
      isHerDay && !datesThatWeek.includes(date) && datesThatWeek.length < methodDaysPerWeek(profile)
    );
  }

  const monday = mondayOf(today);
  const recentLogs = logs.filter(({ day }) => day >= monday);
  const recentMethodDates = methodDates.filter((date) => date >= monday);
  function hasRoom(date, minutes) {
    const thatWeek = scheduled.filter((entry) => sameWeekAs(date)(entry.date));
    if (minutes > minutesFreeOn(date, recentLogs, thatWeek)) return false;
    return (
      !program.blockNumber ||
      isMethodDay(date, [
        ...recentMethodDates.filter(sameWeekAs(date)),
        ...thatWeek.map((entry) => entry.date),
      ])
    );
  }

  // Travel can date a log tomorrow. Anything later came from a wrong clock, and mustn't hold her schedule up.
  let previousDate = datesDone(days)
    .filter((date) => date <= addDays(today, 1))
    .sort()
    .at(-1);
  for (const day of days.filter(({ isDone, restDay }) => !isDone && !restDay)) {
    const minutes = minutesOf(day);
    const rested = previousDate ? addDays(previousDate, 1 + restDaysBefore(days, day)) : today;
    let date = rested > today ? rested : today;
    while (!hasRoom(date, minutes)) date = addDays(date, 1);
    scheduled.push({ day, date, minutes });
    previousDate = date;
  }
  return scheduled;
}

/** With five days a week: this week's `{date, minutesFree}` for an optional class beside the method's four. */
export function fifthDay(schedule, { profile, logs, today }) {
  if (profile.daysPerWeek <= METHOD_WORKOUTS.length) return null;
  const thisWeek = schedule.filter(({ date }) => sameWeekAs(today)(date));
  const taken = new Set([
    ...logsOfWeek(logs, today).map(({ day }) => day),
    ...thisWeek.map(({ date }) => date),
  ]);
  const date = weekOf(today).find(
    (day) => day >= today && !taken.has(day) && profile.weekdays.includes(weekdayOf(day)),
  );
  if (!date || taken.size >= profile.daysPerWeek) return null;
  return { date, minutesFree: minutesFreeOn(today, logs, thisWeek) };
}
