import { isPending, isStored } from '@fourte/rules/plans/downloads';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Download from '@lucide/icons/icons/download';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useDownload } from '../hooks/useDownloads';
import { useStartDownloads } from '../hooks/useStartDownloads';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { UnderWayCard } from './UnderWayCard';

/** Download, then its progress with Cancel, then Remove. */
export function DownloadButton({ lesson }) {
  const download = useDownload(lesson.id);
  const start = useStartDownloads([lesson.id]);
  const [isRemoving, setIsRemoving] = useState(false);

  if (isPending(download)) return <UnderWayCard title="Downloading" downloads={[download]} />;
  if (isStored(download)) {
    return (
      <>
        <Button
          label="Remove download"
          icon={CircleCheck}
          variant="secondary"
          onPress={() => setIsRemoving(true)}
        />
        {isRemoving && (
          <RemoveDownloadSheet
            title={lesson.title}
            download={download}
            onClose={() => setIsRemoving(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button
        label={download ? 'Retry download' : 'Download'}
        icon={Download}
        variant="secondary"
        busy={start.busy}
        onPress={start.run}
      />
      <FieldError message={start.failure ?? download?.failure} />
    </>
  );
}
