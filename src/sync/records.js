import { discardedEntry, editedEntry } from '@fourte/rules/sync';

const UNSYNCED = Symbol('unsynced');

const toRecord = ({ id, data, updatedAt, syncState, rejection }) => ({
  ...data,
  id,
  updatedAt,
  syncState,
  rejection,
});

/** Her records as screens use them, over the stored entries that the sync engine works on. */
export function createRecords(entries, clock) {
  // A list keeps its identity until one of its records may have changed, so other screens don't redraw.
  const lists = new Map();
  entries.subscribe((changed) => {
    lists.delete(UNSYNCED);
    changed.forEach((entry) => lists.delete(entry?.kind));
  });

  function keptList(name, choose) {
    if (!lists.has(name)) lists.set(name, choose(entries.all()));
    return lists.get(name);
  }

  function edit(kind, dataById) {
    return entries.update([...dataById.keys()], (previous, id) => {
      const data = dataById.get(id);
      return editedEntry(previous, { kind, id, deleted: data === null, data }, clock.now());
    });
  }

  return {
    subscribe: entries.subscribe,

    list: (kind) =>
      keptList(kind, (all) =>
        all.filter((entry) => entry.kind === kind && !entry.deleted).map(toRecord),
      ),

    /** The entries of every kind that the server doesn't hold yet, deletions and rejected ones too. */
    unsynced: () =>
      keptList(UNSYNCED, (all) => all.filter(({ syncState }) => syncState === 'pending')),

    save: (kind, records) =>
      edit(
        kind,
        new Map(records.map(({ id, updatedAt, syncState, rejection, ...data }) => [id, data])),
      ),

    remove: (kind, ids) => edit(kind, new Map(ids.map((id) => [id, null]))),

    /** Drops a rejected edit. The version that it replaced, if any, returns with the next sync. */
    discard: (id) => entries.update([id], discardedEntry),
  };
}
