import * as v from 'valibot';
import { ENERGY_LEVELS } from '../workouts/logAnswers.js';
import {
  day,
  flag,
  instant,
  listUpTo,
  numberBetween,
  oneOf,
  optional,
  ruleAt,
  slug,
  text,
  uuid,
  wholeBetween,
} from './fields.js';
import { loadSchema, workoutLogSchema } from './workoutLog.js';

const amount = numberBetween(0, 1e12);
const ranges = (max, whenEmpty) =>
  listUpTo(max, v.object({ startSec: amount, endSec: amount }), whenEmpty);
const loadsBy = (key, load) =>
  v.pipe(
    v.record(key, load, 'This isn’t in the right form.'),
    v.maxEntries(300, 'Give at most 300.'),
  );
const extent = v.picklist(['whole', 'played'], 'Choose how much of the class to log.');

// An answer that she is halfway through typing doesn't stop the rest from syncing.
const answer = (schema) => v.fallback(v.optional(schema), undefined);

/** The part of a workout under way that follows her to her other devices. */
export const workoutDraftSchema = v.pipe(
  v.object({
    classId: optional(slug),
    liveSessionId: optional(slug),
    title: text(120, 'Give a title.'),
    enrollmentId: optional(uuid),
    dayIndex: optional(wholeBetween(1, 366)),
    dayId: optional(wholeBetween(1, 1_000_000)),
    startedAt: instant,
    day,
    energy: optional(oneOf(ENERGY_LEVELS)),
    // The length that she chose, and the parts of the video that it keeps.
    limitMin: optional(wholeBetween(1, 300)),
    parts: ranges(20, 'Give its parts.'),
    positionSec: amount,
    hasEnded: flag(false),
    isKept: flag(false),
    played: ranges(2000),
    playedSec: amount,
    sets: loadsBy(v.pipe(v.string(), v.regex(/^\d{1,5}$/, 'Give a whole second.')), loadSchema),
    // Null is a move that she took out of the log.
    loads: loadsBy(slug, v.nullable(loadSchema)),
    answers: v.object({
      extent: answer(extent),
      day: answer(day),
      minutes: answer(wholeBetween(1, 300)),
      rpe: answer(wholeBetween(1, 10)),
      note: answer(text(2000)),
    }),
    heart: optional(v.object({ readings: amount, bpmSum: amount, pointMs: optional(amount) })),
  }),
  ruleAt('classId', (draft) => draft.classId || draft.liveSessionId, 'A workout needs its class.'),
);

/** The Log sheet: a log, and how much of the class it stands for. */
export const logFormSchema = v.intersect([v.object({ extent }), workoutLogSchema]);
