import { useEvent } from 'expo';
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
import { useOnline } from '@/shared/hooks/useOnline';
import { useCaptionsSwitch } from '@/shared/state/useVideoSettings';
import { arrange, colors, highlight, sizes, surfaces } from '@/shared/theme';
import { CastFailedSheet } from './CastFailedSheet';

/** While the class is on AirPlay, it plays on through a locked phone, and the TV shows her captions. */
function useAirPlay({ player, playback, source, wantsCaptions, hideCaptions }) {
  // The player that fetched the opening may have had both events already.
  const { isExternalPlaybackActive: isOnTv } = useEvent(
    player,
    'isExternalPlaybackActiveChange',
    player,
  );
  const { availableSubtitleTracks } = useEvent(player, 'availableSubtitleTracksChange') ?? {};
  const captionsTv = isOnTv && wantsCaptions && source.hasCaptions;

  useEffect(() => {
    player.staysActiveInBackground = isOnTv;
  }, [player, isOnTv]);

  // Each load lists its tracks anew, with none chosen.
  useEffect(() => {
    const [track] = availableSubtitleTracks ?? player.availableSubtitleTracks;
    if (!track || !source.hasCaptions) return;
    player.subtitleTrack = captionsTv && !hideCaptions ? track : null;
  }, [player, source, availableSubtitleTracks, captionsTv, hideCaptions]);

  // It doesn't change back, since a change of source may itself interrupt AirPlay for a moment.
  useEffect(() => {
    if (captionsTv && source.streamsForCaptions) playback.shareWithTv(true);
  }, [captionsTv, source, playback]);
}

function AirPlayButton(video) {
  useAirPlay(video);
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
function useChromecast({ playback, source, showsCaptions }) {
  const client = useRemoteMediaClient(THROUGH_LOCKS);
  const deviceName = useCastDevice(THROUGH_LOCKS)?.friendlyName;
  const [tv, setTv] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!client || !deviceName) return undefined;
    const started = playOnTv(client, {
      findMedia: source.findForTv,
      startSec: playback.current().positionSec,
      onFailure(error) {
        reportProblem(error);
        setHasFailed(true);
        stopCasting();
      },
    });
    playback.setRemote({ deviceName, ...started.controls });
    setTv(started);
    return () => {
      started.release();
      playback.setRemote(null);
      setTv(null);
    };
  }, [client, deviceName, playback, source]);

  useEffect(() => {
    tv?.showCaptions(showsCaptions);
  }, [tv, showsCaptions]);

  const leave = useEffectEvent(() => client && stopCasting());
  useEffect(() => () => leave(), []);

  return { isCasting: Boolean(tv), hasFailed, dismissFailure: () => setHasFailed(false) };
}

/**
 * AirPlay and Chromecast for what `usePlayback` returns, each only where it can work.
 * Casting ends when this unmounts.
 *
 * @param {boolean} [props.hideCaptions] - Holds the TV's captions back for now, whatever her switch says.
 */
export function CastButton({ player, playback, source, hideCaptions }) {
  const online = useOnline();
  const [wantsCaptions] = useCaptionsSwitch();
  const tv = useChromecast({ playback, source, showsCaptions: wantsCaptions && !hideCaptions });
  return (
    <View style={arrange.row}>
      {Platform.OS === 'ios' && (
        <AirPlayButton {...{ player, playback, source, wantsCaptions, hideCaptions }} />
      )}
      {(online || tv.isCasting) && <ChromecastButton isCasting={tv.isCasting} />}
      {tv.hasFailed && <CastFailedSheet onClose={tv.dismissFailure} />}
    </View>
  );
}

const target = { width: sizes.target, height: sizes.target };

const styles = StyleSheet.create({
  circle: { ...surfaces.pill, ...arrange.center, ...target },
  control: target,
});
