import { PROFILE_PATH } from '@/shared/state/useProfile';
import { openMemberStore } from '@/storage/memberStorage';
import { keepSyncing } from '@/sync/keepSyncing';
import { openRecords } from '@/sync/openRecords';
import { openQueryCache } from '@/sync/queryCache';

/** Opens a member's own store, without the network, and starts syncing it. */
export async function openMemberData({ memberId, profile }, { api, clock }) {
  const store = await openMemberStore(memberId);
  const [{ records, values, sync }, cache] = await Promise.all([
    openRecords(store, { api: api.onlyAs(memberId), clock }),
    openQueryCache(store),
  ]);
  const { queryClient } = cache;
  if (!queryClient.getQueryData([PROFILE_PATH])) {
    queryClient.setQueryData([PROFILE_PATH], profile, { updatedAt: 1 });
  }

  const stopSyncing = keepSyncing(sync, records);

  return {
    memberId,
    records,
    values,
    sync,
    queryClient,
    forgetReplies: cache.forgetReplies,
    async close() {
      stopSyncing();
      cache.close();
      await store.close();
    },
  };
}
