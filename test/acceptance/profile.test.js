import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, seeNo } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

test('onboarding asks for each answer, keeps them through a reload, and enrolls her in nothing', async () => {
  const member = await app.signUp({ answers: null });
  const page = await app.open({ member, locale: 'en-US' });
  const goOn = () => button(page, 'Continue').click();

  await goOn();
  await see(page, 'Choose a goal.');
  await byRole(page, 'radio', /^Lose fat/).click();
  await seeNo(page, 'Choose a goal.');
  await goOn();
  await byRole(page, 'radio', /^Advanced/).click();
  await goOn();
  await byRole(page, 'checkbox', /^Dumbbells/).click();
  await byRole(page, 'checkbox', '15 lb').click();
  await button(page, 'Other').click();
  await fill(page, { 'Weight of one, in lb': '-3' });
  await button(page, 'Add weight').click();
  await see(page, /^A dumbbell weighs/);
  await fill(page, { 'Weight of one, in lb': ' 17,5 ' });
  await button(page, 'Add weight').click();
  await goOn();
  for (const weekday of ['Wednesday', 'Friday']) await byRole(page, 'checkbox', weekday).click();
  await goOn();
  await see(page, 'Choose two to five days a week.');

  await page.reload();
  await byRole(page, 'checkbox', 'Monday').click();
  await page.evaluate(() => history.back());
  assert.ok(await byRole(page, 'checkbox', '17.5 lb').isChecked());
  await goOn();
  await see(page, 'Step 4 of 6');
  await byRole(page, 'radio', '30 min').click();
  await goOn();
  await byRole(page, 'checkbox', /^Shoulders/).click();
  await goOn();
  await byRole(page, 'radio', /^Pregnant/).click();
  await see(page, /check with your clinician/);
  await see(page, 'Bleeding or leaking fluid');
  await byRole(page, 'radio', 'None of these').click();
  await goOn();
  await see(page, /^Tuesday · \d+ min · Dumbbells/);
  await see(page, /^Saturday · \d+ min · Optional/);
  await button(page, 'Looks good').click();
  await see(button(page, 'Start free trial'));

  await eventually(async () => assert.equal((await member.ask('GET /profile')).usualMinutes, 30));
  const { goal, level, units, dumbbellsKg, weekdays, goEasyOn } = await member.ask('GET /profile');
  assert.deepEqual(
    [goal, level, units, dumbbellsKg.map(WEIGHT_UNITS.imperial.show), weekdays, goEasyOn],
    ['lose_fat', 'advanced', 'imperial', [15, 17.5], [2, 3, 4, 5, 6], ['shoulders']],
  );
  assert.deepEqual(await storedRecords(member, 'enrollment'), []);
});

test('an edited answer changes her fit, reps and swaps at once', async () => {
  const page = await app.open({
    member: await app.signUp(),
    path: '/classes/squat-school',
    size: 'desktop',
  });
  await see(page, 'Fits you');
  await see(button(page, /Goblet squat .* 6 kg × 12/));

  await byRole(page, 'tab', 'Settings').click();
  await button(page, /^Training profile/).click();
  for (const [question, role, answer] of [
    [/^Level/, 'radio', /^Advanced/],
    [/^Equipment/, 'checkbox', /^No equipment/],
    [/^Go easy on/, 'checkbox', /^Knees/],
  ]) {
    await button(page, question).click();
    await byRole(page, role, answer).click();
    await button(page, 'Save').click();
    await seeNo(button(page, 'Save'));
  }
  await button(page, 'Back').click();
  await page.waitForURL('**/settings');
  await page.goBack();
  await see(page, /Needs dumbbells[^]*\d moves? changed to avoid deep knee bends/);
  await see(button(page, /Instead of Goblet squat.*15 reps/));
});

test('she edits her profile offline, and a change made meanwhile on another device holds too', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings/training' });
  await see(page, 'Training days');
  await page.context().setOffline(true);
  await button(page, /^Go easy on/).click();
  await byRole(page, 'checkbox', /^Back/).click();
  await button(page, 'Save').click();
  await see(button(page, 'Go easy on Back'));

  await button(page, /^Equipment/).click();
  await button(page, 'Adjustable').click();
  await fill(page, { 'From, in kg': '2', 'To, in kg': '16', 'Step, in kg': '2' });
  await button(page, 'Add weights').click();
  await button(page, 'Save').click();
  await see(page, 'Dumbbells · 8 weights, 2 to 16 kg');

  await member.ask('PATCH /profile', { level: 'beginner', goEasyOn: ['pregnancy'] });
  await page.context().setOffline(false);
  await see(page, 'Pregnant');
  await see(button(page, 'Level Beginner'));
  await eventually(async () => {
    const { goEasyOn, dumbbellsKg } = await member.ask('GET /profile');
    assert.deepEqual([goEasyOn, dumbbellsKg.length], [['pregnancy', 'back'], 8]);
  });
});

test('a change that the server hasn’t got survives a reload, and is sent by itself', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/settings/training' });
  await page.route('/profile', (route) => route.abort());
  await button(page, /^Goal/).click();
  await byRole(page, 'radio', /^Tone/).click();
  await button(page, 'Save').click();
  await see(button(page, 'Goal Tone'));
  await page.reload();
  await see(button(page, 'Goal Tone'));
  assert.equal((await member.ask('GET /profile')).goal, 'strength');
  await page.unroute('/profile');
  await eventually(async () => assert.equal((await member.ask('GET /profile')).goal, 'tone'));
});

for (const [choice, level] of [
  ['Move to Intermediate', 'intermediate'],
  ['Not now', 'beginner'],
]) {
  test(`after six easy workouts she decides on her level: ${choice}`, async () => {
    const member = await app.signUp({ answers: { level: 'beginner' } });
    await storeRecords(
      member,
      'workoutLog',
      [1, 2, 3, 4, 5, 6].map((date) => logOf({ day: `2026-12-0${date}`, rpe: 4 })),
    );
    const page = await app.open({ member });
    await button(page, choice).click();
    await seeNo(page, 'Ready for a step up?');
    await eventually(async () => assert.equal((await member.ask('GET /profile')).level, level));
  });
}
