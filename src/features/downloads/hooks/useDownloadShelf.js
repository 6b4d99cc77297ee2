import { useEffect, useMemo } from 'react';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { downloadFolder } from '@/storage/downloadFolder';
import { createDownloadShelf } from '../utils/downloadShelf';
import { keepDownloading } from '../utils/keepDownloading';

export function useDownloadFolder() {
  const { memberId } = useMemberData();
  return useMemo(() => downloadFolder(`downloads-${memberId}`), [memberId]);
}

function useParts() {
  const { api, clock } = useServices();
  const { memberId, values } = useMemberData();
  const folder = useDownloadFolder();
  return useMemo(
    () => ({ api: api.onlyAs(memberId), clock, values, folder }),
    [api, memberId, clock, values, folder],
  );
}

export function useDownloadShelf() {
  const parts = useParts();
  return useMemo(() => createDownloadShelf(parts), [parts]);
}

/**
 * An async function that deletes all her downloaded files, for when her store is being erased too.
 * It waits for a download that is under way, which signing out stops.
 */
export function useEraseDownloads() {
  const folder = useDownloadFolder();
  return () => folder.inTurn(folder.erase);
}

/** Fetches what is pending for as long as she is signed in. */
export function useDownloadUpkeep() {
  const parts = useParts();
  useEffect(() => keepDownloading(parts), [parts]);
}
