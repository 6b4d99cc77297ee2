import { DAY_MS } from '../basics/days.js';
import { countOf } from '../basics/text.js';

/** The `suspendedUntil` of a suspension that lasts until the instructor lifts it. */
export const NO_END = Date.UTC(9999, 0, 1);

const endOf = ({ suspendedUntil }) => new Date(suspendedUntil ?? 0).getTime();

export const isSuspended = (member, now) => endOf(member) > now;

export function describeSuspension(member, now) {
  const daysLeft = Math.ceil((endOf(member) - now) / DAY_MS);
  const length = endOf(member) >= NO_END ? '' : ` for ${countOf(daysLeft, 'more day')}`;
  return `A moderator has paused your posting and messaging${length}. Your classes stay open.`;
}
