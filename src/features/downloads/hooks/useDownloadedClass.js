import { isStored } from '@fourte/rules/plans/downloads';
import { doubtOf } from '@fourte/rules/plans/license';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { captionsPathOf, lessonKey } from '../utils/downloadShelf';
import { useDownloadFolder } from './useDownloadFolder';
import { useDownloadLock, useLicenseMeter } from './useDownloadLicense';
import { useDownload } from './useDownloads';

/**
 * Null unless the class is whole on this device. Then `lesson` is the class as it was downloaded,
 * `lock` says why it won't play at `licenseTime`, `openVideo()` resolves to `{uri, release()}`,
 * and `readCaptions()`, if it came with any, to their text. `countPlayed(seconds)` tells its license.
 */
export function useDownloadedClass(classId) {
  const folder = useDownloadFolder();
  const download = useDownload(classId);
  const [lesson] = useDeviceValue(lessonKey(classId));
  const lock = useDownloadLock(download);
  const { meter, countPlayed } = useLicenseMeter();
  if (!isStored(download)) return null;
  const { localPath, hasCaptions } = download;
  return {
    lesson,
    lock,
    // A clock that is held still would never end the day that she has to finish a class.
    licenseTime: doubtOf(meter) ? Infinity : meter.time,
    countPlayed,
    openVideo: () => folder.open(localPath),
    readCaptions: hasCaptions ? () => folder.readText(captionsPathOf(localPath)) : null,
  };
}
