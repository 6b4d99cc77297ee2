import { useEffect, useSyncExternalStore } from 'react';
import { createListeners } from '@/lib/listeners';
import { ReadableError } from '@/lib/ReadableError';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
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

/** A route's component for a screen that comes with the second load. */
export const later = (pickScreen) =>
  function LaterScreen(props) {
    const secondLoad = useSecondLoad();
    const Screen = secondLoad.data && pickScreen(secondLoad.data);
    if (Screen) return <Screen {...props} />;
    return (
      <Page>
        <Loaded query={secondLoad} />
      </Page>
    );
  };

/** A route's component for a first-load screen that has parts in the second, which it gets as `secondLoad`. */
export const withSecondLoad = (Screen) =>
  function ScreenWithSecondLoad(props) {
    return <Screen {...props} secondLoad={useSecondLoad()} />;
  };
