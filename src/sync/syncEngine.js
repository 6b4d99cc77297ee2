import { awaitsUpload, settledEntry } from '@fourte/rules/sync';

const PROGRESS_KEY = 'sync';

// Small enough that a batch of the largest records fits the server's body limit.
const UPLOAD_BATCH_SIZE = 200;

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** Returns `sync()`, which uploads what is pending and downloads what is new, for every kind of record. */
export function createSyncEngine({ api, clock, entries, values }) {
  const pending = () => entries.all().filter(awaitsUpload);
  let running;
  clock.setOffset(values.get(PROGRESS_KEY)?.clockOffset ?? 0);

  async function exchange() {
    const changes = pending()
      .slice(0, UPLOAD_BATCH_SIZE)
      .map(({ syncState, ...change }) => change);
    const reply = await api.post('/sync', {
      cursor: values.get(PROGRESS_KEY)?.cursor ?? null,
      changes,
    });
    const clockOffset = clock.offsetFrom(reply.serverTime);
    clock.setOffset(clockOffset);

    const [sent, received, rejected] = [changes, reply.changes, reply.rejected].map(byId);
    const ids = [...new Set([...sent.keys(), ...received.keys()])];
    await entries.update(ids, (local, id) =>
      settledEntry(local, {
        sent: sent.get(id),
        received: received.get(id),
        rejection: rejected.get(id)?.message,
      }),
    );
    // The cursor moves last: if the app dies first, the same page simply comes again.
    await values.update([PROGRESS_KEY], () => ({ cursor: reply.cursor, clockOffset }));
    return reply.hasMore || pending().length > 0;
  }

  async function exchangeUntilSettled() {
    try {
      while (await exchange());
    } finally {
      running = undefined;
    }
  }

  return () => (running ??= exchangeUntilSettled());
}
