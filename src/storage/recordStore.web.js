import { deleteDB, openDB } from 'idb';
import { createListeners } from './listeners';
import { collectionsAddedSince, STORE_VERSIONS } from './storeSchema';

export async function openRecordStore(name) {
  const db = await openDB(name, STORE_VERSIONS.length, {
    upgrade(opening, version) {
      for (const collection of collectionsAddedSince(version)) {
        opening.createObjectStore(collection, { keyPath: 'id' });
      }
    },
    // Another tab is upgrading or erasing the store, and waits for this one to let go.
    blocking: () => db.close(),
  });
  const listeners = createListeners();
  const otherTabs = new BroadcastChannel(name);

  // Bodies are JSON text, as on phones: it also reads back faster than cloned objects.
  const valueOf = (row) => row && JSON.parse(row.body);
  const readMany = (store, ids) =>
    Promise.all(ids.map(async (id) => [id, valueOf(await store.get(id))]));

  // Messages carry ids, not values, because two tabs' messages can cross.
  otherTabs.onmessage = async ({ data: { collection, ids } }) => {
    listeners.notify({
      collection,
      changed: new Map(await readMany(db.transaction(collection).store, ids)),
    });
  };

  async function close() {
    otherTabs.close();
    db.close();
  }

  return {
    readAll: async (collection) =>
      new Map((await db.getAll(collection)).map((row) => [row.id, valueOf(row)])),

    async update(collection, ids, change) {
      const { store, done } = db.transaction(collection, 'readwrite');
      const changed = (await readMany(store, ids)).map(([id, current]) => [
        id,
        change(current, id),
      ]);
      const writes = changed.map(([id, value]) =>
        value === undefined ? store.delete(id) : store.put({ id, body: JSON.stringify(value) }),
      );
      await Promise.all([...writes, done]);
      listeners.notify({ collection, changed: new Map(changed) });
      otherTabs.postMessage({ collection, ids });
    },

    watch: listeners.subscribe,
    close,
    erase: () => close().then(() => deleteDB(name)),
  };
}
