import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@fourte/rules/basics/numbers';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { SHORTER_LENGTHS } from '@fourte/rules/profile/answers';
import { lessonsOfDay } from '@fourte/rules/programs/agenda';
import { minutesOfAll } from '@fourte/rules/programs/dayLength';
import { daysWithProgress } from '@fourte/rules/programs/progress';
import { viewOfSamples } from '../support/catalogView.js';
import { profileOf } from '../support/loads.js';
import { did, jan, programOf } from '../support/programs.js';
import { assertKeepsItsRules } from '../support/shorterVersions.js';

const PREVIEWS = new Map([
  ['a', { durationMin: 30, shorterMin: { 10: 9, 15: 14, 20: 19, 25: 24 } }],
  ['b', { durationMin: 10, shorterMin: { 6: 6, 8: 8 } }],
  ['u', { durationMin: 12, shorterMin: {} }],
]);

const dayOf = (classes, logs) => daysWithProgress(programOf('one', [classes]), logs)[0];

const minutesOf = (classes, minutes, logs) =>
  lessonsOfDay(dayOf(classes, logs), profileOf({ minutes, today: jan(5) }), PREVIEWS).map(
    (each) => each.minutes,
  );

test('a day’s classes share her time, and the longest gives way first', () => {
  assert.deepEqual(minutesOf('ab', null), [30, 10]);
  assert.deepEqual(minutesOf('ab', 30), [19, 10]);
  assert.deepEqual(minutesOf('ab', 20), [9, 10]);
  assert.deepEqual(minutesOf('ab', 15), [9, 6]);
  assert.deepEqual(minutesOf('abu', 30), [9, 8, 12]);
  assert.deepEqual(minutesOf('au', 15), [9, 12]);
});

test('a later class gets what today’s earlier one left, and all of her time on another day', () => {
  assert.deepEqual(minutesOf('ab', 20, [did('a', 5, { minutes: 12 })]), [12, 8]);
  assert.deepEqual(minutesOf('ab', 20, [did('a', 4, { minutes: 12 })]), [12, 10]);
});

test('a stand-in completes a day of several classes, unless version 1 logged it', () => {
  assert.equal(dayOf('au', [did('b', 5, { dayIndex: 1 })]).doneOn, jan(5));
  assert.equal(dayOf('au', [did('b', 5, { dayIndex: 1, title: null })]).doneOn, null);
});

test('each sample day of several classes fits her time if its shortest versions do', () => {
  const { programs, classesById } = viewOfSamples(Date.now());
  const days = programs.flatMap((program) => daysWithProgress(program));
  const shortestOf = ({ lesson }) =>
    Math.min(lesson.durationMin, ...Object.values(lesson.shorterMin));
  for (const day of days.filter(({ slots }) => slots.length > 1)) {
    for (const profile of SHORTER_LENGTHS.map((minutes) => profileOf({ minutes }))) {
      const lessons = lessonsOfDay(day, profile, classesById);
      assert.ok(minutesOfAll(lessons) <= Math.max(profile.minutes, sumOf(lessons, shortestOf)));
      for (const { lesson, limit, minutes } of lessons) {
        const version = personalClass(lesson, profile, limit);
        assert.equal(version.durationMin, minutes, lesson.id);
        if (version.minutes) assertKeepsItsRules(lesson, version);
      }
    }
  }
});
