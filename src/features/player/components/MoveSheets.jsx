import { REST } from '@fourte/rules/classes/personalMove';
import { nextRound } from '@fourte/rules/loads/nextRound';
import { withSetsKept } from '@fourte/rules/workouts/sets';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { Disc } from '@/shared/components/display/Disc';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { useAction } from '@/shared/hooks/useAction';
import { useMoveChoices } from '@/shared/state/useMoveChoices';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, colors, radius, sizes, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { MoveClip } from './MoveClip';

const KINDS = { easier: 'Easier', filmed: 'As filmed', harder: 'Harder', swap: 'Another way' };

// A move that hurts may be the only one that is open to her.
const SITTING_OUT = {
  move: { ...REST, name: 'Sit it out', cue: 'Rest while the class does this move' },
};

/** A move's clip and the points to watch. */
export function HowTo({ move }) {
  const points = move.howTo.length > 0 ? move.howTo : [move.cue];
  return (
    <>
      {Boolean(move.clipUrl) && (
        <View accessible role="img" aria-label={`${move.name}, demonstrated`} style={styles.clip}>
          <MoveClip key={move.id} isPlaying move={move} style={arrange.fill} />
        </View>
      )}
      {points.map((point, index) => (
        <View key={point} style={styles.point}>
          {points.length > 1 && <Disc number={index + 1} size={spacing.xl} />}
          <Text style={[text.body, arrange.fill]}>{point}</Text>
        </View>
      ))}
    </>
  );
}

/** The ways to do a step that are open to her. One tap chooses, for every class with that move. */
export function MoveOptions({ step, onChoosing, onChosen }) {
  const { chooseMove } = useMoveChoices();
  const choosing = useAction(async (move) => {
    if (move.id !== step.move.id) {
      onChoosing?.();
      await chooseMove(step.filmed.id, move.id);
    }
    onChosen?.();
  });
  return (
    <>
      <View role="radiogroup" aria-label="Ways to do it" style={styles.options}>
        {[...step.options, SITTING_OUT].map(({ kind, move }) => (
          <OptionRow
            key={move.id}
            title={move.name}
            detail={joinFacts(KINDS[kind], move.cue)}
            selected={move.id === step.move.id}
            onPress={() => choosing.run(move)}
          />
        ))}
      </View>
      <FieldError message={choosing.failure} />
      <Text style={text.caption}>
        We’ll remember your choice in every class, on all your devices.
      </Text>
    </>
  );
}

/** @param {boolean} [props.hasHurt] - She has just said that this move hurt, which paused the class. */
export function ChangeMoveSheet({ player, step, set, hasHurt }) {
  const { draft, guide, clock, closeSheet, finish } = player;
  const profile = useTrainingProfile();

  function goOn() {
    closeSheet();
    if (hasHurt) clock.play();
  }

  return (
    <Sheet title="Change move" onClose={closeSheet}>
      {hasHurt && (
        <Notice tone="warning" message={nextRound(step, set.load, 'hurt', profile).reason} />
      )}
      <MoveOptions
        step={step}
        onChoosing={() => draft.change(withSetsKept(draft.current(), guide.sets, step.move.id))}
        onChosen={goOn}
      />
      {hasHurt && <Button label="Stop for today" variant="secondary" onPress={finish} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clip: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
  },
  point: { ...arrange.row, gap: sizes.rowGap },
  options: { gap: spacing.sm },
});
