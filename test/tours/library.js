import { TEST_LOGINS } from '../../dev/testLogins.js';
import { button, byRole, fill, see, signInAs } from '../support/page.js';

export async function tour(app, visit) {
  const page = await app.open({ member: await app.signIn(TEST_LOGINS.lapsed), path: '/library' });
  await see(page, 'By body part');
  await visit(page, 'browse');
  await byRole(page, 'heading', 'Collections').evaluate((heading) => heading.scrollIntoView());
  await visit(page, 'collections');
  await byRole(page, 'heading', 'Library').evaluate((heading) => heading.scrollIntoView(false));
  await fill(page, { 'Search classes or moves': '20 min lges' });
  await see(page, 'Showing classes for “20 min legs”');
  await visit(page, 'search');
  await button(page, 'Clear search').click();

  await byRole(page, 'checkbox', /^Pilates/).click();
  await byRole(page, 'checkbox', /^Express/).click();
  await visit(page, 'filtered');
  await button(page, 'Filter and sort').click();
  await visit(page, 'filter-sheet');
  await button(page, /^Show \d+/).click();

  await page.context().setOffline(true);
  await fill(page, { 'Search classes or moves': 'burpee' });
  await see(page, 'No class matches');
  await visit(page, 'no-match-offline');
  await page.context().setOffline(false);

  await page.goto('/app/classes/squat-school');
  await see(button(page, /Goblet squat/));
  await visit(page, 'class');
  await button(page, /Goblet squat/)
    .first()
    .evaluate((row) => row.scrollIntoView());
  await visit(page, 'class-moves');
  await page.goto('/app/classes/no-such-class');
  await see(page, 'We couldn’t find that class');
  await visit(page, 'class-missing');
  await button(page, 'Browse classes').click();
  await see(page, 'By body part');

  const failing = await app.open();
  await failing.route('**/classes', (route) => route.abort());
  await signInAs(failing, await app.signUp());
  await byRole(failing, 'tab', 'Library').click();
  await see(button(failing, 'Retry'));
  await visit(failing, 'failed');
}
