import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { changeBetween, changedProfile } from '@fourte/rules/profile/changes';
import {
  goalOf,
  goEasyChoicesOf,
  lifeStageOf,
  openLifeStageQuestion,
} from '@fourte/rules/profile/lifeStage';
import {
  answersOf,
  LIFE_STAGE_REMOVAL,
  storedAnswers,
} from '@fourte/rules/profile/trainingAnswers';
import { check } from '@fourte/rules/schemas/check';
import { adjustableDumbbellSchema, trainingAnswersSchema } from '@fourte/rules/schemas/profile';
import { daysAgo, profileOf } from '../support/loads.js';

const afterBirth = (days, more) => profileOf({ birthDate: daysAgo(days), ...more });
const pregnant = (more) => profileOf({ goEasyOn: ['pregnancy'], ...more });

/** The change that saving a form gives, where she opened it on `profile` and made `edits`. */
function changeByForm(profile, edits) {
  const opened = answersOf(profile);
  const { value } = check(trainingAnswersSchema, { ...opened, ...edits });
  return changeBetween(storedAnswers(opened, opened), storedAnswers(value, opened));
}
const edited = (profile, edits) => changedProfile(profile, changeByForm(profile, edits));

test('the return after a birth goes by weeks, her check and a cesarean', () => {
  const phases = (more) =>
    [41, 42, 83, 84, 111, 112].map((days) => lifeStageOf(afterBirth(days, more)).phase).join(' ');
  assert.equal(phases(), 'recovery recovery recovery later later later');
  assert.equal(
    phases({ hadPostnatalCheck: true }),
    'recovery rebuilding rebuilding later later later',
  );
  assert.equal(
    phases({ hadCesarean: true }),
    'recovery recovery recovery rebuilding rebuilding later',
  );
});

test('menopause never hides the first weeks after a birth', () => {
  assert.equal(lifeStageOf(afterBirth(30, { inMenopause: true })).phase, 'recovery');
  assert.equal(lifeStageOf(afterBirth(900, { inMenopause: true })).kind, 'menopause');
});

test('a due date gives her week, and never becomes a birth', () => {
  assert.equal(lifeStageOf(pregnant({ dueDate: daysAgo(-112) })).weeks, 24);
  assert.deepEqual(lifeStageOf(pregnant({ dueDate: daysAgo(200) })), lifeStageOf(pregnant()));
  assert.equal(openLifeStageQuestion(pregnant({ dueDate: daysAgo(200) })), null);
});

test('jumping stays out after a birth, however long ago, until she brings it back', () => {
  assert.deepEqual(goEasyChoicesOf(afterBirth(900)), ['postpartum']);
  assert.deepEqual(goEasyChoicesOf(afterBirth(90, { resumedImpact: true })), []);
  const nextBirth = edited(afterBirth(900, { resumedImpact: true }), { birthDate: daysAgo(100) });
  assert.deepEqual(goEasyChoicesOf(nextBirth), ['postpartum']);
});

test('she is asked one thing at a time, and only while it matters', () => {
  const goEasyOn = ['postpartum'];
  const questions = [
    profileOf({ goEasyOn }),
    profileOf({ goEasyOn, answeredLifeStage: true }),
    afterBirth(41, { goEasyOn }),
    afterBirth(42),
    afterBirth(42, { hadPostnatalCheck: true }),
    afterBirth(84),
    afterBirth(84, { resumedImpact: true }),
  ].map(openLifeStageQuestion);
  assert.deepEqual(questions, [
    'recentBirth',
    null,
    null,
    'postnatalCheck',
    null,
    'symptomCheck',
    null,
  ]);
});

test('fat loss waits during a pregnancy, and is her goal again afterwards', () => {
  const profile = edited(profileOf({ goal: 'lose_fat' }), { lifeStage: 'pregnant' });
  assert.equal(goalOf(profile), 'strength');
  assert.equal(goalOf(edited(profile, { lifeStage: 'none' })), 'lose_fat');
});

test('removal clears every date and answer, and leaves what else she goes easy on', () => {
  const profile = afterBirth(400, { goEasyOn: ['knees', 'pregnancy'], dueDate: daysAgo(-99) });
  const after = changedProfile(profile, LIFE_STAGE_REMOVAL);
  assert.deepEqual(
    [lifeStageOf(after).kind, after.goEasyOn, after.dueDate, after.birthDate],
    [null, ['knees'], null, null],
  );
});

test('an earlier birth stays stored through a pregnancy, but a new one needs its own date', () => {
  const profile = edited(afterBirth(400), { lifeStage: 'pregnant' });
  assert.equal(profile.birthDate, daysAgo(400));
  const { problems } = check(trainingAnswersSchema, {
    ...answersOf(profile),
    lifeStage: 'after_birth',
  });
  assert.deepEqual(problems, [
    { path: ['birthDate'], message: 'Choose the day, or one close to it.' },
  ]);
});

test('forms that were open on different devices all get their way, in any order', () => {
  const changes = [
    { lifeStage: 'pregnant' },
    { goEasyOn: ['knees'] },
    { dumbbellsKg: [4, 6, 10, 12] },
    { dumbbellsKg: [6, 10] },
    { weekdays: [1, 3, 5, 7] },
  ].map((edits) => changeByForm(profileOf(), edits));
  for (const order of [changes, [...changes].reverse()]) {
    const profile = order.reduce((before, change) => changedProfile(before, change), profileOf());
    assert.deepEqual(
      [profile.goEasyOn.sort(), profile.dumbbellsKg, profile.weekdays],
      [
        ['knees', 'pregnancy'],
        [4, 6, 10],
        [1, 3, 5, 7],
      ],
    );
  }
});

test('adjustable dumbbells are typed as from, to and step', () => {
  const typed = (from, to, step) => {
    const { value, problems } = check(adjustableDumbbellSchema(WEIGHT_UNITS.metric), {
      from,
      to,
      step,
    });
    return value?.weightsKg ?? problems.map(({ path }) => path[0]).join();
  };
  assert.deepEqual(typed(' 2,5', '10', '2.5'), [2.5, 5, 7.5, 10]);
  assert.equal(typed('10', '2', '2'), 'to');
  assert.equal(typed('', '20', '0'), 'from,step');
  assert.equal(typed('1', '100', '0.25'), 'step');
});
