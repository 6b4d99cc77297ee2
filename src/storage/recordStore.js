import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';
import { createListeners } from '@/lib/listeners';
import { collectionsAddedSince, STORE_VERSIONS } from './storeSchema';

async function migrate(db) {
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version > STORE_VERSIONS.length) {
    throw new Error(`The store is at version ${version}, newer than this app.`);
  }
  if (version === STORE_VERSIONS.length) return;
  await db.withTransactionAsync(async () => {
    for (const collection of collectionsAddedSince(version)) {
      await db.execAsync(`CREATE TABLE "${collection}" (id TEXT PRIMARY KEY, body TEXT NOT NULL)`);
    }
    await db.execAsync(`PRAGMA user_version = ${STORE_VERSIONS.length}`);
  });
}

const toMap = (rows) => new Map(rows.map(({ id, body }) => [id, JSON.parse(body)]));

/**
 * A member's JSON values on the device, by collection and id. The browser's twin has the same interface:
 * - `readAll(collection)` resolves to a Map.
 * - `update(collection, ids, change)` stores `change(current, id)` for each id, all or none; undefined deletes.
 * - `watch(listener)` reports each update as `{collection, changed}`, where `changed` is a Map.
 * - `alone(work)` runs `work` while no other tab does. A phone has no other.
 * - `close()`, and `erase()`, which deletes the store.
 */
export async function openRecordStore(name) {
  const file = `${name}.db`;
  const db = await openDatabaseAsync(file, { useNewConnection: true });
  // After a quick sign-out and return, her last connection may still be finishing a write.
  await db.execAsync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL');
  await migrate(db);
  const listeners = createListeners();

  // A transaction takes in any query that runs meanwhile, so all work goes in single file.
  const inTurn = pLimit(1);

  async function rewrite(collection, ids, change) {
    const chosen = `FROM "${collection}" WHERE id IN (SELECT value FROM json_each(?))`;
    const current = toMap(await db.getAllAsync(`SELECT id, body ${chosen}`, JSON.stringify(ids)));
    const changed = new Map(ids.map((id) => [id, change(current.get(id), id)]));
    const bodies = Object.fromEntries(
      [...changed].map(([id, value]) => [id, JSON.stringify(value)]),
    );
    await db.withTransactionAsync(async () => {
      await db.runAsync(`DELETE ${chosen}`, JSON.stringify(ids));
      await db.runAsync(
        `INSERT INTO "${collection}" SELECT key, value FROM json_each(?)`,
        JSON.stringify(bodies),
      );
    });
    listeners.notify({ collection, changed });
  }

  const close = () => inTurn(() => db.closeAsync());
  return {
    readAll: (collection) =>
      inTurn(async () => toMap(await db.getAllAsync(`SELECT id, body FROM "${collection}"`))),
    update: (collection, ids, change) => inTurn(() => rewrite(collection, ids, change)),
    watch: listeners.subscribe,
    alone: (work) => work(),
    close,
    erase: () => close().then(() => deleteDatabaseAsync(file)),
  };
}
