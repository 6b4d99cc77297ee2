import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { nextWeight, settingsOf, unlistedWeights } from '@fourte/rules/loads/dumbbells';
import { nextRound } from '@fourte/rules/loads/nextRound';
import { adviceAfter, inPounds, lb, lifted, profileOf, stepOf } from '../support/loads.js';

const NO_LIST = { dumbbellsKg: [] };
const RAISE = { move: { bodyParts: ['shoulders'] } };
const BODYWEIGHT = { move: { equipment: [] } };

const next = (...given) => adviceAfter(...given).instruction;
function read(...given) {
  const { instruction, reason } = adviceAfter(...given);
  return `${instruction} | ${reason}`;
}
const twiceAtTen = (kg) => [lifted(kg, 12, { rpe: 10, ago: 4 }), lifted(kg, 12, { rpe: 10 })];

test('after an easy workout the suggestion is 5% more, and she adds reps if she doesn’t own it', () => {
  assert.equal(
    read([lifted(10, 12)]),
    '10 kg × 14 | Suggested 10.5 kg. You don’t own that, so add two reps.',
  );
  assert.match(read([lifted(10, 15, { rpe: 7 })]), /^10 kg × 16 .* add one rep\.$/);
  assert.equal(next([lifted(20, 14)], { dumbbellsKg: [20, 21, 22] }), '21 kg × 12');
  assert.equal(
    read([lifted(3, 12)], { dumbbellsKg: [3, 4] }),
    '3 kg × 14 | You had reps to spare, so add two reps.',
  );
});

test('with no list of dumbbells the suggestion is the instruction, to half a kilogram or pound', () => {
  assert.deepEqual(
    [5, 10, 15, 25].map((kg) => adviceAfter([lifted(kg, 12)], NO_LIST).kg),
    [5.5, 10.5, 16, 26.5],
  );
  assert.equal(next([lifted(10, 12)], { ...NO_LIST, equipment: [] }), '10.5 kg × 12');
  assert.equal(next([lifted(lb(12), 12)], inPounds()), '12.5 lb × 12');
  assert.equal(next(twiceAtTen(lb(3)), inPounds()), '2.5 lb × 12');
  assert.equal(next(twiceAtTen(12.5), NO_LIST), '11.5 kg × 12');
  assert.equal(next([lifted(3, 16)], NO_LIST), '4 kg × 8');
});

test('hard work holds the load, and two workouts at effort 10 lower it', () => {
  assert.equal(
    read([lifted(10, 14, { rpe: 8 })]),
    '10 kg × 14 | That was hard work, so nothing goes up yet.',
  );
  assert.equal(next([lifted(12, 12, { rpe: 10 })]), '12 kg × 12');
  assert.equal(
    read(twiceAtTen(12)),
    '10 kg × 12 | Your last two workouts took all you had, so go lighter.',
  );
  const { instruction, offer } = adviceAfter(twiceAtTen(6));
  assert.deepEqual([instruction, offer], ['6 kg × 10', 'easier']);
});

test('she moves up to a near dumbbell by herself, or at once after Too easy', () => {
  assert.equal(
    read([lifted(10, 16)]),
    '12 kg × 8 | Suggested 10.5 kg. You reached 16 reps, so move up to your next dumbbell.',
  );
  assert.equal(next([lifted(10, 16, { ago: 5 }), lifted(12, 8)]), '12 kg × 10');
  assert.equal(next([lifted(10, 12, { felt: 'too_easy', rpe: 9 })]), '12 kg × 8');
  assert.equal(next([lifted(10, 12, { targetReps: 8 })], {}, { target: 8 }), '12 kg × 6');
  assert.equal(next([lifted(2, 16)], { dumbbellsKg: [2, 4] }), '4 kg × 8');
  assert.equal(next([lifted(lb(8), 16)], inPounds(8, 10), RAISE), '10 lb × 8');
});

test('a far dumbbell waits for Too easy at the most reps', () => {
  const owns = inPounds(5, 8, 12);
  assert.equal(next([lifted(lb(8), 16, { rpe: 7 })], owns, RAISE), '8 lb × 16, slower');
  assert.equal(next([lifted(lb(8), 14, { felt: 'too_easy' })], owns, RAISE), '8 lb × 16');
  assert.equal(next([lifted(lb(8), 16, { felt: 'too_easy' })], owns, RAISE), '12 lb × 6');
});

test('with too big a jump or nothing heavier, she gets a harder way and the pair to buy', () => {
  const logs = [lifted(lb(8), 16, { felt: 'too_easy' })];
  assert.equal(
    read(logs, inPounds(8, 20)),
    '8 lb × 16 | Suggested 8.5 lb. Your 20 lb is too big a jump, so try the harder option, Pause squat. A pair of 10 lb dumbbells would be your next step.',
  );
  assert.equal(adviceAfter(logs, inPounds(8, 20)).offer, 'harder');
  assert.equal(next(logs, inPounds(8), { harder: null }), '8 lb × 16, slower');
});

test('all reps means the reps that she was asked for', () => {
  assert.equal(
    read([lifted(10, 10, { askedReps: 14, rpe: 7 })]),
    '10 kg × 12 | You did 10 of 14 reps, so aim for 12.',
  );
  assert.equal(next([lifted(12, 6, { askedReps: 8 })]), '12 kg × 8');
  assert.equal(next([lifted(10, 9, { askedReps: undefined })]), '10 kg × 12');
});

test('a move at 0 reps was skipped, and changes nothing', () => {
  assert.equal(next([lifted(10, 12, { ago: 5 }), lifted(6, 0, { rpe: 10 })]), '10 kg × 14');
});

test('a move that she skipped because it hurt doesn’t rise', () => {
  const advice = adviceAfter([lifted(10, 12, { ago: 5 }), lifted(10, 0, { felt: 'hurt' })]);
  assert.deepEqual([advice.instruction, advice.offer], ['10 kg × 12', 'swap']);
});

test('her answer for a move stands in for the class’s effort', () => {
  assert.equal(next([lifted(10, 12, { rpe: 9, felt: 'just_right' })]), '10 kg × 14');
  assert.equal(next([lifted(10, 12, { rpe: 4, felt: 'too_hard' })]), '10 kg × 12');
  const twice = [4, 2].map((ago) => lifted(10, 12, { ago, felt: 'too_hard' }));
  assert.equal(next(twice), '6 kg × 12');
  const { instruction, offer, reason } = adviceAfter([lifted(10, 12, { felt: 'hurt' })]);
  assert.deepEqual([instruction, offer], ['10 kg × 12', 'swap']);
  assert.equal(reason, 'This hurt last time. Change the move, and stop if it goes on.');
});

test('Too easy and Too hard adjust her next round, and It hurt offers a swap', () => {
  const round = (felt, kg, answers) =>
    nextRound(stepOf(), { kg, reps: 12 }, felt, profileOf(answers));
  assert.equal(round('too_easy', 10).instruction, '12 kg × 8');
  assert.equal(round('too_easy', 6).instruction, '6 kg × 14');
  assert.equal(round('too_easy', 10, { goEasyOn: ['pregnancy'] }).instruction, '10 kg × 12');
  assert.equal(round('just_right', 10).instruction, '10 kg × 12');
  assert.equal(round('too_hard', 12).instruction, '10 kg × 12');
  assert.equal(round('too_hard', 6).instruction, '6 kg × 10');
  assert.equal(round('hurt', 10).offer, 'swap');
  assert.match(round('hurt', 10).reason, /stop if it goes on/);
});

test('band and bodyweight moves add reps, and then lead to the harder option', () => {
  assert.equal(next([lifted(0, 12)], {}, BODYWEIGHT), '14 reps');
  assert.equal(next([lifted(0, 12, { rpe: 8 })], {}, BODYWEIGHT), '12 reps');
  assert.match(read([lifted(0, 16)], {}, BODYWEIGHT), /^16 reps .* harder option, Pause squat\.$/);
});

test('a class with longer sets never asks for more than two reps over her last', () => {
  assert.equal(next([lifted(12, 8, { targetReps: 8 })], {}, { target: 15 }), '12 kg × 10');
});

test('a first weight follows her level, but not for small muscles or a swap', () => {
  const first = (answers, step) =>
    adviceAfter([], { level: 'advanced', dumbbellsKg: [2, 4, 6, 8, 10], ...answers }, step).kg;
  assert.deepEqual(
    ['beginner', 'intermediate', 'advanced'].map((level) => first({ level })),
    [2, 4, 6],
  );
  assert.equal(first({}, RAISE), 2);
  assert.equal(first({}, { change: 'swap' }), 2);
  assert.equal(first({ dumbbellsKg: settingsOf({ from: 2, to: 40, step: 2 }) }), 12);
  assert.match(read([], NO_LIST), /^12 reps \| First time: pick a light weight/);
});

test('a dumbbell that is too heavy for a move is never her way into it, and she can put it down', () => {
  const owns = { dumbbellsKg: [10] };
  assert.match(read([], owns, RAISE), /^12 reps .* so start without\.$/);
  assert.match(
    read([lifted(0, 16, { felt: 'too_easy' })], owns, RAISE),
    /^16 reps \| Your 10 kg is too big a jump.* A pair of 2 kg dumbbells would be your next step\.$/,
  );
  assert.equal(next([lifted(0, 16)], owns), '10 kg × 8');
  const struggles = [4, 2].map((ago) => lifted(10, 5, { ago, felt: 'too_hard' }));
  assert.match(read(struggles, owns), /^12 reps, no weights .* put the weights down\.$/);
});

test('loads never pass between a move and its options', () => {
  const option = { move: { id: 'goblet-squat--easier' } };
  assert.equal(adviceAfter([lifted(12, 12)], {}, option).change, 'first');
});

test('a weight that she has declined gives way to one of her own', () => {
  const owns = { dumbbellsKg: [2, 3, 5] };
  assert.deepEqual(unlistedWeights(lifted(10, 12).loads, owns), [10]);
  assert.deepEqual(unlistedWeights(lifted(10, 0).loads, owns), []);
  assert.deepEqual(unlistedWeights(lifted(10, 12).loads, NO_LIST), []);
  assert.equal(
    read([lifted(10, 12)], owns),
    '5 kg × 12 | Your last weight isn’t among your dumbbells, so take 5 kg.',
  );
});

test('an adjustable dumbbell gives each of its settings', () => {
  assert.deepEqual(settingsOf({ from: 5, to: 12.5, step: 2.5 }), [5, 7.5, 10, 12.5]);
  assert.deepEqual(settingsOf({ from: 2, to: 7, step: 2 }), [2, 4, 6, 7]);
});

test('a weight’s counter goes through her dumbbells, then by round steps', () => {
  const metric = { units: 'metric', dumbbellsKg: [6, 10] };
  const taps = [nextWeight(6, 1, metric), nextWeight(10, 1, metric), nextWeight(7, -1, metric)];
  assert.deepEqual([...taps, nextWeight(0, -1, metric)], [10, 10.5, 6, 0]);
  assert.equal(WEIGHT_UNITS.imperial.format(nextWeight(7, 1, inPounds())), '16 lb');
});

test('an unlisted weight that version 1 logged is hers, until she declines it', () => {
  const old = lifted(8, 12, { askedReps: undefined, ago: 4 });
  assert.equal(adviceAfter([old]).instruction, '8 kg × 14');
  assert.equal(adviceAfter([lifted(8, 16, { askedReps: undefined })]).instruction, '10 kg × 8');
  assert.equal(adviceAfter([old, lifted(8, 14)]).instruction, '6 kg × 14');
  assert.equal(adviceAfter([old, lifted(8, 12, { exercise: 'row' })]).instruction, '6 kg × 12');
});

test('a weight that she holds for a move without equipment stays among her own', () => {
  const step = { move: { equipment: [] } };
  assert.equal(adviceAfter([lifted(10, 12)], {}, step).instruction, '10 kg × 14');
  assert.equal(adviceAfter([lifted(10, 16)], {}, step).instruction, '12 kg × 8');
  assert.equal(adviceAfter([lifted(0, 12)], {}, step).instruction, '14 reps');
});
