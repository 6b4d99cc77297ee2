import * as v from 'valibot';
import { ACTIVITIES, ENERGY_LEVELS, FEELINGS } from '../workouts/logAnswers.js';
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

const dayIndex = wholeBetween(1, 366);
const dayId = wholeBetween(1, 1_000_000);

/** `kg` is per dumbbell, and 0 for a band or bodyweight move. */
export const loadSchema = v.object({
  exercise: slug,
  // What the move was called that day, so that her history outlives a change to the catalog.
  name: optional(text(80)),
  kg: numberBetween(0, 100, 'Enter a weight up to 100 kg (220 lb).'),
  reps: wholeBetween(0, 200, 'Enter up to 200 whole reps.'),
  // A dumbbell move that is done for time has the length of its set, and 0 reps.
  seconds: v.optional(wholeBetween(1, 18_000)),
  // The class's reps for her level, and the reps that she herself was asked for.
  targetReps: optional(wholeBetween(1, 200)),
  askedReps: optional(wholeBetween(1, 200)),
  felt: optional(oneOf(FEELINGS)),
  // She was asked for less on that day only, so it doesn't lower her next load.
  eased: flag(false),
});

const NO_EFFORT = 'Choose how it felt, from 1 to 10.';

/** A class, a live class, or an outside `activity`, which needs no effort. */
export const workoutLogSchema = v.pipe(
  v.object({
    classId: optional(slug),
    liveSessionId: optional(slug),
    activity: optional(oneOf(ACTIVITIES)),
    title: optional(text(120)),
    startedAt: instant,
    day,
    minutes: wholeBetween(1, 300, 'Enter 1 to 300 whole minutes.'),
    rpe: optional(wholeBetween(1, 10, NO_EFFORT)),
    energy: optional(oneOf(ENERGY_LEVELS)),
    loads: optional(listUpTo(60, loadSchema), []),
    avgHr: optional(wholeBetween(20, 260)),
    myzoneEffortPts: optional(wholeBetween(0, 2000)),
    note: optional(text(2000)),
    // Set when she started from a program day, so that a swapped class still completes that day.
    enrollmentId: optional(uuid),
    dayIndex: optional(dayIndex),
    dayId: optional(dayId),
  }),
  ruleAt(
    'classId',
    (log) => log.classId || log.liveSessionId || log.activity,
    'A workout needs its class.',
  ),
  ruleAt('rpe', (log) => log.rpe || log.activity, NO_EFFORT),
);

/** The program day in the Player's address, where everything is text. */
export const programDayLinkSchema = v.object({
  enrollmentId: uuid,
  dayIndex: v.pipe(v.unknown(), v.transform(Number), dayIndex),
  dayId: optional(v.pipe(v.unknown(), v.transform(Number), dayId)),
});
