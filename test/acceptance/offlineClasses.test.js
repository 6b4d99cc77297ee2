import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { startApp } from '../support/app.js';
import { downloadClass, startDownload } from '../support/downloads.js';
import { button, byRole, see } from '../support/page.js';
import { playClass, seekVideo } from '../support/training.js';
import { openWithWorker } from '../support/worker.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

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

test('a browser that can’t write files says so, and doesn’t blame her connection', async () => {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  await page.addInitScript(() => delete FileSystemFileHandle.prototype.createWritable);
  await startDownload(page, 'desk-break');
  await see(page, 'This browser can’t keep classes.');
  assert.equal(await button(page, 'Retry download').count(), 0);
});
