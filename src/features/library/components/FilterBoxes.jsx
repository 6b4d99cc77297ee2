import { countOf } from '@fourte/rules/basics/text';
import { CHOICE_FILTERS } from '@fourte/rules/classes/filters';
import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { toggled } from '@/lib/lists';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/display/Icon';
import { arrange, colors, highlight, spacing, surfaces, text } from '@/shared/theme';
import { SWITCH_LABELS } from '../utils/filterParams';

const NARROWEST = 96;

const CHECKED = <Icon icon={SquareCheck} size={18} color={colors.accent} />;
const UNCHECKED = <Icon icon={Square} size={18} color={colors.textSecondary} />;

/** A checkbox, with the number of classes that it gives beneath its name. */
function FilterBox({ label, count, checked, onPress, share = '48%' }) {
  const size = { flexBasis: share, minWidth: NARROWEST * useWindowDimensions().fontScale };
  const classes = countOf(count, 'class', 'classes');
  return (
    <Tappable
      role="checkbox"
      label={`${label}, ${classes}`}
      checked={checked}
      onPress={onPress}
      style={[styles.box, size, checked && styles.checked]}
    >
      {checked ? CHECKED : UNCHECKED}
      <View style={arrange.shrink}>
        <Text style={[text.captionStrong, count === 0 && styles.empty]}>{label}</Text>
        <Text style={text.tab}>{classes}</Text>
      </View>
    </Tappable>
  );
}

/** The choices of one of CHOICE_FILTERS. Each takes at least its `share` of a row. */
export function ChoiceBoxes({ filter, library: { filters, counts, change }, share }) {
  const { label: name, choices } = CHOICE_FILTERS[filter];
  return (
    <View role="group" aria-label={name} style={styles.boxes}>
      {Object.entries(choices).map(([choice, label]) => (
        <FilterBox
          key={choice}
          label={label}
          count={counts[filter][choice]}
          checked={filters[filter].includes(choice)}
          onPress={() => change({ [filter]: toggled(filters[filter], choice) })}
          share={share}
        />
      ))}
    </View>
  );
}

export function SwitchBoxes({ library: { filters, counts, change } }) {
  return (
    <View style={styles.boxes}>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <FilterBox
          key={name}
          label={label}
          count={counts[name]}
          checked={filters[name]}
          onPress={() => change({ [name]: !filters[name] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  box: {
    ...surfaces.field,
    ...arrange.row,
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: spacing.xxl,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
  },
  checked: highlight(colors.accent),
  empty: { color: colors.textSecondary },
});
