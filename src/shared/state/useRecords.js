import { useMemo, useSyncExternalStore } from 'react';
import { useMemberData } from './useMemberData';

/**
 * Her synced records of one kind, in no set order, each as `{...data, id, updatedAt, syncState, rejection}`.
 * `save(...records)` and `remove(...ids)` resolve once the device has stored the change, online or not.
 */
export function useRecords(kind) {
  const { records } = useMemberData();
  const items = useSyncExternalStore(records.subscribe, () => records.list(kind));
  const verbs = useMemo(
    () => ({
      save: (...changed) => records.save(kind, changed),
      remove: (...ids) => records.remove(kind, ids),
    }),
    [records, kind],
  );
  return { items, ...verbs };
}

/** Her changes of every kind that the server doesn't have, and `discard(id)` for one that it rejected. */
export function useUnsynced() {
  const { records } = useMemberData();
  return {
    changes: useSyncExternalStore(records.subscribe, records.unsynced),
    discard: records.discard,
  };
}
