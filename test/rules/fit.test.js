import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byBestFit, judgeFit } from '@fourte/rules/classes/fit';
import { adviseLevel } from '@fourte/rules/workouts/levelAdvice';
import { lessonOf } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { logOf } from '../support/records.js';

const profileOf = (answers) => ({ ...USUAL_ANSWERS, ...answers });
const reasons = (fields, answers) => judgeFit(lessonOf(fields), profileOf(answers)).reasons;

test('a class says how it fits her', () => {
  assert.deepEqual(reasons(), ['Fits you']);
  assert.deepEqual(reasons({}, { equipment: ['bands'] }), ['Needs dumbbells']);
  assert.deepEqual(reasons({ level: 'advanced' }), ['A step up from your level']);
  assert.deepEqual(reasons({ level: 'advanced', allLevels: true }), ['Fits you']);
});

test('her goal orders the classes that fit, and never lifts one that she can’t do', () => {
  const classes = ['yoga', 'hiit', 'barre', 'strength'].map((category) => lessonOf({ category }));
  const firstFor = (goal, list = classes) => byBestFit(list, profileOf({ goal }))[0].category;
  assert.deepEqual(
    ['lose_fat', 'tone', 'strength'].map((goal) => firstFor(goal)),
    ['hiit', 'barre', 'strength'],
  );
  assert.equal(firstFor('strength', [lessonOf({ equipment: ['bands'] }), classes[0]]), 'yoga');
});

test('six easy workouts in a row offer the next level, and three very hard ones the level below', () => {
  const classesById = new Map(
    ['beginner', 'intermediate', 'advanced'].map((level) => [level, lessonOf({ level })]),
  );
  function offer(efforts, answers, classId = answers?.level ?? 'intermediate') {
    const logs = efforts.map((rpe, index) => logOf({ classId, rpe, day: `2027-01-1${index}` }));
    return adviseLevel(logs, profileOf(answers), classesById)?.level;
  }
  const sixEasy = [5, 4, 5, 3, 5, 5];
  assert.equal(offer([9, ...sixEasy]), 'advanced');
  assert.equal(offer([6, 9, 10, 9]), 'beginner');
  assert.equal(offer(sixEasy.slice(1)), undefined);
  assert.equal(offer([5, 5, 6, 5, 5, 5, 5]), undefined);
  assert.equal(offer([9, 8, 9, 9]), undefined);
  assert.equal(offer(sixEasy, {}, 'beginner'), undefined);
  assert.equal(offer(sixEasy, { level: 'advanced' }), undefined);
  assert.equal(offer([10, 10, 10], { level: 'beginner' }), undefined);
  assert.equal(offer(sixEasy, { levelReviewedAt: '2027-01-11T00:00:00.000Z' }), undefined);
});
