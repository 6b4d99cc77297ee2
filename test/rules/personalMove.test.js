import assert from 'node:assert/strict';
import { test } from 'node:test';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { personalMove } from '@fourte/rules/classes/personalMove';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { prescribeLoad } from '@fourte/rules/loads/overload';
import { lessonOf } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { moveOf } from '../support/content.js';
import { logOf } from '../support/records.js';

const profileOf = (answers) => ({ ...USUAL_ANSWERS, today: '2027-01-07', ...answers });
const optionOf = (id, fields) =>
  moveOf({ id, name: id, equipment: [], demands: [], easier: null, harder: null, ...fields });

const SQUATS = [
  moveOf({ swaps: ['band-walk', 'bridge'], easier: 'chair-squat', harder: 'squat-jump' }),
  optionOf('band-walk', { equipment: ['bands'] }),
  optionOf('bridge', { demands: ['lying_on_back'] }),
  optionOf('chair-squat', {
    equipment: ['dumbbells'],
    easier: 'sit-to-stand',
    harder: 'goblet-squat',
  }),
  optionOf('sit-to-stand', { easier: 'chair-squat' }),
  optionOf('squat-jump', { demands: ['jumping', 'deep_knee_bend'] }),
];

const stepFor = (answers, moves = SQUATS) =>
  personalClass(lessonOf({}, moves), profileOf(answers)).moves[0];
const moveFor = (...given) => stepFor(...given).move.id;
const optionsFor = (...given) =>
  stepFor(...given).options.map(({ kind, move }) => `${kind} ${move.id}`);
const choosing = (optionId) => ({ moveChoices: { 'goblet-squat': optionId } });

test('she does her choice, the filmed move, the first swap that suits her, or the easier option', () => {
  assert.equal(moveFor(choosing('squat-jump')), 'squat-jump');
  assert.equal(moveFor(), 'goblet-squat');
  assert.equal(moveFor({ goEasyOn: ['knees'], equipment: ['bands'] }), 'band-walk');
  assert.equal(moveFor({ goEasyOn: ['knees'] }), 'bridge');
  assert.equal(moveFor({ goEasyOn: ['knees', 'floor'] }), 'chair-squat');
  assert.equal(
    stepFor({ goEasyOn: ['knees'] }).note,
    'Instead of Goblet squat, to go easy on your knees.',
  );
});

test('a choice stops counting when she avoids it, lacks what it needs, or it is no option any more', () => {
  assert.equal(moveFor({ ...choosing('squat-jump'), goEasyOn: ['no_jumping'] }), 'goblet-squat');
  assert.equal(moveFor(choosing('band-walk')), 'goblet-squat');
  assert.equal(moveFor(choosing('withdrawn-move')), 'goblet-squat');
  assert.equal(moveFor({ ...choosing('goblet-squat'), goEasyOn: ['knees'] }), 'bridge');
});

test('with nothing that suits her, the step is a rest with no reps', () => {
  const { move, change, reps, options, note } = stepFor({ goEasyOn: ['knees'] }, [
    moveOf({ easier: null }),
  ]);
  assert.deepEqual([move.name, change, reps, options], ['Rest', 'rest', null, []]);
  assert.equal(note, 'Sit this one out, to go easy on your knees.');
});

test('missing equipment alone never removes the filmed move', () => {
  assert.equal(moveFor({ equipment: [] }), 'goblet-squat');
  assert.ok(optionsFor({ equipment: [], ...choosing('bridge') }).includes('filmed goblet-squat'));
});

test('her options run from easiest to hardest, even where they name each other in a circle', () => {
  assert.deepEqual(optionsFor(), [
    'easier sit-to-stand',
    'easier chair-squat',
    'filmed goblet-squat',
    'harder squat-jump',
    'swap bridge',
  ]);
  assert.equal(stepFor().harder.id, 'squat-jump');
  assert.equal(stepFor(choosing('sit-to-stand')).harder.id, 'chair-squat');
  assert.equal(stepFor(choosing('bridge')).harder, null);
});

test('in pregnancy there is no harder option', () => {
  const moves = [moveOf({ harder: 'pause-squat' }), optionOf('pause-squat')];
  const step = stepFor({ goEasyOn: ['pregnancy'], ...choosing('pause-squat') }, moves);
  assert.deepEqual([step.move.id, step.harder], ['goblet-squat', null]);
  assert.deepEqual(
    step.options.map(({ kind }) => kind),
    ['easier', 'filmed'],
  );
});

test('a short option has its move’s equipment, and is free of only the first six demands', () => {
  const { id, name, equipment } = stepFor({ goEasyOn: ['knees'], equipment: [] }, [moveOf()]).move;
  assert.deepEqual([id, name, equipment], ['goblet-squat--easier', 'Chair squat', ['dumbbells']]);
  assert.equal(moveFor({ goEasyOn: ['shoulders'] }, [moveOf({ demands: ['overhead'] })]), 'rest');
});

test('a short harder option may ask anything, so it is offered only if she avoids nothing', () => {
  assert.equal(stepFor({}, [moveOf()]).harder.name, 'Pause squat');
  assert.equal(stepFor({ goEasyOn: ['no_jumping'] }, [moveOf()]).harder, null);
});

test('each thing to go easy on avoids its newer demands too', () => {
  const avoidedByChoice = {
    back: ['loaded_bending', 'swings'],
    shoulders: ['overhead', 'dips'],
    floor: ['floor', 'kneeling', 'lying_on_back', 'lying_on_front'],
    knees: ['kneeling'],
    pregnancy: ['swings'],
    postpartum: ['swings'],
  };
  for (const [choice, demands] of Object.entries(avoidedByChoice)) {
    for (const demand of demands) {
      const moves = [moveOf({ demands: [demand], easier: null })];
      assert.equal(moveFor({ goEasyOn: [choice] }, moves), 'rest', `${choice} ${demand}`);
      assert.equal(moveFor({ goEasyOn: ['wrists'] }, moves), 'goblet-squat');
    }
  }
});

test('on a low day the easier option leads, until she changes it that day', () => {
  const low = { energy: 'low' };
  assert.equal(moveFor(low), 'chair-squat');
  assert.equal(moveFor({ ...low, ...choosing('squat-jump') }), 'chair-squat');
  assert.equal(moveFor({ ...low, ...choosing('bridge') }), 'bridge');
  assert.equal(
    moveFor({ ...low, ...choosing('goblet-squat'), movesChosenToday: ['goblet-squat'] }),
    'goblet-squat',
  );
});

test('loads never pass between a move and its options', () => {
  const loads = [{ exercise: 'goblet-squat', kg: 12, reps: 12, targetReps: 12 }];
  const histories = historiesByExercise([logOf({ day: '2027-01-05', loads })]);
  const kgFor = (answers) =>
    prescribeLoad(stepFor(answers, [moveOf()]), histories, profileOf(answers)).kg;
  assert.equal(kgFor({}), 12);
  assert.equal(kgFor({ goEasyOn: ['knees'] }), 6);
});

test('the exercises of a class without timings are hers too', () => {
  const lesson = lessonOf(
    { moves: [], exercises: ['goblet-squat', 'bridge', 'squat-jump'] },
    SQUATS,
  );
  const { exercises } = personalClass(lesson, profileOf({ goEasyOn: ['knees'] }));
  assert.deepEqual(
    exercises.map(({ id }) => id),
    ['bridge'],
  );
});

test('a move that was downloaded with the first release still has its swap', () => {
  const { move } = personalMove(moveOf(), profileOf({ goEasyOn: ['knees'] }));
  assert.deepEqual([move.id, move.name], ['goblet-squat--easier', 'Chair squat']);
});

test('she can sit a move out, and its options stay open for her to come back to', () => {
  const { change, reps, note, options } = stepFor(choosing('rest'));
  assert.deepEqual([change, reps, note], ['rest', null, 'You chose to sit out Goblet squat.']);
  assert.deepEqual(options, stepFor().options);
});
