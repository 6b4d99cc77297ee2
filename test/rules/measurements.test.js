import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDecimal } from '@fourte/rules/basics/numbers';
import { LENGTH_UNITS, WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { measurementAsTyped, measurementTrends } from '@fourte/rules/progress/measurements';
import { check } from '@fourte/rules/schemas/check';
import { measurementFormSchema, measurementSchema } from '@fourte/rules/schemas/measurement';
import { minutesByWeek } from '@fourte/rules/workouts/activity';
import fc from 'fast-check';
import { axisTicks } from '../../src/shared/utils/chartScale.js';

const date = '2027-01-04';

function submit(typed, { units = 'metric', previous = { date } } = {}) {
  const schema = measurementFormSchema(previous, units);
  return check(schema, { ...measurementAsTyped(previous, units), ...typed });
}

test('parseDecimal reads a point or a comma, and nothing else', () => {
  for (const typed of ['64,2', '64.2', ' 64.2 ', '\ufeff64.2', '６４．２']) {
    assert.equal(parseDecimal(typed), 64.2, typed);
  }
  for (const typed of ['6.4.2', 'abc', '', ' ', undefined, null, '1e3', '6 4', '0x40']) {
    assert.equal(parseDecimal(typed), null, typed);
  }
});

test('15 lb is stored unrounded, and still reads 15 lb', () => {
  const kg = WEIGHT_UNITS.imperial.store(15);
  assert.equal(kg, 15 * 0.45359237);
  assert.equal(WEIGHT_UNITS.metric.format(kg), '6.8 kg');
  assert.equal(WEIGHT_UNITS.imperial.format(kg), '15 lb');
});

test('eighths and sixteenths of an inch read back as typed, and to one decimal in centimeters', () => {
  const { imperial, metric } = LENGTH_UNITS;
  for (let inches = 12; inches < 60; inches += 1 / 16) {
    assert.equal(imperial.show(imperial.store(inches)), inches);
  }
  assert.deepEqual([29.125, 29.25].map(imperial.store).map(metric.show), [74, 74.3]);
  assert.equal(WEIGHT_UNITS.metric.show(64.125), 64.125);
});

test('the form stores what she typed in kg and cm, as the server accepts it', () => {
  assert.deepEqual(submit({ weightKg: ' 64,2 ' }).value, {
    date,
    weightKg: 64.2,
    waistCm: null,
    hipCm: null,
  });
  const { value } = submit({ weightKg: '150', hipCm: '40' }, { units: 'imperial' });
  assert.deepEqual(value, { date, weightKg: 150 * 0.45359237, waistCm: null, hipCm: 101.6 });
  assert.deepEqual(check(measurementSchema, value), { value });
});

test('each wrong value gets its message at its own field', () => {
  assert.deepEqual(submit({ weightKg: '642', waistCm: '7.4.5', hipCm: '0' }).problems, [
    { path: ['weightKg'], message: 'Enter 20 to 400 kg (45 to 880 lb).' },
    { path: ['waistCm'], message: 'Enter just a number, like 64.2.' },
    { path: ['hipCm'], message: 'Enter 30 to 300 cm (12 to 118 in).' },
  ]);
  assert.deepEqual(submit({}).problems, [
    { path: ['weightKg'], message: 'Enter at least one measurement.' },
  ]);
});

test('an edit changes or clears only the fields that she touched', () => {
  const previous = { date, weightKg: 68.0388555, waistCm: 74.295, hipCm: 98.425 };
  assert.deepEqual(submit({ waistCm: '73', hipCm: '' }, { previous }).value, {
    ...previous,
    waistCm: 73,
    hipCm: null,
  });
});

test('a form saved unchanged alters nothing, in either units', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const girth = fc.option(between(30, 300));
  const values = fc.record({ weightKg: between(20, 400), waistCm: girth, hipCm: girth });
  const property = fc.property(values, fc.constantFrom('metric', 'imperial'), (stored, units) => {
    const previous = { date, ...stored };
    assert.deepEqual(submit({}, { units, previous }).value, previous);
  });
  fc.assert(property, { seed: 1 });
});

test('a trend has the days on which its measure was taken, in her units', () => {
  const measurements = [
    { date, weightKg: 64.2, waistCm: 76.2, hipCm: null },
    { date: '2027-01-11', weightKg: null, waistCm: 73.66, hipCm: null },
  ];
  const trends = measurementTrends(measurements, 'imperial').map(({ label, unit, points }) => [
    label,
    ...points.map(({ day, value }) => `${day} ${value} ${unit}`),
  ]);
  assert.deepEqual(trends, [
    ['Weight', '2027-01-04 141.5 lb'],
    ['Waist', '2027-01-04 30 in', '2027-01-11 29 in'],
  ]);
});

test('weekly minutes run Monday to Sunday, and a week off counts as zero', () => {
  const logs = [
    { day: '2026-12-20', minutes: 45 },
    { day: '2026-12-27', minutes: 15 },
    { day: '2027-01-04', minutes: 20 },
    { day: '2027-01-10', minutes: 30 },
  ];
  assert.deepEqual(minutesByWeek(logs, '2027-01-10', 3), [
    { monday: '2026-12-21', minutes: 15 },
    { monday: '2026-12-28', minutes: 0 },
    { monday: '2027-01-04', minutes: 50 },
  ]);
});

test('a chart’s axis is even, holds every value and stays above zero', () => {
  assert.deepEqual(axisTicks([0, 180]), [200, 100, 0]);
  const value = fc.integer({ min: 0, max: 200_000 }).map((hundredths) => hundredths / 100);
  const property = fc.property(fc.array(value, { minLength: 1 }), (values) => {
    const [top, middle, bottom] = axisTicks(values);
    assert.ok(top > bottom && bottom >= 0);
    assert.ok(Math.abs(top + bottom - 2 * middle) < 1e-9);
    assert.ok(values.every((one) => one >= bottom && one <= top));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
