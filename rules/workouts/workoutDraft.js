import { DAY_MS } from '../basics/days.js';

// A draft is a workout under way: `{durationMin, positionSec, furthestSec, playedSec, …}`.

const GLANCE_SEC = 30;

const hasBarelyPlayed = ({ playedSec }) => playedSec < 60;

/** A class that she only glanced at, and left with Back, isn't offered again. */
export const isWorthKeeping = ({ isKept, furthestSec, loads, answers }) =>
  isKept || furthestSec >= GLANCE_SEC || Object.keys({ ...loads, ...answers }).length > 0;

/** A look at a class on another day isn't when she started it. A live class happens only once. */
export const keepsItsStart = (draft) =>
  Boolean(draft.liveSessionId || draft.hasEnded || draft.answers.rpe) || !hasBarelyPlayed(draft);

/** A download that locks in the middle of a class plays on for a day after she last opened it unlocked. */
export const mayFinishDownload = ({ unlockedAt }, now) => now < unlockedAt + DAY_MS;

/** She reached the last tenth, or did it without the video. */
const didWholeClass = (draft) =>
  hasBarelyPlayed(draft) || draft.furthestSec >= draft.durationMin * 54;

export const minutesToLog = (draft) =>
  didWholeClass(draft) ? draft.durationMin : Math.round(draft.playedSec / 60);

/**
 * The loads that the Log sheet opens with: each prescribed one that she got to, with what she entered in its place,
 * less those that she took out, and then those that she added.
 */
export function loadsToLog(draft, prescribed) {
  const reached = prescribed.filter(
    ({ startSec }) => didWholeClass(draft) || startSec < draft.furthestSec,
  );
  const loads = new Map(reached.map(({ startSec, ...load }) => [load.exercise, load]));
  for (const [exercise, entered] of Object.entries(draft.loads)) loads.set(exercise, entered);
  return [...loads.values()].filter(Boolean);
}

/**
 * The draft's `answers` and `loads` with what she changed from the `offered` form. What she left alone isn't kept,
 * so that it is worked out anew if she trains on.
 */
export function withEdits(draft, offered, edited) {
  const answers = { ...draft.answers };
  for (const field of ['rpe', 'minutes', 'note']) {
    if (edited[field] !== offered[field]) answers[field] = edited[field];
  }

  const loads = { ...draft.loads };
  for (const { exercise } of [...offered.loads, ...edited.loads]) {
    const [before, after] = [offered, edited].map((form) =>
      form.loads.find((load) => load.exercise === exercise),
    );
    if (before?.kg !== after?.kg || before?.reps !== after?.reps) {
      loads[exercise] = after ? { ...after } : null;
    }
  }
  return { answers, loads };
}
