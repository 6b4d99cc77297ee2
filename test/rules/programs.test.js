import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  currentEnrollment,
  enrollmentIn,
  followEnrollments,
  programDayOfLog,
} from '@fourte/rules/programs/enrollments';
import fc from 'fast-check';
import { did, jan, programOf, reimported, started } from '../support/programs.js';
import { enrollmentOf } from '../support/records.js';

const GLUTE_DAYS = ['a', '', 'bc', 'd', '', '', 'e', 'a'];
const glutesProgram = programOf('glutes', GLUTE_DAYS);
const coreProgram = programOf('core', ['a', 'f', '']);

const glutes = started({ id: 'first', programId: 'glutes' }, 4);
const fromDay = (dayId, enrollmentId = 'first') => ({ enrollmentId, dayIndex: dayId, dayId });
const follow = (logs, date, enrollments = [glutes], programs = [glutesProgram, coreProgram]) =>
  followEnrollments({ enrollments, programs, logs, today: jan(date) });
const doneDays = (...logs) => follow(logs, 10)[0].completedDays;
const summary = (...facts) =>
  follow(...facts).map(({ id, state, completedDays }) => `${id} ${state} ${completedDays}`.trim());

test('one log completes one day, and deleting it reopens the day', () => {
  assert.deepEqual(doneDays(did('a', 4)), [1, 2]);
  assert.deepEqual(doneDays(), []);
});

test('a log from before she enrolled doesn’t count', () => {
  assert.deepEqual(
    doneDays(did('a', 3), did('a', 4, { startedAt: '2027-01-04T07:59:00.000Z' })),
    [],
  );
});

test('a day needs all its classes, and a rest day every training day before it', () => {
  const logs = [did('a', 4), did('b', 6), did('d', 7, fromDay(4))];
  assert.deepEqual(doneDays(...logs), [1, 2, 4]);
  assert.deepEqual(doneDays(...logs, did('c', 8)), [1, 2, 3, 4, 5, 6]);
});

test('a log started from a day completes that day, out of order or with a stand-in', () => {
  assert.deepEqual(doneDays(did('a', 4, fromDay(8))), [8]);
  assert.deepEqual(doneDays(did('f', 4, fromDay(4))), [4]);
  const b = did('b', 4, fromDay(3));
  assert.deepEqual(doneDays(b, b), []);
});

test('a class picked freely counts only for her next open day, and a repeat for no other', () => {
  assert.deepEqual(doneDays(did('e', 4)), []);
  assert.deepEqual(doneDays(did('a', 4), did('a', 5)), [1, 2]);
  assert.deepEqual(doneDays(did('a', 4), did('a', 5, fromDay(1))), [1, 2]);
  const allButLast = [...'abcde'].map((classId) => did(classId, 4));
  assert.equal(doneDays(...allButLast, did('a', 5, fromDay(1))).includes(8), false);
});

test('a free pick that completes a day is saved with that day', () => {
  const dayOf = (log, ...earlier) => programDayOfLog(log, follow([...earlier, log], 10));
  assert.deepEqual(dayOf(did('b', 6), did('a', 4)), fromDay(3));
  assert.deepEqual(dayOf(did('b', 6)), {});
});

test('fourteen idle days pause it; rest days don’t restart that clock, and Resume does', () => {
  const logs = [did('a', 5)];
  assert.equal(follow(logs, 18)[0].state, 'active');
  assert.equal(follow(logs, 19)[0].state, 'paused');
  const [resumed] = follow(logs, 31, [started(glutes, 20)]);
  assert.deepEqual(
    [resumed.state, resumed.completedDays, resumed.startDate],
    ['active', [1, 2], jan(4)],
  );
});

test('starting another pauses the first, keeps its progress, and takes the logs from then on', () => {
  const core = started({ id: 'second', programId: 'core' }, 6, [glutes]);
  const logs = [did('a', 4), did('a', 6)];
  assert.deepEqual(summary(logs, 8, [glutes, core]), ['second active 1', 'first paused 1,2']);
  assert.deepEqual(summary([...logs, did('f', 7)], 8, [glutes, core]), [
    'second completed 1,2,3',
    'first paused 1,2',
  ]);
  assert.equal(
    currentEnrollment(follow(logs, 8, [glutes, { ...core, state: 'abandoned' }])).id,
    'first',
  );
});

test('a day of a paused program counts', () => {
  const core = started({ id: 'second', programId: 'core' }, 6, [glutes]);
  assert.deepEqual(summary([did('a', 7, fromDay(1))], 8, [glutes, core]), [
    'second active',
    'first paused 1,2',
  ]);
  assert.deepEqual(summary([did('a', 30, fromDay(1))], 30), ['first active 1,2']);
});

test('a device whose clock is behind still starts the program that she chose', () => {
  const core = started({ id: 'second', programId: 'core' }, 1, [glutes]);
  assert.equal(currentEnrollment(follow([], 5, [glutes, core])).id, 'second');
});

test('two devices that start one program give one enrollment, with the days of both', () => {
  const offline = started({ id: 'offline', programId: 'glutes' }, 7);
  const logs = [
    did('a', 4, fromDay(1)),
    did('a', 7, fromDay(1, 'offline')),
    did('d', 8, fromDay(4, 'offline')),
  ];
  assert.deepEqual(summary(logs, 9, [offline, glutes]), ['first active 1,2,4']);
  assert.deepEqual(follow(logs, 9, [glutes, offline])[0].ids, ['first', 'offline']);
});

test('starting again, or leaving after that, keeps the finished time', () => {
  const once = started({ id: 'once', programId: 'core' }, 4);
  const logs = [did('a', 4), did('f', 5)];
  for (const known of [[once], []]) {
    const again = started({ id: 'again', programId: 'core' }, 6, known);
    assert.deepEqual(summary(logs, 7, [once, again]), ['again active', 'once completed 1,2,3']);
    const afterLeaving = follow(logs, 7, [once, { ...again, state: 'abandoned' }]);
    assert.equal(enrollmentIn(coreProgram, afterLeaving).state, 'completed');
    assert.equal(currentEnrollment(afterLeaving).id, 'once');
  }
  const again = started({ id: 'again', programId: 'core' }, 6, [once]);
  assert.deepEqual(summary(logs.slice(0, 1), 7, [once, again]), ['again active', 'once paused 1']);
});

test('what she has done stays with its workouts when days are inserted, removed or reordered', () => {
  const program = programOf('glutes', [...'abcad']);
  const version1 = { id: 'first', ...enrollmentOf('glutes', jan(4)) };
  const asVersion1 = (dayIndex) => ({ title: null, enrollmentId: 'first', dayIndex });
  for (const [enrollment, logs] of [
    [glutes, [did('a', 4, fromDay(1)), did('x', 5, fromDay(2))]],
    [version1, [did('a', 4, asVersion1(1)), did('b', 5, asVersion1(2))]],
    [version1, [did('a', 4, { title: null }), did('b', 5, { title: null })]],
  ]) {
    const doneIn = (changed) => follow(logs, 10, [enrollment], [changed])[0].completedDays;
    assert.deepEqual(doneIn(reimported(program, [...'nabcad'], 8)), [2, 3]);
    assert.deepEqual(doneIn(reimported(program, [...'dcbaa'], 8)), [3, 4]);
    const withoutB = reimported(program, [...'acad'], 8);
    assert.deepEqual(doneIn(withoutB), [1]);
  }
  const restored = reimported(reimported(program, [...'acad'], 8), [...'abcad'], 9);
  assert.deepEqual(summary([did('b', 5, fromDay(2))], 10, [glutes], [restored]), [
    'first active 2',
  ]);
});

test('a day that is added after she finished doesn’t reopen the program', () => {
  const core = started({ id: 'first', programId: 'core' }, 4);
  const longer = reimported(coreProgram, [...'afn'], 8);
  assert.deepEqual(summary([did('a', 4), did('f', 5)], 9, [core], [longer]), [
    'first completed 1,2',
  ]);
  assert.deepEqual(summary([did('a', 4), did('f', 9)], 9, [core], [longer]), ['first active 1,2']);
});

test('a program that has been taken back is unavailable, not finished', () => {
  const days = glutesProgram.days.map((day) => ({ ...day, classIds: [] }));
  for (const programs of [[], [{ ...glutesProgram, released: false, days }]]) {
    assert.deepEqual(summary([did('a', 4, fromDay(1))], 5, [glutes], programs), [
      'first unavailable',
    ]);
  }
});

/** The workouts that version 1 counted as done. */
function doneInVersion1(logs) {
  const days = GLUTE_DAYS.map((letters) => [...letters].map((classId) => ({ classId })));
  for (const { classId, dayIndex } of logs) {
    const takesIt = (slot) => !slot.isDone && slot.classId === classId;
    const aimedAt = days[dayIndex - 1] ?? [];
    const isSwap = aimedAt.every((slot) => slot.classId !== classId);
    const slot =
      aimedAt.find(isSwap ? (each) => !each.isDone : takesIt) ?? days.flat().find(takesIt);
    if (slot) slot.isDone = true;
  }
  return days.flatMap((slots, index) =>
    slots.length > 0 && slots.every(({ isDone }) => isDone) ? index + 1 : [],
  );
}

test('what version 1 stored opens with the days that it showed, and new logs follow the new rules', () => {
  const enrollment = { id: 'first', ...enrollmentOf('glutes', jan(4)) };
  const workoutsDone = (logs) =>
    follow(logs, 10, [enrollment])[0].days.flatMap(({ doneOn, dayIndex }) =>
      doneOn ? dayIndex : [],
    );
  const oldLog = fc
    .tuple(fc.constantFrom(...'abcdef'), fc.option(fc.integer({ min: 1, max: 8 }), { freq: 2 }))
    .map(([classId, dayIndex]) =>
      did(classId, 5, { title: null, dayIndex, enrollmentId: dayIndex && 'first' }),
    );
  fc.assert(
    fc.property(fc.array(oldLog), (logs) =>
      assert.deepEqual(workoutsDone(logs), doneInVersion1(logs)),
    ),
    { seed: 1, numRuns: 500 },
  );
  assert.deepEqual(workoutsDone([did('e', 5, { title: null }), did('d', 6)]), [7]);
  assert.equal(started(enrollment, 20).round, null);
});
