import { adaptStep } from '@fourte/rules/classes/fit';
import { countdownAt, roundsOf } from '@fourte/rules/classes/timeline';
import { SIDES } from '@fourte/rules/vocabulary';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAmountOf } from '@/features/workouts/hooks/useAmountOf';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, sizes, text } from '@/shared/theme';
import { joinFacts, formatSeconds } from '@/shared/utils/format';
import { useCurrentStep } from '../hooks/useCurrentStep';
import { usePlaybackValue } from '../hooks/usePlayback';

const RING = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 7 };
const RING_LENGTH = 2 * Math.PI * RING.r;

function Countdown({ playback, steps, color, large }) {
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

/** The move, her reps, its cue and its countdown. */
export function MoveHeadline({ playback, steps, color, large }) {
  const { profile } = useProfile();
  const { step, isResting } = useCurrentStep(playback, steps);
  const { name, cue, swapNote } = adaptStep(step, profile);
  const amountOf = useAmountOf();
  const rounds = roundsOf(steps.filter(({ section }) => section === step.section));
  const place = joinFacts(
    step.section,
    rounds > 1 && step.round && `Round ${step.round} of ${rounds}`,
  );
  return (
    <View style={arrange.tight}>
      <View style={styles.row}>
        <View aria-live="polite" style={arrange.fill}>
          <Text style={[text.eyebrow, isResting && styles.rest]}>
            {isResting ? 'Rest · up next' : place}
          </Text>
          <Text role="heading" aria-level={2} style={large ? text.display : text.figure}>
            {name}
          </Text>
          <Text style={text.heading}>{joinFacts(amountOf(step), SIDES[step.side])}</Text>
        </View>
        <Countdown
          playback={playback}
          steps={steps}
          color={isResting ? colors.textSecondary : color}
          large={large}
        />
      </View>
      <Text style={large ? text.lead : text.body}>{cue}</Text>
      {swapNote && <Text style={styles.swap}>{swapNote}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  row: { ...arrange.row, gap: sizes.rowGap },
  rest: { color: colors.success },
  swap: { ...text.label, color: colors.warm },
});
