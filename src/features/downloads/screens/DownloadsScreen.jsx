import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Chip } from '@/shared/components/controls/Chip';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { downloadsCopy } from '@/shared/copy/downloads';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { DownloadCard } from '../components/DownloadCard';
import { RoomCard } from '../components/RoomCard';
import { useDownloads } from '../hooks/useDownloads';
import { useDownloadShelf } from '../hooks/useDownloadShelf';

function NoDownloadsCard({ navigation }) {
  const { entitlement } = useEntitlement();
  if (entitlement?.active === false) {
    return <LockedCard icon={Download} {...downloadsCopy.needsPlan} />;
  }
  const browse = {
    label: 'Browse classes',
    onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
  };
  return <EmptyCard icon={Download} {...downloadsCopy.empty} action={browse} />;
}

export function DownloadsScreen({ navigation }) {
  const downloads = useDownloads();
  const shelf = useDownloadShelf();
  const [isClearing, setIsClearing] = useState(false);
  const hasAny = downloads.length > 0;

  return (
    <Page
      back
      width="page"
      eyebrow="On this device"
      title="Downloads"
      actions={hasAny && <Chip label="Clear all" onPress={() => setIsClearing(true)} />}
    >
      <OfflineNotice message={downloadsCopy.offline} />
      {hasAny ? (
        <>
          <RoomCard downloads={downloads} />
          <Grid desktopColumns={2}>
            {downloads.map((download) => (
              <DownloadCard key={download.classId} download={download} />
            ))}
          </Grid>
        </>
      ) : (
        <NoDownloadsCard navigation={navigation} />
      )}
      {isClearing && (
        <ConfirmSheet
          destructive
          title="Clear all downloads?"
          message="Your workouts stay saved. You’ll need a connection to play these classes again."
          confirmLabel="Clear downloads"
          onConfirm={() => shelf.remove(downloads.map(({ classId }) => classId))}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Page>
  );
}
