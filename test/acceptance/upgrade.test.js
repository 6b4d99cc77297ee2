import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, see } from '../support/page.js';
import { storedRecords } from '../support/records.js';
import { now, restoreBrowser, restorePhone, restoreServer } from '../support/releaseOne.js';
import { videoPasses } from '../support/training.js';

const app = await startApp({ samples: false, now, prepare: restoreServer });
const ana = await app.signIn({ email: 'ana@fourte.test' });
afterEach(app.closePages);
after(app.close);

const sizeOf = async (url) => (await (await fetch(url)).arrayBuffer()).byteLength;
const storedValues = async (field) =>
  (await storedRecords(ana, 'measurement')).flatMap((entry) => entry[field] ?? []);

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
  await page.route(
    ({ protocol, pathname }) => protocol === 'http:' && !/^\/(app|_expo|assets)\//.test(pathname),
    (route) => route.abort(),
  );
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
