import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeartRateTile } from '@/features/heartRate/components/HeartRateTile';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { spacing } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';

/** What lies in the video's corners. */
export function StageButtons({ playback, draft, isFilled, onToggleFilled }) {
  const isMuted = usePlaybackValue(playback, (state) => state.isMuted);
  const [heart] = useState(() => ({
    initialTally: draft.current().heart,
    onTally: (tally) => draft.change({ heart: tally }),
  }));
  return (
    <>
      <View style={styles.heart}>
        <HeartRateTile {...heart} />
      </View>
      <RoundButton
        icon={isMuted ? VolumeX : Volume2}
        label={isMuted ? 'Unmute' : 'Mute'}
        style={styles.mute}
        onPress={playback.toggleMuted}
      />
      <RoundButton
        icon={isFilled ? Minimize : Maximize}
        label={isFilled ? 'Leave full screen' : 'Full screen'}
        style={styles.fill}
        onPress={onToggleFilled}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  mute: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  fill: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
});
