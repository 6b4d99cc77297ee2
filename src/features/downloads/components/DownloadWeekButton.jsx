import { isPending, takesRoom } from '@fourte/rules/plans/downloads';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Download from '@lucide/icons/icons/download';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Notice } from '@/shared/components/status/Notice';
import { useDownloadedIds, useDownloads } from '../hooks/useDownloads';
import { useStartDownloads } from '../hooks/useStartDownloads';
import { UnderWayCard } from './UnderWayCard';

/** Downloads whichever of a week's classes aren't on the device yet. */
export function DownloadWeekButton({ classIds }) {
  const downloads = useDownloads().filter(({ classId }) => classIds.includes(classId));
  const storedIds = useDownloadedIds();
  const missingIds = [...new Set(classIds)].filter((classId) => !storedIds.has(classId));
  const start = useStartDownloads(missingIds);

  if (classIds.length === 0) return null;
  if (missingIds.length === 0) {
    return <Notice tone="success" icon={CircleCheck} message="This week is downloaded." />;
  }
  return (
    <>
      {downloads.some(isPending) ? (
        <UnderWayCard title="Downloading this week" downloads={downloads.filter(takesRoom)} />
      ) : (
        <Button
          label="Download this week"
          icon={Download}
          variant="secondary"
          busy={start.busy}
          onPress={start.run}
        />
      )}
      <FieldError message={start.failure ?? downloads.find(({ failure }) => failure)?.failure} />
    </>
  );
}
