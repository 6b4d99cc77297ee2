import { useQuery, useQueryClient } from '@tanstack/react-query';
import { areAlertsAllowed, askToAlert } from '@/services/device/alerts';

const queryKey = ['alert permission'];

/** `isAllowed` is undefined until known, and is read again when she returns from the system's settings. */
export function useAlertPermission() {
  const queryClient = useQueryClient();
  const { data: isAllowed } = useQuery({
    queryKey,
    queryFn: areAlertsAllowed,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { keep: false },
  });
  const ask = async () => queryClient.setQueryData(queryKey, await askToAlert());
  return { isAllowed, ask };
}
