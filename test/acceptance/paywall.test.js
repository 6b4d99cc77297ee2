import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { button, byRole, see, signInAs } from '../support/page.js';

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

test('a purchase that the server didn’t hear of is sent again, not bought again', async () => {
  const { member, page } = await openPaywall();
  const receipts = [];
  await page.route('**/purchases', (route) => {
    receipts.push(route.request().postDataJSON().receipt);
    return receipts.length === 1 ? route.abort() : route.continue();
  });
  await button(page, 'Start free trial').click();
  await see(page, 'You won’t be charged again.');
  assert.equal(await isActive(member), false);

  await button(page, 'Unlock my plan').click();
  await see(page, 'In your free trial');
  assert.deepEqual(receipts, [receipts[0], receipts[0]]);
});

test('such a purchase, and later its renewal, reach the server at launch', async () => {
  const { member, page } = await openPaywall();
  await page.route('**/purchases', (route) => route.abort(), { times: 1 });
  await button(page, 'Start free trial').click();
  await see(page, 'You won’t be charged again.');
  await page.goto('/app/settings');
  await see(page, 'In your free trial');

  app.shiftClock(40 * DAY_MS);
  const later = await app.signIn(member);
  assert.equal(await isActive(later), false);
  await launchAfter(page, 40);
  await see(page, 'Active through');
  assert.equal(await isActive(later), true);
  assert.equal(await app.context.db.Purchase.count({ where: { memberId: member.id } }), 1);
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

test('Restore unlocks a purchase only while no other account holds it', async () => {
  const { member: first, page } = await openPaywall();
  await button(page, 'Start free trial').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  const second = await app.signUp();
  await signInAs(page, second);
  await page.goto('/app/plans');
  await button(page, 'Restore').click();
  await see(page, 'This purchase belongs to another Fourte account.');

  await first.ask('DELETE /account');
  await button(page, 'Restore').click();
  await see(byRole(page, 'heading', 'Today'));
  assert.equal(await isActive(second), true);
});

test('a guest can read the terms', async () => {
  const page = await app.open({ path: '/legal/terms' });
  await see(page, 'A subscription renews until you cancel it');
  await button(page, 'Back').click();
  await see(button(page, 'Create account'));
});
