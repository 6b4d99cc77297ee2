import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo } from '../support/page.js';

const app = await startApp();
after(app.close);
afterEach(app.closePages);

/** The browser's databases, folders and stored values that carry her id. */
async function tracesOnDevice(page, member) {
  const names = await page.evaluate(async () => [
    ...(await indexedDB.databases()).map(({ name }) => name),
    ...(await caches.keys()),
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
    ...Object.values(localStorage),
  ]);
  return names.filter((name) => name.includes(member.id));
}

async function askToDelete() {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/classes/squat-school' });
  await button(page, /^Download/).click();
  await see(button(page, /Remove download/));
  assert.ok((await tracesOnDevice(page, member)).includes(`downloads-${member.id}`));
  await page.goto('/app/settings');
  await button(page, 'Delete account').click();
  await see(page, 'the store keeps billing you');
  return { member, page };
}

async function seeDeviceCleared(page, member) {
  await see(button(page, 'Create account'));
  await eventually(async () => assert.deepEqual(await tracesOnDevice(page, member), []));
}

test('check 12: deleting the account signs her out, and signing in again fails', async () => {
  const { member, page } = await askToDelete();
  await button(page, 'Delete my account').click();
  await seeDeviceCleared(page, member);

  await button(page, 'Sign in').click();
  await fill(page, { Email: member.email, Password: member.password });
  await button(page, 'Sign in').click();
  await see(page, 'That email and password don’t match.');
});

test('the device is cleared even if the server’s reply is lost', async () => {
  const { member, page } = await askToDelete();
  await page.route('**/account', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Delete my account').click();
  await seeDeviceCleared(page, member);
});

test('her name and units are saved, and a change is never lost without a question', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings' });
  await button(page, /Ana/).click();
  await fill(page, { Name: '  ' });
  await button(page, 'Save').click();
  await see(page, 'Enter your name.');

  await fill(page, { Name: ' Zoë <b> ' });
  await byRole(page, 'radio', 'lb and in').click();
  await page.route('**/profile', (route) => route.abort());
  await button(page, 'Save').click();
  await see(page, 'We can’t reach Fourte.');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  assert.equal(await field(page, 'Name').inputValue(), ' Zoë <b> ');

  await page.unroute('**/profile');
  await button(page, 'Save').click();
  await see(page, 'Saved');
  await fill(page, { Name: 'Someone else' });
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await see(page, 'Zoë <b>');
  const { displayName, units } = await member.ask('GET /profile');
  assert.deepEqual([displayName, units], ['Zoë <b>', 'imperial']);
});

test('a sheet leaves with its screen, but a screen behind can still ask about its changes', async () => {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await page.setViewportSize({ width: 1280, height: 800 });
  const goTo = (name) => byRole(page, 'tab', name).click();
  await goTo('Community');
  await button(page, /Write a post/).click();
  await see(page, 'New post');
  await page.goBack();
  await seeNo(page, 'New post');

  await goTo('Settings');
  await button(page, /Ana/).click();
  await fill(page, { Name: 'Anabel' });
  await goTo('Progress');
  await goTo('Today');
  await see(page, 'Leave without saving?');
});
