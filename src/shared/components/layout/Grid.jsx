import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { inRowsOf } from '@/lib/lists';
import { useColumnCount } from '../../hooks/useFormFactor';
import { arrange, sizes } from '../../theme';

/** One row of equal cells. A virtualized list draws these itself. */
export function GridRow({ columns, children }) {
  const cells = Children.toArray(children);
  if (columns === 1) return <View>{cells}</View>;
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={arrange.fill}>
          {cells[column]}
        </View>
      ))}
    </View>
  );
}

/** One column on a phone, two on a tablet and `desktopColumns` on a desktop. */
export function Grid({ desktopColumns, children }) {
  const columns = useColumnCount(desktopColumns);
  return inRowsOf(columns, Children.toArray(children)).map((cells, row) => (
    <GridRow key={row} columns={columns}>
      {cells}
    </GridRow>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: sizes.columnGap },
});
