import { useSyncExternalStore } from 'react';
import { useMemberData } from './useMemberData';

/** Her changes of every kind that the server doesn't have, and `discard(id)` for one that it rejected. */
export function useUnsynced() {
  const { records } = useMemberData();
  return {
    changes: useSyncExternalStore(records.subscribe, records.unsynced),
    discard: records.discard,
  };
}
