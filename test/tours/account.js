import assert from 'node:assert/strict';
import { button, field, fill, see } from '../support/page.js';

export async function tour(app, visit) {
  const page = await app.open();
  await see(page, 'With Nora Vale');
  await visit(page, 'welcome');

  await button(page, 'Create account').click();
  await fill(page, { Name: 'Ana', Email: 'ana@', Password: 'short' });
  await button(page, 'Create account').click();
  await see(page, 'Use at least 8 characters.');
  await visit(page, 'sign-up-errors');
  const typeOfPassword = () => field(page, 'Password').evaluate(({ type }) => type);
  assert.equal(await typeOfPassword(), 'password');
  await button(page, 'Show password').click();
  await see(button(page, 'Hide password'));
  assert.equal(await typeOfPassword(), 'text');

  await button(page, 'I already have an account').click();
  await see(page, 'Welcome back');
  await visit(page, 'sign-in');

  await button(page, /Email me a code/).click();
  await see(page, 'Get a code');
  await fill(page, { Email: 'ana@fourte.test' });
  await button(page, 'Email me a code').click();
  await see(page, 'Check your email');
  await visit(page, 'code');

  const newcomer = await app.open({
    member: await app.signUp({ answers: null, confirmed: false }),
  });
  await see(button(newcomer, 'Fill in the code'));
  await visit(newcomer, 'confirm-email');
  await button(newcomer, 'That isn’t my email').click();
  await see(newcomer, 'Correct your email');
  await visit(newcomer, 'correct-email');

  const earlyMember = await app.open({ member: await app.signUp({ confirmed: false }) });
  await see(earlyMember, 'your email?');
  await see(earlyMember, 'Fits you');
  await visit(earlyMember, 'asked-to-confirm');
}
