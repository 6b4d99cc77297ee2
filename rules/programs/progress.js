// Progress is derived from her logs, so two devices can never overwrite each other's days,
// and deleting a log reopens its day.

/** What a day asks for: one list of acceptable classes for each class that she has to do. */
export const slotsOf = ({ versions, classIds }) =>
  versions ? [[versions.none, versions.bands, versions.dumbbells]] : classIds.map((id) => [id]);

export const workoutsOf = (days) => days.filter(({ restDay }) => !restDay);

export const nextOpenDay = (days) => workoutsOf(days).find(({ isDone }) => !isDone);

export const datesDone = (days) => days.flatMap(({ doneOn }) => doneOn ?? []);

export const logsOf = (days) => days.flatMap(({ slots }) => slots.flatMap(({ log }) => log ?? []));

export const latestOf = (dates) => dates.reduce((latest, date) => (date > latest ? date : latest));

const isOpen = (slot) => !slot.log;

const openSlotFor = (log, slots) =>
  slots.find((slot) => isOpen(slot) && slot.classIds.includes(log.classId));

const hasClassOf = (log, day) => day.slots.some(({ classIds }) => classIds.includes(log.classId));

const wasAddedAfter = (log, day) => day.addedAt > log.startedAt;

/** The day that she started a log from, wherever it stands now. */
function dayStartedFrom(log, days) {
  if (log.dayId) {
    // A workout that was taken out and put back has a new id.
    return (
      days.find(({ id }) => id === log.dayId) ??
      days.find((day) => wasAddedAfter(log, day) && openSlotFor(log, day.slots))
    );
  }
  // Version 1 names a day by its position, and a day's id is the position that it first had.
  const candidates = [days.find(({ id }) => id === log.dayIndex), days[log.dayIndex - 1]];
  return candidates.find((day) => day && hasClassOf(log, day)) ?? candidates[0];
}

/** A class that isn't one of the day's own takes its first open slot. */
const slotInDay = (log, day) =>
  hasClassOf(log, day) ? openSlotFor(log, day.slots) : day.slots.find(isOpen);

/** A stand-in counts as all that was left of its day. In version 1, whose logs have no title, it counted as one class. */
const standsInForDay = ({ log, classIds }) => log?.title && !classIds.includes(log.classId);

function slotFor(log, days, enrollment) {
  const startedFrom = log.dayIndex && dayStartedFrom(log, days);
  const ownSlot = startedFrom && slotInDay(log, startedFrom);
  if (ownSlot) return ownSlot;

  const daysThen = days.filter((day) => !wasAddedAfter(log, day));
  // Version 1, which stored neither a round nor a title, gave a log to any open day with its class.
  // The days that it completed stay complete.
  if (!enrollment.round && !log.title) {
    const slots = daysThen.sort((a, b) => a.id - b.id).flatMap((day) => day.slots);
    return openSlotFor(log, slots);
  }
  if (log.dayIndex) return undefined;
  return openSlotFor(log, daysThen.find(({ slots }) => slots.some(isOpen))?.slots ?? []);
}

/** A class that was withdrawn and replaced still fills its slot, so a day that she did stays done. */
const withFormerClasses = (classIds, { replaced = {} }) => [
  ...classIds,
  ...Object.keys(replaced).filter((formerId) => classIds.includes(replaced[formerId])),
];

// Years of training hold many enrollments in the same few programs.
const acceptedByProgram = new WeakMap();

/** The classes that fill each slot, `byDay`, and `all` of them. */
export function acceptedClassesOf(program) {
  if (!acceptedByProgram.has(program)) {
    const byDay = program.days.map((day) => slotsOf(day).map((ids) => withFormerClasses(ids, day)));
    acceptedByProgram.set(program, { byDay, all: new Set(byDay.flat(2)) });
  }
  return acceptedByProgram.get(program);
}

/**
 * A program's days as `{…, slots: [{classIds, log}], isDone, doneOn}`. Each of an enrollment's logs,
 * oldest first, fills at most one slot.
 */
export function daysWithProgress(program, logs = [], enrollment = {}) {
  const { byDay, all } = acceptedClassesOf(program);
  const days = program.days.map((day, index) => ({
    id: day.dayIndex,
    ...day,
    slots: byDay[index].map((classIds) => ({ classIds, log: null })),
  }));

  for (const log of logs.filter(({ dayIndex, classId }) => dayIndex || all.has(classId))) {
    const slot = slotFor(log, days, enrollment);
    if (slot) slot.log = log;
  }

  let isAllDoneSoFar = true;
  for (const day of days) {
    if (day.slots.some(standsInForDay)) day.slots = day.slots.filter(({ log }) => log);
    day.isDone = day.restDay ? isAllDoneSoFar : day.slots.length > 0 && !day.slots.some(isOpen);
    day.doneOn = day.isDone && !day.restDay ? latestOf(day.slots.map(({ log }) => log.day)) : null;
    isAllDoneSoFar &&= day.isDone;
  }
  return days;
}

/** When she began the workout that finished the program, or null. A day added since doesn't reopen it. */
export function finishedAt(days) {
  const logs = logsOf(days);
  if (logs.length === 0) return null;
  const lastAt = latestOf(logs.map(({ startedAt }) => startedAt));
  const workouts = workoutsOf(days);
  const isFinished =
    workouts.some(({ isDone }) => isDone) &&
    workouts.every(({ isDone, addedAt }) => isDone || addedAt > lastAt);
  return isFinished ? lastAt : null;
}
