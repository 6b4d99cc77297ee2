import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { downloadClass } from '../support/downloads.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, seeNo, signInAs, signOut } from '../support/page.js';
import { logOf, storeRecords } from '../support/records.js';

const app = await startApp();
after(app.close);
afterEach(app.closePages);

/** The names and contents of the browser's databases and stored values, and the names of its folders. */
const readDevice = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const found = [
      { ...localStorage, ...sessionStorage },
      await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    ];
    for (const { name } of await indexedDB.databases()) {
      const opening = indexedDB.open(name);
      // Opening one that the app has just erased would make it again.
      const db = await new Promise((resolve) => {
        opening.onupgradeneeded = () => resolve(opening.transaction.abort());
        resultOf(opening).then(resolve);
      });
      for (const collection of db?.objectStoreNames ?? []) {
        found.push(
          name,
          await resultOf(db.transaction(collection).objectStore(collection).getAll()),
        );
      }
      db?.close();
    }
    return JSON.stringify(found);
  });

const expectOnDevice = (page, traces, wanted) =>
  eventually(async () => {
    const device = await readDevice(page);
    assert.deepEqual(
      traces.filter((trace) => device.includes(trace)),
      wanted,
    );
  });

/** A device that holds her history and a download. */
async function openWellUsed() {
  const member = await app.signUp({ subscribed: true, displayName: 'Wilhelmina' });
  await storeRecords(member, 'measurement', [{ date: '2027-01-04', weightKg: 64.25 }]);
  await storeRecords(member, 'workoutLog', [logOf({ note: 'Cried a bit' })]);
  const page = await app.open({ member });
  await downloadClass(page, 'squat-school');
  const secrets = ['64.25', 'Cried a bit', 'Wilhelmina', member.email];
  await expectOnDevice(page, secrets, secrets);
  await page.goto('/app/settings');
  return { member, page, traces: [...secrets, member.id] };
}

async function askToDelete(page) {
  await button(page, 'Delete account').click();
  await see(page, 'the store keeps billing you');
  await button(page, 'Delete my account').click();
  await see(page, 'Type DELETE to confirm.');
  await fill(page, { 'Type DELETE': ' delete' });
  await button(page, 'Delete my account').click();
}

test('check 12: deleting the account signs her out, and signing in again fails', async () => {
  const { member, page, traces } = await openWellUsed();
  await askToDelete(page);
  await see(button(page, 'Create account'));
  await expectOnDevice(page, traces, []);

  await button(page, 'Sign in').click();
  await fill(page, { Email: member.email, Password: member.password });
  await button(page, 'Sign in').click();
  await see(page, 'That email and password don’t match.');
});

test('a deletion under way offers no way back, and clears the device even if its reply is lost', async () => {
  const { page, traces } = await openWellUsed();
  const held = new Promise((resolve) => page.route('**/account', resolve));
  await askToDelete(page);
  const route = await held;
  await see(page, 'Deleting your account');
  await seeNo(button(page, /^(Back|Cancel|Close)$/));
  await route.fetch().then(() => route.abort());
  await see(button(page, 'Create account'));
  await expectOnDevice(page, traces, []);
});

test('her other device clears everything when it hears of the deletion', async () => {
  const { member, page, traces } = await openWellUsed();
  await member.ask('DELETE /account');
  await see(button(page, 'Create account'));
  await expectOnDevice(page, traces, []);
});

test('signing out leaves her download and none of her history, until her account is deleted', async () => {
  const { member, page, traces } = await openWellUsed();
  await signOut(page);
  await expectOnDevice(page, traces, [member.id]);

  await signInAs(page, member);
  await expectOnDevice(page, traces, traces);
  await page.goto('/app/downloads');
  await see(page, '1 / 20 classes');

  await page.goto('/app/settings');
  await signOut(page);
  await member.ask('DELETE /account');
  await page.reload();
  await expectOnDevice(page, traces, []);
});

test('Back doesn’t show the next member her search', async () => {
  const page = await app.open({ member: await app.signUp(), path: '/library', size: 'desktop' });
  await page.getByLabel(/^Search/).fill('diastasis');
  await page.waitForURL(/diastasis/);
  await byRole(page, 'tab', 'Settings').click();
  await signOut(page);
  await signInAs(page, await app.signUp());

  while (await page.evaluate(() => navigation.canGoBack)) {
    await page.goBack();
    await see(page.getByRole('heading', { level: 1 }));
    assert.doesNotMatch(page.url() + (await page.content()), /diastasis/);
  }
});

test('she downloads her data, with what she entered a moment ago', async () => {
  const page = await app.open({ member: await app.signUp(), path: '/progress' });
  await page.route('**/sync', (route) => route.abort());
  await button(page, 'Add measurement').click();
  await fill(page, { 'Weight (kg)': '64,2' });
  await button(page, 'Save measurement').click();
  await seeNo(button(page, 'Save measurement'));
  await page.goto('/app/settings/data');
  await button(page, /^Measurements/).click();
  await see(page, 'We can’t reach Fourte.');
  await page.unroute('**/sync');

  async function download(title) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, title).click()]);
    return [file.suggestedFilename(), await readFile(await file.path(), 'utf8')];
  }
  const [csvName, csv] = await download(/^Measurements/);
  assert.equal(csvName, 'fourte-measurements.csv');
  assert.match(csv, /^\ufeff"Date","Weight \(kg\)".*\r\n"[\d-]+",64\.2,,\r\n$/);
  const [, json] = await download(/^Everything/);
  assert.equal(JSON.parse(json).records.measurement[0].weightKg, 64.2);
});
