import * as v from 'valibot';
import { localMoment } from '../basics/timeOfDay.js';
import { day, ruleAt } from './fields.js';

/** The day and time of a class in her calendar, as its `start`, which must come after `now`. */
export const calendarEventSchema = (now) =>
  v.pipe(
    v.object({ day, time: v.pipe(v.string('Choose a time.'), v.isoTime('Choose a time.')) }),
    ruleAt(
      'time',
      (event) => localMoment(event.day, event.time) > now,
      'That time has passed. Pick a later time or day.',
    ),
    v.transform((event) => ({ start: localMoment(event.day, event.time) })),
  );
