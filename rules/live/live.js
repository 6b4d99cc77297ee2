import { DAY_MS, MINUTE_MS } from '../basics/days.js';

const OVERRUN_MIN = 15;

export const startOf = ({ startsAt }) => new Date(startsAt).getTime();

/** A live class stays open for a while past its length, in case it began late. */
export const closeOf = (session) =>
  startOf(session) + (session.durationMin + OVERRUN_MIN) * MINUTE_MS;

export function liveStateAt(session, now) {
  if (now < startOf(session)) return 'scheduled';
  return now < closeOf(session) ? 'live' : 'ended';
}

/** Milliseconds as "14 min", "2 h 14 min" or "3 days". A started minute counts, so it never says zero. */
export function describeWait(milliseconds) {
  if (milliseconds >= 2 * DAY_MS) return `${Math.round(milliseconds / DAY_MS)} days`;
  const total = Math.ceil(milliseconds / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
