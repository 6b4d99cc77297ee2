import { awaitsUpload, redatedEntry, resentEntry, settledEntry } from '@fourte/rules/sync';

export const PROGRESS_KEY = 'sync';
const NO_PROGRESS = { cursor: null, clockOffset: 0 };

// Small enough that a batch of the largest records fits the server's body limit.
const UPLOAD_BATCH_SIZE = 200;

// More than a slow reply can explain.
const CLOCK_JUMP_MS = 30_000;

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/**
 * Returns `sync()`, which uploads what is pending and downloads what is new, for every kind of record.
 * `alone` is the store's: tabs take turns, so that an older reply is never stored over a newer one.
 */
export function createSyncEngine({ api, clock, entries, values, alone }) {
  const pending = () => entries.all().filter(awaitsUpload);
  const progress = () => values.get(PROGRESS_KEY) ?? NO_PROGRESS;
  let running;
  clock.setOffset(progress().clockOffset);

  // A clock that fell behind since the last sync dated her edits too early, so they go up again.
  // The server deals with one that ran ahead.
  async function setClock(clockOffset) {
    const lagMs = clockOffset - progress().clockOffset;
    const misdated = lagMs > CLOCK_JUMP_MS ? pending().map(({ id }) => id) : [];
    clock.setOffset(clockOffset);
    await entries.update(misdated, (entry) => redatedEntry(entry, lagMs, clock.now()));
  }

  function settle(changes, reply) {
    const [sent, received, rejected] = [changes, reply.changes, reply.rejected].map(byId);
    return entries.update([...new Set([...sent.keys(), ...received.keys()])], (local, id) =>
      settledEntry(local, {
        sent: sent.get(id),
        received: received.get(id),
        rejection: rejected.get(id)?.message,
      }),
    );
  }

  async function exchange() {
    const changes = pending()
      .slice(0, UPLOAD_BATCH_SIZE)
      .map(({ syncState, ...change }) => change);
    const reply = await api.post('/sync', { cursor: progress().cursor, changes });
    const clockOffset = clock.offsetFrom(reply.serverTime);
    await setClock(clockOffset);
    // Before the reply is stored, since a server that was restored from a backup can send older versions.
    if (reply.resendAll) await entries.update([...byId(entries.all()).keys()], resentEntry);
    await settle(changes, reply);
    // The cursor moves last: if the app dies first, the same page simply comes again.
    await values.update([PROGRESS_KEY], () => ({ cursor: reply.cursor, clockOffset }));
    return reply.hasMore;
  }

  async function exchangeUntilSettled() {
    try {
      while ((await alone(exchange)) || pending().length > 0);
    } finally {
      running = undefined;
    }
  }

  return () => (running ??= exchangeUntilSettled());
}
