import { MINUTE_MS } from '@fourte/rules/days';
import { QueryClient } from '@tanstack/react-query';
import { reportProblem } from '@/services/reportProblem';

const COLLECTION = 'cache';
const MAX_KEPT_REPLIES = 150;

const isRefusal = (error) => error.status >= 400 && error.status < 500;

/** A QueryClient whose replies are kept on the device, unless a query sets `meta: {keep: false}`. */
export async function openQueryCache(store) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
    },
  });

  const newestFirst = [...(await store.readAll(COLLECTION))].sort(
    ([, a], [, b]) => b.savedAt - a.savedAt,
  );
  for (const [, { queryKey, data }] of newestFirst.slice(0, MAX_KEPT_REPLIES)) {
    // Restored as stale: shown at once, and asked for again when first used.
    queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  }
  const surplus = newestFirst.slice(MAX_KEPT_REPLIES).map(([id]) => id);
  if (surplus.length > 0) store.update(COLLECTION, surplus, () => undefined).catch(reportProblem);

  const stopKeeping = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const isNews = action?.type === 'success' && query.meta?.keep !== false;
    if (!isNews && type !== 'removed') return;
    const kept = isNews
      ? { queryKey: query.queryKey, data: query.state.data, savedAt: Date.now() }
      : undefined;
    store.update(COLLECTION, [query.queryHash], () => kept).catch(reportProblem);
  });

  return {
    queryClient,
    close() {
      stopKeeping();
      queryClient.clear();
    },
  };
}
