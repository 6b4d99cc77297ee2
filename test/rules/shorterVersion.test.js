import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toClockSec, toVideoSec, minutesWithin } from '@fourte/rules/classes/classLength';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { shorterLengthsOf } from '@fourte/rules/classes/shorterVersion';
import fc from 'fast-check';
import { lessonOf } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { moveOf } from '../support/content.js';
import { assertKeepsItsRules } from '../support/shorterVersions.js';

const MOVE_IDS = ['a', 'b', 'c', 'd', 'e'];
const MOVES = MOVE_IDS.map((id) => moveOf({ id }));

/** A class from `{section: shape}`. With `sides`, a round does all its moves on the left before any on the right. */
function classFrom(sections) {
  const moves = [];
  let startSec = 0;
  for (const [section, shape] of Object.entries(sections)) {
    const { count, rounds = 1, lengthSec = 60, restSec = 0, sides = [null] } = shape;
    for (let round = 1; round <= rounds; round += 1) {
      for (const step of sides.flatMap((side) =>
        MOVE_IDS.slice(0, count).map((moveId) => ({ moveId, side })),
      )) {
        moves.push({ ...step, section, round: rounds > 1 ? round : null, startSec, lengthSec });
        startSec += lengthSec + restSec;
      }
    }
  }
  const durationMin = Math.max(5, Math.ceil(startSec / 60));
  return lessonOf({ moves, durationMin, isReplay: true }, MOVES);
}

const CIRCUIT = { count: 4, rounds: 3, lengthSec: 45, restSec: 15 };
const FULL_CLASS = classFrom({
  'Warm-up': { count: 5 },
  'Circuit 1': CIRCUIT,
  'Circuit 2': CIRCUIT,
  'Cool-down': { count: 4 },
});

const versionOf = (lesson, minutes) => personalClass(lesson, { ...USUAL_ANSWERS, minutes });
const outlineOf = ({ sections }) =>
  sections.map(({ name, lengthSec }) => `${name} ${lengthSec / 60}`);

test('a shorter version drops the last sections and the later rounds first', () => {
  assert.deepEqual(outlineOf(versionOf(FULL_CLASS, 15)), [
    'Warm-up 2',
    'Circuit 1 12',
    'Cool-down 1',
  ]);
  assert.deepEqual(outlineOf(versionOf(FULL_CLASS, 20)), [
    'Warm-up 2',
    'Circuit 1 12',
    'Circuit 2 4',
    'Cool-down 2',
  ]);
  assert.equal(minutesWithin(FULL_CLASS, 20), 20);
});

test('her clock leaves out what is skipped', () => {
  const version = versionOf(FULL_CLASS, 20);
  assert.deepEqual(
    [119, 120, 299, 301].map((second) => toClockSec(version, second)),
    [119, 120, 120, 121],
  );
  assert.deepEqual(
    [-5, 119, 120, 5000].map((second) => toVideoSec(version, second)),
    [0, 119, 300, 33 * 60],
  );
});

test('the whole class is the default, and runs to the video’s real end', () => {
  const lesson = { ...FULL_CLASS, durationMin: 30, lengthSec: 2000.5 };
  const whole = personalClass(lesson, USUAL_ANSWERS);
  assert.deepEqual([whole.minutes, whole.durationMin, whole.lengthSec], [null, 30, 2000.5]);
  assert.equal(personalClass(lesson, { ...USUAL_ANSWERS, minutes: 15 }, null).minutes, null);
  assert.deepEqual(shorterLengthsOf(lesson), [15, 20, 30]);
});

test('steps past the end of the video are left out', () => {
  const version = versionOf({ ...FULL_CLASS, lengthSec: 31 * 60 }, 20);
  assert.equal(version.parts.at(-1).endSec, 31 * 60);
  assert.equal(version.lengthSec, 20 * 60);
});

test('where the first round is too long for her limit, she gets the next length', () => {
  const lesson = classFrom({
    'Warm-up': { count: 3 },
    Circuit: { count: 5, rounds: 2, lengthSec: 168 },
    'Cool-down': { count: 2 },
  });
  assert.deepEqual(shorterLengthsOf(lesson), [20, 30]);
  assert.equal(versionOf(lesson, 15).minutes, 20);
  assert.equal(minutesWithin(lesson, 15), 19);
});

test('the first and last sections open and close it, whatever their names', () => {
  const lesson = classFrom({
    Arrive: { count: 5 },
    Legs: CIRCUIT,
    Arms: CIRCUIT,
    Unwind: { count: 4 },
  });
  assert.deepEqual(outlineOf(versionOf(lesson, 15)), ['Arrive 2', 'Legs 12', 'Unwind 1']);
});

test('a class without timings is never cut, and its chapters are its sections', () => {
  const lesson = { ...lessonOf({ moves: [], durationMin: 30 }), lengthSec: 1860 };
  const chapters = [
    { name: 'Hello', startSec: 2 },
    { name: 'Legs', startSec: 300 },
  ];
  assert.deepEqual(outlineOf(versionOf({ ...lesson, chapters }, 15)), ['Hello 5', 'Legs 26']);
  assert.deepEqual(outlineOf(versionOf(lesson, 15)), ['Squat School 31']);
});

test('a class of any shape keeps the rules in every version that it offers', () => {
  const between = (min, max) => fc.integer({ min, max });
  const sides = fc.constantFrom([null], ['left', 'right']);
  const easy = fc.record({ count: between(1, 5), lengthSec: between(20, 90), sides });
  const circuit = fc.record({
    count: between(1, 4),
    rounds: between(1, 3),
    lengthSec: between(20, 70),
    restSec: between(0, 30),
    sides,
  });
  let versionCount = 0;
  fc.assert(
    fc.property(
      fc.record({ 'Warm-up': easy, Legs: circuit, Arms: circuit, 'Cool-down': easy }),
      (sections) => {
        const lesson = classFrom(sections);
        for (const minutes of shorterLengthsOf(lesson)) {
          assertKeepsItsRules(lesson, versionOf(lesson, minutes));
          versionCount += 1;
        }
      },
    ),
    { seed: 13, numRuns: 200 },
  );
  assert.ok(versionCount > 100, `Only ${versionCount} versions were checked`);
});
