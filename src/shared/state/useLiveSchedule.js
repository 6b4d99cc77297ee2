import { MINUTE_MS } from '@fourte/rules/basics/days';
import { useApiQuery } from './useApiQuery';

/** The query for recent and coming live classes, earliest first. */
export const useLiveSchedule = () => useApiQuery('/live', { refetchInterval: 5 * MINUTE_MS });
