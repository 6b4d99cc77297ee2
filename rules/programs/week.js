import { mondayOf, weekdayOf, weekOf } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';
import { METHOD_WORKOUTS } from '../vocabulary.js';
import { logsOfWeek, minutesFreeAfter } from '../workouts/activity.js';
import { isDayOff } from './breaks.js';
import { activeSince } from './enrollments.js';
import { datesDone } from './progress.js';
import { inWeekOf, methodDaysPerWeek, scheduleWorkouts } from './schedule.js';

const classLogsOfWeek = (logs, today) =>
  logsOfWeek(logs, today).filter(({ activity }) => !activity);

/** Her usual training days this week, without those in a break. */
const usualDatesOf = (profile, today) =>
  weekOf(today).filter(
    (date) => profile.weekdays.includes(weekdayOf(date)) && !isDayOff(profile.breaks, date),
  );

/** How many workouts the week held as it began, or as she joined or came back to it. Missing one doesn't lower that. */
function countPlanned(enrollment, member) {
  const monday = mondayOf(member.today);
  const startedOn = activeSince(enrollment);
  const since = startedOn > monday ? startedOn : monday;
  const done = member.done.filter(({ date }) => date < since);
  const days = enrollment.days.map((day) =>
    day.doneOn >= since ? { ...day, isDone: false, doneOn: null } : day,
  );
  const schedule = scheduleWorkouts({ ...enrollment, days }, { ...member, done, today: since });
  const count = inWeekOf(monday, [...done, ...schedule]).length;
  if (!enrollment.program.blockNumber) return count;

  // The method goes on after a block that ends midweek, so her later days are planned too.
  const laterDays = usualDatesOf(member.profile, monday).filter(
    (date) => date > schedule.at(-1)?.date,
  );
  return Math.max(count, Math.min(count + laterDays.length, methodDaysPerWeek(member.profile)));
}

/** On how many days this week she followed another program, before she changed to this one. */
function countDaysBeforeSwitch(enrollment, { enrollments, done, today }) {
  const [monday, since] = [mondayOf(today), activeSince(enrollment)];
  const dates = enrollments
    .flatMap(({ days }) => datesDone(days))
    .filter((date) => date >= monday && date < since && !done.some((one) => one.date === date));
  return new Set(dates).size;
}

/**
 * This week's `plannedDays`, how many of them she has done, and whether that makes it complete.
 * Another class makes up for a workout that she missed, but not for one that is still to come.
 * Outside activity counts toward neither.
 */
export function weekStanding(enrollment, schedule, member) {
  const { profile, logs, today, done } = member;
  const workoutsDone = inWeekOf(today, done).length;
  const workoutsLeft = inWeekOf(today, schedule).length;
  const daysTrained = new Set(classLogsOfWeek(logs, today).map(({ day }) => day)).size;

  let plannedDays = usualDatesOf(profile, today).length;
  const isInMethod = Boolean(enrollment?.program.blockNumber);
  const hasJustFinished = enrollment?.state === 'completed' && workoutsDone > 0;
  if (enrollment?.state === 'active' || (hasJustFinished && !isInMethod)) {
    plannedDays =
      Math.max(countPlanned(enrollment, member), workoutsDone + workoutsLeft) +
      countDaysBeforeSwitch(enrollment, member);
  } else if (isInMethod) plannedDays = Math.min(plannedDays, methodDaysPerWeek(profile));

  const daysCounted = workoutsLeft > 0 ? plannedDays - workoutsLeft : Infinity;
  const daysDone = Math.max(workoutsDone, Math.min(daysTrained, daysCounted));
  return { plannedDays, daysDone, isComplete: plannedDays > 0 && daysDone >= plannedDays };
}

/** With five days a week: this week's `{date, minutesFree}` for an optional class beside the method's four. */
export function fifthDay(schedule, { profile, logs, today, movedWorkouts }) {
  if (profile.daysPerWeek <= METHOD_WORKOUTS.length) return null;
  const entries = [
    ...classLogsOfWeek(logs, today).map(({ day, minutes }) => ({ date: day, minutes })),
    ...inWeekOf(today, schedule),
  ];
  const taken = new Set(entries.map(({ date }) => date));
  const date = usualDatesOf(profile, today).find(
    (day) => day >= today && !taken.has(day) && !movedWorkouts.some(({ from }) => from === day),
  );
  if (!date || taken.size >= profile.daysPerWeek) return null;
  return { date, minutesFree: minutesFreeAfter(sumOf(entries, ({ minutes }) => minutes)) };
}
