import { createListeners } from '@/lib/listeners';

/** A collection held in memory, so that screens read it at once. It shows only what has been stored. */
export async function mirrorCollection(store, name) {
  const items = await store.readAll(name);
  const listeners = createListeners();

  store.watch(({ collection, changed }) => {
    if (collection !== name) return;
    for (const [id, value] of changed) {
      if (value === undefined) items.delete(id);
      else items.set(id, value);
    }
    listeners.notify(changed);
  });

  return {
    get: (id) => items.get(id),
    keys: () => [...items.keys()],
    all: () => [...items.values()],
    async update(ids, change) {
      if (ids.length > 0) await store.update(name, ids, change);
    },
    subscribe: listeners.subscribe,
  };
}
