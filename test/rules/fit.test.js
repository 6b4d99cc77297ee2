import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byBestFit, isFreeOf, judgeFit } from '@fourte/rules/classes/fit';
import { adviseLevel } from '@fourte/rules/workouts/levelAdvice';
import { lessonOf } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { moveOf } from '../support/content.js';
import { logOf } from '../support/records.js';

const profileOf = (answers) => ({ ...USUAL_ANSWERS, today: '2027-06-01', ...answers });
const reasons = (fields, answers) => judgeFit(lessonOf(fields), profileOf(answers)).reasons;

test('a class says how it fits her', () => {
  assert.deepEqual(reasons(), ['Fits you']);
  assert.deepEqual(reasons({}, { equipment: ['bands'] }), ['Needs dumbbells']);
  assert.deepEqual(reasons({ level: 'advanced' }), ['A step up from your level']);
  assert.deepEqual(reasons({ level: 'advanced', allLevels: true }), ['Fits you']);
});

const PLAIN_MOVE = { equipment: [], demands: [], easier: null, harder: null };
const MOVES = [
  moveOf({ swaps: ['band-squat'], easier: null }),
  moveOf({ ...PLAIN_MOVE, id: 'band-squat', equipment: ['bands'] }),
  moveOf({ ...PLAIN_MOVE, id: 'march' }),
  moveOf({ ...PLAIN_MOVE, id: 'jack', demands: ['jumping'], swaps: ['march'] }),
  moveOf({ ...PLAIN_MOVE, id: 'hop', demands: ['jumping'], swaps: ['march'] }),
];
const classWith = (moveIds, fields) =>
  lessonOf(
    {
      moves: moveIds.map((moveId, index) => ({
        section: 'Work',
        moveId,
        startSec: index * 60,
        lengthSec: 40,
      })),
      ...fields,
    },
    MOVES,
  );

function verdictOn(lesson, answers) {
  const fit = judgeFit(lesson, profileOf(answers));
  assert.equal(fit.fits, ['fits', 'adapted'].includes(fit.verdict));
  return [fit.verdict, ...fit.reasons];
}

test('swaps read as help, unless a move has none or little of the class is left', () => {
  const lesson = classWith(['march', 'goblet-squat']);
  assert.deepEqual(verdictOn(lesson, { goEasyOn: ['knees'], equipment: ['bands', 'dumbbells'] }), [
    'adapted',
    'Adapted for you',
    '1 move changed to avoid deep knee bends',
  ]);
  assert.deepEqual(verdictOn(lesson, { goEasyOn: ['knees'] }), [
    'misfit',
    'No swap for 1 move that you avoid',
  ]);
  assert.deepEqual(verdictOn(classWith(['march', 'jack', 'hop']), { goEasyOn: ['pregnancy'] }), [
    'misfit',
    'You avoid most of its moves',
    '2 moves changed to avoid jumping',
  ]);
});

test('a short option isn’t known to be free of the newer demands', () => {
  assert.deepEqual(verdictOn(lessonOf(), { goEasyOn: ['knees'] }), [
    'unknown',
    'May include kneeling',
    '1 move changed to avoid deep knee bends',
  ]);
  assert.equal(
    verdictOn(lessonOf({}, [moveOf({ demands: ['jumping'] })]), { goEasyOn: ['no_jumping'] })[0],
    'adapted',
  );
});

test('a class without timings never claims a fit that is unknown', () => {
  const noJumping = { goEasyOn: ['no_jumping'] };
  assert.deepEqual(verdictOn(classWith([])), ['fits', 'Fits you']);
  assert.deepEqual(verdictOn(classWith([]), noJumping), ['unknown', 'May include jumping']);
  assert.equal(verdictOn(classWith([], { exercises: ['march'] }), noJumping)[0], 'unknown');
  assert.deepEqual(verdictOn(classWith([], { demands: [] }), noJumping), ['fits', 'Fits you']);
  for (const fields of [{ demands: ['jumping'] }, { demands: [], exercises: ['jack'] }]) {
    assert.deepEqual(verdictOn(classWith([], fields), noJumping), ['misfit', 'Includes jumping']);
  }
});

test('a class is free of a demand only if that is known', () => {
  const lessons = [classWith(['march']), classWith([]), classWith([], { demands: ['kneeling'] })];
  assert.deepEqual(
    lessons.map((lesson) => isFreeOf(lesson, 'floor')),
    [true, false, false],
  );
});

test('a class downloaded with the first release says nothing of the newer demands', () => {
  const { moveSwaps, demands, unknownDemands, isTimed, tags, ...downloaded } = lessonOf();
  assert.deepEqual(verdictOn(downloaded, { goEasyOn: ['wrists'] }), ['fits', 'Fits you']);
  assert.deepEqual(verdictOn(downloaded, { goEasyOn: ['shoulders'] }), [
    'unknown',
    'May include overhead work or dips',
  ]);
});

test('after a birth, gentle classes fit first, then beginner and low-impact ones, then all', () => {
  const lessons = [
    classWith(['march'], { tags: ['recovery'], equipment: [] }),
    classWith(['march'], { tags: ['recovery'] }),
    classWith(['march'], { level: 'intermediate' }),
    classWith(['march', 'jack']),
  ];
  const fitting = (answers) => lessons.map((lesson) => judgeFit(lesson, profileOf(answers)).fits);
  const [eightWeeksAgo, thirteenWeeksAgo] = ['2027-04-06', '2027-03-02'];
  assert.deepEqual(fitting({ birthDate: eightWeeksAgo }), [true, false, false, false]);
  assert.deepEqual(fitting({ birthDate: eightWeeksAgo, hadPostnatalCheck: true }), [
    true,
    true,
    false,
    false,
  ]);
  assert.deepEqual(fitting({ birthDate: thirteenWeeksAgo, hadCesarean: true }), [
    true,
    true,
    false,
    false,
  ]);
  assert.deepEqual(fitting({ birthDate: thirteenWeeksAgo }), [true, true, true, true]);
  assert.equal(verdictOn(lessons[3], { birthDate: thirteenWeeksAgo })[0], 'adapted');
  assert.equal(
    verdictOn(lessons[3], { birthDate: thirteenWeeksAgo, resumedImpact: true })[0],
    'fits',
  );
});

test('her life stage’s classes lead, and on a low day the gentle ones', () => {
  const lessons = [
    classWith(['march'], { id: 'pregnancy', category: 'yoga', tags: ['pregnancy'] }),
    classWith(['march'], { id: 'postnatal', category: 'yoga', tags: ['postnatal'] }),
    classWith(['march'], { id: 'stretch', category: 'yoga', tags: ['recovery'] }),
    classWith(['march'], { id: 'lifting' }),
    classWith(['march'], { id: 'cardio', category: 'cardio' }),
  ];
  const firstFor = (answers) =>
    byBestFit(lessons, profileOf({ goal: 'lose_fat', ...answers }))[0].id;
  assert.equal(firstFor(), 'cardio');
  assert.equal(firstFor({ goEasyOn: ['pregnancy'] }), 'pregnancy');
  assert.equal(firstFor({ birthDate: '2027-04-06', hadPostnatalCheck: true }), 'postnatal');
  assert.equal(firstFor({ birthDate: '2025-04-06' }), 'cardio');
  assert.equal(firstFor({ inMenopause: true }), 'lifting');
  assert.equal(firstFor({ energy: 'sore' }), 'stretch');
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
