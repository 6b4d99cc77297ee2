import { addDays, mondayOf } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';
import { classesOfDay, shortClassFor } from '../classes/recommend.js';
import { profileOn } from './adjustment.js';
import { isDayOff } from './breaks.js';
import { minutesOfAll, shareTime } from './dayLength.js';
import { currentEnrollment } from './enrollments.js';
import { datesDone, logsOf } from './progress.js';
import { scheduleWorkouts } from './schedule.js';
import { fifthDay, weekStanding } from './week.js';

const DAYS_TO_MOVE_WITHIN = 7;

/**
 * Each of a day's slots as `{isDone, lesson, minutes}`: what she did and logged, or what she will do,
 * with the `limit` that is its share of her time. `lesson` is undefined for a class that has left the catalog.
 */
export function lessonsOfDay(day, profile, classesById) {
  const usualClasses = classesOfDay(day, profile, classesById);
  const shares = shareTime(
    day.slots.flatMap(({ log }, index) => (log ? [] : [usualClasses[index]])),
    profile.minutes,
    minutesOfAll(logsOf([day]).filter((log) => log.day === profile.today)),
  );
  return day.slots.map(({ log }, index) => {
    if (!log) return { isDone: false, ...shares.shift() };
    const lesson = classesById.get(log.classId) ?? usualClasses[index];
    return { isDone: true, lesson, minutes: log.minutes };
  });
}

// Time beyond a class's own length is extra, and nothing extra moves a workout.
const plannedMinutesOf = (lessons) =>
  sumOf(lessons, ({ lesson, minutes }) => Math.min(minutes, lesson?.durationMin ?? 0));

/** What `scheduleWorkouts` needs to know about her and her enrollment. */
function schedulingFacts(enrollment, enrollments, { profile, classesById, movedWorkouts = [] }) {
  const monday = mondayOf(profile.today);
  const minutesOf = (day, date) =>
    plannedMinutesOf(lessonsOfDay(day, profileOn(date, profile), classesById));
  const isInMethod = (one) => Boolean(one?.program.blockNumber);
  return {
    today: profile.today,
    minutesOf,
    done: enrollments
      .filter((other) => other === enrollment || [other, enrollment].every(isInMethod))
      .flatMap(({ days }) => days.filter(({ doneOn }) => doneOn >= monday))
      .map((day) => ({ date: day.doneOn, minutes: minutesOf(day, day.doneOn) })),
    movedWorkouts: movedWorkouts
      .filter(({ enrollmentId }) => enrollment?.ids.includes(enrollmentId))
      .sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? -1 : 1)),
  };
}

function optionalClass(schedule, member) {
  const fifth = fifthDay(schedule, member);
  const lesson =
    fifth &&
    shortClassFor(
      fifth.minutesFree,
      [...member.classesById.values()],
      profileOn(fifth.date, member.profile),
      new Set(member.logs.map(({ classId }) => classId)),
    );
  return lesson ? { date: fifth.date, lesson } : null;
}

/**
 * Where she stands: her current `enrollment`, her `week` and, while the enrollment is active, its
 * `schedule` and this week's optional `extra` class.
 *
 * @param enrollments - From `followEnrollments`.
 * @param known - Her training `profile`, `logs` and `movedWorkouts`, and `classesById`.
 */
export function agendaOf(enrollments, known) {
  const enrollment = currentEnrollment(enrollments);
  const member = { ...known, enrollments, ...schedulingFacts(enrollment, enrollments, known) };
  const isActive = enrollment?.state === 'active';
  const schedule = isActive ? scheduleWorkouts(enrollment, member) : [];
  return {
    enrollment,
    schedule,
    extra: isActive && enrollment.program.blockNumber ? optionalClass(schedule, member) : null,
    week: weekStanding(enrollment, schedule, member),
  };
}

/** The dates that a scheduled workout can move to, each with the `other` entry that would make way for it. */
export function datesToMoveTo(entry, { enrollment, schedule }, { today, breaks }) {
  const threeDaysEarlier = addDays(entry.date, -3);
  const first = threeDaysEarlier > today ? threeDaysEarlier : today;
  const closed = [entry.date, ...datesDone(enrollment.days)];
  return Array.from({ length: DAYS_TO_MOVE_WITHIN }, (_, offset) => addDays(first, offset))
    .filter((date) => !closed.includes(date) && !isDayOff(breaks, date))
    .map((date) => ({ date, other: schedule.find((each) => each.date === date) }))
    .filter(({ other }) => !other?.freedDates);
}
