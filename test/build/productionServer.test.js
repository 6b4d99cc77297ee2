import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { execa } from 'execa';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { VIEWPORTS } from '../support/app.js';
import { launchChromium } from '../support/chromium.js';
import { runAdmin, runScript } from '../support/commands.js';
import { folderOf, ONE_CLASS } from '../support/contentFolder.js';
import { eventually } from '../support/eventually.js';
import { makeFootage, needsFfmpeg, untimedClassOf } from '../support/footage.js';
import { button, byRole, fill, see, signInAs, words } from '../support/page.js';
import { startProduction } from '../support/production.js';
import { storedRecords } from '../support/records.js';
import { LINKS, throttle } from '../support/throttle.js';
import { finishAndLog, playClass, videoPasses } from '../support/training.js';

const EMPTY_TABS = {
  Today: '0 / 180 min',
  Library: 'No classes yet',
  Nutrition: 'No recipes yet',
  Community: 'No posts yet',
  Programs: 'No programs yet',
  Live: 'No live classes scheduled',
  Progress: 'No personal bests yet',
  Downloads: 'Train anywhere',
  Messages: 'No messages yet',
};

let server;

before(async () => {
  await execa('npm', ['run', 'build']);
  server = await startProduction();
});

after(async () => {
  const { exitCode, all } = await server.close();
  assert.equal(exitCode, 0, all);
  assert.doesNotMatch(all, /"level":[456]0/, 'It logged a warning or an error.');
});

async function admin(...command) {
  const { exitCode, all } = await runAdmin(server.environment, ...command);
  assert.equal(exitCode, 0, all);
}

async function refusalOf(environment) {
  const { exitCode, all } = await runScript('server/main.js', environment);
  assert.equal(exitCode, 1);
  return all;
}

/** A page whose `faults` gather its crashes, console errors and policy violations. */
async function openWatchedPage(t) {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage({ baseURL: server.url, viewport: VIEWPORTS.desktop });
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') faults.push(`${message.text()} (${message.location().url})`);
  });
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      console.error(`${effectiveDirective} blocked ${blockedURI}`),
    ),
  );
  return { page, faults };
}

async function answerOnboarding(page) {
  const answers = [
    ['radio', /^Tone/],
    ['radio', /^Beginner/],
    ['checkbox', /^Bands/],
    ['radio', '3 days'],
    ['checkbox', /^Wrists/],
    ['radio', 'None of these'],
  ];
  for (const [role, name] of answers) {
    await byRole(page, role, name).click();
    await button(page, 'Continue').click();
  }
  await button(page, 'Looks good').click();
}

test('it won’t start without its settings, and names each one that is missing or wrong', async () => {
  const [none, wrong, noFolder] = await Promise.all([
    refusalOf({}),
    refusalOf({ ...server.environment, TOKEN_SECRET: 'hush', SMTP_URL: 'hush', PORT: '70000' }),
    refusalOf({ ...server.environment, MEDIA_DIR: import.meta.filename }),
  ]);
  assert.match(
    none,
    /^Set DATABASE_URL, PUBLIC_URL, TOKEN_SECRET, SMTP_URL, MAIL_FROM, MEDIA_DIR in .*$/,
  );
  assert.match(wrong, /^TOKEN_SECRET must .*\nSMTP_URL must .*\nPORT must .*$/);
  assert.doesNotMatch(wrong, /hush/);
  assert.match(noFolder, /^MEDIA_DIR must be a folder.*$/);
});

test('no test login exists, and a sandbox receipt unlocks nothing', async () => {
  for (const { email } of Object.values(TEST_LOGINS)) {
    const { body } = await server.call('POST /auth/signin', { email, password: TEST_PASSWORD });
    assert.equal(body.error.code, 'wrong_credentials');
  }
  const member = await server.signUp();
  const { body } = await member.call('POST /purchases', {
    productId: 'monthly',
    receipt: 'sandbox-1',
  });
  assert.equal(body.error.code, 'no_store');
  assert.equal((await member.ask('GET /entitlement')).active, false);
});

test('a sign-in code goes out through SMTP_URL, from MAIL_FROM', async () => {
  const { email } = await server.signUp();
  await server.ask('POST /auth/code', { email });
  assert.equal((await server.inbox.takeMail(email)).from.address, 'coach@fourte.test');
});

test('from an empty server to a logged workout, with no error in the browser', async (t) => {
  const { page, faults } = await openWatchedPage(t);
  const ana = { email: 'ana@fourte.test', password: 'squats at seven' };
  const headers = (await page.goto('/')).headers();
  assert.match(headers['content-security-policy'], /script-src 'self';/);

  await button(page, 'Create account').click();
  await fill(page, { Name: 'Ana', Email: ana.email, Password: ana.password });
  await button(page, 'Create account').click();
  await fill(page, { Code: await server.inbox.takeCode(ana.email) });
  await button(page, 'Confirm email').click();
  await answerOnboarding(page);
  await see(page, 'Plans are sold on our website');
  await see(page, 'coach@fourte.test');
  const [shop] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'See plans and prices').click(),
  ]);
  await shop.waitForURL(server.environment.JOIN_URL);
  await shop.close();
  await button(page, 'Close').click();

  for (const [tab, emptyText] of Object.entries(EMPTY_TABS)) {
    await byRole(page, 'tab', tab).click();
    await see(page, emptyText);
  }

  await admin('import', await folderOf(t, ONE_CLASS));
  await admin('grant', ana.email);
  await page.goto('/app/library');
  await words(page, 'Squat School').click();
  await playClass(page);
  await finishAndLog(page);
  await button(page, 'Done').click();
  await byRole(page, 'tab', 'Today').click();
  await see(page, '5 / 180 min');

  const member = await server.signIn(ana);
  await eventually(async () => {
    const logs = await storedRecords(member, 'workoutLog');
    assert.deepEqual(
      logs.map(({ classId, minutes }) => [classId, minutes]),
      [['squat-school', 5]],
    );
  });
  assert.deepEqual(faults, []);
});

test(
  'a phone’s HEVC film is imported, streamed slowly, downloaded, played offline and logged',
  needsFfmpeg,
  async (t) => {
    const [studio, browser] = await Promise.all([startProduction(), launchChromium()]);
    t.after(() => browser.close().then(studio.close));
    const member = await studio.signUp();
    const film = await makeFootage({ kind: 'phone', seconds: 8, width: 960, height: 540 });
    const folder = await folderOf(t, {
      'classes.json': untimedClassOf({ video: 'IMG_0042.MOV' }),
      'IMG_0042.MOV': await readFile(film),
      'IMG_0042.srt': '1\r\n00:00:00,000 --> 00:00:08,000\r\nSit right back.\r\n',
    });
    const { PATH, FFMPEG_PATH } = process.env;
    for (const command of [
      ['import', folder],
      ['grant', member.email],
    ]) {
      const { exitCode, all } = await runAdmin(
        { ...studio.environment, PATH, FFMPEG_PATH },
        ...command,
      );
      assert.equal(exitCode, 0, all);
    }

    const page = await browser.newPage({ baseURL: studio.url, viewport: VIEWPORTS.phone });
    await page.goto('/app/');
    await signInAs(page, member);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    const setLink = await throttle(page);
    await setLink(LINKS.slow);
    await page.goto('/app/classes/squat-school');
    await Promise.all([page.waitForResponse(/00001\.m4s$/), playClass(page)]);
    await videoPasses(page, 2);

    await setLink();
    await page.goto('/app/classes/squat-school');
    await button(page, 'Download').click();
    await see(button(page, 'Remove download'));
    await page.goto('/app/settings');
    await page.getByRole('switch', { name: 'Captions' }).click();
    await see(page.getByRole('switch', { name: 'Captions', checked: true }));
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.context().setOffline(true);
    await page.goto('/app/classes/squat-school');
    await playClass(page);
    await see(page, 'Sit right back.');
    await page.getByRole('radio', { name: /\b6$/ }).click();
    await fill(page, { Minutes: '5' });
    await button(page, 'Save workout').click();
    await see(page, 'Workout saved');
    assert.deepEqual(await storedRecords(member, 'workoutLog'), []);

    await page.context().setOffline(false);
    await eventually(async () => {
      const [{ classId, minutes, rpe }] = await storedRecords(member, 'workoutLog');
      assert.deepEqual([classId, minutes, rpe], ['squat-school', 5, 6]);
    });
  },
);
