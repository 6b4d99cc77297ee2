import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOVES, moveRecords } from '../../dev/samples/moves/index.js';

const drawnMoves = Object.values(MOVES);
const mainPartOf = ({ bodyParts }) => bodyParts.find((part) => part !== 'full_body') ?? 'full_body';
const drawnOptionsOf = ({ swaps = [], easier, harder }) =>
  [...swaps, easier, harder].filter((option) => typeof option === 'string').map((id) => MOVES[id]);

test('every sample move has its own id and name, a clip and three points', () => {
  const records = moveRecords();
  for (const field of ['id', 'name']) {
    const values = records.map((record) => record[field]);
    assert.deepEqual(
      values.filter((value, index) => values.indexOf(value) !== index),
      [],
    );
  }
  for (const { id, clip, howTo } of records) assert.ok(clip && howTo.length === 3, id);
});

test('a swap trains the muscles of the move that it replaces', () => {
  const strays = drawnMoves.flatMap((move) =>
    (move.swaps ?? []).filter((id) => !MOVES[id].bodyParts.includes(mainPartOf(move))),
  );
  assert.deepEqual(strays, []);
});

test('an option has sides only if its move does', () => {
  for (const move of drawnMoves) {
    for (const option of drawnOptionsOf(move)) {
      assert.equal(option.isOneSided, move.isOneSided, option.id);
    }
  }
});

test('every move with a demand has a last swap that anyone can do', () => {
  for (const { id, swaps } of drawnMoves.filter(({ demands }) => demands.length > 0)) {
    const { demands, equipment } = MOVES[swaps.at(-1)];
    assert.deepEqual([...demands, ...equipment], [], id);
  }
});

test('push-ups climb from the wall to an incline, to knees and to toes', () => {
  const ladder = ['wall-push-up', 'incline-push-up', 'knee-push-up', 'push-up'];
  assert.deepEqual(
    ladder.slice(0, -1).map((id) => MOVES[id].harder),
    ladder.slice(1),
  );
  assert.deepEqual(
    ladder.slice(1).map((id) => MOVES[id].easier),
    ladder.slice(0, -1),
  );
});
