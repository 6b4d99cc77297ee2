import { focusManager } from '@tanstack/react-query';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClipAddress } from '@/features/downloads/hooks/useClipAddress';
import { createVideoDriver } from '@/services/video/videoDriver';
import { colors } from '@/shared/theme';
import { BareVideo } from './BareVideo';

function setUpLoop(player) {
  player.loop = true;
  player.muted = true;
  // AirPlay stays with the class.
  player.allowsExternalPlayback = false;
}

function ClipLoop({ uri, isPlaying, contentFit, onReady, onFailure }) {
  const player = useVideoPlayer(null, setUpLoop);
  const hostRef = useRef(null);
  const [loadedDriver, setLoadedDriver] = useState(null);
  const ready = useEffectEvent(() => onReady?.());
  const fail = useEffectEvent(() => onFailure?.());

  useEffect(() => {
    const driver = createVideoDriver(player, hostRef);
    let isMounted = true;
    driver.watch(({ status }) => {
      if (status === 'readyToPlay') ready();
      if (status === 'error') fail();
    });
    driver.load({ uri }).then(
      () => setLoadedDriver(driver),
      () => isMounted && fail(),
    );
    return () => {
      isMounted = false;
      driver.release();
    };
  }, [player, uri]);

  useEffect(() => {
    if (!loadedDriver) return undefined;
    if (!isPlaying) {
      player.pause();
      return undefined;
    }
    loadedDriver.play();
    // A phone pauses every video when the app is left.
    return focusManager.subscribe((isFocused) => isFocused && loadedDriver.play());
  }, [loadedDriver, player, isPlaying]);

  return (
    <View ref={hostRef} style={styles.fill}>
      <BareVideo player={player} contentFit={contentFit} style={styles.fill} />
    </View>
  );
}

/**
 * A move's clip as a silent loop, from her downloads if one has it. Paused, it is a still that is
 * ready to move at once. A move with no clip draws nothing. `onReady` and `onFailure` hear how loading it went.
 */
export function MoveClip({ move, isPlaying = true, contentFit = 'cover', style, ...listeners }) {
  const uri = useClipAddress(move.clipUrl);
  if (!move.clipUrl) return null;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <ClipLoop
          key={uri}
          uri={uri}
          isPlaying={isPlaying}
          contentFit={contentFit}
          {...listeners}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surface, pointerEvents: 'none' },
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
