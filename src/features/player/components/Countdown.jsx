import { secondsLeftIn } from '@fourte/rules/workouts/intervals';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { arrange, colors, scaled, text } from '@/shared/theme';
import { formatSeconds } from '@/shared/utils/format';
import { usePlaybackValue } from '../hooks/usePlayback';

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 7 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** The time left in an interval, in a ring that empties. */
export function Countdown({ clock, interval, color, size }) {
  const leftSec = usePlaybackValue(
    clock,
    ({ positionSec, extraRestSec }) => secondsLeftIn(interval, positionSec) + extraRestSec,
  );
  const isLong = leftSec > 99;
  return (
    <View role="timer" style={[arrange.center, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={styles.ring}>
        <Circle {...RING} fill={colors.background} stroke={colors.border} />
        <Circle
          {...RING}
          fill="none"
          stroke={color}
          strokeDasharray={[(RING_LENGTH * leftSec) / interval.lengthSec, RING_LENGTH]}
        />
      </Svg>
      <Text allowFontScaling={false} style={scaled(text.figureLarge, size / (isLong ? 180 : 104))}>
        {isLong ? formatSeconds(leftSec) : leftSec}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
