import { describeInterval } from '@fourte/rules/workouts/intervalWords';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, scaled, sizes, spacing, text } from '@/shared/theme';
import { formatSeconds, joinFacts } from '@/shared/utils/format';
import { usePlaybackValue } from '../hooks/usePlayback';
import { Countdown } from './Countdown';

// How dark the picture is, from its left edge to its right, so that words read over any studio.
const SHADES = [
  [0, 0.92],
  [0.24, 0.7],
  [0.4, 0],
  [0.62, 0],
  [0.78, 0.7],
  [1, 0.92],
];

function SideShades() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="sideShades" x1="0" y1="0" x2="1" y2="0">
          {SHADES.map(([offset, opacity]) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors.background}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sideShades)" />
    </Svg>
  );
}

/** It is already as large as the screen allows, so the phone's text size would only push it off the edge. */
function FittedText(props) {
  return <Text allowFontScaling={false} dataSet={{ fitted: true }} {...props} />;
}

function TimeLeft({ clock, lengthSec, style }) {
  const leftSec = usePlaybackValue(clock, ({ positionSec }) => lengthSec - Math.floor(positionSec));
  return <FittedText style={style}>{`${formatSeconds(leftSec)} left`}</FittedText>;
}

/** Her guide over the picture, in its four corners. It grows with the screen. */
export function FullScreenGuide({ player }) {
  const { units } = useProfile().profile;
  const { clock, guide, color, size } = player;
  const { scale, isSideways } = size;
  const { interval, personal } = guide;
  const words = describeInterval(interval, units);
  const next = interval.next && describeInterval(interval.next, units);
  const column = isSideways ? styles.narrow : styles.wide;
  const small = scaled(text.heading, scale);
  const eyebrow = [scaled(text.eyebrow, scale), styles.bright];
  return (
    <View style={styles.layer}>
      {isSideways && <SideShades />}
      <View style={[styles.corners, { padding: spacing.lg * scale }]}>
        <View style={styles.top}>
          <View aria-live="polite" style={column}>
            <FittedText style={[eyebrow, interval.kind === 'rest' && { color }]}>
              {words.place}
            </FittedText>
            <FittedText role="heading" aria-level={1} style={scaled(text.display, 0.88 * scale)}>
              {words.name}
            </FittedText>
            {words.load && (
              <FittedText style={[scaled(text.figureLarge, scale), { color }]}>
                {words.load}
              </FittedText>
            )}
            {words.side && <FittedText style={small}>{words.side}</FittedText>}
            {Boolean(words.tempo) && (
              <FittedText style={scaled(text.label, scale)}>{words.tempo}</FittedText>
            )}
          </View>
          <Countdown clock={clock} interval={interval} color={color} size={140 * scale} />
        </View>
        <View style={styles.bottom}>
          <View style={arrange.shrink}>
            <TimeLeft clock={clock} lengthSec={personal.lengthSec} style={[small, styles.time]} />
            {isSideways && interval.previous?.set && (
              <FittedText style={scaled(text.label, scale)}>How did that last set feel?</FittedText>
            )}
          </View>
          {next && (
            <View style={column}>
              <FittedText style={[eyebrow, styles.right]}>
                {interval.kind === 'rest' ? 'Then' : 'Next'}
              </FittedText>
              <FittedText style={[small, styles.right]}>{next.name}</FittedText>
              <FittedText style={[scaled(text.label, scale), styles.right]}>
                {joinFacts(next.load, next.side)}
              </FittedText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  corners: { flex: 1, justifyContent: 'space-between' },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  // Above the buttons in the picture's lower corners.
  bottom: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    marginBottom: sizes.target,
  },
  narrow: { width: '34%' },
  wide: { width: '62%' },
  bright: { color: colors.text },
  right: { textAlign: 'right' },
  time: { fontVariant: ['tabular-nums'] },
});
