import { editedEntry } from '@fourte/rules/sync';

const toRecord = ({ id, data, updatedAt, syncState, rejection }) => ({
  ...data,
  id,
  updatedAt,
  syncState,
  rejection,
});

/** Her records as screens use them, over the stored entries that the sync engine works on. */
export function createRecords(entries, clock) {
  // A kind's list keeps its identity until one of its records changes, so other screens don't redraw.
  const listsByKind = new Map();
  entries.subscribe((changed) => changed.forEach(({ kind }) => listsByKind.delete(kind)));

  function edit(kind, dataById) {
    return entries.update([...dataById.keys()], (previous, id) => {
      const data = dataById.get(id);
      return editedEntry(previous, { kind, id, deleted: data === null, data }, clock.now());
    });
  }

  return {
    subscribe: entries.subscribe,

    list(kind) {
      if (!listsByKind.has(kind)) {
        listsByKind.set(
          kind,
          entries
            .all()
            .filter((entry) => entry.kind === kind && !entry.deleted)
            .map(toRecord),
        );
      }
      return listsByKind.get(kind);
    },

    save: (kind, records) =>
      edit(
        kind,
        new Map(records.map(({ id, updatedAt, syncState, rejection, ...data }) => [id, data])),
      ),

    remove: (kind, ids) => edit(kind, new Map(ids.map((id) => [id, null]))),
  };
}
