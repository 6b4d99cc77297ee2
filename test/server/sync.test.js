import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@fourte/rules/basics/days';
import { SYNC_BATCH_SIZE } from '@fourte/rules/sync';
import { changeOf, logOf, storedRecords, storeRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const { db } = server.context;
after(() => server.close());

let member;
beforeEach(async () => {
  server.shiftClock(0);
  member = await server.signUp({ answers: null });
});

const sync = (changes, cursor) => member.ask('POST /sync', { cursor, changes });
const item = (name, more) => changeOf('shoppingItem', { name }, more);
const storedNames = async (owner = member) =>
  (await storedRecords(owner, 'shoppingItem')).map(({ name }) => name);
const minutesAgo = (minutes) => new Date(Date.now() - minutes * MINUTE_MS).toISOString();

test('a change comes back as it was sent, once', async () => {
  const data = { name: '<b>"Oats"</b> \\ $1 ❤️', qty: '1,5 kg', checked: true, recipeId: null };
  const change = changeOf('shoppingItem', data, { updatedAt: minutesAgo(1) });
  const deletion = changeOf('shoppingItem', null, {
    updatedAt: '1970-01-01T00:00:00.000Z',
    deleted: true,
  });
  const { changes, rejected, hasMore, cursor } = await sync([change, deletion]);
  assert.deepEqual([changes, rejected, hasMore], [[change, deletion], [], false]);
  const next = await sync([], cursor);
  assert.deepEqual([next.changes, next.cursor], [[], cursor]);
});

test('an app that doesn’t know a field keeps it through an edit, and null clears it', async () => {
  const squat = { exercise: 'goblet-squat', kg: 10, reps: 12 };
  const loads = [
    { ...squat, exercise: 'lunge', targetReps: 8 },
    { ...squat, targetReps: 14 },
  ];
  const [id] = await storeRecords(member, 'workoutLog', [
    logOf({ avgHr: 131, note: 'Good', loads }),
  ]);
  const { avgHr, ...known } = logOf({ note: null });
  await sync([
    changeOf('workoutLog', {}, { id, data: { ...known, loads: [{ ...squat, kg: 12 }] } }),
  ]);
  const [log] = await storedRecords(member, 'workoutLog');
  assert.deepEqual(
    [log.avgHr, log.note, log.loads.map(({ kg, targetReps }) => [kg, targetReps])],
    [131, null, [[12, 14]]],
  );
});

test('a deletion takes its record’s data off the server', async () => {
  const change = item('Oats');
  await sync([change]);
  assert.equal((await sync([{ ...change, deleted: true }])).changes[0].data, null);
});

test('the latest of many versions wins, whether sent apart or in one batch', async () => {
  const versionsOf = ({ id }) =>
    [7, 2, 9, 1, 5, 3, 8].map((age) =>
      item(`${age} minutes old`, { id, updatedAt: minutesAgo(age) }),
    );
  await Promise.all(versionsOf(item()).map((change) => sync([change])));
  await sync(versionsOf(item()));
  assert.deepEqual(await storedNames(), ['1 minutes old', '1 minutes old']);
});

test('a server process with a slower clock doesn’t drop her next edit', async () => {
  const first = item('First');
  await sync([first]);
  server.shiftClock(-MINUTE_MS);
  await sync([item('Second', { id: first.id })]);
  assert.deepEqual(await storedNames(), ['Second']);
});

test('a device that pulls while others write misses nothing', async () => {
  const seen = new Set();
  let cursor;
  async function pull() {
    const reply = await sync([], cursor);
    reply.changes.forEach(({ id }) => seen.add(id));
    cursor = reply.cursor;
  }
  async function tenTimes(work) {
    for (let turn = 0; turn < 10; turn += 1) await work();
  }
  const push = () => sync([item('Oats'), item('Milk')]);
  await Promise.all([pull, ...Array(8).fill(push)].map(tenTimes));
  await pull();
  assert.equal(seen.size, 160);
});

test('a device’s cursor still brings new records after the database is restored from a backup', async () => {
  const { cursor } = await sync([item('Oats'), item('Milk')]);
  await db.query('DELETE FROM records WHERE member_id = $1', [member.id]);
  await db.query('UPDATE members SET sync_revision = 0 WHERE id = $1', [member.id]);
  server.shiftClock(MINUTE_MS);
  await sync([item('Eggs')]);
  assert.equal((await sync([], cursor)).changes[0].data.name, 'Eggs');
});

test('another member’s record with the same id is a different record', async () => {
  const other = await server.signUp({ answers: null });
  const [id] = await storeRecords(other, 'shoppingItem', [{ name: 'Hers' }]);
  await sync([item('Mine', { id })]);
  assert.deepEqual([await storedNames(), await storedNames(other)], [['Mine'], ['Hers']]);
});

test('each invalid change is rejected with its reason, and the rest are stored', async () => {
  const reasons = new Map([
    [item('Oa\0ts'), 'This has a character that can’t be saved.'],
    [item('Oats \ud83d'), 'This has a character that can’t be saved.'],
    [item('Oats', { id: 'seven' }), 'This isn’t a valid id.'],
    [item('Oats', { kind: 'constructor' }), 'This kind of record can’t be saved.'],
    [changeOf('workoutLog', { ...logOf(), day: '2027-02-30' }), 'Enter a date like 2027-01-04.'],
    [null, 'This isn’t in the right form.'],
  ]);
  const { rejected } = await sync([...reasons.keys(), item('Milk')]);
  assert.deepEqual(
    rejected,
    [...reasons].map(([change, message]) => ({ id: change?.id ?? null, message })),
  );
  assert.deepEqual(await storedNames(), ['Milk']);
});

test('a first sync comes in compressed pages, and a batch past the limit is refused', async () => {
  const logs = Array.from({ length: SYNC_BATCH_SIZE + 1 }, () => logOf());
  await storeRecords(member, 'workoutLog', logs);
  const { headers, body: first } = await member.call('POST /sync', {});
  assert.equal(headers.get('Content-Encoding'), 'gzip');
  const second = await sync([], first.cursor);
  assert.deepEqual(
    [first, second].map(({ changes, hasMore }) => [changes.length, hasMore]),
    [
      [SYNC_BATCH_SIZE, true],
      [1, false],
    ],
  );
  const { body } = await member.call('POST /sync', { changes: logs });
  assert.deepEqual(body.error.fields, { changes: 'Give at most 500.' });
  const tooLarge = await member.call('POST /sync', { changes: [item('a'.repeat(4 * 2 ** 20))] });
  assert.equal(tooLarge.status, 413);
});
