import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { button, byRole, field, fill, see, seeNo, words } from '../support/page.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });
const isAt = (page, path) => page.waitForFunction((wanted) => location.pathname === wanted, path);
const pressBack = (page) => page.evaluate(() => history.back());

/** Two separate taps on one spot, the second once the first has had its effect. The page's timers wait meanwhile. */
async function tapTwice(page, target, waitForEffect) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.evaluate(() => {
    const { setTimeout } = window;
    const held = [];
    window.setTimeout = (work, delay, ...rest) =>
      delay >= 300
        ? -held.push(() => setTimeout(work, delay, ...rest))
        : setTimeout(work, delay, ...rest);
    window.releaseTimers = () => {
      window.setTimeout = setTimeout;
      held.forEach((start) => start());
    };
  });
  await tap();
  await waitForEffect();
  await tap();
  await page.evaluate(() => window.releaseTimers());
}

async function startOnboarding() {
  const page = await app.open({ member: await app.signUp({ answers: null }), hasTouch: true });
  await byRole(page, 'radio', /^Tone/).click();
  await button(page, 'Continue').click();
  await byRole(page, 'radio', /^Beginner/).click();
  return page;
}

test('a double tap skips no onboarding question', async () => {
  const page = await startOnboarding();
  await tapTwice(page, button(page, 'Continue'), () => see(page, /^Step 3 of/));
  await button(page, 'Back').click();
  await see(page, /^Step 2 of/);
});

test('a double tap on Play doesn’t start a trial', async () => {
  const member = await app.signUp();
  const { id } = (await member.ask('GET /classes')).find(({ premium }) => premium);
  const page = await app.open({ member, path: `/classes/${id}`, hasTouch: true });
  await tapTwice(page, button(page, /^Play/), () => see(button(page, 'Start free trial')));
  await button(page, 'Close').click();
  await see(button(page, /^Play/));
  assert.equal((await member.ask('GET /entitlement')).active, false);
});

test('a double tap deletes one shopping item', async () => {
  const page = await app.open({
    member: await app.signUp(),
    path: '/shopping-list',
    hasTouch: true,
  });
  for (const name of ['Apples', 'Pears', 'Plums']) {
    await page.getByRole('textbox').first().fill(name);
    await page.keyboard.press('Enter');
    await see(button(page, `Delete ${name}`));
  }
  const deletes = button(page, /^Delete /);
  await tapTwice(page, deletes.first(), () => seeNo(deletes.nth(2)));
  await deletes.first().click({ trial: true });
  assert.equal(await deletes.count(), 2);
});

test('on a tablet, a double tap on Delete account only asks', async () => {
  const member = await app.signUp();
  const page = await app.open({
    member,
    path: '/settings',
    hasTouch: true,
    viewport: { width: 768, height: 1024 },
  });
  await tapTwice(page, button(page, 'Delete account'), () =>
    see(heading(page, 'Delete your account')),
  );
  await button(page, 'Back').click();
  await see(heading(page, 'Settings'));
  assert.equal((await member.call('GET /profile')).status, 200);
});

test('the browser’s Back steps through onboarding, and keeps her answers', async () => {
  const page = await startOnboarding();
  await button(page, 'Continue').click();
  await see(page, /^Step 3 of/);
  await pressBack(page);
  await see(page, /^Step 2 of/);
  await pressBack(page);
  await see(page, /^Step 1 of/);
  assert.ok(await byRole(page, 'radio', /^Tone/).isChecked());
});

for (const [way, openProgress] of [
  ['a link', (page) => page.goto('/app/progress')],
  [
    'Today',
    (page) =>
      button(page, /^Progress/)
        .first()
        .click(),
  ],
]) {
  test(`from ${way}, the browser’s Back closes a sheet, and asks before it drops what she typed`, async () => {
    const page = await app.open({ member: await app.signUp() });
    await openProgress(page);
    await button(page, 'Add measurement').click();
    await field(page, 'Weight (kg)').click();
    await pressBack(page);
    await seeNo(page.getByRole('dialog'));

    await button(page, 'Add measurement').click();
    await fill(page, { 'Weight (kg)': '64,2' });
    await pressBack(page);
    await button(page, 'Keep editing').click();
    assert.equal(await field(page, 'Weight (kg)').inputValue(), '64,2');
    await pressBack(page);
    await button(page, 'Discard changes').click();
    await see(heading(page, 'Progress'));
    await isAt(page, '/app/progress');

    await pressBack(page);
    await see(heading(page, 'Today'));
  });
}

test('the browser’s Back asks before it leaves a changed form', async () => {
  const page = await app.open({ member: await app.signUp(), path: '/settings/profile' });
  await page.getByRole('textbox').first().fill('Anabel');
  await pressBack(page);
  await see(words(page, 'Leave without saving?'));
  await isAt(page, '/app/settings/profile');
  await button(page, 'Discard changes').click();
  await see(heading(page, 'Settings'));
});

test('after a reload, the app’s Back leads up through each parent', async () => {
  const page = await app.open({ member: await app.signUp() });
  for (const [path, ...parents] of [
    ['/classes/squat-school', 'Library'],
    ['/shopping-list', 'Nutrition'],
    ['/progress/measurements', 'Progress', 'Today'],
  ]) {
    await page.goto(`/app${path}`);
    for (const parent of parents) {
      await button(page, 'Back').click();
      await see(heading(page, parent));
    }
  }
});
