import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expressSwapFor, judgeProgramFit, picksFor } from '@fourte/rules/classes/recommend';
import { USUAL_ANSWERS } from '../support/client.js';
import { classOf } from '../support/content.js';

const lessonOf = (level, fields) =>
  classOf({ id: level, level, durationMin: 15, moveDemands: [], ...fields });
const profileOf = (level) => ({ ...USUAL_ANSWERS, level });

test('a short swap keeps to her level and the kind of work, before it matches every body part', () => {
  const bodyParts = ['legs', 'glutes'];
  const usual = lessonOf('beginner', { durationMin: 35, bodyParts });
  for (const [level, other] of [
    ['beginner', 'advanced'],
    ['advanced', 'beginner'],
  ]) {
    const classes = [lessonOf(other, { bodyParts }), lessonOf(level)];
    assert.equal(expressSwapFor(usual, classes, profileOf(level)).level, level);
  }
  const kinds = ['yoga', 'sculpt'].map((category) => lessonOf('beginner', { category }));
  assert.equal(
    expressSwapFor(usual, kinds, { ...profileOf('beginner'), goal: null }).category,
    'sculpt',
  );
  assert.equal(
    expressSwapFor(usual, [lessonOf('beginner', { bodyParts: ['arms'] })], profileOf('beginner')),
    undefined,
  );
});

test('picks are her best of each category, with what she hasn’t done first', () => {
  const classes = ['yoga 1', 'strength 1', 'strength 2', 'strength 3', 'barre 1'].map((id) =>
    lessonOf('beginner', { id, category: id.split(' ')[0] }),
  );
  const picks = picksFor(classes, profileOf('beginner'), new Set(['yoga 1', 'strength 1']));
  assert.deepEqual(
    picks.map(({ id }) => id),
    ['strength 2', 'barre 1', 'yoga 1'],
  );
});

test('a program says when only some of its days don’t fit her', () => {
  const classesById = new Map(['beginner', 'intermediate'].map((id) => [id, lessonOf(id)]));
  function reasons(...ids) {
    const program = { level: null, goals: [], days: ids.map((id) => ({ classIds: [id] })) };
    return judgeProgramFit(program, profileOf('beginner'), classesById).reasons;
  }
  assert.deepEqual(reasons('beginner'), ['Fits you']);
  assert.deepEqual(reasons('intermediate'), ['A step up from your level']);
  assert.deepEqual(reasons('beginner', 'intermediate'), ['Some days: a step up from your level']);
});
