import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, DAY_MS, localDay } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, see, seeNo } from '../support/page.js';
import { enrollmentOf, logOf, storedRecords, storeRecords } from '../support/records.js';
import { finishAndLog, videoPasses } from '../support/training.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const daysAgo = (count) => addDays(localDay(Date.now()), -count);

async function enrolledMember(programId, day = daysAgo(0)) {
  const member = await app.signUp({ subscribed: true });

  const [enrollmentId] = await storeRecords(member, 'enrollment', [enrollmentOf(programId, day)]);
  return { member, enrollmentId };
}

test('check 8: day 1 of the challenge is marked done, and deleting its log reopens it', async () => {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await button(page, 'Choose a program').click();
  await button(page, /21-Day Glute Challenge/).click();
  await button(page, 'Start this program').click();
  await button(page, 'Start day 1').click();
  await finishAndLog(page);
  await button(page, 'Done').click();
  await see(page, 'Done for today');
  await see(button(page, 'Train anyway'));
  await button(page, 'See program').click();
  await see(button(page, 'Day 1, done'));
  await see(page, /· Active$/);

  await page.goto('/app/workouts');
  await button(page, /RPE 6/).click();
  await button(page, 'Delete workout').click();
  await button(page, 'Delete').click();
  await see(page, 'No workouts yet');
  await page.goto('/app/programs/glute-challenge');
  await see(button(page, 'Day 1, next'));
});

test('Short on time swaps in an Express class, one tap starts it, and it completes the day', async () => {
  const { member } = await enrolledMember('method-block-5');
  const page = await app.open({ member });
  await see(button(page, /Week 1 · Day 1.* 3\d min · Dumbbells/i));
  await byRole(page, 'checkbox', 'Short on time').click();
  await see(button(page, /Week 1 · Day 1.* (1\d|20) min/i));
  await button(page, 'Start workout').click();
  await videoPasses(page, 0);
  await finishAndLog(page);
  await page.goto('/app/programs/method-block-5');
  await see(button(page, /Lower Body Today · (1\d|20) min · Done/));
});

test('a device whose clock is a year ahead neither pauses her program nor empties her week', async () => {
  const { member } = await enrolledMember('method-block-5');
  await storeRecords(member, 'workoutLog', [logOf()]);
  const page = await app.open({ member });
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await page.reload();
  await see(button(page, 'Start workout'));
  await see(page, '20 / 180 min');
});

test('two devices complete different days offline, one in another version, and end with both done', async () => {
  const { member } = await enrolledMember('method-block-5');
  const pages = [];
  for (const workout of [/Lower Body/, /Conditioning/]) {
    const page = await app.open({ member, path: '/programs/method-block-5' });
    await button(page, workout).first().click();
    if (pages.length > 0) {
      await byRole(page, 'radio', 'No equipment').click();
      await see(button(page.getByRole('dialog'), /min · .* No equipment/));
    }
    await button(page, 'Start workout').click();
    await videoPasses(page, 0);
    await page.context().setOffline(true);
    await finishAndLog(page);
    await button(page, 'Done').click();
    await button(page, 'See program').click();
    pages.push(page);
  }
  for (const page of pages) await page.context().setOffline(false);
  await see(button(pages[1], /Conditioning.*Done/));
  await eventually(async () => assert.equal((await storedRecords(member, 'workoutLog')).length, 2));
  for (const page of pages) {
    await page.reload();
    await see(button(page, /Lower Body.*Done/));
    await see(button(page, /Conditioning.*Done/));
  }
});

test('offline, she resumes a paused program, switches to another after being asked, and leaves it', async () => {
  const { member } = await enrolledMember('core-program', daysAgo(14));
  const page = await app.open({ member, path: '/programs' });
  await see(button(page, /^Paused.*Fits you/i));
  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await button(page, 'Resume').click();
  await see(button(page, 'Start workout'));

  await button(page, 'Programs').click();
  await button(page, /^Four-day method/).click();
  await button(page, 'Start this block').click();
  await button(page, 'Pause it and switch').click();
  await see(button(page, 'Start day 1'));
  await button(page, 'Leave this program').click();
  await button(page, 'Leave').click();
  await see(button(page, 'Start this block'));
  await button(page, 'Back').click();
  await see(button(page, /^Paused/i));
});

test('a finished block shows its recap and offers the next', async () => {
  const { member, enrollmentId } = await enrolledMember('method-block-2', daysAgo(12));
  const { days } = (await member.ask('GET /programs')).find(({ id }) => id === 'method-block-2');
  const logs = days.map(({ dayIndex, versions }) =>
    logOf({
      classId: versions.bands,
      enrollmentId,
      day: daysAgo(10 - dayIndex),
      minutes: 30,
      loads: [{ exercise: 'goblet-squat', kg: dayIndex > 4 ? 10 : 6, reps: 12 }],
    }),
  );
  await storeRecords(member, 'workoutLog', logs);
  const page = await app.open({ member });
  await button(page, /^See your recap/).click();
  await see(page, /^240$/);
  await see(page, 'From 6 kg × 12 to 10 kg × 12');
  await see(button(page, 'Start again'));
  await button(page, 'Start block 3').click();
  await see(page, /^Block 3: .* · Active$/);
  await seeNo(page, 'What you did');
});

test('a block can’t be played until the server’s clock releases it', async (context) => {
  const { member } = await enrolledMember('method-block-5');
  const comingBlock = async (caller) =>
    (await caller.ask('GET /programs')).find(({ id }) => id === 'method-block-6');
  const { released, publishedAt, days } = await comingBlock(member);
  assert.deepEqual([released, days[0].classIds, days[0].versions], [false, [], null]);
  const classRoute = `GET /classes/${(await app.context.db.Program.findByPk('method-block-6')).days[0].versions.none}`;
  assert.equal((await member.call(classRoute)).status, 404);

  context.after(() => app.shiftClock(0));
  app.shiftClock(Date.parse(publishedAt) - Date.now());
  const later = await app.signIn(member);
  assert.equal((await comingBlock(later)).released, true);
  assert.ok((await later.ask(classRoute)).videoUrl);
  const page = await app.open({ member });
  await button(page, 'See program').click();
  await see(page, /^Block 5: .* · Active$/);
});
