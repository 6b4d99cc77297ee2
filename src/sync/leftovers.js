import { MAX_ACCOUNTS_ON_DEVICE } from '@fourte/rules/accounts';
import { resentEntry } from '@fourte/rules/sync';
import pLimit from 'p-limit';
import { downloadFolderOf, memberIdsOnDevice, openMemberStore } from '@/storage/memberStorage';
import { PROGRESS_KEY } from './syncEngine';

/** How the keys begin of the device values that outlast a sign-out: unsent work, and downloads. */
const KEPT_VALUE = /^(workoutDrafts|onboarding|openPurchase|draft:|outbox:|download)/;

/** Lets a member whose address isn't confirmed show the server that she has used this device. */
const MARK_KEY = 'deviceMark';

/** Stores are opened, closed and cleared in single file, so that none is cleared under a member who is back. */
export const inStoreTurn = pLimit(1);

async function withStore(memberId, work) {
  const store = await openMemberStore(memberId);
  return store.alone(() => work(store)).finally(store.close);
}

/** The value at `key` in each store but `exceptId`'s, as `[memberId, value]`. */
const readFromEachStore = (key, exceptId) =>
  inStoreTurn(async () => {
    const memberIds = (await memberIdsOnDevice()).filter((memberId) => memberId !== exceptId);
    const read = (memberId) =>
      withStore(memberId, async (store) => [memberId, (await store.readAll('values')).get(key)]);
    return Promise.all(memberIds.slice(0, MAX_ACCOUNTS_ON_DEVICE).map(read));
  });

export const readDeviceMarks = async () =>
  (await readFromEachStore(MARK_KEY)).flatMap(([, mark]) => mark ?? []);

/** Resolves to whether anything is left. With `resendAll`, all her records count as unsent. */
async function keepOnlyUnsent(store, resendAll) {
  const [records, values, cache] = await Promise.all(
    ['records', 'values', 'cache'].map((collection) => store.readAll(collection)),
  );
  const synced = [...records.keys()].filter((id) => records.get(id).syncState === 'synced');
  const kept = new Map([...values].filter(([key]) => KEPT_VALUE.test(key)));
  if (resendAll || synced.length < records.size) {
    const { clockOffset = 0 } = values.get(PROGRESS_KEY) ?? {};
    kept.set(PROGRESS_KEY, { cursor: null, clockOffset });
  }
  const profile = [...cache.values()].find(({ queryKey }) => queryKey[0] === '/profile')?.data;
  const mark = profile ? !profile.emailConfirmed && profile.createdAt : values.get(MARK_KEY);
  if (mark) kept.set(MARK_KEY, mark);

  // In this order, a crash between two steps neither loses a record nor keeps one from coming back.
  if (resendAll) await store.update('records', synced, resentEntry);
  const keys = [...new Set([...values.keys(), ...kept.keys()])];
  await store.update('values', keys, (value, key) => kept.get(key));
  if (!resendAll) await store.update('records', synced, () => undefined);
  await store.update('cache', [...cache.keys()], () => undefined);
  return kept.size > 0;
}

const eraseStore = async (memberId) => (await openMemberStore(memberId)).erase();

async function eraseEverything(memberId) {
  // Her store goes last, since it is how her files would be found again.
  const downloads = downloadFolderOf(memberId);
  await downloads.inTurn(downloads.erase);
  await inStoreTurn(() => eraseStore(memberId));
}

/**
 * Clears what members who aren't signed in have left on this device, down to unsent work and downloads.
 * One who has just signed out is cleared at once. For the rest the server is asked first: her account may be
 * deleted, or her session may have been lost in a restore from a backup, along with her latest workouts.
 */
export async function clearLeftovers(auth) {
  const clear = (memberId, resendAll) =>
    inStoreTurn(async () => {
      if (memberId === auth.current()?.memberId) return;
      const isLeft = await withStore(memberId, (store) => keepOnlyUnsent(store, resendAll));
      if (!isLeft) await eraseStore(memberId);
    });

  const leaverId = auth.takeLeaverId();
  if (leaverId) await clear(leaverId, false);

  const progresses = await readFromEachStore(PROGRESS_KEY, auth.current()?.memberId);
  if (progresses.length === 0) return;
  const accounts = progresses.map(([memberId, progress]) => ({
    memberId,
    cursor: progress?.cursor,
  }));
  for (const { memberId, isDeleted, resendAll } of await auth.checkLeftovers(accounts)) {
    await (isDeleted ? eraseEverything(memberId) : clear(memberId, resendAll));
  }
}
