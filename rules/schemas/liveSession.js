import * as v from 'valibot';
import { MAX_LIVE_MIN } from '../live/live.js';
import { title } from './catalog.js';
import { instant, optional, slug, text, wholeBetween } from './fields.js';

// The stream and the replay come later, by their own commands, so importing again never clears them.
export const liveSessionSchema = v.strictObject({
  id: slug,
  title,
  description: optional(text(2000), ''),
  startsAt: instant,
  durationMin: wholeBetween(5, MAX_LIVE_MIN),
});

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

// Mail names the zone of each time, so one that the server doesn't know can give way to UTC.
export const liveReminderSchema = v.object({
  timeZone: v.fallback(v.pipe(v.string(), v.maxLength(64), v.check(isTimeZone)), 'UTC'),
});
