import { localDay } from '@fourte/rules/basics/days';
import {
  isStored,
  MAX_DOWNLOAD_BYTES,
  MAX_DOWNLOADS,
  roomUsed,
} from '@fourte/rules/plans/downloads';
import { licenseEndOf } from '@fourte/rules/plans/license';
import Download from '@lucide/icons/icons/download';
import Lock from '@lucide/icons/icons/lock';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Card } from '@/shared/components/layout/Card';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { ProgressBar } from '@/shared/components/status/ProgressBar';
import { downloadsCopy } from '@/shared/copy/downloads';
import { useBrowseActions } from '@/shared/hooks/useBrowseActions';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { arrange, text } from '@/shared/theme';
import { formatBytes, formatDay } from '@/shared/utils/format';
import { DownloadCard } from '../components/DownloadCard';
import { useDownloadLock } from '../hooks/useDownloadLicense';
import { useDownloads } from '../hooks/useDownloads';
import { useDownloadShelf } from '../hooks/useDownloadShelf';

function NoDownloadsCard() {
  const browse = useBrowseActions();
  const { entitlement } = useEntitlement();
  if (entitlement?.active === false) {
    return <LockedCard icon={Download} {...downloadsCopy.needsPlan} />;
  }
  return <EmptyCard icon={Download} {...downloadsCopy.empty} action={browse.classes} />;
}

function LicenseNote({ download }) {
  const { entitlement } = useEntitlement();
  const lock = useDownloadLock(download);
  const message = downloadsCopy.locked[lock];
  if (lock === 'lapsed') return <PlanNotice tone="warning" message={message} />;
  if (lock) return <Notice tone="warning" icon={Lock} message={message} />;
  const lastDay = formatDay(localDay(licenseEndOf(download, entitlement)));
  return (
    <Text style={text.caption}>
      Ready to play offline until {lastDay}. Going online extends that.
    </Text>
  );
}

/** How much of the two caps her downloads use, and how long they stay playable. */
function RoomCard({ downloads }) {
  const { count, bytes } = roomUsed(downloads);
  const oldest = downloads.find(isStored);
  return (
    <Card>
      <View style={arrange.spread}>
        <Text style={text.secondary}>
          <Text style={text.figure}>{count}</Text> / {MAX_DOWNLOADS} classes
        </Text>
        <Text style={text.figureSmall}>
          {formatBytes(bytes)} of {formatBytes(MAX_DOWNLOAD_BYTES)}
        </Text>
      </View>
      <ProgressBar
        label="Storage used"
        share={Math.max(count / MAX_DOWNLOADS, bytes / MAX_DOWNLOAD_BYTES)}
      />
      {oldest && <LicenseNote download={oldest} />}
    </Card>
  );
}

export function DownloadsScreen() {
  const downloads = useDownloads();
  const shelf = useDownloadShelf();
  const [isClearing, setIsClearing] = useState(false);
  const hasAny = downloads.length > 0;

  return (
    <Page
      back="phone"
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
        <NoDownloadsCard />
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
