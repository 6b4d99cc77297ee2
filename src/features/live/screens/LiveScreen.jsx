import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { liveCopy } from '@/shared/copy/live';
import { useLiveSchedule } from '@/shared/state/useLiveSchedule';
import { Schedule } from '../components/Schedule';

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
