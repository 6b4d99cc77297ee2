import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import {
  nextWeight,
  prescribeLoad,
  practicalLoad,
  suggestLoad,
} from '@fourte/rules/loads/overload';
import fc from 'fast-check';
import { USUAL_ANSWERS } from '../support/client.js';
import { moveOf } from '../support/content.js';

const { store: fromPounds, format: inPounds } = WEIGHT_UNITS.imperial;
const did = (kg, rpe, reps = 12) => ({ kg, rpe, reps, targetReps: 12 });
const suggested = (...history) => suggestLoad(history).kg;

test('the load rises 5% after an easy, complete workout, and otherwise stays', () => {
  assert.equal(suggestLoad([]), null);
  assert.equal(suggested(did(10, 6)), 10.5);
  assert.equal(suggested(did(10, 7)), 10.5);
  assert.equal(suggested({ kg: 10, rpe: 6, reps: 3 }), 10.5);
  assert.equal(suggested({ kg: 10, rpe: 6, reps: 3, targetReps: null }), 10.5);
  assert.equal(suggested(did(10, 8)), 10);
  assert.equal(suggested(did(10, 6, 9)), 10);
  assert.equal(inPounds(suggested(did(fromPounds(15), 8))), '15 lb');
});

test('it drops 10% only when her latest two were at RPE 10', () => {
  assert.equal(suggested(did(12, 10), did(12, 10, 8)), 11);
  assert.equal(suggested(did(12, 10)), 12);
  assert.equal(suggested(did(12, 10), did(12, 9), did(12, 10)), 12);
});

test('halves round up', () => {
  assert.deepEqual(
    [5, 15, 25].map((kg) => suggested(did(kg, 6))),
    [5.5, 16, 26.5],
  );
  assert.equal(suggested(did(12.5, 10), did(12.5, 10)), 11.5);
});

test('where 5% moves nothing, she adds reps', () => {
  assert.deepEqual(suggestLoad([did(3, 6)]), { kg: 3, reason: 'That felt easy, so try 14 reps.' });
});

test('the practical load adds two reps up to four over, then takes her next weight', () => {
  const next = (...history) => practicalLoad(history, 12, [6, 10, 12]);
  assert.deepEqual(next(did(10, 6)), { kg: 10, reps: 14 });
  assert.deepEqual(next(did(10, 6, 15)), { kg: 10, reps: 16 });
  assert.deepEqual(next(did(10, 6, 16)), { kg: 12, reps: 12 });
  assert.deepEqual(next(did(12, 6, 16)), { kg: 12, reps: 16 });
  assert.deepEqual(next(did(10, 9, 14)), { kg: 10, reps: 14 });
  assert.deepEqual(next(did(12, 10), did(12, 10)), { kg: 10, reps: 12 });
  assert.deepEqual(next(did(6, 10), did(6, 10)), { kg: 6, reps: 10 });
  assert.deepEqual(practicalLoad([did(20, 6)], 12, [20, 21, 22]), { kg: 21, reps: 12 });
});

test('without a list of her dumbbells, she is never logged at a weight that nobody makes', () => {
  assert.deepEqual(practicalLoad([did(fromPounds(20), 6)], 12, []), {
    kg: fromPounds(20),
    reps: 14,
  });
});

test('band and bodyweight moves progress by reps', () => {
  assert.deepEqual(practicalLoad([did(0, 6)], 12, []), { kg: 0, reps: 14 });
  assert.deepEqual(practicalLoad([did(0, 8)], 12, []), { kg: 0, reps: 12 });
  assert.match(suggestLoad([did(0, 6, 16)]).reason, /harder option/);
});

function plan(move, answers, ...history) {
  const step = { move: moveOf(move), reps: { beginner: 12, intermediate: 12, advanced: 12 } };
  return prescribeLoad(step, new Map([[step.move.id, history]]), { ...USUAL_ANSWERS, ...answers });
}

test('a first weight follows her level, but not for small muscles or a move that she goes easy on', () => {
  const first = (move, answers) =>
    plan(move, { level: 'advanced', dumbbellsKg: [2, 4, 6, 8, 10], ...answers }).practical.kg;
  assert.deepEqual(
    ['beginner', 'intermediate', 'advanced'].map((level) => first({}, { level })),
    [2, 4, 6],
  );
  assert.equal(first({ bodyParts: ['shoulders'] }), 2);
  assert.equal(first({}, { goEasyOn: ['knees'] }), 2);
  assert.equal(first({}, { dumbbellsKg: [] }), 0);
});

test('the harder option is named, and never urged where she goes easy', () => {
  const reason = (goEasyOn) =>
    plan({ equipment: [] }, { goEasyOn }, did(0, 6, 16)).suggestion.reason;
  assert.match(reason([]), /the harder option: Pause squat/);
  assert.doesNotMatch(reason(['knees']), /harder/);
});

test('rounding never turns a raise into a drop or a drop into a raise, and the practical weight is hers', () => {
  const anyKg = fc.double({ min: 0.2, max: 60, noNaN: true });
  const property = fc.property(
    anyKg,
    fc.array(anyKg, { minLength: 1 }),
    fc.integer({ min: 1, max: 10 }),
    (kg, weights, rpe) => {
      assert.ok(suggested(did(kg, 6)) >= kg);
      assert.ok(suggested(did(kg, 10), did(kg, 10)) <= kg);
      const owned = weights.sort((a, b) => a - b);
      assert.ok(owned.includes(practicalLoad([did(kg, rpe), did(kg, rpe)], 12, owned).kg));
    },
  );
  fc.assert(property, { seed: 4, numRuns: 2000 });
});

test('a weight’s stepper goes through her dumbbells, then by round steps', () => {
  const metric = { units: 'metric', dumbbellsKg: [6, 10] };
  assert.deepEqual(
    [
      nextWeight(6, 1, metric),
      nextWeight(10, 1, metric),
      nextWeight(7, -1, metric),
      nextWeight(0, -1, metric),
    ],
    [10, 10.5, 6, 0],
  );
  assert.equal(inPounds(nextWeight(7, 1, { units: 'imperial', dumbbellsKg: [] })), '16 lb');
});
