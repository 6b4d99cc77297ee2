import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addWaitingGrant } from '@fourte/server/features/operations/grants';
import { startApp } from '../support/app.js';
import { button, byRole, confirmEmail, field, fill, see, seeNo, signOut } from '../support/page.js';

const app = await startApp({ samples: false });
after(app.close);
afterEach(app.closePages);

const seeToday = (page) => see(byRole(page, 'heading', 'Today'));

async function signInByCode(page, email) {
  await button(page, 'Sign in').click();
  await fill(page, { Email: email });
  await button(page, /^Forgot it/).click();
  await see(page, 'Get a code');
  assert.equal(await field(page, 'Email').inputValue(), email);
  const earlier = await app.ask(`GET /dev/mail?to=${email}`);
  await button(page, 'Email me a code').click();
  await see(page, 'Check your email');
  await page.reload();
  await see(page, 'Your Fourte sign-in code');
  if (earlier) await seeNo(page, earlier.text.slice(0, 20));
  await button(page, 'Fill in the code').click();
  await button(page, 'Sign in').click();
}

test('she corrects a mistyped address and proves it, across a reload, before any question', async () => {
  const page = await app.open({ path: '/sign-up' });
  await see(page, 'By creating an account, you agree to the Terms.');
  await fill(page, { Name: 'Ana', Email: 'ana@fuorte.test', Password: 'long enough' });
  await button(page, 'Create account').click();
  await see(page, 'Enter the code that we sent to ana@fuorte.test.');
  await button(page, 'That isn’t my email').click();
  await fill(page, { Email: 'ana@fourte.test' });
  await button(page, 'Email me a code').click();
  await see(page, 'Enter the code that we sent to ana@fourte.test.');

  await page.goto('/app/onboarding');
  await confirmEmail(page);
  await see(page, /Step 1 of/);
  await app.signIn({ email: 'ana@fourte.test', password: 'long enough' });
});

test('a member of the first release is asked to confirm, and can carry on meanwhile', async () => {
  const member = await app.signUp({ confirmed: false });
  const page = await app.open({ member });
  await see(page, `Is ${member.email} your email?`);
  await button(page, 'Confirm or correct').click();
  await button(page, 'Email me a code').click();
  await confirmEmail(page);
  await button(page, 'Done').click();
  await seeToday(page);
  await seeNo(page, 'your email?');
});

test('a plan that waited for her address shows as soon as she confirms it', async () => {
  const member = await app.signUp({ confirmed: false });
  await addWaitingGrant(app.context, member.email, {});
  const page = await app.open({ member });
  await button(page, 'Confirm or correct').click();
  await button(page, 'Email me a code').click();
  const [reply] = await Promise.all([page.waitForResponse('**/entitlement'), confirmEmail(page)]);
  assert.equal((await reply.json()).active, true);
  await button(page, 'Done').click();
  await button(page, 'Settings').click();
  await see(page, 'Active, with no end date');
});

test('until she confirms, a code works on a device that she signed out of, and on no other', async () => {
  const member = await app.signUp({ confirmed: false });
  const stranger = await app.open();
  await signInByCode(stranger, member.email);
  await see(stranger, 'a code works only on a device where you’ve used Fourte');

  const page = await app.open({ member, path: '/settings' });
  await signOut(page);
  await signInByCode(page, member.email);
  await seeToday(page);
  assert.equal((await member.ask('GET /profile')).emailConfirmed, true);
});

test('she changes her email and her password, and then a password that she forgot', async () => {
  const member = await app.signUp();
  const email = `new-${member.email}`;
  const page = await app.open({ member, path: '/settings' });
  await button(page, 'Change email').click();
  await fill(page, { 'New email': email, Password: member.password });
  await button(page, 'Email me a code').click();
  await confirmEmail(page);
  await see(page, `You sign in with ${email}.`);
  await button(page, 'Done').click();

  await button(page, 'Change password').click();
  await fill(page, { 'Current password': 'a guess', 'New password': 'second password' });
  await button(page, 'Save password').click();
  await see(page, 'That isn’t your password.');
  await fill(page, { 'Current password': member.password });
  await button(page, 'Save password').click();
  await button(page, 'Done').click();
  await app.signIn({ email, password: 'second password' });

  await button(page, 'Change password').click();
  await button(page, /Email me a code$/).click();
  await see(page, 'Your Fourte sign-in code');
  await button(page, 'Fill in the code').click();
  await fill(page, { 'New password': 'third password' });
  await button(page, 'Save password').click();
  await see(page, 'Password changed');
  await app.signIn({ email, password: 'third password' });
  await page.goto('/app/settings');
  await see(page, email);
});

test('signing out her other devices sends them to Welcome', async () => {
  const member = await app.signUp();
  const tablet = await app.open({ member });
  const page = await app.open({ member, path: '/settings' });
  await button(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await see(page, 'Only this device is signed in now.');
  await see(button(tablet, 'Create account'));
});
