import * as v from 'valibot';
import {
  day,
  instant,
  listUpTo,
  numberBetween,
  optional,
  ruleAt,
  slug,
  text,
  uuid,
  wholeBetween,
} from './fields.js';

const dayIndex = wholeBetween(1, 366);

/** `kg` is per dumbbell, and 0 for a band or bodyweight move. */
export const loadSchema = v.object({
  exercise: slug,
  kg: numberBetween(0, 100, 'Enter a weight up to 100 kg (220 lb).'),
  reps: wholeBetween(0, 200, 'Enter up to 200 whole reps.'),
  targetReps: optional(wholeBetween(1, 200)),
});

export const workoutLogSchema = v.pipe(
  v.object({
    classId: optional(slug),
    liveSessionId: optional(slug),
    startedAt: instant,
    day,
    minutes: wholeBetween(1, 300, 'Enter 1 to 300 whole minutes.'),
    rpe: wholeBetween(1, 10, 'Choose how it felt, from 1 to 10.'),
    loads: optional(listUpTo(60, loadSchema), []),
    avgHr: optional(wholeBetween(20, 260)),
    myzoneEffortPts: optional(wholeBetween(0, 2000)),
    note: optional(text(2000)),
    // Set when she started from a program day, so that a swapped class still completes that day.
    enrollmentId: optional(uuid),
    dayIndex: optional(dayIndex),
  }),
  ruleAt('classId', (log) => log.classId || log.liveSessionId, 'A workout needs its class.'),
);

/** The program day in the Player's address, where everything is text. */
export const programDayLinkSchema = v.object({
  enrollmentId: uuid,
  dayIndex: v.pipe(v.unknown(), v.transform(Number), dayIndex),
});
