import { daysBetween } from '../basics/days.js';

// A stored enrollment says only when she started, resumed and left. Its progress is derived from her logs,
// so two devices can never overwrite each other's days, and deleting a log reopens its day.

const IDLE_DAYS_TO_PAUSE = 14;

/** What a day asks for: one list of acceptable classes for each class that she has to do. */
export const slotsOf = ({ versions, classIds }) =>
  versions ? [Object.values(versions)] : classIds.map((id) => [id]);

export const datesDone = (days) => days.flatMap(({ doneOn }) => doneOn ?? []);

const latestOf = (days) => days.reduce((latest, day) => (day > latest ? day : latest));

/** Gives each log to at most one slot, and returns the days as `{…, slots: [{classIds, log}], isDone, doneOn}`. */
function fillDays(program, logs) {
  const days = program.days.map((day) => ({
    ...day,
    slots: slotsOf(day).map((classIds) => ({ classIds, log: null })),
  }));
  const allSlots = days.flatMap(({ slots }) => slots);

  for (const log of logs) {
    const takesIt = (slot) => !slot.log && slot.classIds.includes(log.classId);
    const aimedAt = days[log.dayIndex - 1]?.slots ?? [];
    const isSwap = !aimedAt.some(({ classIds }) => classIds.includes(log.classId));
    const slot = aimedAt.find(isSwap ? (each) => !each.log : takesIt) ?? allSlots.find(takesIt);
    if (slot) slot.log = log;
  }

  let isAllDoneSoFar = true;
  return days.map((day) => {
    const isDone = day.restDay
      ? isAllDoneSoFar
      : day.slots.length > 0 && day.slots.every(({ log }) => log);
    isAllDoneSoFar &&= isDone;
    return {
      ...day,
      isDone,
      doneOn: isDone && !day.restDay ? latestOf(day.slots.map(({ log }) => log.day)) : null,
    };
  });
}

/** The days of a program that she hasn't started. */
export const untouchedDays = (program) => fillDays(program, []);

function stateOf(enrollment, days, { isLatest, today }) {
  if (enrollment.state === 'abandoned') return 'abandoned';
  if (days.every(({ isDone }) => isDone)) return 'completed';
  const lastActiveOn = latestOf([enrollment.starts.at(-1).day, ...datesDone(days)]);
  return isLatest && daysBetween(lastActiveOn, today) < IDLE_DAYS_TO_PAUSE ? 'active' : 'paused';
}

/**
 * Her enrollments, the one that she last started or resumed first, each with its `program`, `days`,
 * `completedDays` and true `state`. Logs are oldest first.
 */
export function followEnrollments({ enrollments, programs, logs, today }) {
  const startsLatestFirst = enrollments
    .flatMap((enrollment) => enrollment.starts.map(({ at }) => ({ at, enrollment })))
    .sort((a, b) => (a.at + a.enrollment.id < b.at + b.enrollment.id ? 1 : -1));

  const logsByEnrollment = new Map(enrollments.map(({ id }) => [id, []]));
  for (const log of logs) {
    const ownerId =
      log.enrollmentId ?? startsLatestFirst.find(({ at }) => at <= log.startedAt)?.enrollment.id;
    logsByEnrollment.get(ownerId)?.push(log);
  }

  return [...new Set(startsLatestFirst.map(({ enrollment }) => enrollment))].flatMap(
    (enrollment, index) => {
      const program = programs.find(({ id }) => id === enrollment.programId);
      if (!program) return [];
      const days = fillDays(program, logsByEnrollment.get(enrollment.id));
      return {
        ...enrollment,
        program,
        days,
        completedDays: days.filter(({ isDone }) => isDone).map(({ dayIndex }) => dayIndex),
        state: stateOf(enrollment, days, { isLatest: index === 0, today }),
      };
    },
  );
}

/** The enrollment that Today shows: her latest, or a paused one if she has left that. */
export function currentEnrollment([latest, ...earlier]) {
  return latest?.state === 'abandoned' ? earlier.find(({ state }) => state === 'paused') : latest;
}

/** The record to store when she starts or resumes. Its start is later than every other, whatever the clock says. */
export function startedEnrollment({ id, programId, starts = [] }, { enrollments, now, today }) {
  const at = Math.max(now, ...enrollments.map((other) => Date.parse(other.starts.at(-1).at) + 1));
  const allStarts = [...starts, { at: new Date(at).toISOString(), day: today }];
  return { id, programId, startDate: allStarts[0].day, starts: allStarts, state: 'active' };
}
