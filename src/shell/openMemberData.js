import { PROFILE_PATH } from '@/shared/state/useProfile';
import { mirrorCollection } from '@/storage/mirror';
import { openRecordStore } from '@/storage/recordStore';
import { keepSyncing } from '@/sync/keepSyncing';
import { openQueryCache } from '@/sync/queryCache';
import { createRecords } from '@/sync/records';
import { createSyncEngine } from '@/sync/syncEngine';

/** Opens a member's own store, without the network, and starts syncing it. */
export async function openMemberData({ memberId, profile }, { api, clock }) {
  const store = await openRecordStore(`fourte-${memberId}`);
  const [entries, values, cache] = await Promise.all([
    mirrorCollection(store, 'records'),
    mirrorCollection(store, 'values'),
    openQueryCache(store),
  ]);
  const { queryClient } = cache;
  if (!queryClient.getQueryData([PROFILE_PATH])) {
    queryClient.setQueryData([PROFILE_PATH], profile, { updatedAt: 1 });
  }

  const records = createRecords(entries, clock);
  const sync = createSyncEngine({ api: api.onlyAs(memberId), clock, entries, values });
  const stopSyncing = keepSyncing(sync, entries);
  let closeStore = store.close;

  return {
    memberId,
    records,
    values,
    queryClient,
    /** Makes the coming sign-out delete her store instead of keeping it for her return. */
    eraseAtSignOut() {
      closeStore = store.erase;
    },
    async close() {
      stopSyncing();
      cache.close();
      await closeStore();
    },
  };
}
