import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { button, byRole, see, signInAs, signOut } from '../support/page.js';

const app = await startApp({ samples: false });
after(app.close);
afterEach(() => {
  app.shiftClock(0);
  return app.closePages();
});

const isActive = async (member) => (await member.ask('GET /entitlement')).active;
const seeSettings = (page) => see(byRole(page, 'heading', 'Settings'));

async function openPaywall() {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings' });
  await button(page, /See plans/).click();
  await see(button(page, 'Start free trial'));
  return { member, page };
}

async function launchAfter(page, days) {
  app.shiftClock(days * DAY_MS);
  await page.clock.setSystemTime(Date.now() + days * DAY_MS);
  await page.reload();
}

test('a refused purchase leaves the Paywall open with a message, and Close goes back', async () => {
  const { member, page } = await openPaywall();
  await button(page, 'Restore').click();
  await see(page, 'We found no purchase on this store account.');

  await page.context().setOffline(true);
  await button(page, 'Start free trial').click();
  await see(page, 'You weren’t charged.');
  await button(page, 'Close').click();
  await seeSettings(page);
  assert.equal(await isActive(member), false);
});

/** Buys the monthly plan while the server can't be told, and returns the receipts that are sent from then on. */
async function buyUnheard(page) {
  const receipts = new Set();
  page.on('request', (request) => {
    if (request.url().endsWith('/purchases')) receipts.add(request.postDataJSON().receipt);
  });
  await page.route('**/purchases', (route) => route.abort());
  await button(page, 'Start free trial').click();
  await see(page, 'You won’t be charged again.');
  return receipts;
}

test('a purchase that the server didn’t hear of is sent again, not bought again', async () => {
  const { member, page } = await openPaywall();
  const receipts = await buyUnheard(page);
  assert.equal(await isActive(member), false);

  await page.unroute('**/purchases');
  await button(page, 'Unlock my plan').click();
  await see(page, /In your free trial, which ends on \w+ \d+, 20\d\d/);
  assert.equal(receipts.size, 1);
});

test('such a purchase reaches the server at launch, and then renews with no app open', async () => {
  const { member, page } = await openPaywall();
  await buyUnheard(page);
  await page.unroute('**/purchases');
  await page.goto('/app/settings');
  await see(page, 'In your free trial');

  app.shiftClock(41 * DAY_MS);
  assert.equal(await isActive(await app.signIn(member)), true);
  await launchAfter(page, 41);
  await see(page, 'Renews on');
  assert.equal(await app.context.db.Purchase.count({ where: { memberId: member.id } }), 1);
});

test('Lifetime is bought once, with the Paywall open on two devices', async () => {
  const { member, page } = await openPaywall();
  const tablet = await app.open({ member, path: '/plans' });
  for (const device of [page, tablet]) await byRole(device, 'radio', /Lifetime/).click();
  await button(page, 'Buy for $299.00').click();
  await see(page, 'Active, with no end date');
  await button(tablet, 'Buy for $299.00').click();
  await see(tablet, 'You already have a plan. You weren’t charged.');
  assert.equal(await app.context.db.Purchase.count({ where: { memberId: member.id } }), 1);
});

test('a monthly member moves to Lifetime, and is told to cancel her subscription', async () => {
  const { page } = await openPaywall();
  await button(page, 'Start free trial').click();
  await button(page, 'Change plan').click();
  await byRole(page, 'radio', /Lifetime/).click();
  assert.equal(await byRole(page, 'radio', /Monthly/).count(), 0);
  await see(page, 'doesn’t end your subscription');
  await button(page, 'Buy for $299.00').click();
  await see(page, 'Active, with no end date');
  await see(page, 'Your subscription still renews');
});

test('a pass lapses when its weeks are up, and she can buy again', async () => {
  const { page } = await openPaywall();
  await byRole(page, 'radio', /12-week pass/).click();
  await button(page, 'Buy for $49.99').click();
  await see(page, 'Active through');

  await launchAfter(page, 85);
  await button(page, /Your plan ended on/).click();
  await see(page, 'Your plan has ended.');
  await byRole(page, 'radio', /Lifetime/).click();
  await button(page, 'Buy for $299.00').click();
  await see(page, 'Active, with no end date');
});

test('Restore gives another member a purchase only once its buyer’s account is gone', async () => {
  const { member: first, page } = await openPaywall();
  await buyUnheard(page);
  await button(page, 'Close').click();
  await signOut(page);
  await page.unroute('**/purchases');

  const second = await app.signUp();
  await signInAs(page, second);
  await page.goto('/app/plans');
  await button(page, 'Restore').click();
  await see(page, 'This purchase belongs to another Fourte account.');
  assert.deepEqual([await isActive(first), await isActive(second)], [true, false]);

  await first.ask('DELETE /account');
  await button(page, 'Restore').click();
  await see(byRole(page, 'heading', 'Today'));
  assert.equal(await isActive(second), true);
});

test('a guest can read the terms', async () => {
  const page = await app.open({ path: '/legal/terms' });
  await see(page, 'A subscription renews until you cancel it');
  await see(page, 'hello@fourte.test');
  await button(page, 'Back').click();
  await see(button(page, 'Create account'));
});
