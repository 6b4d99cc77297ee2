import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { importFolder } from '@fourte/server/features/content/importFolder';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { PROJECT_ROOT } from '../../dev/environment.js';
import { folderOf } from '../support/contentFolder.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const context = {
  ...server.context,
  settings: { ...server.context.settings, timeZone: 'America/New_York' },
};
const member = await server.signUp({ subscribed: true });

const TEMPLATE_FOLDER = path.join(PROJECT_ROOT, 'server/admin/template');
const TEMPLATE = Object.fromEntries(
  readdirSync(TEMPLATE_FOLDER, { recursive: true })
    .filter(path.extname)
    .map((name) => [name, readFileSync(path.join(TEMPLATE_FOLDER, name))]),
);
const SHEETS = Object.keys(TEMPLATE).filter((name) => name.endsWith('.csv'));
const rowsOf = (name) => Papa.parse(String(TEMPLATE[name]).trim()).data;
const edited = (name, from, to) => ({
  ...TEMPLATE,
  [name]: String(TEMPLATE[name]).replace(from, to),
});

const notes = [];
await importFolder(context, TEMPLATE_FOLDER, { onNotes: (lines) => notes.push(...lines) });

async function changesOf(t, files, options = { dryRun: true }) {
  const { changes } = await importFolder(context, await folderOf(t, files), options);
  return changes.map(({ id, fields }) => `${id} ${fields}`);
}

/** The records that these files would add to a server that lacks them. */
async function recordsOf(t, toFiles) {
  const renamed = (name) =>
    rowsOf(name).map((row) => row.map((cell) => cell.replaceAll('example-', 'new-')));
  const media = Object.entries(TEMPLATE).filter(([name]) => name.startsWith('media'));
  const sheets = await toFiles(SHEETS.map((name) => [path.parse(name).name, renamed(name)]));
  const { entries } = await importFolder(
    context,
    await folderOf(t, Object.fromEntries([...media, ...sheets])),
    { dryRun: true },
  );
  return Object.fromEntries(entries.map(({ record }) => [record.id, record]));
}

const asCsv = (write) => (sheets) => sheets.map(([name, rows]) => [`${name}.csv`, write(rows)]);

test('the template imports as it is, and says which zone its dates are in', async () => {
  const legs = await member.ask('GET /classes/example-legs');
  const { startSec, lengthSec, reps, move } = legs.moves[1];
  assert.deepEqual(
    [startSec, lengthSec, reps],
    [60, 45, { beginner: 8, intermediate: 10, advanced: 12 }],
  );
  assert.deepEqual(
    [move.easier.name, move.harder.cue, move.howTo.length],
    ['Sit to stand', 'Hold two counts at the bottom', 2],
  );
  assert.deepEqual(
    [legs.publishedAt, Boolean(legs.captionsUrl)],
    ['2026-01-19T11:00:00.000Z', true],
  );

  const { allLevels, bodyParts, equipment, premium, demands } = await member.ask(
    'GET /classes/example-cardio',
  );
  assert.deepEqual(
    [allLevels, bodyParts, equipment, premium, demands],
    [true, ['full_body'], [], false, ['jumping']],
  );
  const [{ protein, ingredients }] = await member.ask('GET /recipes');
  assert.deepEqual(
    [protein, ingredients.at(-1)],
    [21.5, { name: 'Cinnamon', qty: null, unit: 'to taste' }],
  );
  assert.match(notes.join(), /In classes\.csv, dates without a zone are in America\/New_York/);
});

test('the sheets give the same records however they are saved', async (t) => {
  const clean = await recordsOf(t, asCsv(Papa.unparse));
  assert.equal(Object.keys(clean).length, 8);
  const ways = {
    'semicolons, with a byte order mark': (rows) =>
      `\uFEFF${Papa.unparse(rows, { delimiter: ';' })}`.replace('21.5', '21,5 g'),
    'a column of her own': (rows) =>
      Papa.unparse(rows.map((row, index) => [...row, index ? 'Sam' : 'Filmed by'])),
    'UTF-16 with tabs': (rows) =>
      Buffer.from(`\uFEFF${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le'),
    'a title, empty rows and spare columns': (rows) =>
      Papa.unparse([
        ['Spring, 2027'],
        [''],
        ...rows.flatMap((row) => [
          ['', ...row, ''],
          ['', ''],
        ]),
      ]),
    'other headings, and spaces': ([header, ...rows]) =>
      Papa.unparse([
        header.map((cell) => cell.toUpperCase().replaceAll(' ', '_').replace('NOTES', 'Note')),
        ...rows.map((row) => row.map((cell) => ` ${cell}\u00a0`)),
      ]),
  };
  for (const [how, write] of Object.entries(ways)) {
    assert.deepEqual(await recordsOf(t, asCsv(write)), clean, how);
  }
});

/** A cell as Excel stores what was typed into it. It takes 1:45 for a time of day. */
function typedIntoExcel(cell) {
  const [, hours, minutes] = /^(\d+):(\d\d)$/.exec(cell) ?? [];
  if (hours) return { value: (hours * 60 + Number(minutes)) / 1440, format: 'h:mm' };
  if (/^\d{4}-/.test(cell)) return { value: new Date(`${cell} UTC`), format: 'm/d/yyyy h:mm' };
  if (/^(TRUE|FALSE)$/.test(cell)) return cell === 'TRUE';
  return /^[\d.]+$/.test(cell) ? Number(cell) : cell || null;
}

test('one Excel workbook, with a tab for each kind, gives the same records, small or large', async (t) => {
  const asWorkbook = (ideas) => async (sheets) => {
    const tabs = sheets.map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(typedIntoExcel)),
    }));
    return [
      ['Classes.xlsx', await writeExcelFile([{ sheet: 'Ideas', data: ideas }, ...tabs]).toBuffer()],
      ['~$Classes.xlsx', ''],
    ];
  };
  const megabyteOfIdeas = Array.from({ length: 100 }, () => [randomBytes(10_000).toString('hex')]);
  const expected = await recordsOf(t, asCsv(Papa.unparse));
  for (const ideas of [[['Tango?']], megabyteOfIdeas]) {
    assert.deepEqual(await recordsOf(t, asWorkbook(ideas)), expected);
  }
});

test('a fault names its file, row and column, and causes no other', async (t) => {
  const fresh = (files) =>
    Object.fromEntries(
      Object.entries(files).map(([name, file]) => [
        name,
        name.includes('media') ? file : String(file).replaceAll('example-', 'new-'),
      ]),
    );
  for (const [files, expected] of [
    [
      edited('classes.csv', 'Strength', 'Zumba'),
      'classes.csv, row 2: column "Category": "Zumba" isn’t one of: Strength',
    ],
    [
      edited('classes.csv', '2026-01-26', '01/02/2026'),
      'classes.csv, row 3: column "Published at": "01/02/2026" could be',
    ],
    [
      edited('classes.csv', 'Five lively minutes.', ''),
      'classes.csv, row 3: column "Description": Fill this in.',
    ],
    [
      edited('classes.csv', 'Five lively', 'Five, lively'),
      'classes.csv, row 3: A cell is in a column without a name.',
    ],
    [edited('classes.csv', 'Description', 'Note'), 'classes.csv: Add the column "description".'],
    [
      edited('classes.csv', 'example.mp4', 'exmple.mp4'),
      'classes.csv, row 2: column "Video": "media/exmple.mp4" isn’t a file',
    ],
    [edited('classes.csv', 'example-legs', ''), 'classes.csv, row 2: column "Id": Fill this in.'],
    [
      edited('moves.csv', 'Demands', 'Demmands'),
      'moves.csv: column "Demmands": If this is "demands", name it so.',
    ],
    [
      edited('moves.csv', 'Press through', '"Press through'),
      'moves.csv: This can’t be read (row 4 has a stray quotation mark).',
    ],
    [
      edited('moves.csv', 'example-bridge,Bridge', ',Bridge'),
      'moves.csv, row 4: column "Id": Fill this in.',
    ],
    [
      edited('timings.csv', '2:00', '2;00'),
      'timings.csv, row 4: column "Start": "2;00" isn’t a time',
    ],
    [
      edited('timings.csv', '2:45', '1:45'),
      'timings.csv, row 4: column "End": This isn’t after the start.',
    ],
    [
      edited('timings.csv', '2:00', '1:30'),
      'timings.csv, row 4: column "Start": This starts before',
    ],
    [
      edited('timings.csv', 'example-bridge', 'Bridg'),
      'timings.csv, row 4: column "Move": There is no move "bridg".',
    ],
    [
      edited('timings.csv', 'example-legs', 'legz'),
      'timings.csv, row 2: column "Class": There is no class "legz"',
    ],
    [
      edited('recipes.csv', '250', 'lots'),
      'recipes.csv, row 2: column "Kcal": Enter a whole number',
    ],
    [
      edited('timings.csv', 'Start', 'Start (min)'),
      'timings.csv: column "Start (min)": If this is "startSec"',
    ],
    [{ 'classes.xlsx': 'id,title' }, 'classes.xlsx: This can’t be read (it is damaged'],
    [{ 'classes.xlsx': 'x'.repeat(1e6) }, 'classes.xlsx: This can’t be read (it is damaged'],
  ]) {
    const { message } = await changesOf(t, fresh(files)).then(assert.fail, (error) => error);
    assert.ok(
      message.startsWith(expected) && message.split('\n').length === 2,
      `${expected}\n\n${message}`,
    );
  }
});

test('a typo is mended with two columns and no video, and a dry run changes nothing', async (t) => {
  assert.deepEqual(await changesOf(t, TEMPLATE), []);
  const readRow = () => context.db.Class.findByPk('example-legs', { raw: true });
  const before = await readRow();
  const fix = { 'classes.csv': 'id,title,equipment\nexample-legs,Stronger Legs,' };
  assert.deepEqual(await changesOf(t, fix), ['example-legs title']);
  assert.deepEqual(await readRow(), before);

  await changesOf(t, fix, {});
  assert.deepEqual(await readRow(), { ...before, title: 'Stronger Legs' });
  await changesOf(t, { 'classes.csv': 'id,equipment,captions\nexample-legs,None,None' }, {});
  assert.deepEqual(await readRow(), {
    ...before,
    title: 'Stronger Legs',
    equipment: [],
    captions: null,
  });
});
