import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import {
  attachReplay,
  cancelLive,
  extendLive,
  goLive,
} from '@fourte/server/features/live/liveSessions';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { liveSessionOf } from '../support/live.js';
import { button, byRole, see, seeNo } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';
import { finishAndLog, videoPasses, videoTime } from '../support/training.js';

const app = await startApp();
const startStream = () => goLive(app.context, 'barre', `${app.url}/sample-live/stream.m3u8`);
const schedule = (...liveSessions) => app.publish({ liveSessions });

after(app.close);
afterEach(async () => {
  app.shiftClock(0);
  await app.closePages();
  await app.context.db.LiveSession.destroy({ where: {}, force: true });
});

test('the waiting screen starts the stream by itself, and a lapse doesn’t stop her logging it', async () => {
  await schedule(liveSessionOf('Barre', -1));
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member });
  await button(page, /Live: Barre.*On now/).click();
  await button(page, 'Join class').click();
  await see(page, 'Starting any moment');
  await page.route(`${app.url}/live/barre`, (route) => route.abort(), { times: 2 });
  await see(page, 'We’ll keep trying.');

  await startStream();
  await videoPasses(page, 0);

  await app.context.entitlements.revoke(member.id);
  const nextCheck = page.waitForResponse(`${app.url}/live/barre`);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  assert.equal((await (await nextCheck).json()).streamUrl, null);
  await videoPasses(page, (await videoTime(page)) + 0.5);

  await finishAndLog(page);
  await eventually(async () => {
    const [{ liveSessionId, minutes }] = await storedRecords(member, 'workoutLog');
    assert.deepEqual([liveSessionId, minutes], ['barre', 30]);
  });
});

test('without a plan she meets the Paywall, and buying takes her into the class', async () => {
  await schedule(liveSessionOf('Barre', -1));
  await startStream();
  const page = await app.open({ member: await app.signUp(), path: '/live/barre' });
  await button(page, 'See plans').click();
  assert.equal(await page.locator('video').count(), 0);
  await button(page, 'Start free trial').click();
  await see(button(page, 'Finish'));
  await videoPasses(page, 0);
  await videoPasses(page, (await videoTime(page)) + 0.5);
});

test('those who are watching hear of trouble, get the new address, and are told of a cancellation', async () => {
  await schedule(liveSessionOf('Barre', -1));
  await goLive(app.context, 'barre', `${app.url}/sample-live/gone.m3u8`);
  const classmate = await app.signUp({ subscribed: true });
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await classmate.ask('PUT /live/barre/presence');
  await page.goto('/app/live/barre');
  await see(page, '1 other member is training with you');
  await see(page, /^(29|30) min left$/);
  await see(page, 'We’ve lost the instructor’s stream.');
  await startStream();
  await videoPasses(page, 0);
  await seeNo(page, 'We’ve lost the instructor’s stream.');
  assert.match(await page.locator('video').getAttribute('src'), /^blob:/, 'Chrome needs hls.js.');

  const secondAddress = `${app.url}/sample-live/stream.m3u8?second`;
  await Promise.all([
    page.waitForRequest(secondAddress),
    goLive(app.context, 'barre', secondAddress),
  ]);
  await videoPasses(page, 0);
  await extendLive(app.context, 'barre', 10);
  await see(page, 'Live class · 40 min');
  await cancelLive(app.context, 'barre');
  await see(page, 'This class was canceled');
});

test('Today passes over a class that she has logged or that is canceled, as soon as it is', async () => {
  await schedule(liveSessionOf('Barre', -20), liveSessionOf('Core', 60), liveSessionOf('Yoga', 90));
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'workoutLog', [logOf({ classId: null, liveSessionId: 'barre' })]);
  const page = await app.open({ member });
  await see(button(page, /Live: Core/));
  // Her socket may still be connecting.
  await eventually(async () => {
    await cancelLive(app.context, 'core');
    await button(page, /Live: Yoga/).click({ timeout: 3000 });
  });
  await see(page, /^Canceled · /);
});

test('the schedule follows the server’s clock and her time zone, and offers the replay', async () => {
  await schedule(liveSessionOf('Barre', 10), liveSessionOf('Core', 270), {
    ...liveSessionOf('New Year', 0),
    startsAt: '2100-01-01T02:30:00Z',
  });
  await schedule(...[1, 2, 3, 4].map((day) => liveSessionOf(`Day ${day}`, day * 24 * 60)));
  await attachReplay(app.context, 'barre', 'squat-school');
  const member = await app.signUp();
  app.shiftClock(2 * HOUR_MS);
  const page = await app.open({ member, timezoneId: 'America/Los_Angeles' });

  await button(page, /Live: Core.*Starts in 2 h \d+ min/).click();
  await button(page, 'Show all 6').click();
  await see(byRole(page, 'group', 'New Year'), /Thursday, Dec 31 · 6:30\sPM/);
  await button(page, /Barre.*Watch the replay/).click();
  await see(byRole(page, 'heading', 'Squat School'));
});

test('Remind me alerts an open browser tab before the class, and a click opens it', async () => {
  await schedule(liveSessionOf('Barre', 60));
  const page = await app.open({ member: await app.signUp(), permissions: ['notifications'] });
  await page.clock.install();
  const shown = await page.evaluateHandle(() => {
    const titles = [];
    window.Notification = class extends Notification {
      constructor(...details) {
        super(...details);
        titles.push(this.title);
        window.lastAlert = this;
      }
    };
    return titles;
  });
  await button(page, /Live: Barre/).click();
  await byRole(page, 'checkbox', 'Remind me').click();
  await see(page, 'Keep Fourte open in a tab');

  await page.clock.fastForward(40 * MINUTE_MS);
  assert.deepEqual(await shown.jsonValue(), []);
  await page.clock.fastForward(5 * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  assert.deepEqual(await shown.jsonValue(), ['Live: Barre']);
  await page.evaluate(() => window.lastAlert.onclick());
  await see(page, 'Live classes come with every Fourte plan.');
});

test('a live class that doesn’t exist says so, and offers no Retry', async () => {
  const page = await app.open({ member: await app.signUp(), path: '/live/no-such-class' });
  await see(page, 'We couldn’t find that live class');
  assert.equal(await button(page, 'Retry').count(), 0);
});
