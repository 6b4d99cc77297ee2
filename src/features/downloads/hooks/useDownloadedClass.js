import { MINUTE_MS } from '@fourte/rules/basics/days';
import { isStored, lockOf } from '@fourte/rules/plans/downloads';
import { useCallback, useMemo } from 'react';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { lessonKey } from '../utils/downloadShelf';
import { useDownloadFolder } from './useDownloadFolder';
import { useDownload } from './useDownloads';

/** Why a stored download won't play, or null; see `lockOf`. */
export function useDownloadLock(download) {
  const { entitlement } = useEntitlement();
  const now = useServerNow(MINUTE_MS);
  return isStored(download) ? lockOf(download, entitlement, now) : null;
}

/**
 * Null unless the class is whole on this device. Then `lesson` is the class as it was downloaded,
 * and `openVideo()` resolves to `{uri, release()}`.
 */
export function useDownloadedClass(classId) {
  const folder = useDownloadFolder();
  const download = useDownload(classId);
  const [lesson] = useDeviceValue(lessonKey(classId));
  const isLocked = useDownloadLock(download) !== null;
  const localPath = isStored(download) ? download.localPath : null;
  const openVideo = useCallback(() => folder.open(localPath), [folder, localPath]);
  return useMemo(
    () => localPath && { lesson, isLocked, openVideo },
    [localPath, lesson, isLocked, openVideo],
  );
}
