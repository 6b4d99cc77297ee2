import { useEffect, useMemo } from 'react';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';
import { createDownloadShelf } from '../utils/downloadShelf';
import { keepDownloading } from '../utils/keepDownloading';
import { useDownloadFolder } from './useDownloadFolder';
import { useLicenseUpkeep } from './useDownloadLicense';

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

/** Fetches what is pending, and keeps the licenses' clock, for as long as she is signed in. */
export function useDownloadUpkeep() {
  useLicenseUpkeep();
  const parts = useParts();
  useEffect(() => keepDownloading(parts), [parts]);
}
