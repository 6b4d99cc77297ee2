import { LivePlayer } from '@/features/player';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { OfflineNotice } from '@/shared/components/OfflineNotice';
import { Page } from '@/shared/components/Page';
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
