import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@fourte/rules/basics/days';
import { OFFLINE, startDevice, WORKING } from '../support/device.js';
import { eventually } from '../support/eventually.js';
import { storedRecords } from '../support/records.js';
import { startRelay } from '../support/relay.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const relay = await startRelay(server.url);
after(() => relay.close().then(server.close));

let member, phone;
beforeEach(async () => {
  server.shiftClock(0);
  relay.mend();
  member = await server.signUp({ answers: null });
  phone = await startDevice(relay.url, { member });
});

const outdateAccessTokens = () => server.shiftClock(16 * MINUTE_MS);
const refreshCount = () => phone.calls.filter((path) => path === '/auth/refresh').length;
const whoAnswers = async () => (await phone.api.get('/profile')).id;
const statusOfRefresh = async ({ refreshToken }) =>
  (await server.call('POST /auth/refresh', { refreshToken })).status;

test('five calls that get a 401 together cause one refresh', async () => {
  outdateAccessTokens();
  const answers = await Promise.all(Array.from({ length: 5 }, whoAnswers));
  assert.deepEqual(answers, Array(5).fill(member.id));
  assert.equal(refreshCount(), 1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  outdateAccessTokens();
  const held = phone.holdReplyFrom('/entitlement');
  const lateCall = phone.api.get('/entitlement');
  const release = await held;
  await whoAnswers();
  release();
  assert.equal((await lateCall).userId, member.id);
  assert.equal(refreshCount(), 1);
});

test('a refused refresh signs her out and leaves no token', async () => {
  await server.context.sessions.endAll(member.id);
  await assert.rejects(whoAnswers(), { code: 'signed_out' });
  assert.equal(phone.auth.current(), null);
  assert.deepEqual(phone.keychain, {});
});

for (const [fault, moment] of [
  ['cut', 'before it arrives'],
  ['loseReplies', 'after the server has rotated her token'],
]) {
  test(`she stays signed in when the network breaks during a refresh, ${moment}`, async () => {
    outdateAccessTokens();
    phone.network = (carry, { url }) => {
      if (url === '/auth/refresh') relay[fault]();
      return carry().finally(relay.mend);
    };
    await assert.rejects(whoAnswers(), { code: 'unreachable', message: /try again/ });
    assert.equal(refreshCount(), 1);
    phone.network = WORKING;
    await phone.launch();
    assert.equal(await eventually(whoAnswers), member.id);
  });
}

test('signing in to an unreachable server stores nothing', async () => {
  const tablet = await startDevice(relay.url);
  relay.cut();
  await assert.rejects(tablet.signIn(member), { code: 'unreachable' });
  assert.deepEqual([tablet.auth.current(), tablet.keychain], [null, {}]);
});

test('a refresh that ends as she signs out doesn’t sign her back in', async () => {
  outdateAccessTokens();
  const session = phone.keychain;
  const held = phone.holdReplyFrom('/auth/refresh');
  const call = assert.rejects(whoAnswers(), { code: 'signed_out' });
  const release = await held;
  await Promise.all([phone.auth.signOut(), release(), call]);
  await phone.auth.tellServerOfSignOut();
  assert.deepEqual([phone.auth.current(), phone.keychain], [null, {}]);
  assert.equal(await statusOfRefresh(session), 401);
});

test('a sign-out made offline holds, and reaches the server before the next sign-in', async () => {
  const session = phone.keychain;
  phone.network = OFFLINE;
  await phone.auth.signOut();
  await phone.launch();
  assert.equal(phone.auth.current(), null);
  assert.equal(await statusOfRefresh(session), 200);

  phone.network = WORKING;
  await Promise.all([phone.signIn(member), phone.auth.tellServerOfSignOut()]);
  assert.equal(await statusOfRefresh(session), 401);
  assert.equal(await whoAnswers(), member.id);
});

test('her sync never runs as the member who signs in after her', async () => {
  const other = await server.signUp({ answers: null });
  await phone.records.save('measurement', [
    { id: randomUUID(), date: '2027-01-04', weightKg: 64.2 },
  ]);
  const herSync = phone.sync;
  await phone.auth.signOut();
  await phone.signIn(other);
  await assert.rejects(herSync(), { code: 'signed_out' });
  assert.deepEqual(await storedRecords(other, 'measurement'), []);
});
