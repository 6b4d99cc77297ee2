import { describeInterval, describeSet } from '@fourte/rules/workouts/intervalWords';
import PersonStanding from '@lucide/icons/icons/person-standing';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Icon } from '@/shared/components/display/Icon';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, radius, scaled, sizes, spacing, surfaces, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { usePreview } from '../hooks/usePreview';
import { Countdown } from './Countdown';
import { MoveClip } from './MoveClip';
import { ExtraRestButton, SetQuestion } from './RestControls';

const LONG_NAME = 15;
const LONG_LOAD = 11;

function Headline({ player, words }) {
  const { clock, guide, color, size } = player;
  const { scale, isRoomy } = size;
  const amount = words.load ?? words.side;
  const manner = words.load && joinFacts(words.side, words.tempo);
  const nameScale = words.name.length > LONG_NAME ? 0.7 : 0.88;
  const bigScale = isRoomy ? 1.4 * scale : scale;
  return (
    <View style={isRoomy ? styles.stacked : styles.beside}>
      <View aria-live="polite" style={!isRoomy && arrange.fill}>
        <Text style={[scaled(text.eyebrow, scale), guide.interval.kind === 'rest' && { color }]}>
          {words.place}
        </Text>
        <Text role="heading" aria-level={2} style={scaled(text.title, bigScale * nameScale)}>
          {words.name}
        </Text>
        {amount && (
          <Text
            style={[
              scaled(text.figureLarge, bigScale * 0.86 * Math.min(1, LONG_LOAD / amount.length)),
              { color },
            ]}
          >
            {amount}
          </Text>
        )}
        {Boolean(manner) && <Text style={scaled(text.captionStrong, bigScale)}>{manner}</Text>}
      </View>
      <Countdown clock={clock} interval={guide.interval} color={color} size={96 * bigScale} />
    </View>
  );
}

function MoveChips({ player }) {
  const { kind, step, set } = player.guide.interval;
  const chip = (label, name) => (
    <Chip label={label} style={styles.chip} onPress={() => player.openSheet({ name, step, set })} />
  );
  return (
    <View style={arrange.wrap}>
      {step.options.length > 0 && chip('Change move', 'change')}
      {step.change !== 'rest' && chip('How to', 'howTo')}
      {kind === 'rest' ? <ExtraRestButton clock={player.clock} /> : set && chip('Edit set', 'set')}
    </View>
  );
}

/** The move after this one. After a lift, the question of how it felt has its place. */
export function NextCard({ player }) {
  const { units } = useProfile().profile;
  const { clock, guide, size } = player;
  const { kind, step, previous, next } = guide.interval;
  const move = next?.step?.move;
  const isDue = Boolean(usePreview(clock, previous?.set ? null : move));
  if (previous?.set || !(step || next)) return null;
  const { scale } = size;
  const words = next ? describeInterval(next, units) : { name: 'That’s the class' };
  const detail = joinFacts(words.load, words.side);
  return (
    <View style={[styles.next, { minHeight: 60 * scale }]}>
      {Boolean(move?.clipUrl) && (
        <View style={[styles.still, { width: 72 * scale, height: 46 * scale }]}>
          <Icon icon={PersonStanding} size={sizes.icon * scale} color={colors.textSecondary} />
          {isDue && (
            <MoveClip
              key={move.id}
              move={move}
              isPlaying={false}
              contentFit="cover"
              style={styles.overIcon}
            />
          )}
        </View>
      )}
      <View style={styles.nextWords}>
        <Text style={scaled(text.eyebrow, scale)}>{kind === 'rest' ? 'Then' : 'Next'}</Text>
        <Text style={scaled(text.subheading, scale)}>
          {words.name}
          {Boolean(detail) && (
            <Text
              style={scaled(text.figureSmall, scale)}
            >{` ${detail.replaceAll(' ', '\u00a0')}`}</Text>
          )}
        </Text>
      </View>
    </View>
  );
}

/** A class without timings can't say which move is under way, so it lists all her loads. */
function LoadList({ sets, units, scale }) {
  return (
    <View role="list" aria-label="Your weights and reps" style={arrange.tight}>
      {sets.map((set) => (
        <View key={set.load.exercise} role="listitem" style={arrange.row}>
          <Text style={[scaled(text.body, scale), arrange.fill]}>{set.load.name}</Text>
          <Text style={scaled(text.subheading, scale)}>{describeSet(set, units)}</Text>
        </View>
      ))}
    </View>
  );
}

/** Her move, load and countdown. Below them are its note and buttons, or after a lift the question of how it felt. */
export function Guide({ player }) {
  const { units } = useProfile().profile;
  const { interval, personal, sets } = player.guide;
  const { scale, isRoomy } = player.size;
  const words = describeInterval(interval, units);
  if (personal.moves.length === 0 && sets.size > 0) {
    return (
      <>
        <Headline player={player} words={words} />
        <Text style={scaled(text.eyebrow, scale)}>In this class</Text>
        <LoadList sets={[...sets.values()]} units={units} scale={scale} />
      </>
    );
  }

  const notes = personal.moves.length > 0 ? words.notes : [personal.description];
  return (
    <>
      <Headline player={player} words={words} />
      {interval.previous?.set ? (
        <SetQuestion player={player} />
      ) : (
        <>
          {notes.slice(0, isRoomy ? 2 : 1).map((note) => (
            <Text
              key={note}
              numberOfLines={isRoomy || !interval.step ? 4 : 2}
              style={scaled(text.caption, scale)}
            >
              {note}
            </Text>
          ))}
          {interval.step && <MoveChips player={player} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: arrange.row,
  stacked: { flexDirection: 'column-reverse', gap: spacing.md },
  chip: { paddingHorizontal: sizes.rowGap },
  next: { ...surfaces.card, ...arrange.row, gap: 0, padding: 6 },
  nextWords: { ...arrange.fill, paddingLeft: 10 },
  overIcon: { position: 'absolute', inset: 0, backgroundColor: colors.clear },
  still: {
    ...arrange.center,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
});
