import { useVideoPlayer } from 'expo-video';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { createVideoDriver } from '@/services/video/videoDriver';
import { createPlayback } from '../utils/playback';

/** Plays a draft's video from where she left it. `hostRef` goes on the view around the VideoView. */
export function usePlayback(draft, findUri) {
  const player = useVideoPlayer(null);
  const hostRef = useRef(null);
  const [playback] = useState(() => {
    const { positionSec, durationMin, liveSessionId, hasEnded } = draft.current();
    return createPlayback({
      findUri,
      startSec: positionSec,
      lengthSec: durationMin * 60,
      hasEnded: hasEnded && !liveSessionId,
      isLive: Boolean(liveSessionId),
    });
  });
  useEffect(() => playback.attach(player, createVideoDriver(player, hostRef)), [playback, player]);
  useEffect(() => draft.follow(playback), [draft, playback]);
  return { player, hostRef, playback };
}

/** One plain value of the playback's state. The component redraws only when that value changes. */
export const usePlaybackValue = (playback, select) =>
  useSyncExternalStore(playback.subscribe, () => select(playback.current()));
