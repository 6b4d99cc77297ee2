import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { createLog } from '@fourte/server/services/log';
import { createSandboxStore } from '../../dev/standIns/sandboxStore.js';
import { startServer } from '../support/server.js';

const START = Date.now();
let day = 0;
const now = () => START + Math.round(day * DAY_MS);

const store = createSandboxStore(now);
const server = await startServer({
  now,
  verifyReceipt: store.verifyReceipt,
  log: createLog({ level: 'silent' }),
});
const { db, entitlements } = server.context;
after(server.close);

let member;
beforeEach(async () => {
  day = 0;
  store.answerAfter();
  await db.Purchase.truncate();
  member = await server.signUp({ answers: null });
});

const purchaseOf = (productId) => ({
  productId,
  receipt: `sandbox-${randomUUID()}@${now()}~${member.id}`,
});

async function buy(productId) {
  const purchase = purchaseOf(productId);
  await member.ask('POST /purchases', purchase);
  return purchase.receipt;
}

async function isActiveOn(laterDay) {
  day = laterDay;
  return (await entitlements.read(member.id)).active;
}

const storeIsDown = () => Promise.reject(new Error('The store answered 500.'));

// The monthly plan's first period is its 7 free days and 30 more.

test('a subscription renews on the server’s own rounds, with no app open', async () => {
  await buy('monthly');
  day = 37;
  await entitlements.recheckDue();
  const { expiresAt } = await db.Purchase.findOne();
  assert.equal((expiresAt - START) / DAY_MS, 67);
});

test('a monthly member who was granted 45 days is active on day 46', async () => {
  await buy('monthly');
  const granted = await entitlements.record(member.id, {
    id: randomUUID(),
    productId: 'grant',
    source: 'one_time',
    expiresAt: new Date(START + 45 * DAY_MS),
  });
  assert.deepEqual([granted.productId, granted.renewingProductId], ['grant', 'monthly']);
  assert.equal(await isActiveOn(46), true);
});

test('a cancelled subscription ends with its period', async () => {
  store.cancel(await buy('monthly'));
  assert.deepEqual([await isActiveOn(36.9), await isActiveOn(37)], [true, false]);
});

test('a declined card has three days of grace, and a later payment brings her back', async () => {
  const receipt = await buy('monthly');
  store.declineCard(receipt);
  assert.deepEqual([await isActiveOn(39.9), await isActiveOn(40)], [true, false]);
  store.acceptCard(receipt);
  assert.equal(await isActiveOn(41), true);
});

test('a refund ends a plan within a day, and its receipt restores nothing', async () => {
  const receipt = await buy('lifetime');
  store.refund(receipt);
  const restored = await member.call('POST /purchases', { productId: 'lifetime', receipt });
  assert.equal(restored.body.error.code, 'receipt_refused');
  assert.equal(await isActiveOn(1), false);
});

test('a store that is down takes nothing from her within the grace, and is asked again', async () => {
  await buy('monthly');
  store.answerAfter(storeIsDown);
  const { status, body } = await member.call('POST /purchases', purchaseOf('lifetime'));
  assert.deepEqual([status, body.error.code], [503, 'store_unavailable']);
  assert.equal(await isActiveOn(39), true);
  store.answerAfter();
  assert.equal(await isActiveOn(45), true);
});

test('a slow answer from the store doesn’t undo a revocation', async () => {
  await buy('monthly');
  store.answerAfter(() => entitlements.revoke(member.id));
  assert.deepEqual([await isActiveOn(1), await isActiveOn(38)], [false, false]);
});

test('a purchase is the buyer’s, also when another member sends it first', async () => {
  const other = await server.signUp({ answers: null });
  const { body } = await other.call('POST /purchases', purchaseOf('lifetime'));
  assert.equal(body.error.code, 'purchase_taken');
  assert.equal((await other.ask('GET /entitlement')).active, false);
  assert.equal(await isActiveOn(0), true);
});

test('a deleted account’s purchase goes to her new one, unless it was revoked', async () => {
  const revoked = await buy('lifetime');
  await entitlements.revoke(member.id);
  const honest = await buy('twelve_weeks');
  await member.ask('DELETE /account');

  member = await server.signUp({ answers: null });
  const restore = async (productId, receipt) =>
    (await member.ask('POST /purchases', { productId, receipt })).active;
  assert.equal(await restore('lifetime', revoked), false);
  assert.equal(await restore('lifetime', revoked), false);
  assert.equal(await restore('twelve_weeks', honest), true);
});
