import { useSyncExternalStore } from 'react';
import { serverReach } from '@/services/server/serverReach';
import { useOnline } from './useOnline';

/** False while the device is offline, or the server didn't answer the last call. */
export function useServerReach() {
  const isReachable = useSyncExternalStore(serverReach.subscribe, serverReach.isReachable);
  return useOnline() && isReachable;
}
