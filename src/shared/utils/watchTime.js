import { focusManager } from '@tanstack/react-query';

/** Calls `listener` every so often, and on coming back to the app, since timers stop in the background. */
export function watchTime(everyMs, listener) {
  const timer = setInterval(listener, everyMs);
  const stopWatchingFocus = focusManager.subscribe(() => listener());
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}
