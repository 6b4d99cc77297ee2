import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useDownloadFolder } from './useDownloadFolder';

/** The address of a downloaded file. It is undefined while that opens, and null if there is none. */
export function useStoredFile(path) {
  const folder = useDownloadFolder();
  const [copy, setCopy] = useState(null);

  useEffect(() => {
    if (!path) return undefined;
    const opening = folder.open(path).catch(reportProblem);
    opening.then((file) => setCopy({ path, uri: file?.uri ?? null }));
    return () => {
      opening.then((file) => file?.release());
    };
  }, [folder, path]);

  if (!path) return null;
  return copy?.path === path ? copy.uri : undefined;
}
