import { onlineManager } from '@tanstack/react-query';

const STALL_MS = 12_000;
const RETRY_STEP_MS = 1000;
const LONGEST_RETRY_MS = 10_000;

/** Calls `reload` while the video is stuck: soon after an error, after a long stall, and when the network returns. */
export function createRecovery(reload) {
  let timer = null;
  let tries = 0;

  function reloadIn(milliseconds) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      tries += 1;
      reload();
    }, milliseconds);
  }

  function recovered() {
    clearTimeout(timer);
    timer = null;
    tries = 0;
  }

  return {
    recovered,
    failed: () => reloadIn(Math.min(tries * RETRY_STEP_MS, LONGEST_RETRY_MS)),
    // Each wait is longer than the last, so that a slow link gets to finish.
    stalled: () => reloadIn(STALL_MS * (tries + 1)),
    start() {
      const stopWatching = onlineManager.subscribe(
        (online) => online && timer !== null && reloadIn(0),
      );
      return () => {
        stopWatching();
        recovered();
      };
    },
  };
}
