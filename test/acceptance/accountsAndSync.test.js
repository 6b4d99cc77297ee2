import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { startInbox } from '../support/inbox.js';
import { button, byRole, field, fill, see, seeNo, signInAs, signOut } from '../support/page.js';
import { storedRecords } from '../support/records.js';
import { chooseWholeClass, finishAndLog, playClass } from '../support/training.js';
import { openWithWorker } from '../support/worker.js';

const FREE_CLASS = '/classes/five-minute-wake-up';

const inbox = await startInbox();
const app = await startApp({ mailer: inbox.mailer });
let member;

beforeEach(async () => {
  member = await app.signUp();
});
afterEach(() => app.closePages());
after(() => app.close().then(inbox.close));

const seeMinutes = (page, minutes) => see(page, new RegExp(`\\b${minutes}\\s*/ 180 min`));
const seeWelcome = (page) => see(button(page, 'Create account'));
const webStorage = (page) => page.evaluate(() => ({ ...localStorage, ...sessionStorage }));

async function openSecondTab(page) {
  const tab = await page.context().newPage();
  await tab.goto('/app/');
  await seeMinutes(tab, 0);
  // Chromium hardly draws a tab that is behind another, so taps in it would crawl.
  await page.bringToFront();
  return tab;
}

const reloadAndSync = (page) =>
  Promise.all([
    page.waitForResponse((reply) => reply.url().endsWith('/sync') && reply.ok()),
    page.reload(),
  ]);

/** Runs `act`, and waits until the server has had the page's next request to `path`, whose reply is lost. */
async function losingReply(page, path, act) {
  async function forwardAndAbort(route, request) {
    await app.ask(`POST ${path}`, request.postDataJSON(), {
      headers: await credentialsOf(request),
    });
    await route.abort();
  }
  await page.route(`**${path}`, forwardAndAbort, { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith(path)),
    act(),
  ]);
}

async function credentialsOf(request) {
  const headers = Object.entries(await request.allHeaders());
  return Object.fromEntries(
    headers.filter(([name]) => /authorization|cookie|x-refresh-token/.test(name)),
  );
}

const signOutFromAnywhere = (page) => page.goto('/app/settings').then(() => signOut(page));

test('she signs in with an emailed code and a new password, and no token is in web storage', async () => {
  const page = await app.open({ path: '/sign-in' });
  await button(page, /Email me a code/).click();
  await see(page, 'Get a code');
  await fill(page, { Email: ` ${member.email.toUpperCase()}` });
  await button(page, 'Email me a code').click();
  const code = await inbox.takeCode(member.email);

  await fill(page, {
    Code: code === '000000' ? '111111' : '000000',
    'New password (optional)': 'a new password',
  });
  await button(page, 'Sign in').click();
  await see(page, 'That code is wrong or has expired.');
  await fill(page, { Code: code });
  await button(page, 'Sign in').click();
  await seeMinutes(page, 0);
  await app.signIn({ email: member.email, password: 'a new password' });

  const [cookie] = await page.context().cookies();
  assert.equal(cookie.httpOnly, true);
  assert.doesNotMatch(
    JSON.stringify(await webStorage(page)),
    new RegExp(`${cookie.value}|token|eyJ`, 'i'),
  );
});

test('an unreachable server, or a Wi-Fi login page, leaves her form for a retry and stores nothing', async () => {
  const page = await app.open({ path: '/sign-in' });
  await fill(page, { Email: member.email, Password: member.password });
  for (const answer of [
    (route) => route.abort(),
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  ]) {
    await page.route('**/auth/signin', answer, { times: 1 });
    await Promise.all([page.waitForRequest('**/auth/signin'), button(page, 'Sign in').click()]);
    await see(page, 'We can’t reach Fourte. Check your connection and try again.');
    assert.deepEqual(await webStorage(page), {});
    assert.deepEqual(await page.evaluate(() => indexedDB.databases()), []);
  }
  assert.equal(await field(page, 'Email').inputValue(), member.email);
  await button(page, 'Sign in').click();
  await seeMinutes(page, 0);
});

test('a lost refresh reply and two tabs refreshing at once keep her in; a refusal leads to Welcome', async () => {
  const page = await app.open({ member });
  await losingReply(page, '/auth/refresh', () => page.reload());
  await seeMinutes(page, 0);

  const tabs = [page, await openSecondTab(page)];
  await Promise.all(tabs.map(reloadAndSync));
  for (const tab of tabs) await seeMinutes(tab, 0);

  await app.context.sessions.endAll(member.id);
  await page.reload();
  await Promise.all(tabs.map(seeWelcome));
});

test('a log saved offline shows in her other tab, survives a reload and reaches a second device', async () => {
  const page = await openWithWorker(app, { member, path: FREE_CLASS });
  const otherTab = await openSecondTab(page);
  await playClass(page);
  await page.context().setOffline(true);
  await finishAndLog(page);
  await seeMinutes(otherTab, 5);
  await page.goto('/app/');
  await seeMinutes(page, 5);
  assert.deepEqual(await storedRecords(member, 'workoutLog'), []);

  await page.context().setOffline(false);
  await eventually(async () => assert.equal((await storedRecords(member, 'workoutLog')).length, 1));
  await seeMinutes(await app.open({ member }), 5);
});

test('Save tapped twice, with the reply lost, makes one log', async () => {
  const page = await app.open({ member, path: FREE_CLASS });
  await playClass(page);
  await button(page, 'Finish').click();
  await chooseWholeClass(page);
  await byRole(page, 'radio', 'RPE 6').click();
  const retried = page.waitForResponse('**/sync');
  await losingReply(page, '/sync', () =>
    button(page, 'Save workout').evaluate((save) => [save.click(), save.click()]),
  );
  await retried;
  assert.equal((await storedRecords(member, 'workoutLog')).length, 1);
});

test('her pending measurement is neither shown to nor uploaded by the next member, and syncs on her return', async () => {
  const other = await app.signUp();
  const page = await app.open({ member, path: '/progress' });
  await page.route('**/sync', (route) => route.abort());
  await button(page, 'Add measurement').click();
  await fill(page, { 'Weight (kg)': '64.2' });
  await button(page, 'Save measurement').click();
  await seeNo(button(page, 'Save measurement'));
  await signOutFromAnywhere(page);
  await page.unroute('**/sync');

  await Promise.all([page.waitForResponse('**/sync'), signInAs(page, other)]);
  await page.goto('/app/progress');
  await see(page, 'No measurements yet');
  for (const owner of [member, other]) {
    assert.deepEqual(await storedRecords(owner, 'measurement'), []);
  }

  await signOutFromAnywhere(page);
  await signInAs(page, member);
  await eventually(async () =>
    assert.equal((await storedRecords(member, 'measurement'))[0].weightKg, 64.2),
  );
});
