import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { setSuspension } from '@fourte/server/features/community/moderation';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo, words } from '../support/page.js';

const app = await startApp();
after(app.close);
afterEach(app.closePages);

test('her name and units are saved, and a change is never lost without a question', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings' });
  await button(page, /Ana/).click();
  await fill(page, { Name: '  ' });
  await button(page, 'Save').click();
  await see(page, 'Enter your name.');

  await fill(page, { Name: ' Zoë <b> ' });
  await byRole(page, 'radio', 'lb and in').click();
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  assert.equal(await field(page, 'Name').inputValue(), ' Zoë <b> ');

  await page.route('**/profile', (route) => route.abort());
  await button(page, 'Save').click();
  await see(page, 'Saved');
  await page.unroute('**/profile');
  await fill(page, { Name: 'Someone else' });
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await see(page, 'Zoë <b>');
  await eventually(async () => {
    const { displayName, units } = await member.ask('GET /profile');
    assert.deepEqual([displayName, units], ['Zoë <b>', 'imperial']);
  });
});

test('a rename that is refused for a suspension says so, and holds up no other change', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings/profile' });
  await setSuspension(app.context, member.id, new Date(Date.now() + 3 * DAY_MS));
  const { message } = (await member.call('PATCH /profile', { displayName: 'Anna' })).body.error;
  await fill(page, { Name: 'Anna' });
  await button(page, 'Save').click();
  await see(page, message);

  await page.context().setOffline(true);
  await byRole(page, 'radio', 'lb and in').click();
  await button(page, 'Save').click();
  await see(page, 'Saved');
  await page.context().setOffline(false);
  await eventually(async () => {
    const { displayName, units } = await member.ask('GET /profile');
    assert.deepEqual([displayName, units], ['Ana', 'imperial']);
  });
  await page.goto('/app/');
  await see(page, `A change to your profile couldn’t sync. ${message}`);
});

test('a rename on one device and new units on another, with its form open, both hold', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings/profile' });
  await see(field(page, 'Name'));
  await member.ask('PATCH /profile', { displayName: 'Anabel' });
  await byRole(page, 'radio', 'lb and in').click();
  await button(page, 'Save').click();
  await eventually(async () => {
    const { displayName, units } = await member.ask('GET /profile');
    assert.deepEqual([displayName, units], ['Anabel', 'imperial']);
  });
});

test('her page, post and comment follow a new name', async () => {
  const member = await app.signUp({ subscribed: true, displayName: 'Oldname' });
  const post = await member.ask('POST /posts', { text: 'Day one' });
  await member.ask(`POST /posts/${post.id}/comments`, { text: 'And day two' });
  const page = await app.open({ member, path: `/posts/${post.id}` });
  await see(page, 'And day two');
  await button(page, /Oldname/)
    .first()
    .click();
  await button(page, 'Edit profile').click();
  await fill(page, { Name: 'Newname' });
  await button(page, 'Save').click();
  await see(page, 'Saved');

  await button(page, 'Back').click();
  await see(byRole(page, 'heading', 'Newname'));
  await button(page, 'Back').click();
  await see(page, 'And day two');
  assert.equal(await words(page, 'Newname').count(), 2);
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
