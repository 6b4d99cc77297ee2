// A device holds each record as an entry: {kind, id, updatedAt, deleted, data, syncState, rejection?}.

export const SYNC_BATCH_SIZE = 500;

/** An edit always outranks the version that it replaces, even if the clock has gone back. */
export function editedEntry(previous, { kind, id, deleted, data }, now) {
  const time = previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now;
  return { kind, id, deleted, data, updatedAt: new Date(time).toISOString(), syncState: 'pending' };
}

export const awaitsUpload = (entry) => entry.syncState === 'pending' && !entry.rejection;

/**
 * What a device keeps of one record after an exchange with the server.
 * `sent` is the version that it uploaded and `received` the server's; either may be missing.
 */
export function settledEntry(local, { sent, received, rejection }) {
  const hasUnsentEdit = local?.syncState === 'pending' && local.updatedAt !== sent?.updatedAt;
  if (hasUnsentEdit) return local;
  if (rejection) return { ...local, rejection };
  return { ...(received ?? local), syncState: 'synced' };
}
