import { daysBetween } from '../basics/days.js';
import { isSet } from '../classes/timeline.js';
import { isLowDay } from '../workouts/logAnswers.js';
import { isHeavier, isSameWeight } from './dumbbells.js';

const EFFORT_BY_FEELING = { too_easy: 5, just_right: 7, too_hard: 10 };
const EASY_EFFORT = 7;

export const wasEasy = ({ effort }) => effort <= EASY_EFFORT;

/** Whether a set is counted in reps, and not done for time. */
export const isCounted = ({ seconds }) => !seconds;

/** More weight, or the same weight for more reps. */
export const beats = (load, other) =>
  isHeavier(load.kg, other.kg) || (isSameWeight(load.kg, other.kg) && load.reps > other.reps);

/**
 * Each exercise's entries, one a log, from logs that are oldest first. An entry is the logged load
 * with its `day` and its `effort`: her answer for that move, or else for the class.
 */
export function historiesByExercise(logs) {
  const histories = new Map();
  const latestLogs = new Map();
  for (const log of logs) {
    for (const load of log.loads) {
      const { exercise, name, kg, reps, seconds, targetReps, askedReps, felt, eased } = load;
      // Pain that made her skip a move, or that came while she did it for time, still counts.
      if (reps === 0 && felt === 'hurt') {
        const lastCounted = histories.get(exercise)?.findLast(isCounted);
        if (lastCounted) lastCounted.hasHurt = true;
      }
      if (!isSet(load)) continue;
      if (!histories.has(exercise)) histories.set(exercise, []);
      const history = histories.get(exercise);
      if (latestLogs.get(history) === log) history.pop();
      latestLogs.set(history, log);
      history.push({
        name,
        kg,
        reps,
        seconds,
        targetReps,
        askedReps: askedReps ?? targetReps ?? reps,
        felt,
        hasHurt: felt === 'hurt',
        eased: eased || isLowDay(log),
        effort: EFFORT_BY_FEELING[felt] ?? log.rpe,
        day: log.day,
        isFromVersion1: !log.title && !askedReps,
      });
    }
  }
  return histories;
}

/** Her entries for a step's move, done as that step does it: for time, or in reps. */
export const historyOf = (step, histories) =>
  histories.get(step.move.id)?.filter((entry) => isCounted(entry) === isCounted(step)) ?? [];

/** Reps can't be compared with seconds, so a move that she has done both ways goes by its counted sets. */
export const comparableEntries = (history) =>
  history.some(isCounted) ? history.filter(isCounted) : history;

/**
 * Version 1 didn't add a logged weight to her list. Until she saves that weight again, in any move,
 * she hasn't been asked about it, and so hasn't declined it.
 */
export const wasNeverOffered = ({ kg, isFromVersion1 }, histories) =>
  isFromVersion1 &&
  [...histories.values()].every((history) =>
    history.every((entry) => entry.isFromVersion1 || !isSameWeight(entry.kg, kg)),
  );

/** Loads from before a birth are never used. */
export const sinceBirth = (history, { birthDate }) =>
  birthDate ? history.filter(({ day }) => day > birthDate) : history;

export const wasDuringBreak = ({ day }, { breaks = [] }) =>
  breaks.some(({ from, to }) => day >= from && day <= to);

/**
 * The entries that her next load builds on. A day that was meant to be easier (low energy, a lighter
 * class, no dumbbells at hand, a break) counts only if it hurt, or if she did as well as before.
 */
export function entriesToBuildOn(history, profile) {
  const kept = [];
  for (const entry of history) {
    const before = kept.at(-1);
    const wasExcused = (entry.eased || wasDuringBreak(entry, profile)) && !entry.hasHurt;
    const didAsWell = before
      ? beats(entry, before) || (!beats(before, entry) && wasEasy(entry))
      : true;
    if (!wasExcused || didAsWell) kept.push(entry);
  }
  return kept;
}

/** The most days that passed between her workouts with a counted move, from `day` until today. */
export function longestTimeOffSince(day, histories, today) {
  const liftingDays = new Set([day, today]);
  for (const history of histories.values()) {
    for (let index = history.length - 1; history[index]?.day > day; index -= 1) {
      if (isCounted(history[index])) liftingDays.add(history[index].day);
    }
  }
  const days = [...liftingDays].filter((other) => other <= today).sort();
  return Math.max(0, ...days.slice(1).map((later, index) => daysBetween(days[index], later)));
}
