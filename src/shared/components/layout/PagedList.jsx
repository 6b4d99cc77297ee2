import { FlatList, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { arrange, spacing } from '../../theme';
import { Loaded } from '../status/Loaded';
import { MoreStatus } from '../status/MoreStatus';

/**
 * A list that loads more as she scrolls, and refreshes when pulled.
 *
 * @param props.list - From `usePagedQuery`.
 */
export function PagedList({ list: { query, items, loadMore }, header, empty, renderItem, style }) {
  const refresh = useAction(() => query.refetch());
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadMore}
      refreshing={refresh.busy && !query.isPaused}
      onRefresh={refresh.run}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={arrange.stack}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        items.length > 0 ? (
          <MoreStatus
            isLoading={query.isFetchingNextPage}
            error={query.error}
            onRetry={query.isFetchNextPageError ? loadMore : refresh.run}
          />
        ) : null
      }
      style={arrange.fill}
      contentContainerStyle={[styles.content, style]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...arrange.stack, paddingVertical: spacing.lg },
});
