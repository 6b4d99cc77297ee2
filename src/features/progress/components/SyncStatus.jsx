import { countOf, listOf } from '@fourte/rules/basics/text';
import { awaitsUpload } from '@fourte/rules/sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { progressCopy } from '@/shared/copy/progress';
import { RECORD_NAMES } from '@/shared/copy/records';
import { useUnsynced } from '@/shared/state/useUnsynced';

/** Counts her changes of every kind that haven't reached the server yet. */
export function SyncStatus() {
  const waiting = useUnsynced().changes.filter(awaitsUpload);
  if (waiting.length === 0) return <OfflineNotice message={progressCopy.offline} />;

  const counts = Object.entries(RECORD_NAMES).flatMap(([kind, names]) => {
    const { length } = waiting.filter((change) => change.kind === kind);
    return length > 0 ? countOf(length, ...names) : [];
  });
  return (
    <Notice
      icon={CloudUpload}
      message={`Saved on this device and waiting to sync: ${listOf(counts)}.`}
    />
  );
}
