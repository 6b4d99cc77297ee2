import * as v from 'valibot';
import { localMoment, readTimeOfDay } from '../basics/timeOfDay.js';
import { day, ruleAt } from './fields.js';

/** The day and typed time at which she plans a class, as its `start`, which must come after `now`. */
export const plannedClassSchema = (now) =>
  v.pipe(
    v.object({
      day,
      time: v.pipe(
        v.string(),
        v.transform(readTimeOfDay),
        v.minLength(1, 'Enter a time like 6:30 PM.'),
        v.maxLength(1, 'Add AM or PM.'),
      ),
    }),
    ruleAt(
      'time',
      (plan) => localMoment(plan.day, plan.time[0]) > now,
      'That time has passed. Pick a later time or day.',
    ),
    v.transform((plan) => ({ start: localMoment(plan.day, plan.time[0]) })),
  );
