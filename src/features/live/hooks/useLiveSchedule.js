import { MINUTE_MS } from '@fourte/rules/days';
import { useApiQuery } from '@/shared/state/useApiQuery';

/** The query for recent and coming live classes, earliest first. */
export const useLiveSchedule = () => useApiQuery('/live', { refetchInterval: 5 * MINUTE_MS });
