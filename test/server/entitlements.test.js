import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { classOf, moveOf } from '../support/content.js';
import { changeOf, logOf } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer({
  content: { moves: [moveOf()], classes: [classOf(), classOf({ id: 'taster', premium: false })] },
});
await server.context.media.save(classOf().video, (file) => writeFile(file, 'a video'));
after(() => server.close());

let member;
beforeEach(async () => {
  server.shiftClock(0);
  member = await server.signUp({ answers: null });
});

const purchaseOf = (productId, daysAgo = 0) => ({
  productId,
  receipt: `sandbox-${randomUUID()}@${Date.now() - daysAgo * DAY_MS}`,
});
const mayPlay = async (id = 'squat-school') =>
  (await member.ask(`GET /classes/${id}`)).videoUrl !== null;
const daysUntil = (time) => Math.round((Date.parse(time) - Date.now()) / DAY_MS);

test('without a plan she gets previews and free classes, and no premium video', async () => {
  const { active, inTrial, licenseExpiresAt } = await member.ask('GET /entitlement');
  assert.deepEqual([active, inTrial, licenseExpiresAt], [false, false, null]);
  const previews = [
    await member.ask('GET /classes'),
    await member.ask('GET /classes/squat-school'),
  ];
  assert.doesNotMatch(JSON.stringify(previews), /\.mp4/);
  assert.equal(await mayPlay('taster'), true);
  assert.equal((await member.call('GET /classes/taster/download')).body.error.code, 'plan_needed');
});

test('the monthly plan starts in its trial, and unlocks playing and downloading', async () => {
  const { active, inTrial, source } = await member.ask('POST /purchases', purchaseOf('monthly'));
  assert.deepEqual([active, inTrial, source], [true, true, 'subscription']);
  assert.equal(await mayPlay(), true);
  const { url, bytes, licenseExpiresAt } = await member.ask('GET /classes/squat-school/download');
  assert.deepEqual([await (await fetch(url)).text(), bytes], ['a video', 7]);
  assert.equal(daysUntil(licenseExpiresAt), 30);

  member = await server.signUp({ answers: null });
  assert.equal(await mayPlay(), false);
});

test('a lapse locks premium video, and not her own history', async () => {
  await member.ask('POST /purchases', purchaseOf('twelve_weeks'));
  server.shiftClock(84 * DAY_MS);
  member = await server.signIn(member);
  const { active, productId } = await member.ask('GET /entitlement');
  assert.deepEqual([active, productId, await mayPlay()], [false, 'twelve_weeks', false]);
  const { changes } = await member.ask('POST /sync', {
    changes: [changeOf('workoutLog', logOf())],
  });
  assert.equal(changes.length, 1);
});

test('the purchase that lasts longest counts, whichever came last', async () => {
  await member.ask('POST /purchases', purchaseOf('lifetime', 400));
  const { active, expiresAt } = await member.ask('POST /purchases', purchaseOf('monthly', 90));
  assert.deepEqual([active, expiresAt], [true, null]);
});

test('a receipt restores her own plan, and unlocks no second account', async () => {
  const purchase = purchaseOf('monthly', 10);
  const { expiresAt } = await member.ask('POST /purchases', purchase);
  assert.equal((await member.ask('POST /purchases', purchase)).expiresAt, expiresAt);
  member = await server.signUp({ answers: null });
  assert.equal((await member.call('POST /purchases', purchase)).status, 409);
  assert.equal(await mayPlay(), false);
});

test('a refused receipt and a revoked purchase unlock nothing', async () => {
  const purchase = purchaseOf('lifetime');
  assert.equal(
    (await member.call('POST /purchases', { ...purchase, receipt: 'made up' })).status,
    402,
  );
  await member.ask('POST /purchases', purchase);
  await server.context.entitlements.revoke(member.id);
  assert.equal((await member.ask('POST /purchases', purchase)).active, false);
  assert.equal(await mayPlay(), false);
});

test('a server with no receipt verifier sells nothing', async (t) => {
  const production = await startServer({ verifyReceipt: undefined });
  t.after(production.close);
  const buyer = await production.signUp({ answers: null });
  assert.equal(
    (await buyer.call('POST /purchases', purchaseOf('monthly'))).body.error.code,
    'no_store',
  );
});
