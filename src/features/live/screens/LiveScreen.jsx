import { Loaded } from '@/shared/components/Loaded';
import { OfflineNotice } from '@/shared/components/OfflineNotice';
import { Page } from '@/shared/components/Page';
import { liveCopy } from '@/shared/copy/live';
import { Schedule } from '../components/Schedule';
import { useLiveSchedule } from '../hooks/useLiveSchedule';

export function LiveScreen() {
  return (
    <Page back width="page" eyebrow="In your time zone" title="Live classes">
      <Loaded query={useLiveSchedule()}>
        {(sessions) => (
          <>
            <OfflineNotice message={liveCopy.scheduleOffline} />
            <Schedule sessions={sessions} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
