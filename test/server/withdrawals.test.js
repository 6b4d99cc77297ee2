import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { daysWithProgress } from '@fourte/rules/programs/progress';
import { importFolder } from '@fourte/server/features/content/importFolder';
import { reinstate, withdraw } from '@fourte/server/features/content/withdrawals';
import { classOf } from '../support/content.js';
import { documentedExample, folderOf } from '../support/contentFolder.js';
import { logOf } from '../support/records.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const { context } = server;
const member = await server.signUp({ subscribed: true });
const folder = await folderOf({ after }, documentedExample());
await importFolder(context, folder);
await server.publish({ classes: ['second', 'third'].map((id) => classOf({ id, title: id })) });

const isListed = async (path, id) =>
  (await member.ask(`GET ${path}`)).some((item) => item.id === id);

function blockOf(id, publishedAt) {
  const versions = { none: 'third', bands: 'third', dumbbells: 'third' };
  const days = Array.from({ length: 8 }, (_, index) => ({
    dayIndex: index + 1,
    title: 'Legs',
    versions,
  }));
  return { id, title: id, description: 'Two weeks.', blockNumber: 1, publishedAt, days };
}

test('each kind stays withdrawn through an import, and comes back whole', async () => {
  const records = [
    ['classes', 'squat-school', '/classes'],
    ['programs', 'first-steps', '/programs'],
    ['recipes', 'yogurt-bowl', '/recipes'],
    ['guides', 'protein-basics', '/guides'],
    ['mealPlans', 'january-2027', '/meal-plans'],
    ['liveSessions', 'evening-barre', '/live'],
  ];
  const listed = () => Promise.all(records.map(([, id, path]) => isListed(path, id)));
  for (const [kind, id] of records) await withdraw(context, kind, id);
  assert.deepEqual((await importFolder(context, folder)).changes, []);
  assert.deepEqual(await listed(), Array(6).fill(false));
  for (const path of ['', '/download']) {
    assert.equal((await member.call(`GET /classes/squat-school${path}`)).status, 404);
  }

  for (const [kind, id] of records) await reinstate(context, kind, id);
  assert.deepEqual(await listed(), Array(6).fill(true));
  assert.ok((await fetch((await member.ask('GET /classes/squat-school')).videoUrl)).ok);
});

test('programs play the replacement, or its own, and a day that she did stays done', async () => {
  await withdraw(context, 'classes', 'squat-school', 'second');
  await withdraw(context, 'classes', 'second', 'third');
  await assert.rejects(
    withdraw(context, 'classes', 'third', 'squat-school'),
    /members can play now/,
  );
  await importFolder(context, folder);

  assert.deepEqual(await member.ask('GET /withdrawn-classes'), [
    { id: 'second', title: 'second', replacementId: 'third' },
    { id: 'squat-school', title: 'Squat School', replacementId: 'third' },
  ]);
  const [program] = await member.ask('GET /programs');
  assert.deepEqual(program.days[0].classIds, ['third']);
  const days = daysWithProgress(program, [logOf({ classId: 'squat-school' })]);
  assert.deepEqual(
    days.map(({ isDone }) => isDone),
    [true, true, false],
  );
});

test('a block that is withdrawn or years off isn’t announced, and can’t come back over another', async () => {
  await server.publish({ programs: [blockOf('soon', new Date(Date.now() + 1e6).toISOString())] });
  assert.equal(await isListed('/programs', 'soon'), true);
  await withdraw(context, 'programs', 'soon');
  await server.publish({ programs: [blockOf('shelved', '2099-01-01T00:00:00Z')] });
  assert.deepEqual(
    [await isListed('/programs', 'soon'), await isListed('/programs', 'shelved')],
    [false, false],
  );
  await assert.rejects(reinstate(context, 'programs', 'soon'), /are both block 1/);
});
