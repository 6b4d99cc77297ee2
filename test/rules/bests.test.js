import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestOf, firstsIn, strengthGain } from '@fourte/rules/loads/bests';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { daysAgo, lifted, profileOf } from '../support/loads.js';

const firstsOf = (...logs) => firstsIn(logs.at(-1), logs);
const isFirst = (...logs) => firstsOf(...logs).loads.length === 1;
const gainOf = (logs, answers) => strengthGain(historiesByExercise(logs), profileOf(answers));

test('her best is the heaviest, then the most reps, on the day that she first did it', () => {
  const logs = [
    lifted(10, 16, { ago: 9 }),
    lifted(12, 8, { ago: 6 }),
    lifted(12, 8),
    lifted(20, 0),
  ];
  const { kg, reps, day } = bestOf(historiesByExercise(logs).get('goblet-squat'));
  assert.deepEqual([kg, reps, day], [12, 8, daysAgo(6)]);
});

test('a new dumbbell is a first; more reps, a first try, a return or a set that hurt is not', () => {
  assert.ok(isFirst(lifted(10, 16), lifted(12, 8)));
  assert.ok(!isFirst(lifted(10, 12), lifted(10, 14)));
  assert.ok(!isFirst(lifted(10, 12)));
  assert.ok(!isFirst(lifted(12, 8), lifted(10, 16), lifted(12, 8)));
  assert.ok(!isFirst(lifted(10, 16), lifted(12, 3, { felt: 'hurt' })));
  assert.ok(!isFirst(lifted(10, 16), lifted(12, 8), lifted(14, 0)));
});

test('small steps add up to a first at a tenth more', () => {
  const logs = [10, 10.5, 11, 11.5, 12, 12.5].map((kg) => lifted(kg, 12));
  const firsts = logs.flatMap((log) => firstsIn(log, logs).loads.map(({ kg }) => kg));
  assert.deepEqual(firsts, [11, 12.5]);
});

test('milestones count her classes, and not her walks', () => {
  const walk = { ...lifted(0, 0), activity: 'walk' };
  const logs = Array.from({ length: 200 }, () => [{ ...walk }, lifted(10, 12)]).flat();
  const numbers = logs.map((log) => firstsIn(log, logs).workoutNumber).filter((n) => n !== null);
  assert.deepEqual(numbers, [1, 10, 25, 50, 100, 200]);
});

test('her gain compares her strongest sets now and eight weeks ago', () => {
  const logs = [
    lifted(6, 12, { ago: 100 }),
    lifted(10, 12, { ago: 58 }),
    lifted(12, 12, { ago: 9 }),
  ];
  const { weeks, percent, lifts } = gainOf([...logs, lifted(6, 8, { energy: 'low' })]);
  assert.deepEqual([weeks, percent, lifts[0].from.kg, lifts[0].to.kg], [8, 20, 10, 12]);
  assert.equal(gainOf(logs, { goEasyOn: ['pregnancy'] }), null);
  assert.equal(gainOf(logs, { birthDate: daysAgo(50) }), null);
});

test('finding her weight isn’t counted as a gain', () => {
  const logs = [
    lifted(4, 12, { ago: 58, felt: 'too_easy' }),
    lifted(10, 12, { ago: 51 }),
    lifted(12, 12),
  ];
  assert.equal(gainOf(logs).percent, 20);
});

test('a newer member is compared with her start, and nobody is told of a loss', () => {
  const { weeks, percent } = gainOf([lifted(0, 10, { ago: 23 }), lifted(0, 14)]);
  assert.deepEqual([weeks, percent], [3, 10]);
  assert.equal(gainOf([lifted(0, 10, { ago: 9 }), lifted(0, 14)]), null);
  assert.equal(gainOf([lifted(12, 12, { ago: 58 }), lifted(10, 12)]), null);
  assert.equal(gainOf([lifted(10, 12, { ago: 58 }), lifted(12, 12, { ago: 40 })]), null);
  assert.equal(gainOf([]), null);
});

test('a move that she did only once isn’t compared with itself', () => {
  const once = lifted(6, 12, { ago: 16, exercise: 'row' });
  const { percent, count } = gainOf([lifted(0, 10, { ago: 18 }), once, lifted(0, 14)]);
  assert.deepEqual([percent, count], [10, 1]);
});
