import { useEffect } from 'react';
import { useDownloadedIds } from '@/features/downloads/hooks/useDownloads';
import { reportProblem } from '@/services/reportProblem';
import { dropOpening, fetchOpening } from '@/services/video/opening';
import { useOnline } from '@/shared/hooks/useOnline';
import { useClassQuery } from '@/shared/state/useCatalog';
import { useOfferedClass } from '@/shared/state/useOfferedClass';
import { useServices } from '@/shared/state/useServices';
import { useDataSaver } from '@/shared/state/useVideoSettings';
import { hasLiveLinks, mediaOf } from '../utils/classSource';

/** Fetches the opening of the class whose Play button she is looking at, so that it starts at once. */
export function useOpeningUpkeep() {
  const { clock } = useServices();
  const online = useOnline();
  const [savesData] = useDataSaver();
  const downloadedIds = useDownloadedIds();
  const { classId, startSec } = useOfferedClass();
  const isWanted = Boolean(classId) && online && !savesData && !downloadedIds.has(classId);
  const { data: lesson, isFetching } = useClassQuery(classId, { enabled: isWanted });

  useEffect(() => {
    if (!isWanted || isFetching || !hasLiveLinks(lesson, clock.now())) return;
    fetchOpening({ classId, startSec, ...mediaOf(lesson) }).catch(reportProblem);
  }, [isWanted, isFetching, lesson, classId, startSec, clock]);

  useEffect(() => dropOpening, []);
}
