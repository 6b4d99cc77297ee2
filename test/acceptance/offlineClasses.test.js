import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { startApp } from '../support/app.js';
import { downloadClass, startDownload } from '../support/downloads.js';
import { button, byRole, see } from '../support/page.js';
import { playClass, seekVideo } from '../support/training.js';
import { openWithWorker } from '../support/worker.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const ENDED = 'Your plan has ended. Your downloads are still here';
const UNCHECKED = 'Connect once to unlock your downloads.';

async function setClock(page, daysAhead) {
  await page.clock.setSystemTime(Date.now() + daysAhead * DAY_MS);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
}

test('a download brings its captions and the clip of her swap', async () => {
  const member = await app.signUp({ subscribed: true, answers: { goEasyOn: ['knees'] } });
  const lesson = await member.ask('GET /classes/squat-school');
  const { moves: steps } = personalClass(lesson, await member.ask('GET /profile'));
  const page = await openWithWorker(app, { member });
  await downloadClass(page, lesson.id);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();

  await playClass(page);
  await byRole(page, 'switch', 'Captions').click();
  const asFilmed = steps.find(({ change }) => !change);
  await seekVideo(page, asFilmed.startSec + 0.1);
  await see(page.getByTestId('captions').filter({ hasText: asFilmed.move.name }));

  await seekVideo(page, steps.find(({ change }) => change === 'swap').startSec + 1);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video[loop]')].some(
      (clip) => clip.src.startsWith('blob:') && !clip.paused && clip.currentTime > 0,
    ),
  );
});

test('offline, a locked download says why, also after the clock is set back', async () => {
  const member = await app.signUp({ subscribed: true });
  const page = await openWithWorker(app, { member });
  const free = (await member.ask('GET /classes')).find(({ premium }) => !premium);
  for (const id of ['desk-break', free.id]) await downloadClass(page, id);
  async function seeBothSay(reason) {
    for (const id of ['desk-break', free.id]) {
      await page.goto(`/app/classes/${id}`);
      await button(page, 'Play').click();
      await see(page, reason);
    }
  }

  await page.context().setOffline(true);
  await setClock(page, 31);
  await seeBothSay(UNCHECKED);
  await setClock(page, 1);
  await seeBothSay(UNCHECKED);

  await app.context.entitlements.revoke(member.id);
  await page.context().setOffline(false);
  await page.goto('/app/downloads');
  await see(page, ENDED);
  await page.context().setOffline(true);
  await seeBothSay(ENDED);
});

test('a browser that can’t write files says so, and doesn’t blame her connection', async () => {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await page.addInitScript(() => delete FileSystemFileHandle.prototype.createWritable);
  await startDownload(page, 'desk-break');
  await see(page, 'This browser can’t keep classes.');
  assert.equal(await button(page, 'Retry download').count(), 0);
});
