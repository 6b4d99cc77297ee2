import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { secondsOf } from '@fourte/rules/classes/classLength';
import { check } from '@fourte/rules/schemas/check';
import { workoutDraftSchema } from '@fourte/rules/schemas/workoutDraft';
import { logFormOf } from '@fourte/rules/workouts/logForm';
import {
  isWorthKeeping,
  latestDrafts,
  mayFinishDownload,
  resumedAt,
} from '@fourte/rules/workouts/workoutDraft';
import fc from 'fast-check';
import { CIRCUIT, draftAfter, guideOf, LIFTER, NOW } from '../support/workouts.js';

const draftAt = (minute, fields) => ({
  ...draftAfter([0, 100]),
  updatedAt: `2027-01-09T09:${minute}:00.000Z`,
  ...fields,
});

test('what has played is exactly the seconds that played, in any order and however often', () => {
  const stretch = fc
    .tuple(fc.nat(1100), fc.integer({ min: 1, max: 100 }))
    .map(([from, length]) => [from, from + length]);
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 30 }), (stretches) => {
      const seconds = stretches.flatMap(([from, to]) =>
        Array.from({ length: to - from }, (_, offset) => from + offset),
      );
      const { played, playedSec } = draftAfter(...stretches);
      assert.equal(playedSec, seconds.length);
      assert.equal(secondsOf(played), new Set(seconds).size);
      assert.ok(played.slice(1).every(({ startSec }, index) => startSec > played[index].endSec));
    }),
    { seed: 13 },
  );
});

test('a glance at a class isn’t kept, unless she asked or entered something', () => {
  const glance = draftAfter([0, 5]);
  assert.equal(isWorthKeeping(glance), false);
  for (const more of [
    { isKept: true },
    { positionSec: 30 },
    { answers: { rpe: 6 } },
    { sets: { 130: {} } },
  ]) {
    assert.equal(isWorthKeeping({ ...glance, ...more }), true);
  }
});

test('a workout moves to the day when she resumes it, and a live class never does', () => {
  const draft = { ...draftAfter([0, 70]), answers: { day: '2027-01-08', rpe: 6 } };
  assert.deepEqual(resumedAt(draft, NOW + 1000), {});
  const { day, answers } = resumedAt(draft, NOW + 10 * DAY_MS);
  assert.deepEqual([day, answers], ['2027-01-19', { rpe: 6 }]);
  assert.deepEqual(resumedAt({ ...draft, liveSessionId: 'barre' }, NOW + DAY_MS), {});
});

test('the newest draft of a class wins, and keeps this device’s video links', () => {
  const here = draftAt(10, { positionSec: 100, links: 'here', hasSynced: true });
  const [newer] = latestDrafts([here], [draftAt(20, { positionSec: 500 })]);
  assert.deepEqual([newer.positionSec, newer.links], [500, 'here']);
  assert.deepEqual(latestDrafts([here], [draftAt('05', { positionSec: 70 })]), [here]);

  const glance = draftAt(30, { id: 'draft-2', playedSec: 2 });
  assert.equal(latestDrafts([glance], [draftAt(20)])[0].id, 'draft-1');
});

test('a draft that was logged on another device is gone here, and one that never synced stays', () => {
  assert.deepEqual(latestDrafts([draftAt(10, { hasSynced: true })], []), []);
  assert.equal(latestDrafts([draftAt(10)], []).length, 1);
});

test('a draft kept by release 1.0 opens with her place, weights and note, and can sync', () => {
  const released = {
    id: '0b0e7a52-3f0c-4a53-9d3b-1f6f6f0f7c11',
    classId: 'squat-school',
    liveSessionId: null,
    title: 'Squat School',
    durationMin: 20,
    startedAt: '2026-12-30T09:00:00.000Z',
    day: '2026-12-30',
    positionSec: 240,
    furthestSec: 1190,
    playedSec: 240,
    hasEnded: false,
    loads: { 'goblet-squat': { exercise: 'goblet-squat', kg: 10, reps: null, targetReps: 12 } },
    answers: { note: 'Slept badly', minutes: null },
    videoUrl: 'https://fourte.test/media/videos/squat-school.mp4',
  };
  const [draft] = latestDrafts([released], []);
  const { value } = check(workoutDraftSchema, draft);
  assert.deepEqual([value.positionSec, value.videoUrl, draft.id], [240, undefined, undefined]);

  const { day, minutes, note, loads } = logFormOf(draft, guideOf(CIRCUIT, LIFTER, draft).sets);
  assert.deepEqual([day, minutes, note], ['2026-12-30', 4, 'Slept badly']);
  assert.deepEqual(
    loads.map(({ name, kg, reps }) => [name, kg, reps]),
    [
      ['Goblet squat', 10, 12],
      ['Row', 6, 12],
    ],
  );
});

test('a locked download plays on for a day, and only in a class begun before the lock', () => {
  assert.equal(mayFinishDownload({ unlockedAt: 1000 }, DAY_MS), true);
  assert.equal(mayFinishDownload({ unlockedAt: 1000 }, DAY_MS + 1000), false);
  assert.equal(mayFinishDownload(draftAfter([0, 600]), 0), false);
});
