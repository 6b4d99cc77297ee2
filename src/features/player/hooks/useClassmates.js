import { PRESENCE_EVERY_MS } from '@fourte/rules/live/live';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { livePath } from '@/shared/state/useLiveSchedule';
import { useServices } from '@/shared/state/useServices';

/** Counts her into a live class while it `isOn`. Returns how many others are in it, once that is known. */
export function useClassmates(liveSessionId, isOn) {
  const { api } = useServices();
  const path = `${livePath(liveSessionId)}/presence`;
  const { data, isError } = useQuery({
    queryKey: ['classmates', liveSessionId],
    queryFn: () => api.put(path),
    enabled: isOn,
    refetchInterval: PRESENCE_EVERY_MS,
    // She may be following it on a TV.
    refetchIntervalInBackground: true,
    gcTime: 0,
    meta: { keep: false },
  });
  useEffect(() => () => void api.delete(path).catch(reportProblem), [api, path]);
  return isError ? undefined : data?.otherCount;
}
