import { localDay, MINUTE_MS } from '@fourte/rules/basics/days';
import { useClockReading } from './useClockReading';

/** The day in her time zone by the server's clock. It turns over at midnight, also while the app is open. */
export const useToday = () => useClockReading(MINUTE_MS, localDay);
