import { StyleSheet, Text, View } from 'react-native';
import { sizes, spacing, surfaces, text } from '../../theme';

/** @param {{value: string|number, label: string}[]} props.figures - Two or three, side by side. */
export function FigureTiles({ figures }) {
  return (
    <View style={styles.tiles}>
      {figures.map(({ value, label }) => (
        <View key={label} style={styles.tile}>
          <Text style={styles.value}>{value}</Text>
          <Text style={text.caption}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    ...surfaces.card,
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: sizes.rowGap,
  },
  value: { ...text.subheading, fontVariant: ['tabular-nums'], textAlign: 'center' },
});
