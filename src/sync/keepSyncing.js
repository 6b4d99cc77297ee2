import { MINUTE_MS } from '@fourte/rules/basics/days';
import { awaitsUpload } from '@fourte/rules/sync';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { retryDelayMs } from '@/lib/retry';
import { reportProblem } from '@/services/reportProblem';

/** Syncs now, after each edit, on coming back online or to the app, and every minute. Returns `stop`. */
export function keepSyncing(sync, records, profileEdits) {
  let timer;
  let failures = 0;
  let stopped = false;

  async function attempt() {
    if (!onlineManager.isOnline()) return;
    try {
      await sync();
      failures = 0;
    } catch (error) {
      // Closing her store fails an exchange that is under way. Its records stay pending.
      if (!stopped) reportProblem(error);
      failures += 1;
    }
    clearTimeout(timer);
    const wait = failures > 0 ? retryDelayMs(failures) : MINUTE_MS;
    if (!stopped) timer = setTimeout(attempt, wait);
  }

  const subscriptions = [
    onlineManager.subscribe(attempt),
    // Not on leaving: a tab that is suspended in the middle of an exchange would keep its turn.
    focusManager.subscribe((isFocused) => isFocused && attempt()),
    records.subscribe((changed) => [...changed.values()].some(awaitsUpload) && attempt()),
    profileEdits?.watch(attempt),
  ];
  attempt();

  return () => {
    stopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}
