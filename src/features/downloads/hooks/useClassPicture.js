import { isStored } from '@fourte/rules/plans/downloads';
import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { picturePathOf } from '../utils/downloadShelf';
import { useDownloadFolder } from './useDownloadFolder';
import { useDownload } from './useDownloads';

/** The address of a class's picture: its copy on this device, if the class is downloaded. */
export function useClassPicture(lesson) {
  const folder = useDownloadFolder();
  const download = useDownload(lesson.id);
  const path = isStored(download) ? picturePathOf(download.localPath) : null;
  const [copy, setCopy] = useState(null);

  useEffect(() => {
    if (!path) return undefined;
    const opening = folder.open(path).catch(reportProblem);
    opening.then((file) => setCopy(file && { path, uri: file.uri }));
    return () => {
      opening.then((file) => file?.release());
    };
  }, [folder, path]);

  return copy?.path === path ? copy.uri : lesson.thumbUrl;
}
