import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endOfHole, mergeMessages } from '@fourte/rules/community/threads';
import fc from 'fast-check';

const at = (...positions) => positions.map((position) => ({ position }));
const batches = fc.array(fc.array(fc.integer({ min: 1, max: 30 })));

test('the newest hole is found first, and history not yet loaded is no hole', () => {
  assert.equal(endOfHole(at(1, 3, 4, 9, 10)), 9);
  assert.equal(endOfHole(at(51, 52, 53)), undefined);
  assert.equal(endOfHole([]), undefined);
});

test('however messages arrive, a thread holds each once and in order, and knows of any hole', () => {
  fc.assert(
    fc.property(batches, (arrivals) => {
      const thread = arrivals.reduce((held, batch) => mergeMessages(held, at(...batch)), []);
      const positions = [...new Set(arrivals.flat())].sort((a, b) => a - b);
      assert.deepEqual(thread, at(...positions));
      const hasHole = positions.at(-1) - positions[0] >= positions.length;
      assert.equal(endOfHole(thread) !== undefined, hasHole);
    }),
    { seed: 7 },
  );
});
