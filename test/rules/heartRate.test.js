import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '@fourte/rules/schemas/check';
import { birthYearFormSchema } from '@fourte/rules/schemas/device';
import { workoutLogSchema } from '@fourte/rules/schemas/workoutLog';
import {
  addReading,
  decodeHeartRate,
  heartRateZones,
  skipReading,
  summarizeHeartRate,
} from '@fourte/rules/workouts/heartRate';
import fc from 'fast-check';
import { logOf } from '../support/records.js';

const TODAY = '2027-01-07';
// At 25 her maximum is 195.
const ZONES = heartRateZones(2002, TODAY);

const decodeHex = (hex) => decodeHeartRate(Buffer.from(hex, 'hex'));

const eachSecond = (rates, fromSec = 0) =>
  rates.map((bpm, second) => ({ bpm, at: (fromSec + second) * 1000 }));

const minutesAt = (bpm, minutes, fromSec) => eachSecond(Array(minutes * 60 + 1).fill(bpm), fromSec);

const tallyOf = (readings, { zones = ZONES, from } = {}) =>
  readings.reduce((tally, reading) => addReading(tally, reading, zones), from);

const summaryOf = (...workout) => summarizeHeartRate(tallyOf(...workout));

test('decodes 8-bit and 16-bit rates, whatever follows them', () => {
  assert.deepEqual(
    ['0055', '076400', '1E5532002100', '012C01', '0255'].map((hex) => decodeHex(hex).bpm),
    [85, 100, 85, 300, 85],
  );
});

test('a cut-off packet, a zero and a sensor off the skin are no reading', () => {
  for (const hex of ['', '00', '0164', '085532', '1E55320021', '0000', '010000', '04FF']) {
    assert.equal(decodeHex(hex), null, hex);
  }
});

test('readings of 120, 0 and 140 average 130', () => {
  assert.equal(summaryOf(eachSecond([120, 0, 140])).avgHr, 130);
});

test('a minute earns 1 point from 50% of her maximum, 2 from 60%, 3 from 70% and 4 from 80%', () => {
  const pointsByRate = { 97: 0, 98: 1, 116: 1, 117: 2, 136: 2, 137: 3, 155: 3, 156: 4, 200: 4 };
  for (const [bpm, points] of Object.entries(pointsByRate)) {
    assert.equal(summaryOf(minutesAt(Number(bpm), 10)).myzoneEffortPts, 10 * points, bpm);
  }
});

test('a dropped signal earns nothing, and keeps the average so far', () => {
  const readings = [...minutesAt(160, 2), ...minutesAt(160, 1, 20 * 60)];
  assert.deepEqual(summaryOf(readings), { avgHr: 160, myzoneEffortPts: 12 });
});

test('two monitors at once earn the points of one', () => {
  const both = minutesAt(160, 5).flatMap((one) => [one, { ...one, at: one.at + 400 }]);
  assert.equal(summaryOf(both).myzoneEffortPts, 20);
});

test('without readings there are no figures, and without a birth year no points', () => {
  assert.deepEqual(summaryOf(eachSecond([0, 900])), { avgHr: null, myzoneEffortPts: null });
  assert.deepEqual(summaryOf(minutesAt(150, 3), { zones: heartRateZones(null, TODAY) }), {
    avgHr: 150,
    myzoneEffortPts: null,
  });
});

test('any packets at any times give figures that a log accepts, also after a restart', () => {
  const heard = fc.record({ bytes: fc.uint8Array({ maxLength: 8 }), at: fc.nat(60_000) });
  const property = fc.property(fc.array(heard, { size: 'medium' }), fc.nat(50), (packets, cut) => {
    const readings = packets.map(({ bytes, at }) => ({ ...decodeHeartRate(bytes), at }));
    const stored = JSON.parse(JSON.stringify(tallyOf(readings.slice(0, cut)) ?? null));
    const summary = summaryOf(readings.slice(cut), { from: stored });
    assert.deepEqual(summary, summaryOf(readings));
    assert.equal(check(workoutLogSchema, logOf(summary)).problems, undefined);
  });
  fc.assert(property, { seed: 11 });
});

test('a birth year is read as she types it, and one that can’t be hers is refused', () => {
  const read = (birthYear) => check(birthYearFormSchema(TODAY), { birthYear });
  for (const typed of ['1990', ' 1990 ', '１９９０']) {
    assert.deepEqual(read(typed).value, { birthYear: 1990 });
  }
  for (const typed of ['', '90', '2026', '1990.5', 'soon']) {
    assert.equal(read(typed).problems[0].message, 'Enter a year from 1917 to 2014.');
  }
});

test('readings while the class is paused add nothing, and a short class still has its 0 points', () => {
  const zones = heartRateZones(1990, '2027-01-09');
  assert.deepEqual(summarizeHeartRate(skipReading(undefined, zones)), {
    avgHr: null,
    myzoneEffortPts: 0,
  });

  const paused = skipReading(addReading(undefined, { bpm: 170, at: 0 }, zones), zones);
  const resumed = addReading(paused, { bpm: 160, at: 9000 }, zones);
  assert.deepEqual(summarizeHeartRate(resumed), { avgHr: 165, myzoneEffortPts: 0 });
});
