import { isPregnant } from '@fourte/rules/profile/lifeStage';
import { addReading, skipReading } from '@fourte/rules/workouts/heartRate';
import { hidesCaptions } from '@fourte/rules/workouts/intervals';
import { describeInterval } from '@fourte/rules/workouts/intervalWords';
import Captions from '@lucide/icons/icons/captions';
import Maximize from '@lucide/icons/icons/maximize';
import Minimize from '@lucide/icons/icons/minimize';
import Volume2 from '@lucide/icons/icons/volume-2';
import VolumeX from '@lucide/icons/icons/volume-x';
import { Animated, StyleSheet, Text, View } from 'react-native';
import { HeartRateTile } from '@/features/heartRate/components/HeartRateTile';
import { Chip } from '@/shared/components/controls/Chip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, radius, scaled, sizes, spacing, text, tint } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';
import { FullScreenGuide } from './FullScreenGuide';
import { MovePicture } from './MovePicture';
import { RestChips } from './RestControls';
import { VideoStage } from './VideoStage';

function Badge({ interval, units, scale }) {
  const { badge } = describeInterval(interval, units);
  if (!badge) return null;
  return (
    <Text
      style={[
        scaled(text.captionStrong, scale),
        styles.badge,
        interval.kind === 'work' && styles.hers,
      ]}
    >
      {badge}
    </Text>
  );
}

/** Her rate always shows, but it counts toward the workout only while the class plays. */
function HeartRate({ player: { video, draft, openSheet } }) {
  function count(reading, zones) {
    const { isPlaying, failure } = video.playback.current();
    const { heart } = draft.current();
    if (isPlaying && !failure) draft.change({ heart: addReading(heart, reading, zones) });
    else if (heart?.lastAt !== null) draft.change({ heart: skipReading(heart, zones) });
  }
  return (
    <HeartRateTile
      onRate={count}
      onConnect={(monitor) => openSheet({ name: 'monitor', monitor })}
    />
  );
}

/** The picture with all that lies over it: her move, the 3-2-1's flash, her heart rate, and its buttons. */
export function PlayerStage({ player }) {
  const { video, clock, guide, size, color, flash, captions, openSheet, pauseFor } = player;
  const { isFilled } = size;
  const { profile } = useProfile();
  const isMuted = usePlaybackValue(clock, (state) => state.isMuted);
  const hasRestChips = isFilled && size.isSideways && guide?.interval.kind === 'rest';
  // In full screen, captions keep above whatever else lies along the bottom.
  const isFootTaken = hasRestChips || (isFilled && !size.isSideways);
  const overlay = guide && (
    <>
      <MovePicture player={player} />
      {isFilled && <FullScreenGuide player={player} />}
      <Animated.View
        testID="countdown-flash"
        style={[
          styles.flash,
          {
            opacity: flash,
            borderWidth: sizes.rowGap * size.scale,
            borderColor: color,
            backgroundColor: tint(color),
          },
        ]}
      />
    </>
  );

  return (
    <VideoStage
      {...video}
      playback={player.playback}
      overlay={overlay}
      contentFit={size.contentFit}
      large={size.scale >= 1.3}
      hideCaptions={Boolean(guide) && hidesCaptions(guide.interval)}
      captionInset={isFootTaken ? '22%' : spacing.sm}
      style={arrange.fill}
    >
      <View style={[styles.corner, isFilled ? styles.bottomLeft : styles.topLeft]}>
        <HeartRate player={player} />
        {isPregnant(profile) && <Chip label="Stop signs" onPress={pauseFor('stopSigns')} />}
        {hasRestChips && <RestChips player={player} />}
        {guide && !isFilled && (
          <Badge interval={guide.interval} units={profile.units} scale={size.scale} />
        )}
      </View>
      <View style={[styles.corner, styles.bottomRight, !isFilled && styles.column]}>
        {video.source.hasCaptions && (
          <RoundButton
            icon={Captions}
            label="Captions"
            role="switch"
            checked={captions.isOn}
            active={captions.isOn}
            style={styles.opaque}
            onPress={captions.toggle}
          />
        )}
        <RoundButton
          icon={isMuted ? VolumeX : Volume2}
          label="Sound and cues"
          onPress={() => openSheet({ name: 'sound' })}
        />
        <RoundButton
          icon={isFilled ? Minimize : Maximize}
          label={isFilled ? 'Leave full screen' : 'Full screen'}
          onPress={player.toggleFilled}
        />
      </View>
    </VideoStage>
  );
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: sizes.rowGap,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  hers: { color: colors.success },
  corner: { ...arrange.row, position: 'absolute', gap: spacing.xs, pointerEvents: 'box-none' },
  column: { flexDirection: 'column' },
  topLeft: { top: spacing.sm, left: spacing.sm, flexDirection: 'column', alignItems: 'flex-start' },
  bottomLeft: { bottom: spacing.sm, left: spacing.sm, right: 156, flexWrap: 'wrap-reverse' },
  bottomRight: { bottom: spacing.sm, right: spacing.sm },
  opaque: { backgroundColor: colors.surface },
});
