import { useNavigation } from '@react-navigation/native';
import { VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Disc } from '@/shared/components/display/Disc';
import { describeFailure } from '@/shared/copy/failures';
import { useOnline } from '@/shared/hooks/useOnline';
import { arrange, colors, radius, spacing, text } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';

function StageNews({ playback }) {
  const navigation = useNavigation();
  const online = useOnline();
  const failure = usePlaybackValue(playback, (state) => state.failure);
  const castingTo = usePlaybackValue(playback, (state) => state.castingTo);
  const isBuffering = usePlaybackValue(playback, (state) => state.isBuffering);
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying);

  const news = (message, sign) => (
    <View role="status" style={styles.news}>
      {sign}
      <Text style={styles.message}>{message}</Text>
    </View>
  );
  const spinner = <ActivityIndicator aria-hidden color={colors.text} />;

  if (castingTo) return news(`Playing on ${castingTo}`);
  if (failure?.code === 'plan_needed') {
    return news(
      failure.message,
      <Chip label="See plans" onPress={() => navigation.navigate('Paywall')} />,
    );
  }
  if (failure && !online) {
    return news('Offline. We’ll pick up right here when you’re back.', spinner);
  }
  if (failure) {
    return news(
      failure.code === 'unreachable'
        ? 'Reconnecting. Your place is kept.'
        : describeFailure(failure),
      spinner,
    );
  }
  if (!isPlaying) return <Disc icon={Play} color={colors.text} size={64} />;
  return isBuffering && news('Buffering', spinner);
}

/** The video, with what is happening to it. A tap plays or pauses. `children` lie over it. */
export function VideoStage({ player, hostRef, playback, style, children }) {
  return (
    <View ref={hostRef} style={[styles.stage, style]}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
      <Pressable accessible={false} tabIndex={-1} style={styles.cover} onPress={playback.toggle}>
        <StageNews playback={playback} />
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.surface },
  video: { position: 'absolute', width: '100%', height: '100%' },
  cover: {
    ...arrange.center,
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: spacing.md,
  },
  news: {
    ...arrange.center,
    gap: spacing.sm,
    maxWidth: 260,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  message: { ...text.label, textAlign: 'center' },
});
