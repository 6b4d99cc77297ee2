import { useEventListener } from 'expo';
import { VideoAirPlayButton } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  CastButton as SystemCastButton,
  CastState,
  useCastDevice,
  useCastState,
  useRemoteMediaClient,
} from 'react-native-google-cast';
import { reportProblem } from '@/services/reportProblem';
import { playOnTv, stopCasting } from '@/services/video/chromecast';
import { arrange, colors, highlight, sizes, surfaces } from '@/shared/theme';
import { CastFailedSheet } from './CastFailedSheet';

function AirPlayButton({ player }) {
  // A locked phone pauses the class, unless it is on the TV.
  useEventListener(player, 'isExternalPlaybackActiveChange', ({ isExternalPlaybackActive }) => {
    player.staysActiveInBackground = isExternalPlaybackActive;
  });
  return (
    <View style={styles.circle}>
      <VideoAirPlayButton
        accessibilityLabel="AirPlay"
        tint={colors.text}
        activeTint={colors.accent}
        style={styles.control}
      />
    </View>
  );
}

function ChromecastButton({ isCasting }) {
  const castState = useCastState();
  // An iPhone starts looking for TVs only after the first tap, which is when it asks her permission.
  const mayFindTv =
    Platform.OS === 'ios' || (castState && castState !== CastState.NO_DEVICES_AVAILABLE);
  if (!mayFindTv) return null;
  return (
    <View style={[styles.circle, isCasting && highlight(colors.accent)]}>
      <SystemCastButton
        accessibilityLabel="Cast to a TV"
        tintColor={isCasting ? colors.accent : colors.text}
        style={styles.control}
      />
    </View>
  );
}

// Otherwise locking the phone would look like the end of the session.
const THROUGH_LOCKS = { ignoreSessionUpdatesInBackground: true };

/** Moves the class to the Chromecast that she picks, for as long as the session and the class last. */
function useChromecast({ player, media, readPosition, onRemoteChange }) {
  const client = useRemoteMediaClient(THROUGH_LOCKS);
  const deviceName = useCastDevice(THROUGH_LOCKS)?.friendlyName;
  const [hasFailed, setHasFailed] = useState(false);
  const isCasting = Boolean(client && deviceName && media.url);

  const announce = useEffectEvent(onRemoteChange);
  const leave = useEffectEvent(() => client && stopCasting());
  const start = useEffectEvent(() => {
    player.pause();
    return playOnTv(client, {
      media,
      startSec: readPosition(),
      onFailure(error) {
        reportProblem(error);
        setHasFailed(true);
        stopCasting();
      },
    });
  });

  useEffect(() => {
    if (!isCasting) return undefined;
    const { controls, release } = start();
    announce({ deviceName, ...controls });
    return () => {
      release();
      announce(null);
    };
  }, [isCasting, client, deviceName]);

  useEffect(() => () => leave(), []);

  return { isCasting, hasFailed, dismissFailure: () => setHasFailed(false) };
}

/**
 * AirPlay and Chromecast, each only where it can work. Casting ends when this unmounts.
 *
 * @param props.player - The expo-video player.
 * @param props.videoHost - A ref to the view around the video, which the browser's twin needs.
 * @param {{url: ?string, title: string, thumbUrl: ?string, isLive: boolean}} props.media - What a TV can fetch.
 * @param {() => number} props.readPosition - Her place in seconds, which `player` lacks until it has loaded.
 * @param props.onRemoteChange - Gets `{deviceName, play, pause, seekTo, setMuted, watch}` while a
 *   Chromecast plays in place of `player`, and null afterward.
 */
export function CastButton({ player, media, readPosition, onRemoteChange }) {
  const tv = useChromecast({ player, media, readPosition, onRemoteChange });
  return (
    <View style={arrange.row}>
      {Platform.OS === 'ios' && <AirPlayButton player={player} />}
      {Boolean(media.url) && <ChromecastButton isCasting={tv.isCasting} />}
      {tv.hasFailed && <CastFailedSheet onClose={tv.dismissFailure} />}
    </View>
  );
}

const target = { width: sizes.target, height: sizes.target };

const styles = StyleSheet.create({
  circle: { ...surfaces.pill, ...arrange.center, ...target },
  control: target,
});
