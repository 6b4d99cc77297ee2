import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, DAY_MS, localDay } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, see, seeNo, signInAs } from '../support/page.js';
import { enrollmentOf, logOf, storedRecords, storeRecords } from '../support/records.js';
import { finishAndLog, playClass, videoPasses } from '../support/training.js';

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
  await button(page, /Effort 6/).click();
  await button(page, 'Delete workout').click();
  await button(page, 'Delete').click();
  await see(page, 'No workouts yet');
  await page.goto('/app/programs/glute-challenge');
  await see(button(page, 'Day 1, next'));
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
      await button(page, 'Adjust today').click();
      await byRole(page, 'checkbox', 'Nothing').click();
      await see(page.getByRole('checkbox', { name: 'Nothing', checked: true }));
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

test('a finished block keeps its recap if she starts again and leaves, and offers the next', async () => {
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
  await button(page, 'Start again').click();
  await button(page, 'Start from day 1').click();
  await see(page, 'What you did last time');
  await button(page, 'Leave this program').click();
  await button(page, 'Leave').click();
  await see(page, /^Block 2: .* · Completed$/);
  await see(button(page, /Lower Body \w{3} \d+.* · 30 min · Done/));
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

test('a day of a paused program counts, and a repeat of it counts for no other', async () => {
  const { member } = await enrolledMember('glute-challenge', daysAgo(3));
  await storeRecords(member, 'enrollment', [enrollmentOf('method-block-1', daysAgo(1))]);
  const page = await app.open({ member, path: '/programs/glute-challenge' });
  await button(page, 'Day 1, next').click();
  await button(page, 'Start workout').click();
  await finishAndLog(page);
  await page.goto('/app/programs/glute-challenge');
  await see(page, /· Paused$/);

  await button(page, 'Day 1, done').click();
  await button(page.getByRole('dialog'), / min/).click();
  await playClass(page);
  await finishAndLog(page);
  await page.goto('/app/programs/glute-challenge');
  await see(page, '1 of 15');
  await see(button(page, 'Day 15, later'));
});

test('starting the same program on an offline device keeps her days', async () => {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/programs/glute-challenge' });
  await see(page, '0 of 15');
  await page.context().setOffline(true);
  const [enrollmentId] = await storeRecords(member, 'enrollment', [
    enrollmentOf('glute-challenge', daysAgo(2)),
  ]);
  await storeRecords(
    member,
    'workoutLog',
    [1, 2].map((dayIndex) => logOf({ enrollmentId, dayIndex, day: daysAgo(3 - dayIndex) })),
  );
  await button(page, 'Start this program').click();
  await see(button(page, 'Start day 1'));
  await page.context().setOffline(false);
  await see(page, '2 of 15');
  await see(button(page, 'Start day 3'));
});

test('a changed program keeps her workouts, and Today explains one that is taken back', async () => {
  const publish = (classIds, publishedAt = new Date().toISOString()) =>
    app.publish({
      programs: [
        {
          id: 'changing',
          title: 'Changing',
          description: 'Still being written.',
          publishedAt,
          days: classIds.map((id, index) => ({ dayIndex: index + 1, classIds: [id] })),
        },
      ],
    });
  const classIds = ['glute-wake-up', 'happy-hips', 'seat-work'];
  await publish(classIds);
  const { member, enrollmentId } = await enrolledMember('changing', daysAgo(2));
  await storeRecords(member, 'workoutLog', [
    logOf({ classId: classIds[0], enrollmentId, dayIndex: 1, day: daysAgo(2) }),
  ]);
  const page = await app.open({ member, path: `/classes/${classIds[1]}` });
  await playClass(page);
  await finishAndLog(page);

  await publish(['quiet-cardio', classIds[0], classIds[2], classIds[1]]);
  await page.goto('/app/programs/changing');
  for (const day of ['Day 1, next', 'Day 2, done', 'Day 3, later', 'Day 4, done']) {
    await see(button(page, day));
  }

  await publish(classIds, new Date(Date.now() + 9 * DAY_MS).toISOString());
  await page.goto('/app/');
  await see(page, /^The instructor has taken it down for now/);
  await see(button(page, 'Choose a program'));
});

test('Today says when a block that she is in comes back', async () => {
  const page = await app.open(await enrolledMember('method-block-6'));
  await see(page, /^The instructor has taken it down until \w+/);
});

test('Program Detail offers Retry when the classes fail to load, and then says how it fits her', async () => {
  const member = await app.signUp({ answers: { level: 'beginner', goEasyOn: ['pregnancy'] } });
  const page = await app.open();
  await page.route(`${app.url}/classes`, (route) => route.fulfill({ status: 500 }));
  await signInAs(page, member);
  await page.goto('/app/programs/core-program');
  await see(button(page, 'Retry'));
  await seeNo(page, /^0 min/);
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await see(page, 'Every day has moves that you avoid');
});

test('a day’s sheet gives each class the length that she gets', async () => {
  const member = await app.signUp({ subscribed: true, answers: { usualMinutes: 20 } });
  await storeRecords(member, 'enrollment', [enrollmentOf('method-block-1', daysAgo(0))]);
  const page = await app.open({ member, path: '/programs/method-block-1' });
  await button(page, /Lower Body/)
    .first()
    .click();
  await see(page.getByRole('dialog'), '20 of 35 min · Strength');
});
