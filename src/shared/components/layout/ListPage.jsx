import { Fragment, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { inRowsOf } from '@/lib/lists';
import { usePageFrame } from '../../hooks/usePageFrame';
import { arrange, sizes, spacing } from '../../theme';
import { GridRow } from './Grid';
import { PageTitle } from './PageTitle';

// A filter tap redraws every row that is drawn, so few are kept beyond the screen.
const SCREENS_DRAWN = 5;

// Near its last row a FlatList adds more at once, but after a try that adds none it waits for idle.
// It guesses that distance without the header, so "near" has to be well inside what is drawn.
const NEAR_THE_END = 0.5;

// A FlatList that has been empty adds no rows until the browser goes idle, and Chromium may not
// while the wheel turns. So it gets a row of no height in place of none.
const ONE_BLANK_ROW = [[]];

// By place, not by item: a changed list then refills its rows instead of building new ones.
const keyByPlace = (row, index) => String(index);

/**
 * A Page that ends in a virtualized list or grid of `items`, whose cells keep no state of their own.
 * `children` stand above the list, and `empty` in its place.
 */
export function ListPage({ width, items, columns = 1, renderItem, empty, children, ...title }) {
  const frame = usePageFrame(width);
  const rows = useMemo(
    () => (items.length > 0 ? inRowsOf(columns, items) : ONE_BLANK_ROW),
    [columns, items],
  );
  return (
    <View style={frame.screen}>
      <FlatList
        data={rows}
        keyExtractor={keyByPlace}
        renderItem={({ item: row }) => (
          <View style={row.length > 0 && styles.row}>
            <GridRow columns={columns}>
              {row.map((item, column) => (
                <Fragment key={column}>{renderItem(item)}</Fragment>
              ))}
            </GridRow>
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle {...title} />
            {children}
            {items.length === 0 && empty}
          </View>
        }
        initialNumToRender={columns === 1 ? 6 : 2}
        maxToRenderPerBatch={columns === 1 ? 6 : 2}
        onEndReachedThreshold={NEAR_THE_END}
        windowSize={SCREENS_DRAWN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[frame.column, styles.content]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  header: { ...arrange.stack, paddingBottom: sizes.rowGap },
  row: { paddingBottom: sizes.rowGap },
});
