import { MINUTE_MS } from '@fourte/rules/basics/days';
import { QueryClient } from '@tanstack/react-query';
import { retryDelayMs } from '@/lib/retry';
import { reportProblem } from '@/services/reportProblem';

const COLLECTION = 'cache';
const MAX_KEPT_REPLIES = 150;

// Raise this whenever a reply's shape changes, so that no screen is handed a shape from before it.
const REPLY_VERSION = 2;

// Her downloads must play offline right after an upgrade. So these are kept, and may only gain fields.
const KEPT_ACROSS_VERSIONS = ['/profile', '/entitlement'];

const outlastsVersions = ({ queryKey }) => KEPT_ACROSS_VERSIONS.includes(queryKey[0]);

const isRefusal = (error) => error.status >= 400 && error.status < 500;

// Such as her entitlement and the catalog: few, and needed offline however much else she has opened.
const isTopLevel = (queryKey) => /^\/\w+$/.test(queryKey.join('/'));

/** The ids of the stored replies that another version wrote, or that are the oldest past the limit. */
function surplusOf(replies) {
  const isUsable = ([, reply]) => reply.version === REPLY_VERSION || outlastsVersions(reply);
  const outdated = [...replies].filter((entry) => !isUsable(entry));
  const oldest = [...replies]
    .filter(isUsable)
    .filter(([, { queryKey }]) => !isTopLevel(queryKey))
    .sort(([, a], [, b]) => b.savedAt - a.savedAt)
    .slice(MAX_KEPT_REPLIES);
  return [...outdated, ...oldest].map(([id]) => id);
}

/** A QueryClient whose replies are kept on the device, unless a query sets `meta: {keep: false}`. */
export async function openQueryCache(store) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
        retryDelay: (earlierFailures) => retryDelayMs(earlierFailures + 1),
      },
    },
  });

  const replies = await store.readAll(COLLECTION);
  const surplus = surplusOf(replies);
  for (const id of surplus) replies.delete(id);
  for (const { queryKey, data } of replies.values()) {
    // Restored as stale: shown at once, and asked for again when first used.
    queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  }
  if (surplus.length > 0) store.update(COLLECTION, surplus, () => undefined).catch(reportProblem);

  const stopKeeping = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const isNews = action?.type === 'success' && query.meta?.keep !== false;
    if (!isNews && type !== 'removed') return;
    const { queryKey, queryHash, state } = query;
    // An unchanged reply keeps its identity, which saves writing the whole catalog again.
    if (isNews && isTopLevel(queryKey) && replies.get(queryHash)?.data === state.data) return;
    const kept = isNews
      ? { queryKey, data: state.data, savedAt: Date.now(), version: REPLY_VERSION }
      : undefined;
    replies.set(queryHash, kept);
    store.update(COLLECTION, [queryHash], () => kept).catch(reportProblem);
  });

  return {
    queryClient,
    /** Has the next launch ask the server again, in case a stored reply is what broke a screen. */
    forgetReplies: () =>
      store.update(COLLECTION, [...replies.keys()], (reply) =>
        reply && outlastsVersions(reply) ? reply : undefined,
      ),
    close() {
      stopKeeping();
      queryClient.clear();
    },
  };
}
