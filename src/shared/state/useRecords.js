import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useMemberData } from './useMemberData';

/** A screen that is out of sight catches up when it returns, so that it doesn't slow the one in front. */
function useSubscription(records) {
  const screen = useContext(NavigationContext);
  return useCallback(
    (listener) => {
      const stopWatchingFocus = screen?.addListener('focus', listener);
      const unsubscribe = records.subscribe(() => screen?.isFocused() !== false && listener());
      return () => {
        stopWatchingFocus?.();
        unsubscribe();
      };
    },
    [records, screen],
  );
}

/**
 * Her synced records of one kind, in no set order, each as `{...data, id, updatedAt, syncState, rejection}`.
 * `save(...records)` and `remove(...ids)` resolve once the device has stored the change, online or not.
 */
export function useRecords(kind) {
  const { records } = useMemberData();
  const items = useSyncExternalStore(useSubscription(records), () => records.list(kind));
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
