import { daysBetween } from '../basics/days.js';
import { isPregnant } from '../profile/lifeStage.js';
import { datesDone, daysWithProgress, finishedAt, latestOf } from './progress.js';

// A stored enrollment says only when she started, resumed and left. The rest is derived from her logs.

const IDLE_DAYS_TO_PAUSE = 14;

const byTime = (a, b) => (a.at + a.id < b.at + b.id ? -1 : 1);

/** Each stored enrollment's logs. A class that she picked freely goes to the one that she had last started. */
function logsByEnrollment(records, logs) {
  const startsLatestFirst = records
    .flatMap(({ id, starts }) => starts.map(({ at }) => ({ at, id })))
    .sort(byTime)
    .reverse();
  const logsById = new Map(records.map(({ id }) => [id, []]));
  for (const log of logs) {
    const id = log.enrollmentId ?? startsLatestFirst.find(({ at }) => at <= log.startedAt)?.id;
    logsById.get(id)?.push(log);
  }
  return logsById;
}

/**
 * Her times through one program. A record that was made on a device that hadn't heard of the one
 * under way joins that one, and `ids` then lists both.
 */
function roundsOf(program, records, logsOf) {
  const withDays = (round) => ({
    ...round,
    program,
    days: daysWithProgress(program, logsOf(round.ids), round),
  });
  const firstStartOf = ({ id, starts }) => ({ id, at: starts[0].at });
  const oldestFirst = records.sort((a, b) => byTime(firstStartOf(a), firstStartOf(b)));
  const rounds = [];
  for (const [earlierCount, record] of oldestFirst.entries()) {
    const last = rounds.at(-1);
    const isSameRound =
      Boolean(record.round) &&
      record.round <= earlierCount &&
      [last, record].every(({ state }) => state === 'active') &&
      (finishedAt(last.days) ?? record.starts[0].at) >= record.starts[0].at;
    if (isSameRound) {
      const starts = new Map([...last.starts, ...record.starts].map((start) => [start.at, start]));
      const ids = [...rounds.pop().ids, record.id];
      rounds.push(withDays({ ...last, ids, starts: [...starts.values()].sort(byTime) }));
    } else rounds.push(withDays({ ...record, ids: [record.id] }));
  }
  return rounds;
}

const hasPausedBy = (date, lastActiveOn) => daysBetween(lastActiveOn, date) >= IDLE_DAYS_TO_PAUSE;

/** The day from which a program has run without a pause. She ends one with Resume, or by doing a workout. */
export function activeSince({ starts, days }) {
  const startedOn = starts.at(-1).day;
  const dates = [startedOn, ...datesDone(days).filter((date) => date > startedOn)].sort();
  return dates.findLast((date, index) => index === 0 || hasPausedBy(date, dates[index - 1]));
}

function stateOf({ state, program, days, starts }, { isLatest, today }) {
  if (state === 'abandoned') return 'abandoned';
  if (program.released === false) return 'unavailable';
  if (finishedAt(days)) return 'completed';
  const lastActiveOn = latestOf([starts.at(-1).day, ...datesDone(days)]);
  return isLatest && !hasPausedBy(today, lastActiveOn) ? 'active' : 'paused';
}

const withdrawnProgram = (id) => ({ id, title: 'Your program', released: false, days: [] });

/**
 * Her enrollments, the one that she last started or resumed first, each with its `program`, `days`,
 * `completedDays` and true `state`. That is 'unavailable' while the instructor has taken the program
 * back. Logs are oldest first.
 */
export function followEnrollments({ enrollments: records, programs, logs, today }) {
  const logsById = logsByEnrollment(records, logs);
  function logsOf(ids) {
    if (ids.length === 1) return logsById.get(ids[0]);
    const theirs = new Set(ids.flatMap((id) => logsById.get(id)));
    return logs.filter((log) => theirs.has(log));
  }

  const lastStartOf = ({ id, starts }) => ({ id, at: starts.at(-1).at });
  return [...new Set(records.map(({ programId }) => programId))]
    .flatMap((id) =>
      roundsOf(
        programs.find((program) => program.id === id) ?? withdrawnProgram(id),
        records.filter(({ programId }) => programId === id),
        logsOf,
      ),
    )
    .sort((a, b) => byTime(lastStartOf(b), lastStartOf(a)))
    .map((enrollment, index) => ({
      ...enrollment,
      completedDays: enrollment.days.filter(({ isDone }) => isDone).map(({ dayIndex }) => dayIndex),
      state: stateOf(enrollment, { isLatest: index === 0, today }),
    }));
}

/** Her latest enrollment in a program, among those that she didn't leave. */
export const enrollmentIn = ({ id }, enrollments) =>
  enrollments.find(({ programId, state }) => programId === id && state !== 'abandoned');

/**
 * She follows a pregnancy program only while her profile says that she is pregnant. A pregnancy can
 * end in loss, so once she removes it, her enrollment is kept out of sight with no question asked.
 */
export const isOpenToHer = ({ lifeStage }, profile) =>
  lifeStage !== 'pregnancy' || isPregnant(profile);

export const isUnderWay = (enrollment) => ['active', 'paused'].includes(enrollment?.state);

/** The enrollment that Today shows: her latest. If she left that, the time that she finished it, or a paused one. */
export function currentEnrollment([latest, ...earlier]) {
  if (latest?.state !== 'abandoned') return latest;
  const before = enrollmentIn(latest.program, earlier);
  return before?.state === 'completed' ? before : earlier.find(({ state }) => state === 'paused');
}

/** The record to store when she starts or resumes. Its start is later than every other, whatever the clock says. */
export function startedEnrollment({ id, programId, round, starts }, { enrollments, now, today }) {
  const at = Math.max(now, ...enrollments.map((other) => Date.parse(other.starts.at(-1).at) + 1));
  const allStarts = [...(starts ?? []), { at: new Date(at).toISOString(), day: today }];
  const nextRound = 1 + enrollments.filter((other) => other.programId === programId).length;
  return {
    id,
    programId,
    round: starts ? (round ?? null) : nextRound,
    startDate: allStarts[0].day,
    starts: allStarts,
    state: 'active',
  };
}

/** What a log needs to count toward this day, and no other. */
export const programDayOf = (enrollment, day) =>
  enrollment ? { enrollmentId: enrollment.id, dayIndex: day.dayIndex, dayId: day.id } : {};

/** The day that a freely picked class counts toward. Saved with its log, it holds whatever later happens to other days. */
export function programDayOfLog(log, enrollments) {
  const dayIn = ({ days }) => days.find(({ slots }) => slots.some((slot) => slot.log === log));
  const enrollment = enrollments.find(dayIn);
  return programDayOf(enrollment, enrollment && dayIn(enrollment));
}
