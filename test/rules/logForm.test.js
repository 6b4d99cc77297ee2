import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '@fourte/rules/schemas/check';
import { logFormSchema } from '@fourte/rules/schemas/workoutDraft';
import { continuing, logFormOf, withEdits, withExtent } from '@fourte/rules/workouts/logForm';
import { withSet, withSetsKept } from '@fourte/rules/workouts/sets';
import { lessonOf } from '../support/catalogView.js';
import { logOf } from '../support/records.js';
import { CIRCUIT, draftAfter, guideOf, LIFTER } from '../support/workouts.js';

const formOf = (draft, profile = LIFTER, lesson = CIRCUIT) =>
  logFormOf(draft, guideOf(lesson, profile, draft).sets);
const liftsOf = ({ loads }) => loads.map(({ name, kg, reps }) => `${name} ${kg} × ${reps}`);
const summaryOf = (form) => [form.extent, form.minutes, liftsOf(form)];

/** The draft once she has changed the set that starts at `startSec`. */
function noting(draft, startSec, changes, profile = LIFTER) {
  const { step, load } = [...guideOf(CIRCUIT, profile, draft).sets.values()].find(
    (set) => set.step.startSec === startSec,
  );
  return { ...draft, ...withSet(draft, step, { ...load, ...changes }) };
}

test('the log is filled from what played, never from how far she scrubbed', () => {
  assert.deepEqual(summaryOf(formOf(draftAfter([1150, 1151], [0, 90]))), ['played', 2, []]);
  assert.deepEqual(summaryOf(formOf(draftAfter([0, 209]))), ['played', 3, ['Goblet squat 6 × 12']]);
  assert.equal(formOf(draftAfter([0, 600], [0, 600])).extent, 'played');
});

test('from 90% it is the whole class, and under a minute she must choose', () => {
  const whole = ['whole', 20, ['Goblet squat 6 × 12', 'Row 6 × 12']];
  assert.equal(formOf(draftAfter([0, 1079])).extent, 'played');
  assert.deepEqual(summaryOf(formOf(draftAfter([0, 1080]))), whole);

  const glance = { ...draftAfter([0, 59]), answers: { rpe: 6, minutes: 3 } };
  assert.deepEqual(check(logFormSchema, formOf(glance)).problems, [
    { path: ['extent'], message: 'Choose how much of the class to log.' },
  ]);
  const chosen = formOf({ ...glance, ...withExtent(glance, 'whole') });
  assert.deepEqual(summaryOf(check(logFormSchema, chosen).value), whole);
});

test('a shorter version is whole by its own length', () => {
  const parts = [
    { startSec: 0, endSec: 240 },
    { startSec: 1140, endSec: 1200 },
  ];
  const { extent, minutes } = formOf({ ...draftAfter([0, 240], [1140, 1175]), parts });
  assert.deepEqual([extent, minutes], ['whole', 5]);
});

test('her edits outlast the sheet, and what she left alone follows her further training', () => {
  const draft = draftAfter([0, 180]);
  const offered = formOf(draft);
  const curl = { exercise: 'curl', name: 'Curl', kg: 4, reps: 10 };
  const edits = withEdits(draft, offered, {
    ...offered,
    rpe: 7,
    loads: [{ ...offered.loads[0], kg: 8 }, curl],
  });
  assert.deepEqual(edits.answers, { rpe: 7 });
  assert.deepEqual(summaryOf(formOf({ ...draftAfter([0, 1200]), ...edits })), [
    'whole',
    20,
    ['Goblet squat 8 × 12', 'Row 6 × 12', 'Curl 4 × 10'],
  ]);
});

test('a field that she cleared comes back as a number', () => {
  const draft = draftAfter([0, 180]);
  const offered = formOf(draft);
  const edited = {
    ...offered,
    minutes: null,
    loads: [{ ...offered.loads[0], kg: 10, reps: null }],
  };
  assert.deepEqual(summaryOf(formOf({ ...draft, ...withEdits(draft, offered, edited) })), [
    'played',
    3,
    ['Goblet squat 10 × 12'],
  ]);
});

test('a corrected set carries into later rounds, and remembers the reps that she was asked for', () => {
  const [squat] = formOf(noting(draftAfter([0, 300]), 130, { kg: 8, reps: 10 })).loads;
  assert.deepEqual([squat.kg, squat.reps, squat.askedReps], [8, 10, 12]);
});

test('Too easy raises her next round, which is logged only if she does it', () => {
  const squatAfter = (toSec) =>
    formOf(noting(draftAfter([0, toSec]), 130, { felt: 'too_easy' })).loads[0];
  const [stopped, wentOn] = [180, 300].map(squatAfter);
  assert.deepEqual([stopped.kg, stopped.reps, stopped.felt], [6, 12, 'too_easy']);
  assert.deepEqual([wentOn.kg, wentOn.reps, wentOn.askedReps, wentOn.felt], [8, 8, 8, null]);
});

test('It hurt stays in the log, whatever she says of a later round', () => {
  const hurt = noting(draftAfter([0, 300]), 130, { felt: 'hurt' });
  assert.equal(formOf(noting(hurt, 250, { felt: 'just_right' })).loads[0].felt, 'hurt');
});

test('a swap is logged under its own name, and a change of move keeps the sets already done', () => {
  assert.deepEqual(liftsOf(formOf(draftAfter([0, 180]), { ...LIFTER, goEasyOn: ['knees'] })), [
    'Chair squat 6 × 12',
  ]);

  const before = draftAfter([0, 180]);
  const kept = withSetsKept(before, guideOf(CIRCUIT, LIFTER).sets, 'goblet-squat');
  const changed = { ...LIFTER, moveChoices: { 'goblet-squat': 'goblet-squat--harder' } };
  assert.deepEqual(liftsOf(formOf({ ...before, ...kept }, changed)), ['Goblet squat 6 × 12']);
  assert.deepEqual(liftsOf(formOf({ ...draftAfter([0, 300]), ...kept }, changed)), [
    'Goblet squat 6 × 12',
    'Row 6 × 12',
    'Pause squat 6 × 12',
  ]);
});

test('a class without timings logs the exercises that it lists', () => {
  const untimed = lessonOf({ moves: undefined, exercises: ['goblet-squat'] });
  assert.deepEqual(liftsOf(formOf(draftAfter([0, 1200]), LIFTER, untimed)), [
    'Goblet squat 6 × 12',
  ]);
  assert.deepEqual(liftsOf(formOf(draftAfter([0, 90]), LIFTER, untimed)), []);
});

test('a class without timings keeps the target that a move last had, so no weight rises early', () => {
  const untimed = lessonOf({ moves: undefined, exercises: ['goblet-squat'] });
  const loads = [{ exercise: 'goblet-squat', kg: 8, reps: 16, targetReps: 15 }];
  const { sets } = guideOf(untimed, LIFTER, draftAfter(), [logOf({ day: '2027-01-07', loads })]);
  assert.deepEqual(liftsOf(logFormOf(draftAfter([0, 1200]), sets)), ['Goblet squat 8 × 18']);
});

test('rejoining a live class adds to its log', () => {
  const live = (playedSec, heart) => ({
    ...draftAfter(),
    classId: null,
    liveSessionId: 'barre',
    playedSec,
    heart,
  });
  assert.equal(logFormOf(live(8), new Map()).extent, null);

  const log = {
    day: '2027-01-09',
    minutes: 5,
    rpe: 6,
    note: 'Door bell',
    loads: [],
    avgHr: 120,
    myzoneEffortPts: 10,
  };
  const heart = { readings: 300, bpmSum: 300 * 140, pointMs: 15 * 60_000 };
  const { minutes, rpe, note, avgHr, myzoneEffortPts } = logFormOf(
    continuing(live(300, heart), log),
    new Map(),
  );
  assert.deepEqual([minutes, rpe, note, avgHr, myzoneEffortPts], [10, 6, 'Door bell', 130, 25]);
  assert.equal(logFormOf(continuing(live(600), { ...log, minutes: 20 }), new Map()).minutes, 20);
});
