import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePageFrame } from '../hooks/usePageFrame';
import { arrange, sizes, spacing } from '../theme';
import { PageTitle } from './PageTitle';

const HALF_GAP = sizes.rowGap / 2;

// Holding an item in place, as FlashList does for chats, would scroll the page when a search changes the list.
const NO_ANCHOR = { disabled: true };

const idOf = ({ id }) => id;

/**
 * A Page that ends in a long list or grid, of which only the part in view is drawn.
 * `children` stand above the items, and other props go to PageTitle.
 *
 * @param {(item: {id: string}) => React.ReactNode} props.renderItem
 */
export function ListPage({ width, items, renderItem, columns = 1, children, ...title }) {
  const { screen, column } = usePageFrame(width);
  return (
    <View style={screen}>
      <FlashList
        data={items}
        keyExtractor={idOf}
        numColumns={columns}
        renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle {...title} />
            {children}
          </View>
        }
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{
          ...column,
          paddingHorizontal: column.paddingHorizontal - HALF_GAP,
          paddingVertical: spacing.lg - HALF_GAP,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...arrange.stack, padding: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
});
