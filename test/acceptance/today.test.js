import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, localDay, mondayOf } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, seeNo } from '../support/page.js';
import { enrollmentOf, logOf, storedRecords, storeRecords } from '../support/records.js';
import { finishAndLog, playClass, videoPasses } from '../support/training.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

// By the server's clock, which the app follows, it is noon on next week's Thursday.
const monday = addDays(mondayOf(localDay(Date.now())), 7);
const [tuesday, wednesday, thursday] = [1, 2, 3].map((offset) => addDays(monday, offset));
app.shiftClock(new Date(`${thursday}T12:00`) - Date.now());

const sheetOf = (page) => page.getByRole('dialog');
const mark = (page, label) => byRole(page, 'img', label);

/** She began block 1 on Monday, and has done a workout on each of `dates`. */
async function memberInMethod(dates, answers) {
  const member = await app.signUp({ subscribed: true, answers });
  const [enrollmentId] = await storeRecords(member, 'enrollment', [
    enrollmentOf('method-block-1', monday),
  ]);
  await storeRecords(
    member,
    'workoutLog',
    dates.map((day, index) => logOf({ day, enrollmentId, dayIndex: index + 1 })),
  );
  return member;
}

test('one tap starts the method at block 1, or her life stage’s program, which leaves Today with that stage', async () => {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await see(button(page, 'Choose a program'));
  await button(page, 'Start the four-day method').click();
  await see(page, 'Block 1 · Week 1 · Day 1');

  const member = await app.signUp({ subscribed: true, answers: { goEasyOn: ['pregnancy'] } });
  const { title } = (await member.ask('GET /programs')).find(
    ({ lifeStage }) => lifeStage === 'pregnancy',
  );
  const expecting = await app.open({ member });
  await button(expecting, `Start ${title}`).click();
  await see(expecting, `${title} · Day 1`);
  await see(expecting, 'Classes made for pregnancy come first.');

  await member.ask('PATCH /profile', { goEasyOn: [] });
  await expecting.reload();
  await see(button(expecting, 'Start the four-day method'));
  await see(expecting, 'Picked for you');
  await seeNo(expecting, /pregnan/i);
});

test('Adjust today fits the workout to her time, energy and equipment, and it completes the day', async () => {
  const member = await memberInMethod([]);
  const page = await app.open({ member });
  await see(page, /^3\d min · Dumbbells/);
  await button(page, 'Adjust today').click();
  await byRole(page, 'radio', '20 min').click();
  await see(page, /^Warm-up.* rounds? of .* It counts as day 1\.$/);
  await byRole(page, 'radio', 'Low on energy').click();
  await see(page, /^(1[7-9]|20) minutes, a little lighter$/);
  await see(sheetOf(page), 'Or something gentle');
  await byRole(page, 'checkbox', 'Nothing').click();
  const adjusted = /^(1[7-9]|20) min · No equipment · Lighter today/;
  await see(page, adjusted);
  await eventually(async () =>
    assert.deepEqual((await storedRecords(member, 'adjustment'))[0].answers.equipment, []),
  );
  await see(await app.open({ member }), adjusted);

  await button(sheetOf(page), 'Start workout').click();
  await videoPasses(page, 0);
  await finishAndLog(page);
  await page.goto('/app/programs/method-block-1');
  await see(button(page, /Lower Body Today · (1[7-9]|20) min · Done/));
  await see(button(page, /Upper Body \+ Core Saturday · (2[1-9]|3\d) min/));
});

test('Adjust today also shortens a workout that she has begun', async () => {
  const page = await app.open({ member: await memberInMethod([]) });
  await button(page, 'Start workout').click();
  await videoPasses(page, 0);
  await button(page, 'Leave class').click();
  await button(page, 'Keep for later').click();
  await button(page, 'Adjust today').click();
  await byRole(page, 'radio', '15 min').click();
  await button(sheetOf(page), /^Resume at/).click();
  await see(page, 'Your 15-minute version');
});

test('a class that can’t be shortened gives way to a short one, which completes the day', async () => {
  const { video, thumbnail } = await app.context.db.Class.findByPk('squat-school');
  const basics = { description: 'No timings.', publishedAt: '2026-01-05T00:00:00Z' };
  await app.publish({
    classes: [
      {
        ...basics,
        id: 'untimed',
        title: 'Untimed Legs',
        category: 'strength',
        level: 'beginner',
        durationMin: 40,
        bodyParts: ['legs'],
        video,
        thumbnail,
      },
    ],
    programs: [
      {
        ...basics,
        id: 'untimed',
        title: 'Untimed',
        days: [1, 2].map((dayIndex) => ({ dayIndex, classIds: ['untimed'] })),
      },
    ],
  });
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'enrollment', [enrollmentOf('untimed', thursday)]);
  const page = await app.open({ member });
  await button(page, 'Adjust today').click();
  await byRole(page, 'radio', '15 min').click();
  await see(page, 'It has no 15-minute version.');
  await button(sheetOf(page), /1[0-5] min ·/)
    .first()
    .click();
  await playClass(page);
  await finishAndLog(page);
  await page.goto('/app/programs/untimed');
  await see(button(page, 'Day 1, done'));
});

test('she moves today’s workout to tomorrow, and Saturday’s stays', async () => {
  const page = await app.open({ member: await memberInMethod([monday, tuesday]) });
  await button(page, 'Adjust today').click();
  await button(page, 'Move to another day').click();
  await button(page, 'Tomorrow').click();
  await see(page, /You moved today’s workout\.\sTomorrow: Conditioning/);
  await see(mark(page, 'Friday · workout planned'));
  await see(mark(page, 'Saturday · workout planned'));
  await see(page, '2 of 4 planned days');
});

test('a break keeps her streak and holds her workouts until she is back', async () => {
  const member = await memberInMethod([]);
  await storeRecords(
    member,
    'workoutLog',
    [-21, -14].map((offset) => logOf({ day: addDays(monday, offset) })),
  );
  const page = await app.open({ member });
  await button(page, 'Adjust today').click();
  await seeNo(page, /week streak/);
  await button(page, 'I’m ill or away for a while').click();
  await fill(page, { 'First day': addDays(monday, -2), 'Last day': addDays(monday, -3) });
  await button(page, 'Save break').click();
  await see(page, 'The last day can’t be before the first.');
  await fill(page, { 'Last day': addDays(monday, 8) });
  await button(page, 'Save break').click();
  await see(page, 'Rest and get well');
  await seeNo(page, 'Picked for you');
  await see(page, '2-week streak');
  await see(mark(page, 'Saturday · on a break'));

  await button(page, 'I’m back').click();
  await see(button(page, 'Start workout'));
  await see(page, '2-week streak');
  await see(page, '0 of 2 planned days');
});

test('outside activity adds minutes and moves nothing, and her planned days complete the week', async () => {
  const page = await app.open({
    member: await memberInMethod([monday], { daysPerWeek: 2, weekdays: [1, 4] }),
  });
  await button(page, 'Log activity').click();
  await byRole(page, 'radio', 'Bike ride').click();
  await fill(page, { Minutes: '150' });
  await button(page, 'Save activity').click();
  await see(page, '170 / 180 min');
  await see(page, '1 of 2 planned days');
  await see(mark(page, 'Thursday · 150 minutes of other activity · workout planned'));

  await button(page, 'Start workout').click();
  await finishAndLog(page);
  await button(page, 'Done').click();
  await see(page, 'Week complete');
  await see(page, /That’s every workout for this week\. Well done\.\sMonday: Conditioning/);
});

test('on a small phone, no question pushes Start workout out of view', async () => {
  const member = await app.signUp({
    subscribed: true,
    confirmed: false,
    answers: { level: 'beginner', goEasyOn: ['postpartum'], birthDate: addDays(monday, -100) },
  });
  await storeRecords(
    member,
    'workoutLog',
    [1, 2, 3, 4, 5, 6].map((ago) => logOf({ day: addDays(monday, -ago), rpe: 4 })),
  );
  const page = await app.open({ member });
  await Promise.all([see(button(page, 'Take the check')), see(page, 'your email?')]);

  const start = await button(page, 'Start workout').boundingBox();
  const tab = await byRole(page, 'tab', 'Today').boundingBox();
  assert.ok(start.y + start.height <= tab.y, `It ends at ${start.y + start.height} px.`);
});

test('for a member who picks freely, Today leads with a class that rests yesterday’s work', async () => {
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'workoutLog', [logOf({ classId: 'squat-school', day: wednesday })]);
  const page = await app.open({ member });
  await see(
    button(
      page,
      /^Today’s pick.*You trained your lower body.* yesterday, so here is one for your (upper body|core)/i,
    ),
  );
  await button(page, 'Start workout').click();
  await videoPasses(page, 0);
  await finishAndLog(page);
  await button(page, 'Done').click();
  await see(page, 'Done for today');
});

test('a day’s two classes share her time, and where they can’t, one stand-in completes it', async () => {
  const days = [
    ['steady-on-your-feet', 'hip-mobility'],
    ['ten-minute-glutes', 'kitchen-cardio-party'],
  ].map((classIds, index) => ({ dayIndex: index + 1, classIds }));
  await app.publish({
    programs: [
      {
        id: 'pairs',
        title: 'Pairs',
        description: 'Two a day.',
        publishedAt: '2026-01-05T00:00:00.000Z',
        days,
      },
    ],
  });
  async function openAfter(classIds) {
    const member = await app.signUp({ subscribed: true, answers: { usualMinutes: 15 } });
    await storeRecords(member, 'enrollment', [enrollmentOf('pairs', monday)]);
    await storeRecords(
      member,
      'workoutLog',
      classIds.map((classId) => logOf({ day: tuesday, classId })),
    );
    return app.open({ member });
  }

  const page = await openAfter([]);
  await button(page, /8 min · No equipment\s+Then Hip Mobility, 6 min\./).click();
  await see(page, /^Your 8-minute version/);
  await playClass(page);
  await finishAndLog(page);
  await button(page, 'Done').click();
  await button(page, 'Start workout').click();
  await videoPasses(page, 0);
  await finishAndLog(page);
  await see(page, '14 of 180 minutes this week');

  const later = await openAfter(days[0].classIds);
  await see(later, 'Together they can’t be cut to 15 minutes.');
  await see(later, 'Any of them counts as this workout.');
  await seeNo(button(later, /Ten-Minute Glutes 10 min/));
  await button(later, /Legs in Twelve/)
    .first()
    .click();
  await playClass(later);
  await finishAndLog(later);
  await button(later, 'Done').click();
  await see(later, '2 of 2 workouts done. Well done.');
});
