import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { formatBytes } from '@/shared/utils/format';
import { useDownloadShelf } from '../hooks/useDownloadShelf';

export function RemoveDownloadSheet({ title, download, onClose }) {
  const shelf = useDownloadShelf();
  return (
    <ConfirmSheet
      destructive
      title="Remove this download?"
      message={`This frees ${formatBytes(download.bytes)}. You’ll need a connection to play ${title}.`}
      confirmLabel="Remove"
      onConfirm={() => shelf.remove([download.classId])}
      onClose={onClose}
    />
  );
}
