import { MINUTE_MS } from '@fourte/rules/basics/days';
import { isStored } from '@fourte/rules/plans/downloads';
import { lockOf, readMeter } from '@fourte/rules/plans/license';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useClockReading } from '@/shared/hooks/useClockReading';
import { useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useDownloads } from './useDownloads';

const METER_KEY = 'downloadLicenseMeter';

// The server's time is the device's plus an offset, which is stale if she has since put a slow clock right.
const earlierMinute = (serverNow) =>
  Math.floor(Math.min(serverNow, Date.now()) / MINUTE_MS) * MINUTE_MS;

/** The `meter` that her licenses run by (see `readMeter`), and `countPlayed(seconds)`, which adds to it. */
export function useLicenseMeter() {
  const { entitlement } = useEntitlement();
  const [stored, store] = useDeviceValue(METER_KEY);
  const now = useClockReading(MINUTE_MS, earlierMinute);
  return {
    meter: readMeter(stored, entitlement, now),
    countPlayed: (seconds) =>
      store((last) => last && { ...last, playedSec: last.playedSec + seconds }).catch(
        reportProblem,
      ),
  };
}

/** Why a stored download won't play, or null; see `lockOf`. */
export function useDownloadLock(download) {
  const { entitlement } = useEntitlement();
  const { meter } = useLicenseMeter();
  return isStored(download) ? lockOf(download, entitlement, meter) : null;
}

/** Notes the time each minute while she has downloads, and asks the server again while they need a check. */
export function useLicenseUpkeep() {
  const queryClient = useQueryClient();
  const { entitlement } = useEntitlement();
  const [, storeMeter] = useDeviceValue(METER_KEY);
  const now = useClockReading(MINUTE_MS, earlierMinute);
  const oldest = useDownloads().find(isStored);
  const hasDownloads = Boolean(oldest);
  const lock = useDownloadLock(oldest);
  const needsCheck = Boolean(lock) && lock !== 'lapsed';
  // Whenever she is online, the device learns which of its classes must no longer play.
  useWithdrawnClasses({ enabled: hasDownloads });

  useEffect(() => {
    if (!hasDownloads) return;
    storeMeter((last) => readMeter(last, entitlement, now)).catch(reportProblem);
  }, [hasDownloads, entitlement, now, storeMeter]);

  useEffect(() => {
    if (needsCheck) queryClient.invalidateQueries({ queryKey: [ENTITLEMENT_PATH] });
  }, [needsCheck, now, queryClient]);
}
