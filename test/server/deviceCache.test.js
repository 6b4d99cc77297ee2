import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { appCode } from '../support/device.js';

const { openQueryCache, openRecordStore } = appCode;

const receive = ({ queryClient }, path, data, meta) =>
  queryClient.fetchQuery({ queryKey: [path], queryFn: () => data, staleTime: 0, meta });

test('her entitlement is still on the device after a month and hundreds of opened classes', async (t) => {
  let time = Date.now();
  t.mock.method(Date, 'now', () => (time += 1));
  const store = await openRecordStore('browsing');
  const cache = await openQueryCache(store);
  await receive(cache, '/entitlement', 'active');
  for (let index = 0; index < 200; index += 1) await receive(cache, `/classes/${index}`, index);
  await receive(cache, '/live/now', 'a stream', { keep: false });
  cache.close();

  time += 31 * DAY_MS;
  const { queryClient } = await openQueryCache(store);
  assert.deepEqual(
    ['/entitlement', '/classes/49', '/classes/50', '/live/now'].map((path) =>
      queryClient.getQueryData([path]),
    ),
    ['active', undefined, 50, undefined],
  );
  assert.equal((await store.readAll('cache')).size, 151);
});

test('the catalog is written again only when it has changed', async () => {
  const store = await openRecordStore('refetching');
  const written = [];
  store.watch(({ changed }) => changed.forEach(({ data }) => written.push(data)));
  for (const classes of [['squats'], ['squats'], ['squats', 'barre']]) {
    const cache = await openQueryCache(store);
    await receive(cache, '/classes', classes);
    cache.close();
  }
  await store.close();
  assert.deepEqual(written, [['squats'], ['squats', 'barre']]);
});

test('replies that another version stored are dropped, except her profile and entitlement', async () => {
  const store = await openRecordStore('upgraded');
  const paths = ['/profile', '/entitlement', '/classes', '/classes/squat-school'];
  await store.update('cache', paths, (stored, path) => ({
    queryKey: [path],
    data: 'old',
    savedAt: 1,
  }));
  const { queryClient } = await openQueryCache(store);
  assert.deepEqual(
    paths.map((path) => queryClient.getQueryData([path])),
    ['old', 'old', undefined, undefined],
  );
  assert.deepEqual([...(await store.readAll('cache')).keys()].sort(), ['/entitlement', '/profile']);
});
