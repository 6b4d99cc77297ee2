import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, localDay } from '@fourte/rules/basics/days';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, seeNo } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';
import { chooseWholeClass, finishAndLog, playClass } from '../support/training.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const daysAgo = (count) => addDays(localDay(Date.now()), -count);

const liftOn = (ago, load, more) =>
  logOf({
    day: daysAgo(ago),
    loads: [{ exercise: 'goblet-squat', kg: 10, reps: 12, targetReps: 12, ...load }],
    ...more,
  });

async function memberWith(logs, answers) {
  const member = await app.signUp({ subscribed: true, answers });
  await storeRecords(member, 'workoutLog', logs);
  return member;
}

test('a personal best opens with advice that follows from her history', async () => {
  const member = { ...TEST_LOGINS.subscriber, password: TEST_PASSWORD };
  const page = await app.open({ member, path: '/progress' });
  await see(page, /\d+% stronger\sthan 8 weeks ago/);
  await button(page, / kg × \d+ · /)
    .first()
    .click();
  await see(page, 'Next time');
  await see(page, /, so .*\.$/);
  await seeNo(page, /First time/);
});

test('the 5% suggestion is in sight on the exercise’s page, Class Detail and the Log sheet', async () => {
  const reason = 'Suggested 10.5 kg. You don’t own that, so add two reps.';
  const member = await memberWith([liftOn(2)]);
  const page = await app.open({ member, path: '/exercises/goblet-squat' });
  await see(page, reason);
  await page.goto('/app/classes/squat-school');
  await see(page, reason);
  await playClass(page);
  await button(page, 'Finish').click();
  await chooseWholeClass(page);
  await see(page.getByRole('dialog'), reason);
});

test('missed reps never raise her load', async () => {
  const member = await memberWith([liftOn(2, { reps: 10, askedReps: 14 }, { rpe: 7 })]);
  const page = await app.open({ member, path: '/exercises/goblet-squat' });
  await see(page, '10 kg × 12');
  await see(page, 'You did 10 of 14 reps, so aim for 12.');
  await seeNo(page, /Suggested/);
});

test('a lift keeps its name and passes no load on when she becomes pregnant', async () => {
  const member = await memberWith([liftOn(2, { exercise: 'weighted-bridge', kg: 12 })], {
    goEasyOn: ['pregnancy'],
  });
  const page = await app.open({ member, path: '/progress' });
  await button(page, /^Weighted bridge 12 kg × 12/).click();
  await see(page, /classes give you another move instead/);
  await seeNo(page, /12\.5 kg/);
});

test('a weight that she logs joins her dumbbells, unless she declines', async () => {
  const member = await memberWith([], { dumbbellsKg: [2, 3, 5] });
  const owns = (weights) =>
    eventually(async () =>
      assert.deepEqual((await member.ask('GET /profile')).dumbbellsKg, weights),
    );
  const page = await app.open({ member, path: '/classes/squat-school' });
  await playClass(page);
  await finishAndLog(page, { fields: { 'Goblet squat weight': '10' } });
  await see(page, 'We’ve added 10 kg to your dumbbells.');
  await see(page, '10 kg × 14');
  await see(page, 'Suggested 10.5 kg. You don’t own that, so add two reps.');
  await see(page, 'Your first workout');
  await owns([2, 3, 5, 10]);

  await button(page, 'I don’t own that').click();
  await see(page, 'Your last weight isn’t among your dumbbells, so take 5 kg.');
  await owns([2, 3, 5]);
});

test('her history shows outside activity, and a corrected lift changes her advice', async () => {
  const walk = { classId: null, activity: 'walk', title: 'Walk', rpe: null, minutes: 40 };
  const member = await memberWith([liftOn(2), logOf({ day: daysAgo(1), ...walk })]);
  const page = await app.open({ member, path: '/workouts' });
  await see(page, '1 workout · 1 activity');
  await button(page, /^Walk .* 40 min$/).click();
  await seeNo(button(page, 'Add an exercise'));
  await fill(page, { Minutes: '45' });
  await button(page, 'Save changes').click();
  await see(button(page, /^Walk .* 45 min/));

  await button(page, /^Squat School .* Effort 6\/10/).click();
  await byRole(page, 'radio', 'Too easy').click();
  await button(page, 'Save changes').click();
  await eventually(async () => {
    const log = (await storedRecords(member, 'workoutLog')).find(({ classId }) => classId);
    assert.deepEqual([log.loads[0].felt, log.title], ['too_easy', null]);
  });
  await page.goto('/app/exercises/goblet-squat');
  await see(page, '12 kg × 8');
});

test('a carry has a personal best, which opens its history and its next weight', async () => {
  const carry = { exercise: 'farmer-march', reps: 0, targetReps: null, seconds: 40 };
  const member = await memberWith([
    liftOn(4, { ...carry, kg: 6 }),
    liftOn(2, { ...carry, felt: 'too_easy' }),
  ]);
  const page = await app.open({ member, path: '/progress' });
  await button(page, /^Farmer march 10 kg × 40 sec/).click();
  await see(page, '12 kg × 40 sec');
  await see(page, '6 kg × 40 sec');
});

test('on the last day of the week after an illness, the recap’s Next time is no longer held', async () => {
  const member = await memberWith([liftOn(2)]);
  await storeRecords(member, 'break', [{ reason: 'ill', from: daysAgo(9), to: daysAgo(7) }]);
  const page = await app.open({ member, path: '/classes/squat-school' });
  await see(page, 'Keep it steady for a week after being ill.');
  await playClass(page);
  await finishAndLog(page);
  await see(page, '10 kg × 14');
});
