/**
 * A way to find and hear heart rate monitors. Its expected failures are ReadableErrors, whose `code` is
 * `denied` without permission, and `forgotten` when she has to choose the monitor again.
 *
 * @typedef {object} HeartRateSource
 * @property {(options: {signal: AbortSignal, onFound: (monitor: Monitor) => void}) => Promise<Monitor | void>} search
 *   Asks for permission, and reports the monitors nearby until it gives up or `signal` aborts.
 *   Where the system has its own chooser, it resolves to her choice instead.
 * @property {(id: string, options: {signal: AbortSignal, onReading: (reading: {bpm: number}) => void}) => Promise<void>} listen
 *   Connects, and reports readings. It settles once the connection has failed, dropped or been aborted.
 *
 * @typedef {{id: string, name: string | null}} Monitor
 */

import { retryDelayMs } from '@/lib/retry';
import { waitUntil } from '@/lib/waitUntil';
import { reportProblem } from '../reportProblem';

export const OUT_OF_REACH = 'We couldn’t reach your monitor. Please try again.';

/** Listens to one monitor of a HeartRateSource until `signal` aborts, connecting again after each drop. */
export async function keepListening(source, id, { signal, onReading, onNeedsHer }) {
  let failures = 0;
  function hear(reading) {
    failures = 0;
    onReading(reading);
  }

  while (!signal.aborted) {
    try {
      await source.listen(id, { signal, onReading: hear });
    } catch (error) {
      reportProblem(error);
      if (!signal.aborted && ['denied', 'forgotten'].includes(error.code)) onNeedsHer();
    }
    failures += 1;
    await waitUntil({ signal, timeoutMs: retryDelayMs(failures) });
  }
}
