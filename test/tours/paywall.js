import { button, byRole, see } from '../support/page.js';

export async function tour(app, visit) {
  const page = await app.open({ member: await app.signUp(), path: '/plans' });
  await see(button(page, 'Start free trial'));
  await visit(page, 'plans');

  await button(page, 'Privacy').click();
  await see(page, 'What we keep');
  await visit(page, 'privacy');
  await button(page, 'Back').click();
  await button(page, 'Terms').click();
  await see(page, 'Terms of use');
  await visit(page, 'terms');
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await byRole(page, 'radio', /12-week pass/).click();
  await button(page, 'Buy for $49.99').click();
  await see(page, 'You weren’t charged.');
  await visit(page, 'refused');
  await page.context().setOffline(false);

  await page.route('**/purchases', (route) => route.abort());
  await button(page, 'Buy for $49.99').click();
  await see(page, 'You won’t be charged again.');
  await visit(page, 'unconfirmed');

  await page.unroute('**/purchases');
  await page.reload();
  await see(page, 'You’re all set');
  await visit(page, 'all-set');

  await page.goto('/app/settings/plan');
  await button(page, 'Start free trial').click();
  await see(page, 'Your subscription still renews');
  await visit(page, 'two-plans');
  await button(page, 'Change plan').click();
  await see(page, 'doesn’t end your subscription');
  await visit(page, 'change-plan');
}
