import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS, localDay, MINUTE_MS } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import {
  downloadClass,
  seeProgress,
  stallVideos,
  startDownload,
  storedFileSizes,
} from '../support/downloads.js';
import { eventually } from '../support/eventually.js';
import { button, see, seeNo, signInAs, words } from '../support/page.js';
import { enrollmentOf, storedRecords, storeRecords } from '../support/records.js';
import { chooseWholeClass, classVideo, playClass, seekVideo } from '../support/training.js';
import { openWithWorker } from '../support/worker.js';

const CLASS_ID = 'desk-break';
// A download's picture, captions and clips add to its video's name.
const CLASS_VIDEO = /^[^.]+\.mp4$/;

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const subscriber = await app.signUp({ subscribed: true });

const seeNoFiles = (page) =>
  eventually(async () => assert.deepEqual(await storedFileSizes(page), []));

async function seeOneWholeClass(page) {
  await see(button(page, 'Remove download'));
  const { bytes } = await subscriber.ask(`GET /classes/${CLASS_ID}/download`);
  assert.deepEqual(await storedFileSizes(page, CLASS_VIDEO), [bytes]);
}

/** Plays the download's start, middle and last second, after which the Log sheet opens. */
async function playToTheEnd(page) {
  await playClass(page);
  const video = await classVideo(page).evaluate(({ src, duration }) => ({ src, duration }));
  assert.match(video.src, /^blob:/);
  await seekVideo(page, video.duration / 2);
  await classVideo(page).evaluate((element) => (element.currentTime = element.duration - 1));
  await chooseWholeClass(page);
}

async function openTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(`/app${path}`);
  return tab;
}

test('checks 3 and 5: a plan enables downloads, and one plays and is logged with no network', async () => {
  const member = await app.signUp();
  const page = await openWithWorker(app, { member, path: `/classes/${CLASS_ID}` });
  await button(page, 'Download').click();
  await button(page, 'Start free trial').click();
  await button(page, 'Download').click();
  await seeOneWholeClass(page);

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  const seePicture = () =>
    page.waitForFunction(() =>
      [...document.images].some((image) => image.checkVisibility() && image.naturalWidth > 0),
    );
  await page.goto('/app/downloads');
  await seePicture();
  await button(page, /^Desk Break 7 min · [\d.]+ MB/).click();
  await page.reload();
  await seePicture();
  await playToTheEnd(page);
  await page.getByRole('radio', { name: 'RPE 6' }).click();
  await button(page, 'Save workout').click();
  await see(page, 'Workout saved');
  assert.deepEqual(await storedRecords(member, 'workoutLog'), []);

  await page.context().setOffline(false);
  await eventually(async () => {
    const [log] = await storedRecords(member, 'workoutLog');
    assert.deepEqual([log.classId, log.minutes], [CLASS_ID, 7]);
  });
});

test('a cut network or a full disk leaves no file and uses no cap, and the retry plays to the end', async () => {
  const page = await app.open({ member: subscriber });
  const cutLink = await stallVideos(page);
  await startDownload(page, CLASS_ID);
  await seeProgress(page, 40);
  await cutLink();
  await see(page, 'The download stopped.');
  await seeNoFiles(page);

  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize });
  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  await setQuota(usage + 500_000);
  await page.goto('/app/downloads');
  await button(page, 'Retry').click();
  await see(page, 'This device is out of space.');
  await see(page, '0 / 20 classes');
  await seeNoFiles(page);

  await setQuota(undefined);
  await button(page, /^Desk Break/).click();
  await button(page, 'Retry download').click();
  await seeOneWholeClass(page);
  await playToTheEnd(page);
});

test('another tab shows a download and can cancel it, and a killed app starts it again', async () => {
  const page = await app.open({ member: subscriber });
  const cutLink = await stallVideos(page);
  await startDownload(page, CLASS_ID);
  await seeProgress(page, 40);
  const other = await openTab(page, '/downloads');
  await seeProgress(other, 40);
  await see(other, '1 / 20 classes');
  await button(other, 'Cancel Desk Break').click();
  await seeNoFiles(page);
  await other.close();

  await button(page, 'Download').click();
  await seeProgress(page, 40);
  await page.close();
  await cutLink();
  await seeOneWholeClass(await openTab(page, `/classes/${CLASS_ID}`));
});

test('30 days offline, or a lapse, locks a download but keeps it', async () => {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member });
  await downloadClass(page, CLASS_ID);
  await page.goto('/app/downloads');
  await see(page, 'Ready to play offline until');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await see(page, 'Connect once to unlock your downloads.');

  await app.context.entitlements.revoke(member.id);
  await page.context().setOffline(false);
  await see(page, 'Your plan has ended.');
  await button(page, /^Desk Break.*Locked/).click();
  await button(page, 'Play').click();
  await button(page, /^(Start free trial|Subscribe)/).click();
  await seeOneWholeClass(page);
  await page.context().setOffline(true);
  await playClass(page);
});

test('she downloads her week, which the next member doesn’t see, then removes one and clears all', async () => {
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'enrollment', [enrollmentOf('method-block-5', localDay(Date.now()))]);
  const page = await app.open({ member, path: '/programs/method-block-5', size: 'desktop' });
  await button(page, 'Download this week').click();
  // The sample server makes each of the week's videos and clips at its first request.
  await words(page, 'This week is downloaded.').waitFor({ timeout: 2 * MINUTE_MS });
  await page.goto('/app/library?downloaded=1');
  await see(page, /^4 classes/);

  async function openDownloadsAs(next) {
    await page.goto('/app/settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await signInAs(page, next);
    await page.goto('/app/downloads');
  }
  await openDownloadsAs(subscriber);
  await see(page, 'No downloads yet');
  await openDownloadsAs(member);
  await see(page, '4 / 20 classes');

  await button(page, /^Remove /)
    .first()
    .click();
  await button(page, 'Remove').click();
  await see(page, '3 / 20 classes');
  await eventually(async () => assert.equal((await storedFileSizes(page, CLASS_VIDEO)).length, 3));
  await button(page, 'Clear all').click();
  await button(page, 'Clear downloads').click();
  await seeNo(page, '/ 20 classes');
  await seeNoFiles(page);
});

test('deleting her account deletes her downloads', async () => {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await downloadClass(page, CLASS_ID);
  await page.goto('/app/settings');
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE').fill('DELETE');
  await button(page, 'Delete my account').click();
  await see(button(page, 'Create account'));
  await seeNoFiles(page);
});
