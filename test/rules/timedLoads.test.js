import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestOf, firstsIn, strengthGain } from '@fourte/rules/loads/bests';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { dumbbellsToSetOut } from '@fourte/rules/loads/overload';
import { check } from '@fourte/rules/schemas/check';
import { loadSchema } from '@fourte/rules/schemas/workoutLog';
import { describeInterval, speechFor } from '@fourte/rules/workouts/intervalWords';
import { logFormOf } from '@fourte/rules/workouts/logForm';
import { withSet } from '@fourte/rules/workouts/sets';
import { MOVES } from '../../dev/samples/moves/index.js';
import { lessonOf } from '../support/catalogView.js';
import { adviceAfter, lifted, profileOf } from '../support/loads.js';
import { draftAfter, guideOf, LIFTER } from '../support/workouts.js';

const squatAt = (startSec, more) => ({
  section: 'Finisher',
  moveId: 'goblet-squat',
  startSec,
  lengthSec: 40,
  ...more,
});
const FINISHER = lessonOf({ moves: [squatAt(0), squatAt(60)] });

const timed = (kg, more) =>
  lifted(kg, 0, { seconds: 40, targetReps: null, askedReps: null, ...more });
const thrice = (kg, last) => [timed(kg), timed(kg), timed(kg, last)];
const timedAdvice = (logs, answers) => adviceAfter(logs, answers, { reps: null, seconds: 40 });

test('a dumbbell move that is done for time has a weight to set out, unless she has none with her', () => {
  function wordsFor(profile) {
    const { personal, intervals } = guideOf(FINISHER, profile, draftAfter(), [
      timed(8, { ago: 150 }),
    ]);
    return [
      describeInterval(intervals[0], 'metric').load,
      speechFor(intervals[0], { units: 'metric' }),
      ...dumbbellsToSetOut(personal.moves, historiesByExercise([]), profile),
    ];
  }
  assert.deepEqual(wordsFor(LIFTER), ['8 kg × 40 sec', 'Goblet squat, 8 kilos.', 6]);
  assert.deepEqual(wordsFor({ ...LIFTER, equipment: [] }), [undefined, 'Goblet squat.']);
});

test('its weight follows her effort, with a reason that speaks of no reps', () => {
  const tooEasy = { felt: 'too_easy' };
  for (const [logs, kg, reason, answers] of [
    [[], 6, /^First time/],
    [[timed(10)], 10, /^After 2 more easy workouts, you move up to 12 kg\.$/],
    [thrice(10), 12, /^That’s 3 easy workouts in a row/],
    [[timed(10, tooEasy)], 12, /^That was too easy/],
    [thrice(10, { rpe: 8 }), 10, /hard work/],
    [[timed(6, tooEasy)], 6, /big jump, so stay here for 2 more/],
    [thrice(6), 6, /Tap Too easy/],
    [thrice(6, tooEasy), 10, /^That was too easy/],
    [thrice(6, tooEasy), 6, /too big a jump/, { dumbbellsKg: [6, 16] }],
    [thrice(12), 12, /keep it up/],
    [[timed(10)], 10.5, /^Suggested 10\.5 kg/, { dumbbellsKg: [] }],
    [thrice(10), 10, /pregnant/, { goEasyOn: ['pregnancy'] }],
    [thrice(10, { felt: 'hurt' }), 10, /hurt/],
    [[timed(10, { rpe: 10 }), timed(10, { rpe: 10 })], 6, /go lighter/],
    [[timed(10, { ago: 35 })], 10, /ease back in\.$/],
    [[timed(10, { ago: 365 })], 6, /lighter weight/],
  ]) {
    const advice = timedAdvice(logs, answers);
    assert.equal(advice.instruction, `${kg} kg × 40 sec`, String(reason));
    assert.match(advice.reason, reason);
    assert.doesNotMatch(advice.reason, /\breps?\b/);
  }
});

test('with nothing lighter to take, the instruction says to go without', () => {
  const allOut = timed(6, { rpe: 10 });
  assert.equal(timedAdvice([allOut, { ...allOut }]).instruction, '40 sec, no weights');
});

test('Too easy changes its next round, and the log holds the last one', () => {
  const draft = draftAfter([0, 1200]);
  const [{ step, load }] = guideOf(FINISHER, LIFTER).sets.values();
  const answered = { ...draft, ...withSet(draft, step, { ...load, felt: 'too_easy' }) };
  const [logged] = logFormOf(answered, guideOf(FINISHER, LIFTER, answered).sets).loads;
  const { kg, reps, seconds } = check(loadSchema, logged).value;
  assert.deepEqual([kg, reps, seconds], [8, 0, 40]);
});

test('timed and counted sets of a move build apart, and share a weight within one class', () => {
  assert.equal(adviceAfter([lifted(10, 12), timed(6)]).instruction, '10 kg × 14');
  assert.equal(timedAdvice([timed(6), lifted(10, 12)]).kg, 6);

  const reps = { beginner: 12, intermediate: 12, advanced: 12 };
  const both = lessonOf({ moves: [squatAt(0, { reps }), squatAt(40)] });
  const { intervals, sets } = guideOf(both, LIFTER, draftAfter(), [lifted(10, 12, { ago: 150 })]);
  assert.deepEqual([describeInterval(intervals[1], 'metric').load, sets.size], ['10 kg', 1]);
});

test('a timed set is in her move’s history, and her best is the heaviest, then the longest', () => {
  const logs = [lifted(6, 12), timed(8, { seconds: 60 }), timed(10), timed(10, { seconds: 45 })];
  const history = historiesByExercise(logs).get('goblet-squat');
  const { kg, seconds } = bestOf(history);
  assert.deepEqual([history.length, kg, seconds], [4, 10, 45]);
});

test('a timed set is a first only at a weight that is new to the move, and is no measure of strength', () => {
  const countFirsts = (...logs) => firstsIn(logs.at(-1), logs).loads.length;
  assert.equal(countFirsts(timed(6), timed(10)), 1);
  assert.equal(countFirsts(timed(6), lifted(10, 12), timed(10)), 0);
  const histories = historiesByExercise([timed(6, { ago: 58 }), timed(10)]);
  assert.equal(strengthGain(histories, profileOf()), null);
});

test('the sample carry starts an advanced lifter halfway up her dumbbells', () => {
  const answers = { level: 'advanced', dumbbellsKg: [4, 6, 8, 10, 12] };
  const { bodyParts } = MOVES['farmer-march'];
  assert.equal(adviceAfter([], answers, { move: { bodyParts }, reps: null, seconds: 40 }).kg, 8);
});
