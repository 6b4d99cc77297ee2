import { useEffect, useSyncExternalStore } from 'react';
import { createListeners } from '@/lib/listeners';
import { ReadableError } from '@/lib/ReadableError';
import { failures } from '@/shared/copy/failures';
import { useOnline } from '@/shared/hooks/useOnline';

const listeners = createListeners();
let state = {};
let loading;

async function load() {
  try {
    state = { data: await import('./secondLoad') };
    state.data.keepAppOffline();
  } catch (cause) {
    loading = undefined;
    state = {
      isError: true,
      error: new ReadableError(failures.screenNotLoaded, { cause }),
      refetch: startLoading,
    };
  }
  listeners.notify();
}

function startLoading() {
  loading ??= load();
}

/** The rest of the app, fetched once the first screen is up, in the shape of a query for `Loaded`. */
export function useSecondLoad() {
  const online = useOnline();
  useEffect(startLoading, [online]);
  return useSyncExternalStore(listeners.subscribe, () => state);
}
