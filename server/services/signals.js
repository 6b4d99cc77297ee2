import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { CLIENT_OPTIONS, watchHeartbeat } from '../db/connection.js';

const CHANNEL = 'fourte_signals';
const RECONNECT_MS = 500;

/**
 * Small announcements to every server process, through PostgreSQL's NOTIFY.
 * Some can be missed while the connection is down, so `gap` fires until it is back, and once after.
 */
export async function openSignals({ settings, db, log }) {
  const listeners = new EventEmitter().setMaxListeners(0);
  const processId = randomUUID();
  let client;
  let retry;
  let closed = false;

  async function listen() {
    client = new pg.Client({ connectionString: settings.databaseUrl, ...CLIENT_OPTIONS });
    client.on('error', (err) => log.warn({ err }, 'Lost the signals connection'));
    client.on('notification', ({ payload }) => {
      const { from, name, detail } = JSON.parse(payload);
      if (from !== processId) listeners.emit(name, detail);
    });
    client.once('end', () => {
      if (closed) return;
      listeners.emit('gap');
      retry = setTimeout(
        () => listen().catch((err) => log.warn({ err }, 'Can’t listen for signals')),
        RECONNECT_MS,
      );
    });
    await client.connect();
    watchHeartbeat(client);
    await client.query(`LISTEN ${CHANNEL}`);
    listeners.emit('gap');
  }

  await listen();
  return {
    on: (name, listener) => listeners.on(name, listener),
    async send(name, detail) {
      listeners.emit(name, detail);
      await db.query('SELECT pg_notify($1, $2)', [
        CHANNEL,
        JSON.stringify({ from: processId, name, detail }),
      ]);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
