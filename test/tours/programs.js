import { addDays, localDay, weekdayOf } from '@fourte/rules/basics/days';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { button, byRole, see, words } from '../support/page.js';
import { enrollmentOf, logOf, storeRecords } from '../support/records.js';

async function tourToday(app, visit) {
  const today = localDay(Date.now());
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member });
  await see(button(page, 'Start the four-day method'));
  await visit(page, 'today-new');
  await storeRecords(member, 'workoutLog', [logOf({ day: addDays(today, -1) })]);
  await page.reload();
  await see(page, 'Today’s pick');
  await visit(page, 'today-pick');

  await button(page, 'Start the four-day method').click();
  await see(button(page, 'See program'));
  await button(page, 'Adjust today').click();
  await byRole(page, 'radio', '20 min').click();
  await byRole(page, 'radio', 'Low on energy').click();
  await see(page, /a little lighter/);
  await visit(page, 'adjust');
  await button(page, 'Move to another day').click();
  await see(page, 'Move it to');
  await visit(page, 'move');
  await button(page, 'Close').click();
  await button(page, 'Log activity').click();
  await visit(page, 'activity');
  await button(page, 'Save activity').click();
  await button(page, 'Take a break').click();
  await byRole(page, 'radio', 'Away').click();
  await byRole(page, 'checkbox', /^Keep training/).click();
  await visit(page, 'break');
  await byRole(page, 'radio', 'Unwell').click();
  await button(page, 'Save break').click();
  await words(page, 'Rest and get well').scrollIntoViewIfNeeded();
  await visit(page, 'today-break');
  await button(page, 'Change dates').click();
  await button(page, 'Remove this break').click();
  await see(page, 'Remove this break?');
  await visit(page, 'remove-break');

  const weekdays = [...new Set([weekdayOf(today), 1, 2])].slice(0, 2);
  const finisher = await app.signUp({ subscribed: true, answers: { daysPerWeek: 2, weekdays } });
  const [enrollmentId] = await storeRecords(finisher, 'enrollment', [
    enrollmentOf('method-block-1', addDays(today, -7)),
  ]);
  await storeRecords(
    finisher,
    'workoutLog',
    [1, 2].map((dayIndex) => logOf({ enrollmentId, dayIndex })),
  );
  const finished = await app.open({ member: finisher });
  await see(finished, 'Week complete');
  await visit(finished, 'today-complete');

  const beginner = await app.signUp({ subscribed: true, answers: { level: 'beginner' } });
  await storeRecords(
    beginner,
    'workoutLog',
    [2, 4, 6, 8, 10, 12].map((daysAgo) => logOf({ day: addDays(today, -daysAgo), rpe: 4 })),
  );
  const asked = await app.open({ member: beginner });
  await Promise.all([see(asked, 'Today’s pick'), see(asked, 'Ready for a step up?')]);
  await visit(asked, 'today-question');
}

export async function tour(app, visit) {
  const page = await app.open({ member: await app.signIn(TEST_LOGINS.subscriber) });
  await see(page, /week streak/);
  await see(words(page, 'Fits you').nth(3));
  await visit(page, 'today');
  for (const [state, path, sign] of [
    ['list', 'programs', 'Fits you'],
    ['block', 'programs/method-block-5', /Week 1 · \d\d/],
    ['recap', 'programs/method-block-3', 'Stronger lifts'],
    ['method', 'method', 'Room for real life'],
  ]) {
    await page.goto(`/app/${path}`);
    await see(page, sign);
    await visit(page, state);
  }
  await page.goto('/app/programs/method-block-3');
  await button(page, 'Start again').click();
  await see(page, 'the recap of your last time stays');
  await visit(page, 'start-again');

  const paused = await app.open({ member: await app.signIn(TEST_LOGINS.lapsed) });
  await see(paused, /workouts done/);
  await see(paused, 'Fits you');
  await visit(paused, 'today-paused');

  const starter = await app.open({
    member: await app.signUp({ subscribed: true }),
    path: '/programs/glute-challenge',
  });
  await button(starter, 'Start this program').click();
  await see(button(starter, 'Start day 1'));
  await visit(starter, 'challenge');
  await button(starter, 'Leave this program').click();
  await visit(starter, 'leave');
  await starter.goto('/app/programs/method-block-5');
  await button(starter, 'Start this block').click();
  await visit(starter, 'switch');
  await button(starter, 'Pause it and switch').click();
  await button(starter, /Conditioning/)
    .first()
    .click();
  await see(button(starter, 'Move to another day'));
  await visit(starter, 'day');

  await tourToday(app, visit);
}
