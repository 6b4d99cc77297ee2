import Play from '@lucide/icons/icons/play';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Disc } from '@/shared/components/display/Disc';
import { videoCopy } from '@/shared/copy/video';
import { useOnline } from '@/shared/hooks/useOnline';
import { useCaptionsSwitch } from '@/shared/state/useVideoSettings';
import { arrange, colors, radius, spacing, text } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';
import { BareVideo } from './BareVideo';
import { Captions } from './Captions';

// Most starts and seeks are over sooner, and a sign that only flashes is a distraction.
const BUFFERING_SIGN_MS = 400;

function Sign({ message, isWaiting, action, style }) {
  return (
    <View role="status" style={[styles.sign, style]}>
      {isWaiting && <ActivityIndicator aria-hidden color={colors.text} />}
      <ScrollView style={styles.words}>
        <Text style={styles.message}>{message}</Text>
      </ScrollView>
      {action && <Chip {...action} />}
    </View>
  );
}

function BufferingSign() {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsDue, BUFFERING_SIGN_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return isDue && <Sign message="Buffering" isWaiting />;
}

function FailureSign({ failure: { code, message }, isLive, onRetry }) {
  const navigation = useNavigation();
  const online = useOnline();
  if (!online && code !== 'download_locked') {
    return <Sign message={videoCopy.failure[isLive ? 'liveOffline' : 'offline']} isWaiting />;
  }
  const action =
    code === 'plan_needed'
      ? { label: 'See plans', onPress: () => navigation.navigate('Paywall') }
      : { label: 'Retry', onPress: onRetry };
  return <Sign message={message} action={online && action} />;
}

function StageSign({ playback, source }) {
  const failure = usePlaybackValue(playback, (state) => state.failure);
  const castingTo = usePlaybackValue(playback, (state) => state.castingTo);
  const isBuffering = usePlaybackValue(playback, (state) => state.isBuffering);
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying);

  if (castingTo) return <Sign message={`Playing on ${castingTo}`} style={styles.corner} />;
  if (failure) {
    return <FailureSign failure={failure} isLive={source.isLive} onRetry={playback.retry} />;
  }
  if (!isPlaying) return <Disc icon={Play} color={colors.text} size={64} />;
  return isBuffering && <BufferingSign />;
}

/**
 * The video that `usePlayback` plays, with its captions and what is happening to it. A tap plays or pauses.
 *
 * @param [props.overlay] - Covers the picture, under the captions and signs. `children` lie over everything.
 * @param {boolean} [props.large] - Sizes the captions for a big screen.
 * @param {number} [props.captionInset] - How far the captions sit above the bottom edge.
 */
export function VideoStage({
  player,
  hostRef,
  playback,
  source,
  contentFit = 'contain',
  overlay,
  hideCaptions,
  large,
  captionInset,
  style,
  children,
}) {
  const [wantsCaptions] = useCaptionsSwitch();
  const hasFailed = usePlaybackValue(playback, ({ failure }) => Boolean(failure));
  return (
    <View ref={hostRef} style={[styles.stage, style]}>
      <BareVideo player={player} contentFit={contentFit} style={styles.layer} />
      {overlay}
      {wantsCaptions && source.hasCaptions && (
        <View
          style={[styles.layer, styles.untouchable, (hideCaptions || hasFailed) && styles.hidden]}
        >
          <Captions playback={playback} source={source} large={large} inset={captionInset} />
        </View>
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.layer, styles.cover]}
        onPress={playback.toggle}
      >
        <StageSign playback={playback} source={source} />
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.surface },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  untouchable: { pointerEvents: 'none' },
  hidden: { display: 'none' },
  cover: { ...arrange.center, padding: spacing.md },
  sign: {
    ...arrange.center,
    gap: spacing.sm,
    maxWidth: '72%',
    maxHeight: '100%',
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  // Clear of her move, which the phone goes on showing.
  corner: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    maxWidth: '40%',
    padding: spacing.sm,
  },
  words: { flexGrow: 0, alignSelf: 'stretch', maxWidth: 320 },
  message: { ...text.label, textAlign: 'center' },
});
