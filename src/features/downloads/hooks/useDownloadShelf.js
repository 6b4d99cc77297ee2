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

/** An async function that removes all her downloads from this device. */
export const useEraseDownloads = () => useDownloadShelf().removeAll;

/** Fetches what is pending for as long as she is signed in. */
export function useDownloadUpkeep() {
  const parts = useParts();
  useEffect(() => keepDownloading(parts), [parts]);
}
