import { onlineManager } from '@tanstack/react-query';
import { retryDelayMs } from '@/lib/retry';

const OVERDUE_MS = 8000;
const STALL_MS = 12_000;

/**
 * Calls `reload` while the video is stuck: soon after an error, after a long stall, and when the
 * network returns. Calls `onOverdue` once she has waited long enough to be told.
 */
export function createRecovery({ reload, onOverdue }) {
  let reloadTimer = null;
  let overdueTimer = null;
  let tries = 0;

  function reloadIn(milliseconds) {
    overdueTimer ??= setTimeout(() => {
      overdueTimer = null;
      onOverdue();
    }, OVERDUE_MS);
    clearTimeout(reloadTimer);
    reloadTimer = setTimeout(() => {
      tries += 1;
      reload();
    }, milliseconds);
  }

  function recovered() {
    clearTimeout(reloadTimer);
    clearTimeout(overdueTimer);
    reloadTimer = null;
    overdueTimer = null;
    tries = 0;
  }

  const stopWatching = onlineManager.subscribe(
    (online) => online && reloadTimer !== null && reloadIn(0),
  );

  return {
    recovered,
    hasRetried: () => tries > 0,
    // A first failure is usually a link that has expired, which a new one mends at once.
    failed: () => reloadIn(tries === 0 ? 0 : retryDelayMs(tries)),
    // Each wait is longer than the last, so that a slow link gets to finish.
    stalled: () => reloadIn(STALL_MS * (tries + 1)),
    stop() {
      stopWatching();
      recovered();
    },
  };
}
