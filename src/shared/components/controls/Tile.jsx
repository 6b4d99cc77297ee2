import { StyleSheet, Text } from 'react-native';
import { arrange, colors, spacing, surfaces, text } from '../../theme';
import { Tappable } from './Tappable';

/** One of a row of equal choices, each a number or a short word. */
export function Tile({ label, spokenLabel, selected, onPress }) {
  return (
    <Tappable
      role="radio"
      label={spokenLabel}
      checked={selected}
      style={[styles.tile, selected && styles.selected]}
      onPress={onPress}
    >
      <Text style={[text.subheading, selected && styles.selectedLabel]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.field,
    ...arrange.center,
    flexGrow: 1,
    flexBasis: '17%',
    minHeight: spacing.xxl,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  selectedLabel: { color: colors.onColor },
});
