/** Ten years of daily workouts and weekly shopping lists come to about a fifth of this. */
export const QUOTA_BYTES = 100_000_000;

/** `{storedBytes, latestRevision, recentRevisions}`, which a trigger keeps as her records are written. */
export async function readSyncState({ db }, memberId) {
  const state = await db.SyncState.findByPk(memberId, { raw: true });
  const recentRevisions = [0, ...(state?.recentRevisions ?? []).map(Number)];
  return {
    storedBytes: Number(state?.storedBytes ?? 0),
    latestRevision: Math.max(...recentRevisions),
    recentRevisions,
  };
}

/**
 * Whether the database holds no trace of having given out `cursor`, as after it was restored from a backup.
 * A device that was away for hundreds of writes can look the same, which only costs it an upload.
 */
export async function isForgotten({ db }, memberId, cursor, { recentRevisions }) {
  if (recentRevisions.includes(Number(cursor))) return false;
  return (await db.Record.count({ where: { memberId, revision: cursor } })) === 0;
}
