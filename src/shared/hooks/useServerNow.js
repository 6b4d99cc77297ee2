import { useClockReading } from './useClockReading';

/** The server's time in milliseconds, rounded down to `stepMs` and redrawn that often. */
export const useServerNow = (stepMs) =>
  useClockReading(stepMs, (now) => Math.floor(now / stepMs) * stepMs);
