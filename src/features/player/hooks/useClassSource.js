import { useEffect, useState } from 'react';
import { useServices } from '@/shared/state/useServices';
import { useDataSaver } from '@/shared/state/useVideoSettings';
import { createClassSource } from '../utils/classSource';

/** A class as a source for `usePlayback`, from its `{lesson, download, draft}` as they are when it opens. */
export function useClassSource(parts) {
  const { api, clock } = useServices();
  const [savesData] = useDataSaver();
  const [source] = useState(() => createClassSource({ api, clock, savesData, ...parts }));
  useEffect(() => source.release, [source]);
  return source;
}
