import { button, fill, see } from '../support/page.js';

export async function tour(app, visit) {
  const page = await app.open();
  await see(button(page, 'Create account'));
  await visit(page, 'welcome');

  await button(page, 'Create account').click();
  await fill(page, { Name: 'Ana', Email: 'ana@', Password: 'short' });
  await button(page, 'Create account').click();
  await see(page, 'Use at least 8 characters.');
  await visit(page, 'sign-up-errors');

  await button(page, 'I already have an account').click();
  await see(page, 'Welcome back');
  await visit(page, 'sign-in');

  await button(page, /Email me a code/).click();
  await see(page, 'Get a code');
  await fill(page, { Email: 'ana@fourte.test' });
  await button(page, 'Email me a code').click();
  await see(page, 'Check your email');
  await visit(page, 'code');
}
