import { MINUTE_MS } from '@fourte/rules/basics/days';
import { Op } from 'sequelize';
import { toRefusal } from '../../http/errors.js';
import { signedOut } from '../../services/refusal.js';

/**
 * Admits only signed-in members, each to the room that has her id, and closes a socket when its
 * session ends. Returns a function that stops watching.
 */
export function guardSockets(io, { db, sessions, signals, now, log }) {
  async function identify({ handshake }) {
    const { token } = handshake.auth;
    if (typeof token !== 'string') throw signedOut();
    return sessions.identify(token);
  }

  io.use(async (socket, next) => {
    try {
      socket.data = await identify(socket);
      next();
    } catch (error) {
      const data = toRefusal(error, log).toJSON();
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    socket.join([socket.data.memberId, socket.data.sessionId]);
    // The session may have ended before the socket was in a room where the signal could find it.
    identify(socket).catch(() => socket.disconnect(true));
  });

  signals.on('sessionsEnded', ({ memberId, sessionId }) => {
    io.local.in(sessionId ?? memberId).disconnectSockets(true);
  });

  async function closeEnded() {
    const sockets = [...io.sockets.sockets.values()];
    if (sockets.length === 0) return;
    const rows = await db.Session.findAll({
      where: {
        id: sockets.map(({ data }) => data.sessionId),
        expiresAt: { [Op.gt]: new Date(now()) },
      },
      attributes: ['id'],
      raw: true,
    });
    const living = new Set(rows.map(({ id }) => id));
    for (const socket of sockets) if (!living.has(socket.data.sessionId)) socket.disconnect(true);
  }

  // For a signal that was missed, and for a session that just runs out.
  const recheck = () => closeEnded().catch((err) => log.warn({ err }, 'Can’t check the sockets'));
  signals.on('gap', recheck);
  const timer = setInterval(recheck, MINUTE_MS);
  return () => clearInterval(timer);
}
