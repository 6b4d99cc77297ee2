import { focusManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { reportProblem } from '@/services/reportProblem';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { useCaptionsSwitch } from '@/shared/state/useVideoSettings';
import { colorOfWorkout, colors } from '@/shared/theme';
import { playerSize } from '../utils/playerSize';
import { transportFor } from '../utils/transport';
import { useCues } from './useCues';
import { useFullScreen } from './useFullScreen';
import { useGuide } from './useGuide';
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

function usePlayerSize(isFilled) {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return playerSize({ width: width - left - right, height: height - top - bottom }, isFilled);
}

/** The one open sheet, as `{name, …its props}`. The end of the class opens the Log sheet. */
function usePlayerSheet(clock) {
  const [sheet, openSheet] = useState(null);
  const hasEnded = usePlaybackValue(clock, (state) => state.hasEnded);
  useEffect(() => {
    if (hasEnded) openSheet({ name: 'log' });
  }, [hasEnded]);

  const pauseFor = (name) => () => {
    clock.pause();
    openSheet({ name });
  };
  return {
    sheet,
    openSheet,
    closeSheet: () => openSheet(null),
    pauseFor,
    finish: pauseFor('log'),
    askToLeave: pauseFor('leave'),
  };
}

/** Rest is green, so on the green day work is not. */
function colorOf(interval, dayIndex) {
  if (interval?.kind === 'rest') return colors.success;
  const color = colorOfWorkout(dayIndex);
  return color === colors.success ? colors.accent : color;
}

/** The Player's state and actions, which its parts take as `player`, with the keys and the Back button that work them. */
export function useWorkoutPlayer(draft, source) {
  const { positionSec, hasEnded, dayIndex } = draft.current();
  const video = usePlayback(source, { startSec: positionSec, hasEnded });
  useEffect(() => draft.follow(video.playback), [draft, video.playback]);
  const { playback, clock, guide } = useGuide(video, draft);
  const sheets = usePlayerSheet(clock);
  const [isFilled, toggleFilled] = useFullScreen();
  const [hasCaptionsOn, toggleCaptions] = useCaptionsSwitch();
  const transport = guide && transportFor(clock, guide.intervals);
  useScreenAwake();
  useBackButton(sheets.askToLeave);

  const { back, forward, previousMove, nextMove } = transport ?? {};
  useKeys(
    !sheets.sheet && {
      ' ': clock.toggle,
      k: clock.toggle,
      m: clock.toggleMuted,
      c: toggleCaptions,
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
    ...sheets,
    draft,
    video,
    playback,
    clock,
    guide,
    transport,
    toggleFilled,
    captions: { isOn: hasCaptionsOn, toggle: toggleCaptions },
    color: colorOf(guide?.interval, dayIndex),
    size: usePlayerSize(isFilled),
    flash: useCues(clock, guide),
  };
}
