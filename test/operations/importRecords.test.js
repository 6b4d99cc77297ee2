import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { checkContent } from '@fourte/server/features/content/checkContent';
import { importFolder } from '@fourte/server/features/content/importFolder';
import fc from 'fast-check';
import { classOf, moveOf } from '../support/content.js';
import { filmedClassOf, folderOf, ONE_CLASS } from '../support/contentFolder.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const { context } = server;
const member = await server.signUp({ subscribed: true });

beforeEach(() => context.db.sequelize.query('TRUNCATE moves, classes, programs CASCADE'));

/** Where each problem of a refused import is, as "file field". */
async function placesOf(importing) {
  const error = await importing.then(
    () => assert.fail('It was imported.'),
    (thrown) => thrown,
  );
  if (!error.problems) throw error;
  return error.problems.map(({ source, field = '' }) => `${source} ${field}`.trim()).sort();
}

test('one run names the file and field of every fault, and imports nothing', async (t) => {
  const [step] = classOf().moves;
  const folder = await folderOf(t, {
    ...ONE_CLASS,
    'moves.json': [moveOf(), moveOf({ id: 'lunge', cue: '', demand: [], equipmnt: [] }), null],
    'classes/a.json': filmedClassOf({
      id: 'a',
      category: 'zumba',
      video: 'missing.mp4',
      moves: [
        { ...step, moveId: 'lunge' },
        { ...step, moveId: 'plank', startSec: 60 },
      ],
    }),
    'classes/b.json': filmedClassOf({ id: 'b', moves: [step, step], thumbnail: 'squat.mp4' }),
    'classes/c.json': filmedClassOf({ id: 'b', publishedAt: '01/02/2027' }),
    'spare.mp4': '',
  });
  assert.deepEqual(await placesOf(importFolder(context, folder)), [
    'classes/a.json category',
    'classes/a.json moves.1.moveId',
    'classes/a.json video',
    'classes/b.json moves.1.startSec',
    'classes/b.json thumbnail',
    'classes/c.json id',
    'classes/c.json publishedAt',
    'moves.json, record 2 cue',
    'moves.json, record 2 demand',
    'moves.json, record 2 equipmnt',
    'moves.json, record 3',
  ]);
  assert.equal(await context.db.Move.count(), 0);
});

test('stray files are listed and passed over', async (t) => {
  const strays = {
    'clases/new.json': filmedClassOf({ id: 'new' }),
    'notes.txt': '',
    'take 2.mov': '',
  };
  const notes = [];
  await importFolder(context, await folderOf(t, { ...ONE_CLASS, ...strays }), {
    onNotes: (lines) => notes.push(...lines),
  });
  assert.deepEqual(
    notes.map((note) => note.match(/^Passed over (.*?):/)[1]).sort(),
    Object.keys(strays),
  );
  assert.match(notes.join(), /new\.json: Records go in .* classes/);
  assert.equal(await context.db.Class.count(), 1);
});

test('one trailing comma is one fault, however many classes use those moves', async (t) => {
  const moves = JSON.stringify([moveOf()]).replace(/]$/, ',]');
  const importing = importFolder(context, await folderOf(t, { ...ONE_CLASS, 'moves.json': moves }));
  assert.deepEqual(await placesOf(importing), ['moves.json']);
});

test('an unreadable file of records is never passed over', async (t) => {
  for (const [name, content, message] of [
    ['classes/new.json', '{\n"id": "new"\n"title": "New"}', /on line 3/],
    ['classes/new.json', '', /can’t be read as JSON/],
    ['classes/new.json', Buffer.from('{"title": "Plié"}', 'latin1'), /utf-8/],
  ]) {
    const importing = importFolder(context, await folderOf(t, { ...ONE_CLASS, [name]: content }));
    assert.deepEqual(await placesOf(importing), [name]);
    await assert.rejects(importing, message);
  }
  await assert.rejects(importFolder(context, await folderOf(t, {})), /holds no records/);
});

test('a folder as Windows or a Mac saves it gives the same class', async (t) => {
  await importFolder(context, await folderOf(t, ONE_CLASS));
  const clean = await context.db.Class.findAll({ raw: true });
  await context.db.Class.destroy({ where: {}, force: true });
  const typed = filmedClassOf({
    id: 'Squat-School ',
    category: 'Strength',
    publishedAt: '2026-01-04T19:00-05:00',
    video: '.\\Videos\\squat.mp4',
    thumbnail: 'plié.jpg',
  });
  const files = {
    'Moves.JSON': moveOf(),
    'Classes/2026/Squat School.json': `\uFEFF${JSON.stringify(typed, null, 2).replaceAll('\n', '\r\n')}`,
    'videos/SQUAT.MP4': ONE_CLASS['squat.mp4'],
    ['plié.jpg'.normalize('NFD')]: ONE_CLASS['squat.jpg'],
    'Classes/._Squat School.json': '\0',
    '.DS_Store': '',
    'videos/Thumbs.db': '',
  };
  await importFolder(context, await folderOf(t, files));
  assert.deepEqual(await context.db.Class.findAll({ raw: true }), clean);
});

test('a number or a flag in quotes is told so', async () => {
  await assert.rejects(
    server.publish({
      moves: [moveOf()],
      classes: [classOf({ durationMin: '20', premium: 'false' })],
    }),
    /durationMin: .* without quotes.\n.*premium: .* without quotes/,
  );
});

test('any value in any field of a class is either accepted or named', async () => {
  const field = fc.constantFrom(...Object.keys(classOf()), 'extra');
  const holds = fc.asyncProperty(field, fc.jsonValue(), async (name, value) => {
    const { valid, problems } = await checkContent(context, [
      { kind: 'moves', source: 'move', record: moveOf() },
      { kind: 'classes', source: 'class', record: classOf({ [name]: value }) },
    ]);
    assert.equal(valid.length, problems.length > 0 ? 1 : 2);
    for (const problem of problems) assert.equal(problem.field.split('.')[0], name);
  });
  await fc.assert(holds, { seed: 7, numRuns: 100 });
});

const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const [PAST, SOON, LATER] = [-14, 7, 21].map(inDays);

function blockOf(blockNumber, publishedAt) {
  const { id } = classOf();
  return {
    id: `block-${blockNumber}`,
    title: 'The method',
    description: 'Two weeks.',
    blockNumber,
    publishedAt,
    days: Array.from({ length: 8 }, (_, index) => ({
      dayIndex: index + 1,
      title: 'Lower Body',
      versions: { none: id, bands: id, dumbbells: id },
    })),
  };
}

const publish = (publishedAt, ...programs) =>
  server.publish({ moves: [moveOf()], classes: [classOf({ publishedAt })], programs });

test('a class that comes with its block can’t be played before then', async (t) => {
  await publish(SOON, blockOf(2, SOON));
  assert.equal((await member.call('GET /classes/squat-school')).status, 404);

  server.shiftClock(8 * DAY_MS);
  t.after(() => server.shiftClock(0));
  assert.ok((await (await server.signIn(member)).ask('GET /classes/squat-school')).videoUrl);
});

test('a coming block may use a class of the library', async () => {
  await publish(PAST, blockOf(2, SOON));
  assert.ok((await member.ask('GET /classes/squat-school')).videoUrl);
});

test('a program can’t come out before its class, nor two blocks share a number', async () => {
  await assert.rejects(publish(LATER, blockOf(1, SOON)), /would come out after its program/);
  await publish(PAST, blockOf(1, PAST));
  await assert.rejects(publish(PAST, { ...blockOf(1, PAST), id: 'copy' }), /are both block 1/);
});

test('a second meal plan for a month is refused unless somebody would see it', async () => {
  const recipe = {
    id: 'toast',
    title: 'Toast',
    kcal: 90,
    protein: 3,
    ingredients: [{ name: 'Bread', qty: 1 }],
    steps: ['Toast it.'],
  };
  const add = (id, goals, date = '2027-01-04') =>
    server.publish({
      recipes: [recipe],
      mealPlans: [{ id, month: '2027-01', goals, days: [{ date, recipeIds: ['toast'] }] }],
    });
  await add('january', []);
  await assert.rejects(add('again', []), /"january" and "again" both cover 2027-01-04/);
  await add('second-half', [], '2027-01-18');
  await add('for-strength', ['strength']);
  await assert.rejects(add('for-both', ['tone', 'strength']), /"for-strength" and "for-both"/);
  assert.equal((await member.ask('GET /meal-plans'))[0].id, 'january');
});

test('a whole JSON record replaces the stored one, and a part changes only its fields', async (t) => {
  const importClass = async (record) => {
    await importFolder(
      context,
      await folderOf(t, { ...ONE_CLASS, 'classes/squat-school.json': record }),
    );
    const { title, premium } = await member.ask('GET /classes/squat-school');
    return [title, premium];
  };
  await importClass(filmedClassOf({ premium: false }));
  assert.deepEqual(await importClass({ id: 'squat-school', title: 'Squats' }), ['Squats', false]);
  assert.deepEqual(await importClass(filmedClassOf({ premium: undefined })), [
    'Squat School',
    true,
  ]);
  assert.deepEqual(await placesOf(importClass({ id: 'squat-skool', title: 'Squats' })), [
    'classes/squat-school.json id',
  ]);
});
