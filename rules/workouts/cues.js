import { intervalAt, secondsLeftIn } from './intervals.js';

const COUNT_FROM = 3;
// Any further into a move, its name would come late.
const ANNOUNCE_WITHIN_SEC = 2;

export const NO_CUES_YET = {};

/** The same for a move and the rest before it, until she changes the move or its load. */
const subjectOf = ({ step, set }) =>
  step && [step.startSec, step.move.id, set?.load.kg, set?.load.reps].join();

/**
 * The cues that are due as her clock reaches a new state. `before` is the last result.
 *
 * @returns `ticks` for a beat of the 3-2-1, `announces` to say the `interval`'s move, and `hushes` to stop the voice.
 */
export function nextCues(before, intervals, clock) {
  const { positionSec, extraRestSec, isPlaying, isBuffering, seekCount } = clock;
  const interval = intervalAt(intervals, positionSec);
  const leftSec = secondsLeftIn(interval, positionSec) + extraRestSec;
  const subject = subjectOf(interval);
  const isRunning = Boolean(subject) && isPlaying && !isBuffering;
  const hasJumped = seekCount !== before.seekCount;
  const isInTime =
    interval.kind === 'rest' || positionSec < interval.startSec + ANNOUNCE_WITHIN_SEC;
  const announces = isRunning && isInTime && subject !== before.announced;

  return {
    ticks:
      isRunning && !hasJumped && leftSec > 0 && leftSec <= COUNT_FROM && leftSec < before.leftSec,
    announces,
    hushes:
      Boolean(before.announced) &&
      ((before.isPlaying && !isPlaying) ||
        (hasJumped && !(isInTime && subject === before.announced))),
    announced: announces ? subject : before.announced,
    interval,
    leftSec,
    isPlaying,
    seekCount,
  };
}
