import { MINUTE_MS } from '@fourte/rules/basics/days';
import { isStored, lockOf, readLicenseClock } from '@fourte/rules/plans/downloads';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useDownloads } from './useDownloads';

const CLOCK_KEY = 'downloadLicenseClock';

/** The time by which licenses end, to the minute; see `readLicenseClock`. */
export function useLicenseTime() {
  const { entitlement } = useEntitlement();
  const [lastReading] = useDeviceValue(CLOCK_KEY);
  return readLicenseClock(lastReading, entitlement, useServerNow(MINUTE_MS)).time;
}

/** Why a stored download won't play, or null; see `lockOf`. */
export function useDownloadLock(download) {
  const { entitlement } = useEntitlement();
  const now = useLicenseTime();
  return isStored(download) ? lockOf(download, entitlement, now) : null;
}

/** Notes the time each minute while she has downloads, and asks the server again when their license ends. */
export function useLicenseUpkeep() {
  const queryClient = useQueryClient();
  const { entitlement } = useEntitlement();
  const [, setReading] = useDeviceValue(CLOCK_KEY);
  const now = useServerNow(MINUTE_MS);
  const oldest = useDownloads().find(isStored);
  const hasDownloads = Boolean(oldest);
  const hasExpired = useDownloadLock(oldest) === 'expired';
  // Whenever she is online, the device learns which of its classes must no longer play.
  useWithdrawnClasses({ enabled: hasDownloads });

  useEffect(() => {
    if (!hasDownloads) return;
    setReading((last) => readLicenseClock(last, entitlement, now)).catch(reportProblem);
  }, [hasDownloads, entitlement, now, setReading]);

  useEffect(() => {
    if (hasExpired) queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_PATH] });
  }, [hasExpired, queryClient]);
}
