import * as v from 'valibot';
import { daysBetween } from '../basics/days.js';
import { SHORTER_LENGTHS } from '../profile/answers.js';
import { BREAK_REASONS, LONGEST_BREAK_DAYS } from '../programs/breaks.js';
import { EQUIPMENT } from '../vocabulary.js';
import { ACTIVITIES, ENERGY_LEVELS } from '../workouts/logAnswers.js';
import { day, flag, oneOf, optional, ruleAt, setUpTo, uuid, wholeBetween } from './fields.js';
import { workoutLogSchema } from './workoutLog.js';

const equipment = setUpTo(2, oneOf(EQUIPMENT));

/** An answer that is left out stays as usual. Null `minutes` are the whole class. */
export const adjustmentSchema = v.object({
  day,
  answers: v.object({
    minutes: v.nullish(v.picklist(SHORTER_LENGTHS, 'Choose 15, 20 or 30 minutes.')),
    energy: v.optional(oneOf(ENERGY_LEVELS)),
    equipment: v.optional(equipment),
  }),
});

export const breakSchema = v.pipe(
  v.object({
    reason: oneOf(BREAK_REASONS, 'Choose ill, away or resting.'),
    from: day,
    to: day,
    trainsOn: flag(false),
    equipment: optional(equipment),
  }),
  ruleAt('to', ({ from, to }) => from <= to, 'The last day can’t be before the first.'),
  ruleAt(
    'to',
    ({ from, to }) => daysBetween(from, to) < LONGEST_BREAK_DAYS,
    'A break lasts up to a year. You can add another after it.',
  ),
  v.transform((entry) =>
    entry.reason === 'away' && entry.trainsOn
      ? entry
      : { ...entry, trainsOn: false, equipment: null },
  ),
);

/** Each move of a workout is its own record, so moves made on two devices both hold. */
export const movedWorkoutSchema = v.object({
  enrollmentId: uuid,
  dayId: wholeBetween(1, 1_000_000),
  from: day,
  to: day,
});

/** What she fills in to log a walk, a run or a class elsewhere. */
export const activitySchema = v.object({
  activity: oneOf(ACTIVITIES),
  minutes: workoutLogSchema.entries.minutes,
  day,
});
