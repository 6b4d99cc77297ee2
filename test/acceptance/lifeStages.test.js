import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, localDay } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, seeNo } from '../support/page.js';
import { logOf, storeRecords } from '../support/records.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const daysAgo = (count) => addDays(localDay(Date.now()), -count);

async function tickedPostpartum(lastLiftedAgo) {
  const member = await app.signUp({ answers: { goEasyOn: ['postpartum'] } });
  const loads = [{ exercise: 'goblet-squat', kg: 12, reps: 12, targetReps: 12 }];
  await storeRecords(member, 'workoutLog', [logOf({ day: daysAgo(lastLiftedAgo), loads })]);
  return member;
}

test('a member who had ticked postpartum is asked once, and nothing rises until she answers', async () => {
  const page = await app.open({ member: await tickedPostpartum(2), path: '/classes/squat-school' });
  await see(page, /Keep it steady until you’ve answered/);
  await page.goto('/app/');
  await see(page, 'Have you given birth lately?');
  await button(page, 'No').click();
  await seeNo(page, 'Have you given birth lately?');
  await page.goto('/app/classes/squat-school');
  await see(page, /Suggested 12\.5 kg/);
});

test('after a birth she starts from her lightest, and brings jumping back after a symptom check', async () => {
  const member = await tickedPostpartum(304);
  const page = await app.open({ member });
  await button(page, 'Yes, I have').click();
  await button(page, 'Save').click();
  await see(page, 'Choose the day, or one close to it.');
  await fill(page, { 'Day of the birth': daysAgo(120) });
  await byRole(page, 'checkbox', 'It was a cesarean').click();
  await button(page, 'Save').click();
  await see(page, '17 weeks ago · Cesarean');
  await see(page, 'Get stronger · Now');

  await button(page, 'Take the symptom check').click();
  await byRole(page, 'checkbox', 'Leaking').click();
  await see(page, /See one before you add jumping/);
  await button(page, 'Keep going easy').click();
  await button(page, 'Take the symptom check').click();
  await byRole(page, 'checkbox', 'None of these').click();
  await button(page, 'Bring them back').click();
  await see(page, /jumping and strong abdominal work are back/);
  await eventually(async () => {
    const { resumedImpact, goEasyOn } = await member.ask('GET /profile');
    assert.deepEqual([resumedImpact, goEasyOn], [true, []]);
  });

  await page.goto('/app/exercises/goblet-squat');
  await see(page, '6 kg × 12');
  await see(page, /^A fresh start after the birth/);
});

test('from six weeks after a birth, her check moves her on to the next stage', async () => {
  const page = await app.open({
    member: await app.signUp({ answers: { birthDate: daysAgo(50) } }),
  });
  await see(page, 'Have you had your postnatal check?');
  await button(page, 'Yes, I have').click();
  await seeNo(page, 'Have you had your postnatal check?');
  await page.goto('/app/settings/training');
  await see(page, 'Rebuild · Now');
});

test('pregnancy brings no fat-loss talk, and goes in one tap with no question', async () => {
  const answers = { goal: 'lose_fat', goEasyOn: ['pregnancy', 'knees'], dueDate: daysAgo(-112) };
  const member = await app.signUp({ answers });
  const page = await app.open({ member, path: '/settings' });
  await see(button(page, /^Training profile Get stronger/));
  await button(page, /^Training profile/).click();
  await see(page, /^24 weeks · Due/);
  await see(page, 'Your baby moving less');
  await seeNo(page, /\bfat\b/i);

  await button(page, 'Remove life stage').click();
  await see(button(page, 'Life stage Not set'));
  await seeNo(page, /pregnan|baby|birth/i);
  await eventually(async () => {
    const { goEasyOn, dueDate } = await member.ask('GET /profile');
    assert.deepEqual([goEasyOn, dueDate], [['knees'], null]);
  });
});
