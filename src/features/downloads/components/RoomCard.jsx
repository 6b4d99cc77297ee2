import { localDay } from '@fourte/rules/basics/days';
import {
  isStored,
  licenseEndOf,
  MAX_DOWNLOAD_BYTES,
  MAX_DOWNLOADS,
  roomUsed,
} from '@fourte/rules/plans/downloads';
import Lock from 'lucide-react-native/icons/lock';
import { Text, View } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { PlanNotice } from '@/shared/components/plans/PlanNotice';
import { Notice } from '@/shared/components/status/Notice';
import { ProgressBar } from '@/shared/components/status/ProgressBar';
import { downloadsCopy } from '@/shared/copy/downloads';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { arrange, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { formatBytes } from '@/shared/utils/formatBytes';
import { useDownloadLock } from '../hooks/useDownloadedClass';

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
export function RoomCard({ downloads }) {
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
        label="Room used"
        share={Math.max(count / MAX_DOWNLOADS, bytes / MAX_DOWNLOAD_BYTES)}
      />
      {oldest && <LicenseNote download={oldest} />}
    </Card>
  );
}
