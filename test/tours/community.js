import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { button, byRole, fill, see } from '../support/page.js';

const isFeed = ({ pathname }) => pathname === '/posts';

export async function tour(app, visit) {
  const member = { ...TEST_LOGINS.subscriber, password: TEST_PASSWORD };
  const page = await app.open({ member });

  await page.route(isFeed, (route) => route.abort());
  await byRole(page, 'tab', 'Community').click();
  await see(button(page, 'Retry'));
  await visit(page, 'error');

  await page.route(isFeed, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await button(page, 'Retry').click();
  await see(page, 'No posts yet');
  await visit(page, 'empty');

  await page.unrouteAll();
  await page.reload();
  await see(page, 'Leaving the mat out');
  await visit(page, 'feed');

  await button(page, 'Write a post').click();
  await fill(page, { 'Your post': 'Moved up to the 10s for goblet squats today.' });
  await visit(page, 'new-post');
  await button(page, 'Close').click();
  await button(page, 'Delete post').first().click();
  await see(page, 'Delete this post?');
  await visit(page, 'delete-post');
  await button(page, 'Cancel').click();

  const card = page.getByRole('article').filter({ hasText: 'Leaving the mat out' });
  await button(card, '2 comments').click();
  await see(page, 'That light!');
  await visit(page, 'post');

  await button(page, /^Carmen/).click();
  await see(button(page, 'Block'));
  await visit(page, 'member');
  await button(page, 'Report').click();
  await byRole(page, 'radio', 'Spam or selling').click();
  await visit(page, 'report');
  await button(page, 'Send report').click();
  await see(page, 'Report sent');
  await visit(page, 'report-sent');
  await button(page, 'Close').click();
  await button(page, 'Block').click();
  await visit(page, 'block');
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await see(page, 'Offline');
  await visit(page, 'offline');
}
