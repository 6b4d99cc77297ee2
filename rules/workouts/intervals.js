import { toClockSec } from '../classes/classLength.js';
import { endOf, roundsOf } from '../classes/timeline.js';

// The Player follows her class as intervals, end to end on her clock. Each has a `kind`, `startSec` and `lengthSec`:
//   work     a `step` with her `kg`, and its `set` if it is logged
//   rest     the gap before one, with that coming `step` and `set`, and the `previous` work
//   chapter  a stretch with only a `name`: a chapter of a class without timings, or what follows the last move
// `next` is the move or chapter after the one that an interval shows.

const withNext = (intervals) =>
  intervals.map((interval, index) => ({ ...interval, next: intervals[index + 1] }));

const toChapter = ({ name, startSec, lengthSec }) => ({
  kind: 'chapter',
  name,
  startSec,
  lengthSec,
});

function restBefore(work, previous) {
  const startSec = previous ? endOf(previous) : 0;
  const lengthSec = work.startSec - startSec;
  if (lengthSec <= 0) return [];
  // Where her version skips, the instructor may be announcing a move that she won't do.
  const hasSkip = work.step.startSec - (previous ? endOf(previous.step) : 0) > lengthSec;
  return [{ ...work, kind: 'rest', startSec, lengthSec, previous, hasSkip }];
}

/** A timed step of a move that the class also counts takes the weight of its nearest earlier set, or else its first. */
function weightOf({ move, startSec }, sets) {
  const ofMove = [...sets.values()].filter(({ step }) => step.move.id === move.id);
  return (ofMove.findLast(({ step }) => step.startSec <= startSec) ?? ofMove[0])?.load.kg ?? 0;
}

/** @param sets - From `setsOf`. */
export function intervalsOf(personal, sets) {
  if (personal.moves.length === 0) return withNext(personal.sections.map(toChapter));
  const work = withNext(
    personal.sections.flatMap(({ steps }) =>
      steps.map((step) => ({
        kind: 'work',
        startSec: toClockSec(personal, step.startSec),
        lengthSec: step.lengthSec,
        rounds: roundsOf(steps),
        step,
        set: sets.get(step),
        kg: sets.get(step)?.load.kg ?? weightOf(step, sets),
      })),
    ),
  );
  const intervals = work.flatMap((one, index) => [...restBefore(one, work[index - 1]), one]);
  const startSec = endOf(work.at(-1));
  const lengthSec = personal.lengthSec - startSec;
  return lengthSec > 0
    ? [...intervals, toChapter({ name: 'Well done', startSec, lengthSec })]
    : intervals;
}

export const intervalAt = (intervals, clockSec) =>
  intervals.find((interval) => clockSec < endOf(interval)) ?? intervals.at(-1);

/** What the countdown shows, in whole seconds. */
export const secondsLeftIn = (interval, clockSec) =>
  Math.max(0, Math.ceil(endOf(interval) - clockSec));

/** Whether the video shows, or is about to show, another move than hers. */
export const differsFromVideo = ({ step }) => Boolean(step?.change);

const avoidsFilmedMove = ({ options }) => !options.some(({ kind }) => kind === 'filmed');

/**
 * Whether the instructor's words may be about a move that she avoids or skips. Under an option that she
 * chose, or an easier one for the day, they still coach her, and a member who can't hear them needs them most.
 */
export const hidesCaptions = ({ step, hasSkip }) =>
  Boolean(hasSkip || (step && avoidsFilmedMove(step)));
