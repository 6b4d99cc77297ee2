import { MINUTE_MS } from '@fourte/rules/basics/days';
import { Op } from 'sequelize';
import { toRefusal } from '../../http/errors.js';
import { signedOut, tooManyAtOnce } from '../../services/refusal.js';

/** For one member in one process. Each tab and device of hers has one. */
const MOST_SOCKETS = 20;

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

  const socketsOf = (memberId) => io.sockets.adapter.rooms.get(memberId)?.size ?? 0;

  io.use(async (socket, next) => {
    try {
      // A socket holds its handshake for as long as it is open.
      socket.handshake.auth = { token: socket.handshake.auth.token };
      socket.data = await identify(socket);
      if (socketsOf(socket.data.memberId) >= MOST_SOCKETS) throw tooManyAtOnce();
      next();
    } catch (error) {
      const data = toRefusal(error, log).toJSON();
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    socket.join([socket.data.memberId, socket.data.sessionId]);
    // Sockets that arrive together all pass the check above.
    if (socketsOf(socket.data.memberId) > MOST_SOCKETS) socket.disconnect(true);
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
