import { MINUTE_MS } from '../basics/days.js';
import { startOf } from './live.js';

export const LIVE_ALERT_LEAD_MIN = 15;

/** The hours of her day that a training reminder can come at. */
export const REMINDER_HOURS = Array.from({ length: 17 }, (_, index) => 5 + index);

/** A little before the class, or as it starts if she asked later than that. */
export function liveAlertTime(session, askedAt) {
  const early = startOf(session) - LIVE_ALERT_LEAD_MIN * MINUTE_MS;
  return askedAt < early ? early : startOf(session);
}
