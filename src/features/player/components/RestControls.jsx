import { formatLoad } from '@fourte/rules/basics/units';
import { FEELINGS } from '@fourte/rules/workouts/logAnswers';
import { withSet } from '@fourte/rules/workouts/sets';
import Pencil from '@lucide/icons/icons/pencil';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, radius, scaled, sizes, spacing, surfaces, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { EXTRA_REST_SEC } from '../utils/classClock';

const EXTRA_REST_LABEL = `+${EXTRA_REST_SEC} s rest`;

export function ExtraRestButton({ clock }) {
  return (
    <Tappable repeats style={styles.extraRest} onPress={clock.addRest}>
      <Text style={styles.extraRestLabel}>{EXTRA_REST_LABEL}</Text>
    </Tappable>
  );
}

function Answer({ label, selected, scale, onPress }) {
  return (
    <Tappable
      role="radio"
      checked={selected}
      style={[styles.answer, { minHeight: 46 * scale }, selected && styles.chosen]}
      onPress={onPress}
    >
      <Text style={[scaled(text.subheading, scale), selected && styles.chosenLabel]}>{label}</Text>
    </Tappable>
  );
}

/** What her answer means for that move's next round, if it has one. */
function describeNextRound(sets, step, load) {
  const later = [...sets.values()].filter(
    (set) => set.step.startSec > step.startSec && set.load.exercise === load.exercise,
  );
  const changed = later.find(
    (set) => set.load.kg !== load.kg || set.load.reps !== load.reps || set.advice?.isSlower,
  );
  if (changed) return changed.advice && `Next round: ${changed.advice.instruction}`;
  return later.length > 0 && load.felt === 'too_easy' && 'Stay with this for today';
}

/** The set before this rest, as she did it, and `answer(felt)` to say how it felt. */
function lastSetOf({ clock, guide, draft, openSheet }) {
  const { step, set } = guide.interval.previous;
  // She may have changed the move since, and this is about the one that she did.
  const load = draft.current().sets[step.startSec] ?? { ...set.load, felt: null };

  function answer(felt) {
    draft.change(withSet(draft.current(), step, { ...load, felt }));
    if (felt !== 'hurt') return;
    clock.pause();
    openSheet({ name: 'change', step, set, hasHurt: true });
  }

  return { step, set, load, answer };
}

/** How her last set felt, and extra rest, as a row of chips for full screen. */
export function RestChips({ player }) {
  const lastSet = player.guide.interval.previous?.set && lastSetOf(player);
  return (
    <>
      {lastSet && (
        <View
          role="radiogroup"
          aria-label={`How ${lastSet.load.name} felt`}
          style={styles.question}
        >
          {Object.entries(FEELINGS).map(([felt, label]) => (
            <Chip
              key={felt}
              role="radio"
              label={label}
              selected={felt === lastSet.load.felt}
              style={styles.chip}
              onPress={() => lastSet.answer(felt)}
            />
          ))}
        </View>
      )}
      <Chip repeats label={EXTRA_REST_LABEL} style={styles.chip} onPress={player.clock.addRest} />
    </>
  );
}

/** During a rest: how the set before it felt, and a way to correct it. */
export function SetQuestion({ player }) {
  const { clock, guide, size, openSheet } = player;
  const { units } = useProfile().profile;
  const { step, set, load, answer } = lastSetOf(player);
  const effect = load.felt && describeNextRound(guide.sets, step, load);

  return (
    <>
      <View style={styles.question}>
        <View aria-live="polite" style={arrange.fill}>
          <Text style={scaled(text.label, size.scale)}>{effect || 'How did that feel?'}</Text>
          <Text numberOfLines={2} style={scaled(text.caption, size.scale)}>
            {joinFacts(load.name, formatLoad(load, units))}
          </Text>
        </View>
        <RoundButton
          icon={Pencil}
          label="Edit set"
          onPress={() => openSheet({ name: 'set', step, set: { ...set, load } })}
        />
        <ExtraRestButton clock={clock} />
      </View>
      <View role="radiogroup" aria-label={`How ${load.name} felt`} style={arrange.wrap}>
        {Object.entries(FEELINGS).map(([felt, label]) => (
          <Answer
            key={felt}
            label={label}
            selected={felt === load.felt}
            scale={size.scale}
            onPress={() => answer(felt)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: { ...arrange.row, gap: spacing.xs },
  chip: { paddingHorizontal: 10 },
  extraRest: {
    ...arrange.center,
    minHeight: sizes.target,
    marginLeft: 'auto',
    paddingLeft: spacing.sm,
  },
  extraRestLabel: { ...text.subheading, color: colors.success },
  answer: {
    ...surfaces.card,
    ...arrange.center,
    flexGrow: 1,
    flexBasis: '40%',
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.success, borderColor: colors.success },
  chosenLabel: { color: colors.onColor },
});
