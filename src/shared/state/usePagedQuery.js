import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useMemo } from 'react';
import { useApiQuery } from './useApiQuery';
import { useServices } from './useServices';

const PAGES_CARRIED_OVER = 3;

const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/** A paged GET of `path`, kept on the device: its `query`, the `items` so far, and `loadMore`. */
export function usePagedQuery(path, options) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  // A refresh fetches every page that is held, so one long scroll mustn't slow each later visit.
  useLayoutEffect(() => {
    const held = queryClient.getQueryData([path]);
    if (!(held?.pages.length > PAGES_CARRIED_OVER)) return;
    const [pages, pageParams] = [held.pages, held.pageParams].map((list) =>
      list.slice(0, PAGES_CARRIED_OVER),
    );
    queryClient.setQueryData([path], { pages, pageParams }, { updatedAt: 1 });
  }, [queryClient, path]);

  const query = useInfiniteQuery({
    queryKey: [path],
    queryFn: ({ pageParam }) => api.get(path, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => itemsOf(query.data), [query.data]);

  async function loadMore() {
    if (!query.hasNextPage) return;
    // By default the next page would cancel a refresh under way, and pass the old pages off as fresh.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, items, loadMore };
}

/** The query for one item of a paged list. It starts from the list's copy, and is always checked. */
export function useListedItem(listPath, id) {
  const queryClient = useQueryClient();
  return useApiQuery(`${listPath}/${encodeURIComponent(id)}`, {
    initialData: () => itemsOf(queryClient.getQueryData([listPath])).find((item) => item.id === id),
    staleTime: 0,
  });
}
