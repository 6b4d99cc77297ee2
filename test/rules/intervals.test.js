import assert from 'node:assert/strict';
import { test } from 'node:test';
import { avoidedDemands } from '@fourte/rules/classes/demands';
import { shorterLengthsOf } from '@fourte/rules/classes/shorterVersion';
import { endOf, nextMoveStart, previousMoveStart } from '@fourte/rules/classes/timeline';
import { GO_EASY_CHOICES, LEVELS } from '@fourte/rules/vocabulary';
import { nextCues, NO_CUES_YET } from '@fourte/rules/workouts/cues';
import { differsFromVideo, hidesCaptions, intervalAt } from '@fourte/rules/workouts/intervals';
import { describeInterval, speechFor } from '@fourte/rules/workouts/intervalWords';
import fc from 'fast-check';
import { lessonOf, viewOfSamples } from '../support/catalogView.js';
import { logOf } from '../support/records.js';
import { CIRCUIT, guideOf, LIFTER, NOW } from '../support/workouts.js';

const { intervals } = guideOf(CIRCUIT, LIFTER);
const SILENT = { units: 'metric', hasSound: false };

/** Clock states four times a second, as the video reports them. */
const playing = (fromSec, toSec, more) =>
  Array.from({ length: 4 * (toSec - fromSec) }, (_, quarter) => ({
    positionSec: fromSec + quarter / 4,
    extraRestSec: 0,
    isPlaying: true,
    isBuffering: false,
    seekCount: 0,
    ...more,
  }));

function cuesOver(...states) {
  let cues = NO_CUES_YET;
  return states.flat().flatMap((state) => {
    cues = nextCues(cues, intervals, state);
    return [
      cues.hushes && 'hush',
      cues.ticks && `tick ${state.positionSec}`,
      cues.announces && speechFor(cues.interval, SILENT),
    ].filter(Boolean);
  });
}

test('a rest previews her next move, and says which dumbbells to pick up', () => {
  const wordsAt = (second) => describeInterval(intervalAt(intervals, second), 'metric');
  const summaryAt = (second) => ['place', 'name', 'load'].map((part) => wordsAt(second)[part]);
  assert.deepEqual(summaryAt(125), ['Rest · Pick up 6 kg', 'Goblet squat', '6 kg × 12']);
  assert.deepEqual(summaryAt(130), ['Circuit · Round 1 of 2', 'Goblet squat', '6 kg × 12']);
  assert.deepEqual(summaryAt(170), ['Rest · Up next', 'Row', '6 kg × 12']);
  assert.equal(wordsAt(1195).name, 'Well done');
});

const squatFor = (answers, logs) =>
  intervalAt(guideOf(CIRCUIT, { ...LIFTER, ...answers }, undefined, logs).intervals, 130);

test('why a move was swapped leads the first time, and after that its suggestion or her pain does', () => {
  const knees = { goEasyOn: ['knees'] };
  const { load } = squatFor(knees).set;
  const firstNote = (logs) => describeInterval(squatFor(knees, logs), 'metric').notes[0];
  const after = (felt) => [logOf({ day: '2027-01-07', loads: [{ ...load, felt }] })];
  assert.equal(firstNote([]), 'Instead of Goblet squat, to go easy on your knees.');
  assert.match(firstNote(after(null)), /^Suggested 6\.5\skg/);
  assert.match(firstNote(after('hurt')), /^This hurt last time/);
});

test('captions hide for a move that she avoids, and stay for an option that she chose or an easier day', () => {
  const knees = squatFor({ goEasyOn: ['knees'] });
  const chosen = squatFor({ moveChoices: { 'goblet-squat': knees.step.move.id } });
  const changed = [knees, chosen, squatFor({ energy: 'low' })];
  assert.deepEqual(changed.map(differsFromVideo), [true, true, true]);
  assert.deepEqual(changed.map(hidesCaptions), [true, false, false]);
});

test('Next goes to the coming move, and Previous to the start of this one unless it has just begun', () => {
  const stops = intervals.filter(({ kind }) => kind === 'work');
  assert.deepEqual(
    [10, 130].map((second) => nextMoveStart(stops, second)),
    [130, 190],
  );
  assert.deepEqual(
    [200, 191].map((second) => previousMoveStart(stops, second)),
    [190, 130],
  );
});

test('a class without timings is followed by its chapters, in silence', () => {
  const chapters = [
    { name: 'Warm-up', startSec: 0 },
    { name: 'Flow', startSec: 200 },
  ];
  const untimed = { ...lessonOf({ moves: undefined }), chapters, lengthSec: 1271 };
  const [warmUp, flow] = guideOf(untimed, LIFTER).intervals;
  assert.deepEqual([warmUp.next.name, endOf(flow), speechFor(flow, SILENT)], ['Flow', 1271, null]);
});

test('each move is named once, and each change is counted 3-2-1', () => {
  assert.deepEqual(cuesOver(playing(0, 135)), [
    'March.',
    ...['tick 117', 'tick 118', 'tick 119'],
    'Rest. Next: Goblet squat, 6 kilos, 12 reps.',
    ...['tick 127', 'tick 128', 'tick 129'],
  ]);
});

test('after a seek, nothing is said twice or late', () => {
  const squatsNext = 'Rest. Next: Goblet squat, 6 kilos, 12 reps.';
  const afterSeekTo = (second) =>
    cuesOver(playing(120, 122), playing(second, second + 1, { seekCount: 1 }));
  assert.deepEqual(afterSeekTo(130), [squatsNext]);
  assert.deepEqual(afterSeekTo(128), [squatsNext]);
  assert.deepEqual(afterSeekTo(205), [squatsNext, 'hush']);
  assert.deepEqual(afterSeekTo(190), [squatsNext, 'hush', 'Row, 6 kilos, 12 reps.']);
});

test('a pause is silent, and extra rest puts the 3-2-1 off', () => {
  assert.deepEqual(cuesOver(playing(0, 1), playing(1, 2, { isPlaying: false }), playing(1, 3)), [
    'March.',
    'hush',
  ]);
  assert.deepEqual(cuesOver(playing(126, 129, { extraRestSec: 15 })).length, 1);
});

test('over an instructor’s voice, only what is hers is said', () => {
  const said = (profile, second) =>
    speechFor(intervalAt(guideOf(CIRCUIT, profile).intervals, second), {
      units: 'imperial',
      hasSound: true,
    });
  assert.equal(said(LIFTER, 0), null);
  assert.equal(said(LIFTER, 125), 'For you: 13.2 pounds, 12 reps.');
  assert.equal(
    said({ ...LIFTER, goEasyOn: ['knees'] }, 125),
    'For you: Chair squat, 13.2 pounds, 12 reps.',
  );
});

test('in every sample class, at every length, she is never shown or told a move that she avoids', () => {
  const { classes } = viewOfSamples(NOW);
  const choices = Object.keys(GO_EASY_CHOICES);
  const members = fc.sample(
    fc.record({
      goEasyOn: fc.subarray(choices),
      equipment: fc.subarray(['bands', 'dumbbells']),
      level: fc.constantFrom(...Object.keys(LEVELS)),
      energy: fc.constantFrom('good', 'low'),
      prefers: fc.constantFrom(null, 'easier', 'harder'),
    }),
    { seed: 13, numRuns: 997 },
  );
  let turn = 0;
  let swaps = 0;

  function checkClass(lesson, minutes, goEasyOn) {
    const { prefers, ...member } = members[(turn += 1) % members.length];
    // Choices from before she went easy on anything.
    const moveChoices = Object.fromEntries(
      lesson.moves.map(({ move }) => [move.id, move[prefers]?.id]),
    );
    const profile = { ...LIFTER, ...member, ...(goEasyOn && { goEasyOn }), minutes, moveChoices };
    const avoided = avoidedDemands(profile);
    const avoids = ({ demands }) => demands.some((demand) => avoided.includes(demand));
    const guide = guideOf(lesson, profile);
    const where = `${lesson.id} at ${minutes} min for ${profile.goEasyOn}`;

    let clockSec = 0;
    for (const interval of guide.intervals) {
      assert.equal(interval.startSec, clockSec, where);
      clockSec = endOf(interval);
      const { step } = interval;
      assert.ok(!step || ![step, ...step.options].some(({ move }) => avoids(move)), where);
      if (!step || !avoids(step.filmed)) continue;
      swaps += 1;
      assert.ok(differsFromVideo(interval) && hidesCaptions(interval), where);
      assert.equal(describeInterval(interval, 'metric').name, step.move.name, where);
      const hers = step.change === 'rest' ? 'Sit this one out' : step.move.name;
      assert.ok(
        speechFor(interval, { ...SILENT, hasSound: true }).startsWith(`For you: ${hers}`),
        where,
      );
    }
    assert.equal(clockSec, guide.personal.lengthSec, where);
  }

  for (const lesson of classes) {
    for (const minutes of [null, ...shorterLengthsOf(lesson)]) {
      for (const goEasyOn of [...choices.map((choice) => [choice]), null]) {
        checkClass(lesson, minutes, goEasyOn);
      }
    }
  }
  assert.ok(swaps > 1000, `only ${swaps} swaps were met`);
});
