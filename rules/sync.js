// A device holds each record as an entry: {kind, id, updatedAt, deleted, data, syncState, rejection?}.

export const SYNC_BATCH_SIZE = 500;

const BEFORE_ANY_EDIT = Date.UTC(1900, 0, 1);

/** An edit always outranks the version that it replaces, even if the clock has gone back. */
export function editedEntry(previous, { kind, id, deleted, data }, now) {
  const time = previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now;
  return { kind, id, deleted, data, updatedAt: new Date(time).toISOString(), syncState: 'pending' };
}

/** Gives up a rejected edit, as a deletion so old that any version on the server wins and comes back. */
export function discardedEntry(entry) {
  if (!entry?.rejection) return entry;
  return editedEntry(null, { ...entry, deleted: true, data: null }, BEFORE_ANY_EDIT);
}

export const awaitsUpload = (entry) => entry?.syncState === 'pending' && !entry.rejection;

/** For a server that may have lost it. It keeps its time, so a later edit from elsewhere still wins. */
export const resentEntry = (entry) => entry && { ...entry, syncState: 'pending' };

/** A waiting edit, dated again now that the clock that dated it is known to be `lagMs` slow. */
export function redatedEntry(entry, lagMs, now) {
  if (!awaitsUpload(entry)) return entry;
  return editedEntry(null, entry, Math.min(Date.parse(entry.updatedAt) + lagMs, now));
}

/**
 * What a device keeps of one record after an exchange with the server.
 * `sent` is the version that it uploaded and `received` the server's; either may be missing.
 */
export function settledEntry(local, { sent, received, rejection }) {
  if (local?.rejection) {
    return received?.updatedAt > local.updatedAt ? { ...received, syncState: 'synced' } : local;
  }
  if (awaitsUpload(local) && local.updatedAt !== sent?.updatedAt) return local;
  // A deletion is rejected only for a record that the server could never have held.
  if (rejection && !local.deleted) return { ...local, rejection };
  return { ...(received ?? local), syncState: 'synced' };
}

const identityOf = (item) => item?.id ?? item?.exercise;

function withStoredItemFields(items, storedItems) {
  const storedById = new Map(
    storedItems.filter(identityOf).map((item) => [identityOf(item), item]),
  );
  return items.map((item) =>
    storedById.has(identityOf(item)) ? { ...storedById.get(identityOf(item)), ...item } : item,
  );
}

/**
 * An edit's data, with the fields that it leaves out taken from the stored version, also within a log's loads.
 * An older app leaves out the fields that it doesn't know; to clear a field, an edit sets it to null.
 */
export function withStoredFields(data, stored) {
  const merged = { ...stored, ...data };
  for (const [field, storedValue] of Object.entries(stored)) {
    if (Array.isArray(storedValue) && Array.isArray(data[field])) {
      merged[field] = withStoredItemFields(data[field], storedValue);
    }
  }
  return merged;
}
