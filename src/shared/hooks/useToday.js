import { localDay, MINUTE_MS } from '@fourte/rules/days';
import { useSyncExternalStore } from 'react';
import { watchTime } from '../utils/watchTime';

const watchMinutes = (listener) => watchTime(MINUTE_MS, listener);

/** Her calendar day. It turns over at midnight, also while the app is open. */
export function useToday() {
  return useSyncExternalStore(watchMinutes, () => localDay(Date.now()));
}
