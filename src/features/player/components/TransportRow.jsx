import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import RotateCw from '@lucide/icons/icons/rotate-cw';
import SkipBack from '@lucide/icons/icons/skip-back';
import SkipForward from '@lucide/icons/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Disc } from '@/shared/components/display/Disc';
import { arrange, colors, radius } from '@/shared/theme';
import { usePlaybackValue } from '../hooks/usePlayback';
import { SKIP_SEC } from '../utils/transport';

/** Play and pause. With a `transport`, which a live class lacks, the skips too. */
export function TransportRow({ playback, transport }) {
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying);
  const skip = (icon, label, action) =>
    transport?.[action] && (
      <RoundButton repeats icon={icon} label={label} onPress={transport[action]} />
    );
  return (
    <View style={styles.row}>
      {skip(SkipBack, `Previous ${transport?.skipsBy}`, 'previousMove')}
      {skip(RotateCcw, `Back ${SKIP_SEC} seconds`, 'back')}
      <Tappable
        repeats
        label={isPlaying ? 'Pause' : 'Play'}
        style={styles.play}
        onPress={playback.toggle}
      >
        <Disc icon={isPlaying ? Pause : Play} color={colors.text} size={60} />
      </Tappable>
      {skip(RotateCw, `Forward ${SKIP_SEC} seconds`, 'forward')}
      {skip(SkipForward, `Next ${transport?.skipsBy}`, 'nextMove')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...arrange.row,
    justifyContent: 'space-evenly',
    alignSelf: 'center',
    gap: 0,
    width: '100%',
    maxWidth: 340,
  },
  play: { borderRadius: radius.pill },
});
