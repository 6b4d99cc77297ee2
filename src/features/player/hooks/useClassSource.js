import { useEffect, useState } from 'react';
import { useServices } from '@/shared/state/useServices';
import { useDataSaver } from '@/shared/state/useVideoSettings';
import { createClassSource } from '../utils/classSource';

const COUNT_EVERY_SEC = 5;

/** Tells the download's license of what the draft says has played. Returns what stops it. */
function meterPlaying({ download, draft }) {
  let countedSec = draft.current().playedSec;
  return draft.subscribe(() => {
    const { playedSec } = draft.current();
    if (playedSec - countedSec < COUNT_EVERY_SEC) return;
    download?.countPlayed(playedSec - countedSec);
    countedSec = playedSec;
  });
}

/** A class as a source for `usePlayback`, from its `{lesson, download, draft}` as they are when it opens. */
export function useClassSource(parts) {
  const { api, clock } = useServices();
  const [savesData] = useDataSaver();
  const [source] = useState(() => createClassSource({ api, clock, savesData, ...parts }));
  const [opened] = useState(parts);
  useEffect(() => source.release, [source]);
  useEffect(() => meterPlaying(opened), [opened]);
  return source;
}
