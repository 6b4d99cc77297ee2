import { openDatabase } from './db/openDatabase.js';
import { createContentCache } from './services/contentCache.js';
import { createEntitlements } from './services/entitlements.js';
import { createMediaLinks } from './services/mediaLinks.js';
import { createRateLimits } from './services/rateLimits.js';
import { createSessions } from './services/sessions.js';
import { openSignals } from './services/signals.js';

/**
 * The services that every feature is given.
 *
 * @param parts.settings - See `readSettings`.
 * @param parts.log - A pino logger.
 * @param parts.mailer - `send({to, subject, text})`.
 * @param parts.media - See `createMediaFolder`.
 * @param [parts.verifyReceipt] - See `createReceipts`. Without one, nothing can be bought.
 * @param [parts.now] - The clock, in milliseconds.
 */
export async function createContext({ now = Date.now, ...parts }) {
  const db = await openDatabase(parts.settings.databaseUrl, { isServing: true });
  const signals = await openSignals({ ...parts, db });
  const base = { ...parts, now, db, signals };
  return {
    ...base,
    sessions: createSessions(base),
    entitlements: createEntitlements(base),
    mediaLinks: createMediaLinks(base),
    contentCache: createContentCache(base),
    rateLimits: createRateLimits(base),
    async close() {
      await signals.close();
      await db.sequelize.close();
    },
  };
}
