import { MINUTE_MS } from '@fourte/rules/basics/days';
import { useApiQuery } from './useApiQuery';

export const LIVE_PATH = '/live';

export const livePath = (liveSessionId) => `${LIVE_PATH}/${encodeURIComponent(liveSessionId)}`;

/** The query for recent and coming live classes, earliest first. */
export const useLiveSchedule = () => useApiQuery(LIVE_PATH, { refetchInterval: 5 * MINUTE_MS });
