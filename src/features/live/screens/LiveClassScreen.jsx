import { LivePlayer } from '@/features/player/components/LivePlayer';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { liveCopy } from '@/shared/copy/live';
import { Lobby } from '../components/Lobby';
import { useLiveClass } from '../hooks/useLiveClass';

export function LiveClassScreen({ route }) {
  const { query, joined } = useLiveClass(route.params.liveSessionId);
  if (joined) return <LivePlayer session={joined} />;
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
