import { countdownAt } from '@fourte/rules/classes/timeline';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { arrange, colors, text } from '@/shared/theme';
import { formatSeconds } from '@/shared/utils/format';
import { usePlaybackValue } from '../hooks/usePlayback';

const RING = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 7 };
const RING_LENGTH = 2 * Math.PI * RING.r;

export function Countdown({ playback, steps, color, large }) {
  const second = usePlaybackValue(playback, ({ positionSec }) => Math.floor(positionSec));
  const { leftSec, lengthSec } = countdownAt(steps, second);
  const size = large ? 136 : 84;
  return (
    <View role="timer" style={[arrange.center, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.ring}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={color}
          strokeDasharray={[(RING_LENGTH * leftSec) / lengthSec, RING_LENGTH]}
        />
      </Svg>
      <Text allowFontScaling={false} style={large ? text.figureLarge : text.figure}>
        {formatSeconds(leftSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
