import { isStored } from '@fourte/rules/plans/downloads';
import { picturePathOf } from '../utils/downloadShelf';
import { useDownload } from './useDownloads';
import { useStoredFile } from './useStoredFile';

/** The address of a class's picture: its copy on this device, if the class is downloaded. */
export function useClassPicture(lesson) {
  const download = useDownload(lesson.id);
  return useStoredFile(isStored(download) && picturePathOf(download.localPath)) ?? lesson.thumbUrl;
}
