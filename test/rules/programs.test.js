import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agendaOf } from '@fourte/rules/programs/agenda';
import {
  currentEnrollment,
  followEnrollments,
  startedEnrollment,
} from '@fourte/rules/programs/enrollments';
import { USUAL_ANSWERS } from '../support/client.js';
import { classOf } from '../support/content.js';
import { logOf } from '../support/records.js';

const programOf = (id, ...days) => ({
  id,
  days: days.map((classIds, index) => ({
    dayIndex: index + 1,
    classIds,
    restDay: classIds.length === 0,
  })),
});

const programs = [
  programOf('glutes', ['a'], [], ['b', 'c'], ['d'], [], [], ['e'], ['a']),
  programOf('core', ['a'], ['f'], []),
];
const classesById = new Map([...'abcdef'].map((id) => [id, classOf({ id })]));

const jan = (date) => `2027-01-${String(date).padStart(2, '0')}`;
const did = (classId, date, more) => logOf({ classId, day: jan(date), ...more });
const started = (enrollment, date, enrollments = []) =>
  startedEnrollment(enrollment, {
    enrollments,
    now: Date.parse(`${jan(date)}T08:00Z`),
    today: jan(date),
  });

const glutes = started({ id: 'first', programId: 'glutes' }, 4);
const follow = (logs, date, enrollments = [glutes]) =>
  followEnrollments({ enrollments, programs, logs, today: jan(date) });
const doneDays = (...logs) => follow(logs, 10)[0].completedDays;

test('one log completes one day, and deleting it reopens the day', () => {
  assert.deepEqual(doneDays(did('a', 4)), [1, 2]);
  assert.deepEqual(doneDays(did('a', 4), did('a', 5)), [1, 2, 8]);
  assert.deepEqual(doneDays(), []);
});

test('a log from before she enrolled doesn’t count', () => {
  assert.deepEqual(
    doneDays(did('a', 3), did('a', 4, { startedAt: '2027-01-04T07:59:00.000Z' })),
    [],
  );
});

test('a day needs all its classes, and a rest day every training day before it', () => {
  assert.deepEqual(doneDays(did('a', 4), did('b', 6), did('d', 7)), [1, 2, 4]);
  assert.deepEqual(
    doneDays(did('a', 4), did('b', 6), did('d', 7), did('c', 8)),
    [1, 2, 3, 4, 5, 6],
  );
});

test('a log started from a day completes that day, out of order or with a swapped class', () => {
  assert.deepEqual(doneDays(did('a', 4, { enrollmentId: 'first', dayIndex: 8 })), [8]);
  assert.deepEqual(doneDays(did('f', 4, { enrollmentId: 'first', dayIndex: 4 })), [4]);
  const b = did('b', 4, { enrollmentId: 'first', dayIndex: 3 });
  assert.deepEqual(doneDays(b, b), []);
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
  const summary = (logs, enrollments) =>
    follow(logs, 8, enrollments).map(
      ({ id, state, completedDays }) => `${id} ${state} ${completedDays}`,
    );
  const logs = [did('a', 4), did('a', 6)];
  assert.deepEqual(summary(logs, [glutes, core]), ['second active 1', 'first paused 1,2']);
  assert.deepEqual(summary([...logs, did('f', 7)], [glutes, core]), [
    'second completed 1,2,3',
    'first paused 1,2',
  ]);
  assert.equal(
    currentEnrollment(follow(logs, 8, [glutes, { ...core, state: 'abandoned' }])).id,
    'first',
  );
});

test('a device whose clock is behind still starts the program that she chose', () => {
  const core = started({ id: 'second', programId: 'core' }, 1, [glutes]);
  assert.equal(currentEnrollment(follow([], 5, [glutes, core])).id, 'second');
});

test('the plan keeps its rest days, and a missed day moves the rest later', () => {
  function dates(logs, date) {
    const { schedule } = agendaOf(follow(logs, date), {
      profile: USUAL_ANSWERS,
      classesById,
      logs,
      today: jan(date),
    });
    return schedule.map((entry) => `day ${entry.day.dayIndex} on ${Number(entry.date.slice(-2))}`);
  }
  assert.deepEqual(dates([did('a', 4)], 5), [
    'day 3 on 6',
    'day 4 on 7',
    'day 7 on 10',
    'day 8 on 11',
  ]);
  assert.deepEqual(dates([did('a', 4)], 9), [
    'day 3 on 9',
    'day 4 on 10',
    'day 7 on 13',
    'day 8 on 14',
  ]);
  assert.equal(dates([did('a', 4, { minutes: 140 })], 5)[0], 'day 3 on 11');
  const misdated = did('a', 4, { day: '2028-02-11', startedAt: '2027-01-04T09:00:00.000Z' });
  assert.equal(dates([misdated], 6)[0], 'day 3 on 6');
});
