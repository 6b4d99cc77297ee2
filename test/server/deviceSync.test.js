import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { onlineManager } from '@tanstack/react-query';
import { appCode, LOSING_REPLIES, OFFLINE, startDevice, WORKING } from '../support/device.js';
import { eventually } from '../support/eventually.js';
import { logOf, storedRecords } from '../support/records.js';
import { startServer } from '../support/server.js';

const YEAR_MS = 365 * DAY_MS;
const OATS = randomUUID();

let time = Date.now();
const now = () => time;
const server = await startServer({ now });
after(() => server.close());

let member, phone, tablet;
beforeEach(async () => {
  member = await server.signUp({ answers: null });
  phone = await startDevice(server.url, { member, now });
  tablet = await startDevice(server.url, { member, now });
});

function setOats(device, qty) {
  time += MINUTE_MS;
  return device.records.save('shoppingItem', [{ id: OATS, name: 'Oats', qty }]);
}

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

const quantities = (device) => device.records.list('shoppingItem').map(({ qty }) => qty);
const assertBothHold = (expected) =>
  assert.deepEqual([phone, tablet].map(quantities), [expected, expected]);

test('Save tapped twice, a lost reply and a retry make one log', async () => {
  const log = { id: randomUUID(), ...logOf() };
  await Promise.all([1, 2].map(() => phone.records.save('workoutLog', [log])));
  phone.network = LOSING_REPLIES;
  await assert.rejects(phone.sync(), { code: 'unreachable' });
  assert.equal(phone.records.list('workoutLog')[0].syncState, 'pending');

  phone.network = WORKING;
  await phone.sync();
  assert.equal((await storedRecords(member, 'workoutLog')).length, 1);
  assert.deepEqual(
    phone.records.list('workoutLog').map(({ syncState }) => syncState),
    ['synced'],
  );
});

for (const first of ['edit', 'deletion']) {
  test(`an item deleted offline after an edit elsewhere stays deleted, the ${first} syncing first`, async () => {
    await setOats(phone, '1');
    await syncInOrder(phone, tablet);
    await setOats(phone, '2');
    time += 5 * MINUTE_MS;
    await tablet.records.remove('shoppingItem', [OATS]);
    const [early, late] = first === 'edit' ? [phone, tablet] : [tablet, phone];
    await syncInOrder(early, late, early);
    assertBothHold([]);
  });
}

for (const [wrong, errorMs] of [
  ['slow', -YEAR_MS],
  ['fast', YEAR_MS],
]) {
  for (const isKnown of [true, false]) {
    const clock = isKnown ? `a ${wrong} clock` : `a clock that went ${wrong} offline`;

    test(`${clock} neither loses its later edit nor locks the record`, async () => {
      await setOats(phone, 'first');
      await syncInOrder(phone, tablet);
      phone.clockErrorMs = errorMs;
      if (isKnown) await phone.sync();
      await phone.launch();

      await setOats(tablet, 'second');
      await setOats(phone, 'third');
      await syncInOrder(tablet, phone, tablet);
      assertBothHold(['third']);

      await setOats(tablet, 'fourth');
      await syncInOrder(tablet, phone);
      assertBothHold(['fourth']);
    });
  }
}

test('a fast clock’s earlier edit loses to a later one, though it arrives last', async () => {
  phone.clockErrorMs = YEAR_MS;
  await phone.sync();
  await setOats(phone, 'earlier');
  await setOats(tablet, 'later');
  await syncInOrder(tablet, phone, tablet);
  assertBothHold(['later']);
});

test('an edit made while its record is being uploaded goes up next', async () => {
  await setOats(phone, '1');
  const held = phone.holdReplyFrom('/sync');
  const syncing = phone.sync();
  const release = await held;
  await setOats(phone, '2');
  release();
  await syncing;
  await tablet.sync();
  assertBothHold(['2']);
});

test('an invalid record holds up no other, says why, and syncs once mended', async () => {
  const bad = { id: randomUUID(), ...logOf({ rpe: 11 }) };
  await phone.records.save('workoutLog', [bad, { id: randomUUID(), ...logOf() }]);
  await phone.sync();
  assert.equal((await storedRecords(member, 'workoutLog')).length, 1);
  assert.deepEqual(
    phone.records.unsynced().map(({ id, rejection }) => [id, rejection]),
    [[bad.id, 'Choose how it felt, from 1 to 10.']],
  );

  await phone.records.save('workoutLog', [{ ...bad, rpe: 10 }]);
  await phone.sync();
  assert.equal((await storedRecords(member, 'workoutLog')).length, 2);
  assert.deepEqual(phone.records.unsynced(), []);
});

test('discarding a rejected edit brings back the version that it replaced', async () => {
  await setOats(phone, 'good');
  await phone.sync();
  await setOats(phone, 'x'.repeat(5000));
  await phone.records.save('unknownKind', [{ id: randomUUID() }]);
  await phone.sync();
  assert.equal(phone.records.unsynced().length, 2);

  for (const { id } of phone.records.unsynced()) await phone.records.discard(id);
  await syncInOrder(phone, tablet);
  assertBothHold(['good']);
  assert.deepEqual(phone.records.unsynced(), []);
});

test('a rejected edit gives way to a later one from another device', async () => {
  await setOats(phone, 'x'.repeat(5000));
  await phone.sync();
  await setOats(tablet, 'good');
  await syncInOrder(tablet, phone);
  assertBothHold(['good']);
});

test('a history longer than a batch goes up and comes down whole', async () => {
  const logs = Array.from({ length: 1100 }, () => ({ id: randomUUID(), ...logOf() }));
  await phone.records.save('workoutLog', logs);
  await syncInOrder(phone, tablet);
  assert.deepEqual(phone.records.unsynced(), []);
  assert.equal(tablet.records.list('workoutLog').length, logs.length);
});

test('a list keeps its identity while other kinds change', async () => {
  const logs = phone.records.list('workoutLog');
  await setOats(phone, '1');
  await phone.sync();
  assert.equal(phone.records.list('workoutLog'), logs);
});

test('the app syncs by itself after an edit, after a failure and on coming back online', async (t) => {
  t.after(appCode.keepSyncing(phone.sync, phone.records));
  const serverHolds = (qty) =>
    eventually(async () => assert.equal((await storedRecords(member, 'shoppingItem'))[0].qty, qty));
  await setOats(phone, '1');
  await serverHolds('1');
  await phone.sync();

  phone.network = () => {
    phone.network = WORKING;
    return OFFLINE();
  };
  await setOats(phone, '2');
  await serverHolds('2');
  await phone.sync();

  onlineManager.setOnline(false);
  phone.calls.length = 0;
  await setOats(phone, '3');
  assert.deepEqual(phone.calls, []);
  onlineManager.setOnline(true);
  await serverHolds('3');
});
