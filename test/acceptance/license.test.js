import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { downloadClass } from '../support/downloads.js';
import { button, see } from '../support/page.js';
import { seekVideo, videoPasses } from '../support/training.js';
import { openWithWorker } from '../support/worker.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const PREMIUM_ID = 'desk-break';
const ENDED = 'Your plan has ended. Your downloads are still here';
const UNCHECKED = /30 days since you were online\. Connect once to unlock/;
const SET_BACK = /clock keeps going back.* Connect once to unlock/;
const OVERPLAYED = /played 60 hours of classes since you were online\. Connect once to unlock/;

/** A device that has downloaded a premium class and a free one, and gone offline. */
async function offlineDevice() {
  const member = await app.signUp({ subscribed: true });
  const page = await openWithWorker(app, { member });
  const free = (await member.ask('GET /classes')).find(({ premium }) => !premium);
  for (const id of [PREMIUM_ID, free.id]) await downloadClass(page, id);
  await page.context().setOffline(true);

  async function relaunchAndPlay(id) {
    await page.goto(`/app/classes/${id}`);
    await button(page, /^(Play|Resume at .*)$/).click();
  }

  return {
    member,
    page,
    async setClock(daysAhead) {
      await page.clock.setSystemTime(Date.now() + daysAhead * DAY_MS);
      await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
    },
    async seeItPlay() {
      await relaunchAndPlay(PREMIUM_ID);
      await videoPasses(page, 0);
    },
    async seeAllSay(reason) {
      await page.goto('/app/downloads');
      await see(page, reason);
      for (const id of [PREMIUM_ID, free.id]) {
        await relaunchAndPlay(id);
        await see(page, reason);
      }
    },
  };
}

test('offline, a locked download says why, also after the clock is set back', async () => {
  const { member, page, setClock, seeAllSay } = await offlineDevice();
  await setClock(31);
  await seeAllSay(UNCHECKED);
  await setClock(0);
  await seeAllSay(UNCHECKED);

  await app.context.entitlements.revoke(member.id);
  await page.context().setOffline(false);
  await page.goto('/app/downloads');
  await see(page, ENDED);
  await page.context().setOffline(true);
  await seeAllSay(ENDED);
});

test('a clock that was briefly wrong costs her none of her 30 days', async () => {
  const { setClock, seeItPlay, seeAllSay } = await offlineDevice();
  await setClock(3650);
  await seeAllSay(UNCHECKED);
  for (const day of [1, -9000, 2, 25, 2, 29.9]) {
    await setClock(day);
    await seeItPlay();
  }
  await setClock(30.1);
  await seeAllSay(UNCHECKED);
});

test('setting the clock back before every launch ends the license, until she connects', async () => {
  const { page, setClock, seeItPlay, seeAllSay } = await offlineDevice();
  await setClock(1);
  for (let launch = 0; launch < 10; launch += 1) {
    await seeItPlay();
    // Half an hour of class goes by, and she closes the app.
    await setClock(1.02);
    await seekVideo(page, 5);
    await page.goto('about:blank');
    await setClock(1);
  }
  await seeAllSay(SET_BACK);

  await page.goto('/app/downloads');
  await page.context().setOffline(false);
  await see(page, 'Ready to play offline until');
  await page.context().setOffline(true);
  await seeItPlay();
});

/** Stands in for the hours of playing that a test has no time for. */
async function addPlayedSeconds(seconds) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const [{ name }] = await indexedDB.databases();
  const database = await done(indexedDB.open(name));
  const values = database.transaction('values', 'readwrite').objectStore('values');
  const { id, body } = await done(values.get('downloadLicenseMeter'));
  const meter = JSON.parse(body);
  meter.playedSec += seconds;
  values.put({ id, body: JSON.stringify(meter) });
  await new Promise((resolve) => (values.transaction.oncomplete = resolve));
}

test('with the clock held still, 60 hours of playing end it, also for a class left unfinished', async () => {
  const { page, seeItPlay, seeAllSay } = await offlineDevice();
  await page.clock.setSystemTime(new Date(Date.now() + DAY_MS).setHours(12));
  await page.evaluate(addPlayedSeconds, 60 * 3600 - 4);
  await seeItPlay();
  await seekVideo(page, 60);
  await videoPasses(page, 68);
  await seeAllSay(OVERPLAYED);
});
