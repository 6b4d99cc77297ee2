import { useCallback, useSyncExternalStore } from 'react';
import { useMemberData } from '../state/useMemberData';
import { useServices } from '../state/useServices';
import { watchTime } from '../utils/watchTime';

/** `read(now)` of the server's time, taken every `stepMs`, and whenever a sync may have set the clock. */
export function useClockReading(stepMs, read) {
  const { clock } = useServices();
  const { values } = useMemberData();
  const watch = useCallback(
    (listener) => {
      const stops = [watchTime(stepMs, listener), values.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [stepMs, values],
  );
  return useSyncExternalStore(watch, () => read(clock.now()));
}
