import assert from 'node:assert/strict';
import { copyFile, writeFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { classOf, moveOf } from '../support/content.js';
import { storedFileSizes } from '../support/downloads.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, see } from '../support/page.js';
import { storedRecords } from '../support/records.js';
import { now, restoreBrowser, restorePhone, restoreServer } from '../support/releaseOne.js';
import { seekVideo, videoPasses } from '../support/training.js';

const app = await startApp({ samples: false, now, prepare: restoreServer });
const ana = await app.signIn({ email: 'ana@fourte.test' });
afterEach(app.closePages);
after(app.close);

const sizeOf = async (url) => (await (await fetch(url)).arrayBuffer()).byteLength;
const storedValues = async (field) =>
  (await storedRecords(ana, 'measurement')).flatMap((entry) => entry[field] ?? []);

const cutOffServer = (page) =>
  page.route(
    ({ protocol, pathname }) => protocol === 'http:' && !/^\/(app|_expo|assets)\//.test(pathname),
    (route) => route.abort(),
  );

test('release 1’s database and media folder open whole', async () => {
  const { level, dumbbellsKg, avatarUrl } = await ana.ask('GET /profile');
  assert.deepEqual([level, dumbbellsKg], ['intermediate', [6, 10, 12]]);
  const bea = await app.signIn({ email: 'bea@fourte.test' });
  for (const member of [ana, bea]) assert.ok((await member.ask('GET /entitlement')).active);

  const { videoUrl, thumbUrl, lengthSec, moves } = await ana.ask('GET /classes/squat-school');
  assert.deepEqual([lengthSec, moves[0].move.easier.name], [300, 'Chair squat']);
  const [post] = (await bea.ask('GET /posts')).items;
  assert.deepEqual([post.text, post.isLiked, post.commentCount], ['Day one done', true, 1]);
  assert.deepEqual(
    await Promise.all([videoUrl, thumbUrl, post.photoUrl, avatarUrl].map(sizeOf)),
    [10_247, 188, 287, 869],
  );

  const [conversation] = (await ana.ask('GET /conversations')).items;
  assert.deepEqual([conversation.preview, conversation.isUnread], ['Train on Monday?', true]);
  const paths = ['programs', 'recipes', 'guides', 'meal-plans', 'live'];
  assert.deepEqual(
    await Promise.all(paths.map(async (path) => (await ana.ask(`GET /${path}`))[0].id)),
    ['first-steps', 'yogurt-bowl', 'protein-basics', 'january-2027', 'evening-barre'],
  );
});

test('release 1’s phone is still signed in, keeps its records, and sends what was waiting', async () => {
  const phone = await restorePhone(app.url);
  const efforts = () =>
    phone.records
      .list('workoutLog')
      .map(({ rpe }) => rpe)
      .sort();
  assert.deepEqual(efforts(), [6, 8]);
  await phone.sync();
  assert.deepEqual([efforts(), phone.records.unsynced()], [[6, 8], []]);
  assert.deepEqual(await storedValues('waistCm'), [74]);
});

test('release 1’s browser resumes her download before it has reached the server', async () => {
  const page = await restoreBrowser(app);
  await cutOffServer(page);
  await page.goto('/app/');
  await see(page, '10 / 180 min');
  await page.goto('/app/classes/squat-school');
  await button(page, /^Resume at 2:0/).click();
  await videoPasses(page, 122);
});

test('release 1’s browser shows her history, program and list, and sends what was waiting', async () => {
  const page = await restoreBrowser(app);
  await page.goto('/app/programs/first-steps');
  await see(page, /2 of 3/);
  await eventually(async () => assert.deepEqual(await storedValues('weightKg'), [64.2]));
  await page.goto('/app/classes/squat-school');
  await see(page, /Suggested:? 10\.5 kg/);
  await page.goto('/app/shopping-list');
  for (const item of [/Eggs.*6/, /Greek yogurt.*200 g/]) await see(byRole(page, 'checkbox', item));
});

test('release 1’s download gets its class’s new captions and clip by itself, at a second try', async (t) => {
  // Her stored session can be renewed only once on each server.
  const fresh = await startApp({ samples: false, now, prepare: restoreServer });
  t.after(() => fresh.closePages().finally(fresh.close));
  const { db, media } = fresh.context;
  const { video, thumbnail } = await db.Class.findByPk('squat-school');
  const [captions, clip] = ['captions/squat.vtt', 'clips/squat.mp4'];
  await media.save(captions, (file) =>
    writeFile(file, 'WEBVTT\n\n00:00.000 --> 05:00.000\nSit back'),
  );
  await media.save(clip, async (file) => copyFile(await media.locate(video), file));
  await fresh.publish({
    moves: [moveOf({ clip })],
    classes: [classOf({ durationMin: 5, video, thumbnail, captions })],
  });

  const page = await restoreBrowser(fresh);
  await page.route('**/media/videos/**', () => assert.fail('The video was fetched again.'));
  await page.route('**/media/captions/**', (route) => route.abort(), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('.vtt')),
    page.goto('/app/downloads'),
  ]);
  await see(button(page, 'Remove Squat School'));
  await eventually(async () => assert.deepEqual(await storedFileSizes(page), [188, 10_247]));
  await page.reload();
  await eventually(async () =>
    assert.deepEqual(await storedFileSizes(page), [40, 188, 10_247, 10_247]),
  );
  await button(page, /^Squat School/).click();
  await see(button(page, 'Remove download'));

  await cutOffServer(page);
  await page.reload();
  await button(page, /^Resume at/).click();
  await byRole(page, 'switch', 'Captions').click();
  await seekVideo(page, 10);
  await see(page.getByTestId('captions'), 'Sit back');
});
