import { MINUTE_MS } from '../basics/days.js';
import { sumOf } from '../basics/numbers.js';
import { secondsOf } from '../classes/classLength.js';
import { check } from '../schemas/check.js';
import { loadSchema } from '../schemas/workoutLog.js';
import { summarizeHeartRate } from './heartRate.js';
import { hasPlayed } from './sets.js';
import { overlapOf } from './timeRanges.js';

// How a draft fills the Log sheet, and how her edits there go back into it.

export const EXTENTS = { whole: 'The whole class', played: 'What I played' };

const COPIED_FIELDS = [
  'classId',
  'liveSessionId',
  'title',
  'startedAt',
  'day',
  'energy',
  'enrollmentId',
  'dayIndex',
  'dayId',
];
const WHOLE_SHARE = 0.9;
const PRESELECT_FROM_SEC = 60;

/** Whether so much of her version really played that there is nothing to ask. */
export function hasPlayedWhole({ liveSessionId, parts, played, playedSec }) {
  const seenSec = liveSessionId ? playedSec : sumOf(parts, (part) => overlapOf(played, part));
  return seenSec >= WHOLE_SHARE * secondsOf(parts);
}

/** How much of the class to log, as a key of EXTENTS. Null while it is for her to say. */
function extentOf(draft) {
  if (hasPlayedWhole(draft)) return 'whole';
  return draft.answers.extent ?? (draft.playedSec >= PRESELECT_FROM_SEC ? 'played' : null);
}

const minutesOf = (draft, extent) =>
  Math.max(1, Math.round((extent === 'whole' ? secondsOf(draft.parts) : draft.playedSec) / 60));

/** Her last set of each move, then what she changed, added or took out in the Log sheet. */
function loadsOf(draft, sets, extent) {
  const isDone = ({ step, load }) => {
    const noted = draft.sets[step.startSec];
    return noted ? noted.exercise === load.exercise : extent === 'whole' || hasPlayed(step, draft);
  };
  const done = [...sets.values()].filter(isDone).map(({ step, load }) => [step.startSec, load]);
  const inOrder = [...Object.entries(draft.sets), ...done].sort(([a], [b]) => a - b);
  const loads = new Map(inOrder.map(([, load]) => [load.exercise, load]));
  for (const [exercise, edited] of Object.entries(draft.loads)) {
    loads.set(exercise, edited && { ...loads.get(exercise), ...edited });
  }
  return [...loads.values()].filter(Boolean);
}

/** What the Log sheet opens with. `sets` is from `setsOf`. */
export function logFormOf(draft, sets) {
  const extent = extentOf(draft);
  return {
    ...Object.fromEntries(COPIED_FIELDS.map((field) => [field, draft[field]])),
    ...summarizeHeartRate(draft.heart),
    minutes: minutesOf(draft, extent),
    rpe: null,
    note: '',
    ...draft.answers,
    extent,
    loads: loadsOf(draft, sets, extent),
  };
}

/** The draft's answers once she has chosen an extent, which works her minutes out anew. */
export function withExtent({ answers: { minutes, ...answers } }, extent) {
  return { answers: { ...answers, extent } };
}

/**
 * The draft's `answers` and `loads` with what she changed from the `offered` form. What she left alone isn't kept,
 * so that it is worked out anew if she trains on. Nor is a load that she is halfway through typing.
 */
export function withEdits(draft, offered, edited) {
  const answers = { ...draft.answers };
  for (const field of ['day', 'minutes', 'rpe', 'note']) {
    if (edited[field] !== offered[field] && edited[field] !== null) answers[field] = edited[field];
  }

  const loads = { ...draft.loads };
  for (const { exercise } of [...offered.loads, ...edited.loads]) {
    const [before, after] = [offered, edited].map((form) =>
      form.loads.find((load) => load.exercise === exercise),
    );
    if (!after) loads[exercise] = null;
    else if (['kg', 'reps', 'felt'].some((field) => before?.[field] !== after[field])) {
      const { value } = check(loadSchema, {
        ...after,
        kg: after.kg ?? before?.kg,
        reps: after.reps ?? before?.reps,
      });
      if (value) loads[exercise] = value;
    }
  }
  return { answers, loads };
}

function withLoggedHeartRate(tally, { avgHr, myzoneEffortPts, minutes }) {
  if (!avgHr) return tally;
  // Monitors send about one reading a second.
  const readings = minutes * 60;
  return {
    readings: readings + (tally?.readings ?? 0),
    bpmSum: readings * avgHr + (tally?.bpmSum ?? 0),
    pointMs:
      myzoneEffortPts === null
        ? (tally?.pointMs ?? null)
        : myzoneEffortPts * MINUTE_MS + (tally?.pointMs ?? 0),
  };
}

/** The draft of a live class that she has rejoined, with what her `log` of it already holds. */
export const continuing = (draft, log) => ({
  ...draft,
  startedAt: log.startedAt,
  day: log.day,
  playedSec: draft.playedSec + log.minutes * 60,
  heart: withLoggedHeartRate(draft.heart, log),
  answers: { rpe: log.rpe, note: log.note ?? '', ...draft.answers },
  loads: { ...Object.fromEntries(log.loads.map((load) => [load.exercise, load])), ...draft.loads },
});
