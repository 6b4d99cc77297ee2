import { MAX_ACCOUNTS_ON_DEVICE } from '@fourte/rules/schemas/account';
import pLimit from 'p-limit';
import { downloadFolderOf, memberIdsOnDevice, openMemberStore } from '@/storage/memberStorage';
import { PROGRESS_KEY } from './syncEngine';

/** How the keys begin of the device values that outlast a sign-out: unsent work, and downloads. */
const KEPT_VALUE = /^(workoutDrafts|onboarding|openPurchase|draft:|outbox:|download)/;

/** Lets a member whose address isn't confirmed show the server that she has used this device. */
const MARK_KEY = 'deviceMark';

/** Stores are opened, closed and cleared in single file, so that none is cleared under a member who is back. */
export const inStoreTurn = pLimit(1);

const withStore = async (memberId, work) => {
  const store = await openMemberStore(memberId);
  return store.alone(() => work(store)).finally(store.close);
};

const remove = (store, collection, ids) => store.update(collection, ids, () => undefined);

/** Resolves to whether anything is left. */
async function keepOnlyUnsent(store) {
  const [records, values, cache] = await Promise.all(
    ['records', 'values', 'cache'].map((collection) => store.readAll(collection)),
  );
  const synced = [...records.values()].filter(({ syncState }) => syncState === 'synced');
  const kept = new Map([...values].filter(([key]) => KEPT_VALUE.test(key)));
  if (synced.length < records.size) {
    kept.set(PROGRESS_KEY, {
      cursor: null,
      clockOffset: values.get(PROGRESS_KEY)?.clockOffset ?? 0,
    });
  }
  const profile = [...cache.values()].find(({ queryKey }) => queryKey[0] === '/profile')?.data;
  const mark = profile ? !profile.emailConfirmed && profile.createdAt : values.get(MARK_KEY);
  if (mark) kept.set(MARK_KEY, mark);

  // The cursor goes before the records, or a crash in between would keep them from ever coming back.
  await store.update('values', [...new Set([...values.keys(), ...kept.keys()])], (value, key) =>
    kept.get(key),
  );
  await remove(
    store,
    'records',
    synced.map(({ id }) => id),
  );
  await remove(store, 'cache', [...cache.keys()]);
  return kept.size > 0;
}

async function eraseStore(memberId) {
  await (await openMemberStore(memberId)).erase();
}

/**
 * Clears what members who aren't signed in have left on this device.
 * Each keeps her unsent work and downloads, unless the server says that her account was deleted.
 */
export async function clearLeftovers(auth) {
  const remaining = [];
  await inStoreTurn(async () => {
    for (const memberId of await memberIdsOnDevice()) {
      if (memberId === auth.current()?.memberId) continue;
      if (await withStore(memberId, keepOnlyUnsent)) remaining.push(memberId);
      else await eraseStore(memberId);
    }
  });
  if (remaining.length === 0) return;

  for (const memberId of await auth.findDeleted(remaining.slice(0, MAX_ACCOUNTS_ON_DEVICE))) {
    // Her store goes last, since it is how her files would be found again.
    const downloads = downloadFolderOf(memberId);
    await downloads.inTurn(downloads.erase);
    await inStoreTurn(() => eraseStore(memberId));
  }
}

export const readDeviceMarks = () =>
  inStoreTurn(async () => {
    const readMark = async (store) => (await store.readAll('values')).get(MARK_KEY);
    const memberIds = (await memberIdsOnDevice()).slice(0, MAX_ACCOUNTS_ON_DEVICE);
    const marks = await Promise.all(memberIds.map((memberId) => withStore(memberId, readMark)));
    return marks.filter(Boolean);
  });
