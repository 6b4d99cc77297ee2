import { useCallback, useSyncExternalStore } from 'react';
import { useMemberData } from './useMemberData';

/**
 * A value of hers that stays on this device, such as a draft. The setter resolves once it is stored.
 * It takes a value, `undefined` to delete, or a function from the stored value to the next.
 */
export function useDeviceValue(key) {
  const { values } = useMemberData();
  const value = useSyncExternalStore(values.subscribe, () => values.get(key));
  const setValue = useCallback(
    (next) => values.update([key], typeof next === 'function' ? next : () => next),
    [values, key],
  );
  return [value, setValue];
}
