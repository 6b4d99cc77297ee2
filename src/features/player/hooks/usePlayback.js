import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { usePlayerFor } from '@/services/video/opening';
import { createVideoDriver } from '@/services/video/videoDriver';
import { createPlayback } from '../utils/playback';

/**
 * Plays a source. `hostRef` goes on the view around the VideoView.
 *
 * @param {{startSec: number, hasEnded: boolean}} place - Where she left it. A live class has no such place.
 */
export function usePlayback(source, place) {
  const navigation = useNavigation();
  const player = usePlayerFor(source.lesson?.id);
  const hostRef = useRef(null);
  const [playback] = useState(() => createPlayback(source, source.isLive ? {} : place));
  useEffect(() => playback.attach(player, createVideoDriver(player, hostRef)), [playback, player]);
  useEffect(() => source.onMoved?.(playback.retry), [source, playback]);
  // A link or a tapped alert can open another screen over the Player.
  useEffect(() => navigation.addListener('blur', playback.pause), [navigation, playback]);
  return { player, hostRef, playback, source };
}

/** One plain value of the playback's state. The component redraws only when that value changes. */
export const usePlaybackValue = (playback, select) =>
  useSyncExternalStore(playback.subscribe, () => select(playback.current()));
