import { focusManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { preloadLogSheet } from '../components/LogSheet';
import { transportFor } from '../utils/transport';
import { useFullScreen } from './useFullScreen';
import { useKeys } from './useKeys';
import { usePlayback, usePlaybackValue } from './usePlayback';

const TAG = 'player';

function useScreenAwake() {
  useKeepAwake(TAG, { suppressDeactivateWarnings: true });
  // A browser drops the lock whenever the page is hidden.
  useEffect(
    () =>
      focusManager.subscribe(
        (isFocused) => isFocused && activateKeepAwakeAsync(TAG).catch(reportProblem),
      ),
    [],
  );
}

/** The Player's state: its video, the open sheet and full screen, with the keys and the Back button that work them. */
export function useWorkoutPlayer(draft, source, steps) {
  const kept = draft.current();
  const video = usePlayback(source, { startSec: kept.positionSec, hasEnded: kept.hasEnded });
  const { playback } = video;
  useEffect(() => draft.follow(playback), [draft, playback]);
  const [sheet, setSheet] = useState(null);
  const [isFilled, toggleFilled] = useFullScreen();
  const transport = steps && transportFor(playback, steps);
  useScreenAwake();

  const hasEnded = usePlaybackValue(playback, (state) => state.hasEnded);
  useEffect(() => {
    if (hasEnded) setSheet({ name: 'log' });
  }, [hasEnded]);

  // Not before the video is ready, so that the two don't share the connection.
  useEffect(() => {
    const stopWaiting = playback.subscribe(({ isBuffering }) => {
      if (isBuffering) return;
      stopWaiting();
      preloadLogSheet().catch(reportProblem);
    });
    return stopWaiting;
  }, [playback]);

  const pauseFor = (name) => () => {
    playback.pause();
    setSheet({ name });
  };
  const askToLeave = pauseFor('leave');
  useHardwareBack(askToLeave);

  const { back, forward, previousMove, nextMove } = transport ?? {};
  const { toggle, toggleMuted } = playback;
  useKeys(
    !sheet && {
      ' ': toggle,
      k: toggle,
      m: toggleMuted,
      f: toggleFilled,
      arrowleft: back,
      j: back,
      arrowright: forward,
      l: forward,
      p: previousMove,
      n: nextMove,
    },
  );

  return {
    video,
    transport,
    sheet,
    setSheet,
    isFilled,
    toggleFilled,
    askToLeave,
    finish: pauseFor('log'),
  };
}
