import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../state/useServices';
import { watchTime } from '../utils/watchTime';

/** The server's time in milliseconds, rounded down to `stepMs` and redrawn that often. */
export function useServerNow(stepMs) {
  const { clock } = useServices();
  const watch = useCallback((listener) => watchTime(stepMs, listener), [stepMs]);
  return useSyncExternalStore(watch, () => Math.floor(clock.now() / stepMs) * stepMs);
}
