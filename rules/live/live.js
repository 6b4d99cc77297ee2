import { DAY_MS, MINUTE_MS } from '../basics/days.js';

export const MAX_LIVE_MIN = 120;

/** How often the app tells the server that she is still in a live class. */
export const PRESENCE_EVERY_MS = 20_000;

const OVERRUN_MIN = 15;

export const startOf = ({ startsAt }) => new Date(startsAt).getTime();

/** A live class stays open for a while past its length, in case it began late. */
export const closeOf = (session) =>
  startOf(session) + (session.durationMin + OVERRUN_MIN) * MINUTE_MS;

export function liveStateAt(session, now) {
  if (session.isCanceled) return 'canceled';
  if (now < startOf(session)) return 'scheduled';
  return now < closeOf(session) ? 'live' : 'ended';
}

/** The first class of the schedule that she can still join and hasn't logged. */
export function nextLiveSession(schedule, logs, now) {
  return schedule.find(
    (session) =>
      ['scheduled', 'live'].includes(liveStateAt(session, now)) &&
      !logs.some(({ liveSessionId }) => liveSessionId === session.id),
  );
}

/** Milliseconds as "14 min", "2 h 14 min" or "3 days". A started minute counts, so it never says zero. */
export function describeWait(milliseconds) {
  if (milliseconds >= 2 * DAY_MS) return `${Math.round(milliseconds / DAY_MS)} days`;
  const total = Math.ceil(milliseconds / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
