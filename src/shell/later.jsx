import { useEffect, useSyncExternalStore } from 'react';
import { createListeners } from '@/lib/listeners';
import { ReadableError } from '@/lib/ReadableError';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { failures } from '@/shared/copy/failures';
import { useOnline } from '@/shared/hooks/useOnline';
import { SecondLoadContext, useSecondLoad } from '@/shared/state/useSecondLoad';
import { loadMemberScripts } from './memberScripts';

const listeners = createListeners();
let state = {};
let loading;

async function load() {
  try {
    await loadMemberScripts();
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

/** Fetches the rest of the app once its children are up, so that it is there by her first tap. */
export function SecondLoadProvider({ children }) {
  const online = useOnline();
  useEffect(startLoading, [online]);
  const query = useSyncExternalStore(listeners.subscribe, () => state);
  return <SecondLoadContext value={query}>{children}</SecondLoadContext>;
}

/** A route's component for a screen that comes with the second load. */
export const later = (pickScreen) =>
  function LaterScreen(props) {
    const query = useSecondLoad();
    const Screen = query.data && pickScreen(query.data);
    if (Screen) return <Screen {...props} />;
    return (
      <Page>
        <Loaded query={query} />
      </Page>
    );
  };
