import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useMemberData } from '../state/useMemberData';
import { useServices } from '../state/useServices';

/** Calls `listener` every so often, and on coming back to the app, since timers stop in the background. */
function watchTime(everyMs, listener) {
  const timer = setInterval(listener, everyMs);
  const stopWatchingFocus = focusManager.subscribe(() => listener());
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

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
