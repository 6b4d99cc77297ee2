import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { CLIENT_OPTIONS, watchHeartbeat } from '../../db/connection.js';

// The adapter's channel for the main namespace.
const CHANNEL = 'socket.io#/';
const SETTLE_MS = 1000;

/**
 * The adapter that carries socket events between server processes.
 * It replays nothing, so `onGap` is called after any time in which an event may have been lost.
 */
export function createRelay({ settings, log }, onGap) {
  const connection = { connectionString: settings.databaseUrl, ...CLIENT_OPTIONS };
  // One connection, so that events leave in order.
  const pool = new pg.Pool({ ...connection, max: 1, idleTimeoutMillis: 0 });
  let listener;
  let settling;
  let closed = false;

  const warn = (err) => log.warn({ err }, 'Lost a chat connection to the database');
  pool.on('error', warn);

  function reportGap(delayMs) {
    settling ??= setTimeout(() => {
      settling = undefined;
      if (!closed) onGap();
    }, delayMs).unref();
  }

  const dropListener = () => listener?.removeAllListeners('end').end();

  // The adapter neither handles its listening client's errors nor releases one that has ended,
  // so that client is kept out of the pool.
  async function connect() {
    // It would try again for ever after a rejection.
    if (closed) return new Promise(() => {});
    // One failure can make it reconnect twice, and two listeners would double every event.
    dropListener();
    listener = Object.assign(new pg.Client(connection), { release() {} }).on('error', warn);
    await listener.connect();
    watchHeartbeat(listener);
    await listener.query(`LISTEN "${CHANNEL}"`);
    reportGap(0);
    return listener;
  }

  function errorHandler(err) {
    if (closed) return;
    warn(err);
    reportGap(SETTLE_MS);
  }

  // The adapter tells no one when it fails to pass on a large event.
  const query = (sql, values) =>
    pool.query(sql, values).catch((error) => {
      errorHandler(error);
      throw error;
    });

  return {
    adapter: createAdapter({ connect, query }, { errorHandler }),
    async close() {
      closed = true;
      await Promise.all([dropListener(), pool.end()]);
    },
  };
}
