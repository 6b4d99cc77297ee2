import * as v from 'valibot';
import { localMoment, readTimeOfDay } from '../basics/timeOfDay.js';
import { day, ruleAt } from './fields.js';

/** The day and typed time of a class in her calendar, as its `start`, which must come after `now`. */
export const calendarEventSchema = (now) =>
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
      (event) => localMoment(event.day, event.time[0]) > now,
      'That time has passed. Pick a later time or day.',
    ),
    v.transform((event) => ({ start: localMoment(event.day, event.time[0]) })),
  );
