import { HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { Op } from 'sequelize';
import { reconcileTombstones } from './features/account/deleteAccount.js';
import { removeExpiredFiles } from './features/content/storedMedia.js';
import { discardAbandonedPhotos } from './features/photos/photos.js';
import { removeInterruptedUploads } from './features/photos/uploads.js';

/** Removes what has run out. A session takes its refresh tokens with it. */
export async function sweep(context) {
  const where = { expiresAt: { [Op.lt]: new Date(context.now()) } };
  await context.db.Session.destroy({ where });
  await context.db.SignInCode.destroy({ where });
  await discardAbandonedPhotos(context);
  await removeInterruptedUploads(context);
}

const CHORES = [
  { everyMs: MINUTE_MS, run: ({ entitlements }) => entitlements.recheckDue() },
  { everyMs: HOUR_MS, run: sweep },
  { everyMs: HOUR_MS, run: removeExpiredFiles },
  { everyMs: HOUR_MS, run: reconcileTombstones },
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
