import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, confirmEmail, field, fill, see, signInAs } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';
import { classVideo, finishAndLog, playClass, videoPasses } from '../support/training.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

test('checks 1, 2, 3 and 6: she signs up, buys a plan, plays a class and logs it', async () => {
  const page = await app.open({ locale: 'en-GB' });
  await button(page, 'Create account').click();
  await fill(page, { Name: 'Zoë', Email: ' Zoe@Fourte.test ', Password: 'four days a week' });
  await button(page, 'Create account').click();
  await confirmEmail(page);
  for (const [role, answer] of [
    ['radio', /^Get stronger/],
    ['radio', /^Intermediate/],
    ['checkbox', /^Dumbbells/],
    ['radio', '3 days'],
    ['checkbox', /^Wrists/],
    ['radio', 'None of these'],
  ]) {
    await byRole(page, role, answer).click();
    await button(page, 'Continue').click();
  }
  await button(page, 'Looks good').click();
  await see(button(page, 'Start free trial'));
  await button(page, 'Close').click();
  await see(page, /^0 \/ 180 min/);
  await see(button(page, 'Choose a program'));

  await byRole(page, 'tab', 'Library').click();
  await fill(page, { 'Search classes or moves': 'squat school' });
  await button(page, /Squat School/).click();
  for (const locked of ['Unlock Squat School', 'Play', 'Download']) {
    await button(page, locked).click();
    await see(button(page, 'Start free trial'));
    await button(page, 'Close').click();
    await see(byRole(page, 'heading', 'Squat School'));
  }

  await button(page, 'Play').click();
  await button(page, 'Start free trial').click();
  await playClass(page);
  assert.equal(Math.round(await classVideo(page).evaluate((video) => video.duration)), 20 * 60);

  await finishAndLog(page, { rpe: 6, fields: { 'Goblet squat weight': '10' } });
  await see(page, /Suggested 10\.5 kg/);
  await button(page, 'Done').click();
  await see(page, '20 / 180 min');
  await page.goto('/app/classes/squat-school');
  await see(button(page, /Goblet squat/), /Suggested 10\.5 kg/);

  const member = await app.signIn({ email: 'zoe@fourte.test', password: 'four days a week' });
  await eventually(async () => {
    const logs = await storedRecords(member, 'workoutLog');
    assert.deepEqual(
      logs.map(({ minutes, rpe, loads: [{ exercise, kg, reps }] }) => [
        minutes,
        rpe,
        exercise,
        kg,
        reps,
      ]),
      [[20, 6, 'goblet-squat', 10, 12]],
    );
  });
});

test('a link followed while signed out opens after sign-in, unlocked from its first moment', async () => {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ path: '/classes/squat-school' });
  await page.route(
    '**/entitlement',
    async (check) => {
      await see(byRole(page, 'progressbar', 'Loading'));
      await check.continue();
    },
    { times: 1 },
  );
  await signInAs(page, member);
  const poster = button(page, /^(Watch|Unlock) Squat School/);
  assert.equal(await poster.getAttribute('aria-label'), 'Watch Squat School');
  await button(page, 'Back').click();
  await see(byRole(page, 'heading', 'Library'));
});

test('a new device shows her week only once it has her history', async () => {
  const member = await app.signUp();
  await storeRecords(member, 'workoutLog', [logOf()]);
  const page = await app.open();
  const checked = page.waitForResponse('**/entitlement');
  await page.route('**/sync', (exchange) => checked.then(() => exchange.continue()), { times: 1 });
  await signInAs(page, member);
  assert.equal(await page.getByText('/ 180 min').textContent(), '20 / 180 min');
});

test('the keyboard alone completes the main job', async () => {
  const page = await app.open({ size: 'desktop' });
  async function tabTo(target) {
    await see(target);
    for (let presses = 0; presses < 80; presses += 1) {
      if (await target.first().evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    assert.fail(`Tab never reached ${target}`);
  }
  const press = (target, key = 'Enter') => tabTo(target).then(() => page.keyboard.press(key));
  const type = (label, text) => tabTo(field(page, label)).then(() => page.keyboard.type(text));

  await press(button(page, 'Create account'));
  await type('Name', 'Kim');
  await type('Email', 'kim@fourte.test');
  await type('Password', 'no mouse needed\n');
  await press(button(page, 'Fill in the code'));
  await press(button(page, 'Confirm email'));
  for (const answer of [/^Tone/, /^Beginner/]) {
    await press(byRole(page, 'radio', answer), 'Space');
    await press(button(page, 'Continue'));
  }
  for (const step of [3, 4, 5, 6]) {
    await see(page, `Step ${step} of 6`);
    await press(button(page, 'Continue'));
  }
  await press(button(page, 'Looks good'));
  await press(button(page, 'Start free trial'));
  await press(byRole(page, 'tab', 'Library'));
  await type('Search classes or moves', 'squat school');
  await press(button(page, /Squat School/));
  await press(button(page, 'Play'));
  await videoPasses(page, 0);
  await press(button(page, 'Finish'));
  await press(byRole(page, 'radio', 'The whole class'), 'Space');
  await press(byRole(page, 'radio', 'RPE 7'), 'Space');
  await press(button(page, 'Save workout'));
  await press(button(page, 'Done'));
  await see(page, '20 / 180 min');
});
