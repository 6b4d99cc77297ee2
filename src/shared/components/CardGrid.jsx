import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';

/** A few cards in equal columns. A card with `flexGrow` is as tall as its row. */
export function CardGrid({ columns, children }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((card) => (
        <View key={card.key} style={[styles.cell, { width: `${100 / columns}%` }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -sizes.rowGap / 2 },
  cell: { padding: sizes.rowGap / 2 },
});
