import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import {
  countdownAt,
  nextMoveStart,
  previousMoveStart,
  sectionsOf,
} from '@fourte/rules/classes/timeline';
import {
  isWorthKeeping,
  keepsItsStart,
  loadsToLog,
  mayFinishDownload,
  minutesToLog,
  withEdits,
} from '@fourte/rules/workouts/workoutDraft';

const draftOf = (playedSec, furthestSec) => ({
  durationMin: 30,
  playedSec,
  furthestSec,
  loads: {},
  answers: {},
});
const load = (exercise, kg = 5) => ({ exercise, kg, reps: 12 });
const PLANNED = [
  { ...load('squat'), startSec: 100 },
  { ...load('row'), startSec: 200 },
  { ...load('press'), startSec: 900 },
];

test('minutes start at the class length if she reached its last tenth or played under a minute', () => {
  assert.equal(minutesToLog(draftOf(300, 1620)), 30);
  assert.equal(minutesToLog(draftOf(59, 59)), 30);
  assert.equal(minutesToLog(draftOf(60, 60)), 1);
  assert.equal(minutesToLog(draftOf(720, 1619)), 12);
});

test('her edits outlast the sheet, and what she left alone follows her further training', () => {
  const draft = draftOf(720, 720);
  const offered = { rpe: null, minutes: 12, note: '', loads: loadsToLog(draft, PLANNED) };
  assert.deepEqual(offered.loads, [load('squat'), load('row')]);

  const edits = withEdits(draft, offered, {
    ...offered,
    rpe: 7,
    loads: [load('squat', 8), load('curl')],
  });
  assert.deepEqual(edits.answers, { rpe: 7 });
  assert.deepEqual(loadsToLog({ ...draftOf(1800, 1800), ...edits }, PLANNED), [
    load('squat', 8),
    load('press'),
    load('curl'),
  ]);
});

test('a glance at a class isn’t kept, unless she asked or entered something', () => {
  const glance = draftOf(5, 5);
  assert.equal(isWorthKeeping(glance), false);
  for (const more of [
    { isKept: true },
    { furthestSec: 30 },
    { answers: { rpe: 6 } },
    { loads: { squat: load('squat') } },
  ]) {
    assert.equal(isWorthKeeping({ ...glance, ...more }), true);
  }
});

test('a workout keeps its day once she has trained, and a live class always does', () => {
  assert.equal(keepsItsStart(draftOf(59, 59)), false);
  assert.equal(keepsItsStart(draftOf(60, 60)), true);
  assert.equal(keepsItsStart({ ...draftOf(5, 5), liveSessionId: 'friday' }), true);
});

test('a locked download plays on for a day, and only in a class begun before the lock', () => {
  assert.equal(mayFinishDownload({ unlockedAt: 1000 }, DAY_MS), true);
  assert.equal(mayFinishDownload({ unlockedAt: 1000 }, DAY_MS + 1000), false);
  assert.equal(mayFinishDownload(draftOf(600, 600), 0), false);
});

test('the timeline counts down moves and rests, and skips by move', () => {
  const steps = [
    { section: 'Warm-up', startSec: 5, lengthSec: 25 },
    { section: 'Circuit', startSec: 40, lengthSec: 40 },
    { section: 'Circuit', startSec: 80, lengthSec: 30 },
  ];
  assert.deepEqual(
    [10, 32, 115].map((second) => countdownAt(steps, second)),
    [
      { leftSec: 20, lengthSec: 25 },
      { leftSec: 8, lengthSec: 10 },
      { leftSec: 0, lengthSec: 30 },
    ],
  );
  assert.deepEqual(
    [10, 40, 90].map((second) => nextMoveStart(steps, second)),
    [40, 80, 90],
  );
  assert.deepEqual(
    [60, 41, 6].map((second) => previousMoveStart(steps, second)),
    [40, 5, 0],
  );
  assert.deepEqual(
    sectionsOf({ moves: steps, durationMin: 2 }).map(({ startSec, lengthSec }) => [
      startSec,
      lengthSec,
    ]),
    [
      [0, 40],
      [40, 80],
    ],
  );
});
