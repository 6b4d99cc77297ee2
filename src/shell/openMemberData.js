import { openMemberStore } from '@/storage/memberStorage';
import { keepSyncing } from '@/sync/keepSyncing';
import { openRecords } from '@/sync/openRecords';
import { createProfileEdits, PROFILE_PATH } from '@/sync/profileEdits';
import { openQueryCache } from '@/sync/queryCache';

/** Opens a member's own store, without the network, and starts syncing it. */
export async function openMemberData({ memberId, profile }, { api, clock }) {
  const store = await openMemberStore(memberId);
  const herApi = api.onlyAs(memberId);
  const [{ records, values, sync: syncRecords }, cache] = await Promise.all([
    openRecords(store, { api: herApi, clock }),
    openQueryCache(store),
  ]);
  const { queryClient } = cache;
  if (!queryClient.getQueryData([PROFILE_PATH])) {
    queryClient.setQueryData([PROFILE_PATH], profile, { updatedAt: 1 });
  }

  const profileEdits = createProfileEdits({ store, values, queryClient, api: herApi, clock });
  const sync = () => Promise.all([profileEdits.send(), syncRecords()]);
  const stopSyncing = keepSyncing(sync, records, profileEdits);

  return {
    memberId,
    records,
    values,
    profileEdits,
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
