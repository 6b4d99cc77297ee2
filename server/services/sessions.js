import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { signedOut } from './refusal.js';
import { digest, keyFor } from './secrets.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SESSION_IDLE_MS = 180 * DAY_MS;

/** A session is one sign-in on one device. Ending any sends `sessionsEnded` with `{memberId, sessionId?}`. */
export function createSessions({ db, settings, signals, now }) {
  const key = keyFor(settings, 'access tokens');
  const nowInSeconds = () => Math.floor(now() / 1000);
  const idleDeadline = () => new Date(now() + SESSION_IDLE_MS);

  // Saves most requests a query. It is replaced, not cleared, so a check under way can't refill it.
  let checkedTokens;
  const forgetChecks = () => {
    checkedTokens = new LRUCache({ maxSize: 20_000, sizeCalculation: () => 1, ttl: MINUTE_MS });
  };
  forgetChecks();
  signals.on('sessionsEnded', forgetChecks);
  signals.on('gap', forgetChecks);

  async function issueTokens(session, generation, transaction) {
    const refreshToken = randomBytes(32).toString('base64url');
    await db.RefreshToken.create(
      { hash: digest(refreshToken), sessionId: session.id, generation },
      { transaction },
    );
    const claims = { sub: session.memberId, sid: session.id, iat: nowInSeconds() };
    const accessToken = jwt.sign(claims, key, { expiresIn: ACCESS_TOKEN_SECONDS });
    return { memberId: session.memberId, accessToken, refreshToken };
  }

  function readClaims(accessToken) {
    try {
      return jwt.verify(accessToken, key, {
        algorithms: ['HS256'],
        clockTimestamp: nowInSeconds(),
      });
    } catch {
      throw signedOut();
    }
  }

  return {
    start: (memberId) =>
      db.transaction(async (transaction) => {
        const session = await db.Session.create(
          { memberId, expiresAt: idleDeadline() },
          { transaction },
        );
        return issueTokens(session, 0, transaction);
      }),

    /** A token is retired when its successor is first used, so a lost reply never signs her out. */
    refresh: (refreshToken) =>
      db.transaction(async (transaction) => {
        const token = await db.RefreshToken.findByPk(digest(refreshToken), { transaction });
        if (!token) throw signedOut();
        const { sessionId, generation } = token;
        const [, [session]] = await db.Session.update(
          { expiresAt: idleDeadline() },
          {
            where: { id: sessionId, expiresAt: { [Op.gt]: new Date(now()) } },
            returning: true,
            transaction,
          },
        );
        if (!session) throw signedOut();
        await db.RefreshToken.destroy({
          where: { sessionId, generation: { [Op.lt]: generation } },
          transaction,
        });
        return issueTokens(session, generation + 1, transaction);
      }),

    /** Who holds this access token: `{memberId, sessionId, expiresAt}`. */
    async identify(accessToken) {
      const checked = checkedTokens;
      const known = checked.get(accessToken);
      if (known?.expiresAt > now()) return known;
      const { sub, sid, exp } = readClaims(accessToken);
      if (!(await db.Session.findByPk(sid, { raw: true }))) throw signedOut();
      const caller = { memberId: sub, sessionId: sid, expiresAt: exp * 1000 };
      checked.set(accessToken, caller);
      return caller;
    },

    async end(refreshToken) {
      const token = await db.RefreshToken.findByPk(digest(refreshToken));
      const session = await db.Session.findByPk(token?.sessionId);
      if (!session) return;
      await session.destroy();
      await signals.send('sessionsEnded', { memberId: session.memberId, sessionId: session.id });
    },

    /** The kept session's socket is closed with the others, and connects again by itself. */
    async endAll(memberId, keptSessionId = null) {
      await db.Session.destroy({ where: { memberId, id: { [Op.ne]: keptSessionId } } });
      await signals.send('sessionsEnded', { memberId });
    },
  };
}
