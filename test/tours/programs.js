import { TEST_LOGINS } from '../../dev/testLogins.js';
import { button, see, words } from '../support/page.js';

export async function tour(app, visit) {
  const page = await app.open({ member: await app.signIn(TEST_LOGINS.subscriber) });
  await see(page, /week streak/);
  await see(words(page, 'Fits you').nth(3));
  await visit(page, 'today');
  for (const [state, path, sign] of [
    ['list', 'programs', 'Fits you'],
    ['block', 'programs/method-block-5', /Week 1 · \d\d/],
    ['recap', 'programs/method-block-3', 'Lifts rose'],
    ['method', 'method', 'It bends'],
  ]) {
    await page.goto(`/app/${path}`);
    await see(page, sign);
    await visit(page, state);
  }

  const paused = await app.open({ member: await app.signIn(TEST_LOGINS.lapsed) });
  await see(paused, /workouts done/);
  await visit(paused, 'today-paused');

  const starter = await app.open({
    member: await app.signUp({ subscribed: true }),
    path: '/programs/glute-challenge',
  });
  await button(starter, 'Start this program').click();
  await see(button(starter, 'Start day 1'));
  await visit(starter, 'challenge');
  await starter.goto('/app/programs/method-block-5');
  await button(starter, 'Start this block').click();
  await visit(starter, 'switch');
  await button(starter, 'Pause it and switch').click();
  await button(starter, /Conditioning/)
    .first()
    .click();
  await see(starter, 'For this day only');
  await visit(starter, 'day');
}
