import { useMemo } from 'react';
import { useMemberData } from '@/shared/state/useMemberData';
import { downloadFolder } from '@/storage/downloadFolder';

export function useDownloadFolder() {
  const { memberId } = useMemberData();
  return useMemo(() => downloadFolder(`downloads-${memberId}`), [memberId]);
}

/**
 * An async function that deletes all her downloaded files, for when her store is being erased too.
 * It waits for a download that is under way, which signing out stops.
 */
export function useEraseDownloads() {
  const folder = useDownloadFolder();
  return () => folder.inTurn(folder.erase);
}
