import { deleteDB, openDB } from 'idb';
import { createListeners } from '@/lib/listeners';
import { collectionsAddedSince, STORE_VERSIONS } from './storeSchema';

export async function openRecordStore(name) {
  const db = await openDB(name, STORE_VERSIONS.length, {
    upgrade(opening, version) {
      for (const collection of collectionsAddedSince(version)) {
        opening.createObjectStore(collection, { keyPath: 'id' });
      }
    },
    // Another tab is upgrading or erasing the store, and waits for this one to let go.
    blocking: close,
  });
  const listeners = createListeners();
  const otherTabs = new BroadcastChannel(name);
  let isOpen = true;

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

  async function rewrite(store, ids, change) {
    const stored = await readMany(store, ids);
    const changed = new Map(stored.map(([id, current]) => [id, change(current, id)]));
    // Whatever can throw comes before the first write, since a transaction commits by itself.
    const rows = [...changed].map(([id, value]) => ({ id, body: JSON.stringify(value) }));
    await Promise.all(rows.map((row) => (row.body ? store.put(row) : store.delete(row.id))));
    return changed;
  }

  async function close() {
    isOpen = false;
    otherTabs.close();
    db.close();
  }

  return {
    readAll: async (collection) =>
      new Map((await db.getAll(collection)).map((row) => [row.id, valueOf(row)])),

    async update(collection, ids, change) {
      const { store, done } = db.transaction(collection, 'readwrite');
      const [changed] = await Promise.all([rewrite(store, ids, change), done]);
      listeners.notify({ collection, changed });
      if (isOpen) otherTabs.postMessage({ collection, ids });
    },

    watch: listeners.subscribe,
    alone: (work) => navigator.locks.request(name, work),
    close,
    erase: () => close().then(() => deleteDB(name)),
  };
}
