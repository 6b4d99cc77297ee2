import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { localDay } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { classOf, moveOf } from '../support/content.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';

const MARCH_10 = { date: '2024-03-10', weightKg: 64.2, waistCm: 74.123, hipCm: null };

let app;

before(async () => {
  app = await startApp({ samples: false, content: { moves: [moveOf()], classes: [classOf()] } });
});
afterEach(() => app.closePages());
after(() => app.close());

const expectStored = (member, measurements) =>
  eventually(async () =>
    assert.deepEqual(
      (await storedRecords(member, 'measurement')).map(({ enteredAt, ...values }) => values),
      measurements,
    ),
  );

test('check 7: a measurement added offline is charted at once, and syncs on reconnecting', async () => {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/progress' });
  await see(page, 'No measurements yet');
  await page.context().setOffline(true);

  await button(page, 'Add measurement').click();
  await fill(page, { 'Weight (kg)': '64,2' });
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save measurement').click();
  const chart = byRole(page, 'img', /^Weight: 64\.2 kg on/);
  await see(chart.locator('circle'));
  await see(page, 'waiting to sync: 1 measurement.');
  assert.deepEqual(await storedRecords(member, 'measurement'), []);

  await page.context().setOffline(false);
  await seeNo(page, 'waiting to sync');
  await expectStored(member, [
    { date: localDay(Date.now()), weightKg: 64.2, waistCm: null, hipCm: null },
  ]);
});

test('in pounds and far from UTC, an edit leaves the other values exact; then she deletes it', async () => {
  const member = await app.signUp({ answers: { units: 'imperial' } });
  await storeRecords(member, 'measurement', [MARCH_10]);
  const page = await app.open({
    member,
    path: '/progress/measurements',
    timezoneId: 'America/Los_Angeles',
  });

  await button(page, 'Edit Mar 10, 2024').click();
  assert.equal(await field(page, 'Weight (lb)').inputValue(), '141.5');
  assert.equal(await field(page, 'Date').inputValue(), '2024-03-10');
  await fill(page, { Date: '2024-02-29', 'Hips (in)': '40' });
  await page.keyboard.press('Enter');
  await expectStored(member, [{ ...MARCH_10, date: '2024-02-29', hipCm: 101.6 }]);

  await button(page, 'Delete Feb 29, 2024').click();
  await button(page, 'Delete').click();
  await see(page, 'No measurements yet');
  await expectStored(member, []);
});

test('after two weigh-ins in a day, the second stays her weight when she adds to the first', async () => {
  const member = await app.signUp({ answers: { units: 'imperial' } });
  const page = await app.open({ member, path: '/progress/measurements' });
  for (const weight of ['150', '149']) {
    await button(page, 'Add measurement').click();
    await fill(page, { 'Weight (lb)': weight });
    await button(page, 'Save measurement').click();
    await see(page, `Weight ${weight} lb`);
  }
  await button(page, /^Edit /)
    .last()
    .click();
  await fill(page, { 'Hips (in)': '29.125' });
  await button(page, 'Save measurement').click();
  await see(page, 'Hips 29.125 in');
  await page.goto('/app/progress');
  await see(byRole(page, 'img', /^Weight: 2 entries, from 150 lb on .* to 149 lb on/));
  await see(page, 'Down 1 lb overall');
});

test('Progress shows her minutes and bests, and discarding a rejected edit restores the record', async () => {
  const member = await app.signUp();
  const squats = (kg, reps) => logOf({ loads: [{ exercise: 'goblet-squat', kg, reps }] });
  await storeRecords(member, 'workoutLog', [squats(12, 8), squats(10, 12)]);
  await storeRecords(member, 'measurement', [MARCH_10]);
  const page = await app.open({ member, path: '/progress' });
  await see(
    byRole(page, 'img', /^Weekly minutes .* target of 180: (0, ){7}40$/).locator('svg'),
    /^40$/,
  );
  for (const [link, path] of [
    [/^Goblet squat 12 kg × 8/, 'exercises/goblet-squat'],
    [/^Workout history 2 workouts/, 'workouts'],
  ]) {
    await button(page, link).click();
    await page.waitForURL(`**/app/${path}`);
    await button(page, 'Back').click();
  }

  // The form allows only what the server does, so the edit is spoiled on its way there.
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route.request().postData().replace('"weightKg":65', '"weightKg":1'),
    }),
  );
  await button(page, /^Measurements/).click();
  await button(page, 'Edit Mar 10, 2024').click();
  await fill(page, { 'Weight (kg)': '65' });
  await button(page, 'Save measurement').click();
  await button(page, 'Back').click();
  await see(page, 'A measurement couldn’t sync. Enter 20 to 400 kg');
  await button(page, 'Discard').click();
  await see(byRole(page, 'img', 'Weight: 64.2 kg on Mar 10, 2024'));
  await expectStored(member, [MARCH_10]);
});
