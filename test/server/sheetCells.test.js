import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTENT_KINDS } from '@fourte/server/features/content/kinds';
import { CellFault } from '@fourte/server/features/sheets/cells';
import { dateReader } from '@fourte/server/features/sheets/dates';
import { ingredients } from '@fourte/server/features/sheets/ingredients';
import { SHEET_LAYOUTS } from '@fourte/server/features/sheets/layouts';
import { videoTimeReader } from '@fourte/server/features/sheets/videoTimes';
import fc from 'fast-check';

const SHEET = { timeZone: 'America/New_York', note() {} };
const readDate = (cell, ...others) => dateReader([cell, ...others], SHEET)(cell);
const readTimes = (places, lengths = []) =>
  [...places, ...lengths].map(videoTimeReader(places, lengths));

test('every field of a record has a column', () => {
  for (const [kind, { columns }] of Object.entries(SHEET_LAYOUTS)) {
    const fields = Object.keys(CONTENT_KINDS[kind]?.schema.entries ?? {});
    assert.deepEqual(
      fields.filter((field) => field !== 'moves' && !columns[field]),
      [],
      kind,
    );
  }
});

test('a date is the same moment however it is written', () => {
  for (const cell of [
    '2027-01-15 18:00',
    '2027-01-15T18:00:00',
    '2027/1/15 6:00 PM',
    '1/15/2027 6:00:00 PM',
    '1/15/27 18:00',
    '15.01.2027 18:00',
    '15-Jan-27 18:00',
    '15 January 2027, 6pm',
    'Friday, January 15th, 2027 at 6 p.m.',
    '2027-01-15T23:00:00.000Z',
    '2027-01-15 23:00 UTC',
    '2027-01-16T00:00+01:00',
  ]) {
    assert.equal(readDate(cell), '2027-01-15T23:00:00.000Z', cell);
  }
  assert.equal(readDate('2027-07-15'), '2027-07-15T04:00:00.000Z');
});

test('a date that could be two days is named, unless its column shows the order', () => {
  assert.throws(() => readDate('01/02/2027'), /"01\/02\/2027" could be January 2 or February 1/);
  assert.throws(() => readDate('01/02/2027', '1/13/2027', '13/1/2027'), /could be/);
  assert.match(readDate('01/02/2027', '1/13/2027'), /^2027-01-02/);
  assert.match(readDate('01/02/2027', '13/1/2027'), /^2027-02-01/);
  assert.throws(() => readDate('2027-03-14 02:30'), /clocks change/);
  for (const cell of ['2027-02-30', 'Jan 5', '46402', '2027-01-15 25:00', '2027-01-15 18:00 CST']) {
    assert.throws(() => readDate(cell), /isn’t a date/, cell);
  }
});

test('12:30 is a place in the video, also after a spreadsheet took it for half past twelve', () => {
  assert.deepEqual(
    readTimes(['12:30', '0:12:30', '750', '750 s', '12m 30s', '12.5 min']),
    Array(6).fill(750),
  );
  assert.deepEqual(readTimes(['0:45:00', '12:30:00', '25:30:00']), [45, 750, 1530]);
  assert.deepEqual(readTimes(['12:45:00 AM', '12:30:00 PM']), [45, 750]);
  assert.deepEqual(readTimes(['0:45:00'], ['0:40:00']), [45, 40]);
  assert.deepEqual(readTimes(['0:02:00', '0:02:45']), [120, 165]);
  assert.deepEqual(readTimes(['0:02:00'], ['0:01:00']), [120, 60]);
  assert.throws(() => readTimes(['0:45:00']), /could be 45 seconds or 45 minutes/);
  assert.throws(() => readTimes(['59:00', '1:00:00']), /could be 60 seconds or 60 minutes/);
  assert.throws(() => readTimes(['0:10:00', '1:00:00']), /could be 10 seconds or 10 minutes/);
  assert.throws(() => readTimes(['12.30']), /isn’t a time like 12:30/);
});

test('ingredients are read as a cook writes them', () => {
  const read = (cell) =>
    ingredients(cell).map(({ qty = null, unit = '', name }) => [qty, unit, name]);
  for (const [cell, ...expected] of [
    ['200g Greek yogurt', [200, 'g', 'Greek yogurt']],
    ['- 21,5 g of oats', [21.5, 'g', 'Oats']],
    ['1/2 banana\n1 1/2 cups milk', [0.5, '', 'Banana'], [1.5, 'cups', 'Milk']],
    ['1½ Tbsp. honey; 2 large eggs, beaten', [1.5, 'Tbsp', 'Honey'], [2, '', 'Large eggs, beaten']],
    ['200 g yogurt, 1 banana', [200, 'g', 'Yogurt'], [1, '', 'Banana']],
    ['1 and 1/2 cups flour', [1.5, 'cups', 'Flour']],
    ['1 pint milk', [1, 'pint', 'Milk']],
    ['1 tsp 5 spice', [1, 'tsp', '5 spice']],
    ['1 cup 2% milk', [1, 'cup', '2% milk']],
    ['Oats: 1/2 cup', [0.5, 'cup', 'Oats']],
    [
      'Salt and pepper, to taste\nchili to taste',
      [null, 'to taste', 'Salt and pepper'],
      [null, 'to taste', 'Chili'],
    ],
    ['Fresh basil', [null, '', 'Fresh basil']],
  ]) {
    assert.deepEqual(read(cell), expected, cell);
  }
  for (const cell of [
    '1,000 g flour',
    '2-3 cloves garlic',
    '2 x 400 g tomatoes',
    '1 lb 4 oz beef',
    '1 cup plus 2 tbsp flour',
    '1 and a half cups milk',
  ]) {
    assert.throws(() => read(cell), /needs one plain amount/, cell);
  }
});

test('any text in any column is read or refused, and never crashes the import', () => {
  const pieces = fc.constantFrom(...'0129:/.,- \n½', '2027', 'Jan', 'pm', 'g', 'None', 'Z', '+');
  const holds = fc.property(fc.string({ unit: pieces, minLength: 1 }), (cell) => {
    for (const [field, read] of Object.values(SHEET_LAYOUTS).flatMap(({ columns }) =>
      Object.entries(columns),
    )) {
      try {
        (read.readerFor?.(field, { ...SHEET, cellsOf: () => [cell] }) ?? read)(cell);
      } catch (error) {
        if (!(error instanceof CellFault)) throw error;
      }
    }
  });
  fc.assert(holds, { seed: 18, numRuns: 300 });
});
