import { liveStateAt, startOf } from '@fourte/rules/live/live';
import { useState } from 'react';
import { LivePlayer } from '@/features/player/components/LivePlayer';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { NotFoundCard } from '@/shared/components/status/NotFoundCard';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { liveCopy } from '@/shared/copy/live';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { livePath, useLiveSchedule } from '@/shared/state/useLiveSchedule';
import { useServices } from '@/shared/state/useServices';
import { Lobby } from '../components/Lobby';

const EAGER_MS = 2000;
const RELAXED_MS = 30_000;

function pauseBeforeAsking(session, now) {
  if (!session || session.streamUrl || liveStateAt(session, now) in liveCopy.closed) {
    return RELAXED_MS;
  }
  return startOf(session) - now < 2 * RELAXED_MS ? EAGER_MS : RELAXED_MS;
}

/**
 * Follows one live class. `joined` is the class with its stream, from the moment that she may watch.
 * It then stays, so that neither the class's end nor a lapse cuts her off before she has logged it.
 */
function useLiveClass(id) {
  const { clock } = useServices();
  const query = useApiQuery(livePath(id), {
    initialData: useLiveSchedule().data?.find((session) => session.id === id),
    refetchInterval: ({ state }) => pauseBeforeAsking(state.data, clock.now()),
    // A stream is of no use later.
    staleTime: 0,
    gcTime: 0,
    meta: { keep: false },
  });
  const [streamUrl, setStreamUrl] = useState(null);
  if (query.data?.streamUrl && query.data.streamUrl !== streamUrl) {
    setStreamUrl(query.data.streamUrl);
  }
  return { query, joined: streamUrl && { ...query.data, streamUrl } };
}

function LiveClass({ id }) {
  const { query, joined } = useLiveClass(id);
  if (joined) return <LivePlayer session={joined} />;
  if (!query.data && query.error?.status === 404) {
    return (
      <Page back width="form" title="Live class">
        <NotFoundCard thing="live class" />
      </Page>
    );
  }
  return (
    <Page back width="form">
      <Loaded query={query}>
        {(session) => (
          <>
            <Lobby session={session} />
            {query.isError && !query.isPaused && (
              <Notice tone="warning" message={liveCopy.stillTrying} />
            )}
            <OfflineNotice message={liveCopy.classOffline} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

// An alert for the next class can be tapped while this screen still shows the last one.
export function LiveClassScreen({ route: { params } }) {
  return <LiveClass key={params.liveSessionId} id={params.liveSessionId} />;
}
