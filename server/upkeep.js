import { HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { removeExpiredFiles } from './features/content/storedMedia.js';

const CHORES = [
  { everyMs: MINUTE_MS, run: ({ entitlements }) => entitlements.recheckDue() },
  { everyMs: HOUR_MS, run: removeExpiredFiles },
];

/** Repeats the work that no request asks for. Every process does, so each chore is safe to do twice. Returns `stop`. */
export function startUpkeep(context) {
  const timers = new Map();
  let isStopped = false;

  function schedule(chore, delayMs) {
    const timer = setTimeout(async () => {
      await chore.run(context).catch((err) => context.log.warn({ err }, 'Upkeep failed'));
      if (!isStopped) schedule(chore, chore.everyMs);
    }, delayMs);
    timers.set(chore, timer);
  }
  for (const chore of CHORES) schedule(chore, MINUTE_MS);

  return () => {
    isStopped = true;
    timers.forEach(clearTimeout);
  };
}
