/**
 * A way to find and hear heart rate monitors. Its expected failures are ReadableErrors, whose `code` is
 * `denied` without permission, and `forgotten` when she has to choose the monitor again.
 *
 * @typedef {object} HeartRateSource
 * @property {(options: {signal: AbortSignal, onFound: (monitor: Monitor) => void}) => Promise<Monitor | void>} search
 *   Asks for permission, and reports the monitors nearby until it gives up or `signal` aborts.
 *   Where the system has its own chooser, it resolves to her choice instead.
 * @property {(id: string, options: {signal: AbortSignal, isReturning: boolean, onReading: (reading: {bpm: number}) => void}) => Promise<void>} listen
 *   Connects, and reports readings. It settles once the connection has failed, dropped or been aborted.
 *   `isReturning` says that the monitor was heard before, so it is worth waiting for with no limit.
 *
 * @typedef {{id: string, name: string | null}} Monitor
 */

import { retryDelayMs } from '@/lib/retry';
import { waitUntil } from '@/lib/waitUntil';
import { reportProblem } from '../reportProblem';

export const OUT_OF_REACH = 'We couldn’t reach your monitor. Please try again.';

// Android runs no timer while the phone is locked, so the first tries after a drop can't wait for one.
const TRIES_AT_ONCE = 3;

/** Listens to one monitor of a HeartRateSource until `signal` aborts, connecting again after each drop. */
export async function keepListening(source, id, { signal, onReading, onNeedsHer }) {
  let failures = 0;
  let isReturning = false;
  function hear(reading) {
    failures = 0;
    isReturning = true;
    onReading(reading);
  }

  while (!signal.aborted) {
    try {
      await source.listen(id, { signal, isReturning, onReading: hear });
    } catch (error) {
      reportProblem(error);
      if (!signal.aborted && ['denied', 'forgotten'].includes(error.code)) onNeedsHer();
    }
    failures += 1;
    if (isReturning && failures <= TRIES_AT_ONCE) continue;
    await waitUntil({ signal, timeoutMs: retryDelayMs(failures) });
  }
}
