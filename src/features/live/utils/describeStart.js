import { DAY_MS, localDay } from '@fourte/rules/basics/days';
import { describeWait, startOf } from '@fourte/rules/live/live';
import { joinFacts, formatDay, formatTime } from '@/shared/utils/format';

/** In her time zone: "Thursday, Jan 7 · 6:30 PM". */
export const formatStart = ({ startsAt }) =>
  joinFacts(formatDay(localDay(startsAt), 'weekday'), formatTime(startsAt));

/** For a class that hasn't ended: a countdown in its last day, and its date before that. */
export function describeStart(session, now) {
  const wait = startOf(session) - now;
  if (wait <= 0) return 'On now';
  return wait < DAY_MS ? `Starts in ${describeWait(wait)}` : formatStart(session);
}
