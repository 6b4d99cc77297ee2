import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, localDay } from '@fourte/rules/basics/days';
import { goLive } from '@fourte/server/features/live/liveSessions';
import { startApp } from '../support/app.js';
import { addBluetoothStrap } from '../support/bluetoothStrap.js';
import { eventually } from '../support/eventually.js';
import { liveSessionOf } from '../support/live.js';
import { button, byRole, field, fill, see, seeNo } from '../support/page.js';
import { enrollmentOf, storedRecords, storeRecords } from '../support/records.js';
import { finishAndLog, playClass, seekVideo, videoPasses, videoTime } from '../support/training.js';
import { draftAfter } from '../support/workouts.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const CLASS_PATH = '/classes/squat-school';
const today = localDay(Date.now());
const { moves: steps } = await (await app.signUp()).ask(`GET ${CLASS_PATH}`);
const squatStep = steps.find(({ move }) => move.id === 'goblet-squat');

const recordsOf = (member, kind, count) =>
  eventually(async () => {
    const records = await storedRecords(member, kind);
    assert.equal(records.length, count);
    return records;
  });

async function saveLog(page) {
  await byRole(page, 'radio', 'RPE 6').click();
  await button(page, 'Save workout').click();
  await see(page, 'Workout saved');
}

/** Today, for a member who played 70 seconds of the class ten days ago. */
async function openAfterTenDays() {
  const member = await app.signUp({ subscribed: true });
  const day = addDays(today, -10);
  const kept = { ...draftAfter([0, 70]), positionSec: 70, day, startedAt: `${day}T09:00:00Z` };
  await storeRecords(member, 'workoutDraft', [kept]);
  const page = await app.open({ member });
  await button(page, /^Resume Squat School/).click();
  return { member, page, day };
}

test('a workout from ten days ago counts today if she resumes it or starts over', async () => {
  for (const [choice, fromSec] of [
    ['Resume at 1:10', 70],
    ['Start over', 0],
  ]) {
    const { member, page } = await openAfterTenDays();
    await button(page, choice).click();
    await videoPasses(page, fromSec);
    assert.ok((await videoTime(page)) < fromSec + 60);
    await finishAndLog(page);
    assert.equal((await recordsOf(member, 'workoutLog', 1))[0].day, today);
    await recordsOf(member, 'workoutDraft', 0);
  }
});

test('or she logs what she did, on the day that she did it', async () => {
  const { member, page, day } = await openAfterTenDays();
  await button(page, 'Log what I did').click();
  assert.ok(await byRole(page, 'radio', 'What I played').isChecked());
  await saveLog(page);
  const [log] = await recordsOf(member, 'workoutLog', 1);
  assert.deepEqual([log.day, log.minutes, log.loads, log.title], [day, 1, [], 'Squat School']);
});

test('a look at the last move logs no lifts and no minutes that she didn’t play', async () => {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: CLASS_PATH });
  await playClass(page);
  await seekVideo(page, steps.at(-1).startSec);
  await seekVideo(page, 5);
  await button(page, 'Finish').click();
  await see(page, /^You played 0:\d\d of 20:00/);
  assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);

  await byRole(page, 'radio', 'The whole class').click();
  await see(field(page, 'Goblet squat weight'));
  await byRole(page, 'radio', 'What I played').click();
  await saveLog(page);
  const [{ minutes, loads }] = await recordsOf(member, 'workoutLog', 1);
  assert.deepEqual([minutes, loads], [1, []]);
});

test('saving one class in two tabs keeps both workouts', async () => {
  const member = await app.signUp({ subscribed: true });
  const first = await app.open({ member, path: CLASS_PATH });
  await playClass(first);
  const second = await first.context().newPage();
  await second.goto(`/app${CLASS_PATH}/play`);
  await see(button(second, 'Finish'));

  await finishAndLog(first, { fields: { Note: 'Morning', 'Goblet squat weight': '10' } });
  await button(second, 'Finish').click();
  await see(second, 'Saving adds a second workout.');
  await byRole(second, 'radio', 'What I played').click();
  await saveLog(second);

  const morning = (await recordsOf(member, 'workoutLog', 2)).find(({ note }) => note === 'Morning');
  assert.deepEqual([morning.minutes, morning.loads[0].kg], [20, 10]);
  await recordsOf(member, 'workoutDraft', 0);
});

test('a kept workout follows her to another device with its length and weights, and leaves both once logged', async () => {
  const member = await app.signUp({ subscribed: true });
  const phone = await app.open({ member, path: CLASS_PATH });
  await byRole(phone, 'radio', '15 min').click();
  await playClass(phone);
  await seekVideo(phone, squatStep.startSec);
  await button(phone, 'Pause').click();
  await button(phone, 'Edit set').click();
  await fill(phone, { 'Goblet squat weight': '7.5' });
  await button(phone, 'Save set').click();
  await button(phone, 'Leave class').click();
  await button(phone, 'Keep for later').click();
  await eventually(async () => assert.ok((await storedRecords(member, 'workoutDraft'))[0].isKept));

  const laptop = await app.open({ member, size: 'desktop' });
  await button(laptop, /^Resume Squat School/).click();
  await videoPasses(laptop, squatStep.startSec);
  await see(laptop, 'Your 15-minute version');
  await finishAndLog(laptop);
  const [{ minutes, loads }] = await recordsOf(member, 'workoutLog', 1);
  assert.ok(minutes >= 12 && minutes <= 15, `${minutes} minutes`);
  assert.equal(loads[0].kg, 7.5);

  await recordsOf(member, 'workoutDraft', 0);
  await phone.reload();
  await see(button(phone, 'Play'));
});

test('her heart rate shows during a pause, but counts only while the class plays', async () => {
  const member = await app.signUp({ subscribed: true, answers: { birthYear: 1990 } });
  const linkedAt = new Date().toISOString();
  await storeRecords(member, 'device', [{ kind: 'ble_hr', externalId: 'strap', linkedAt }]);
  const page = await app.open({ member });
  const strap = await addBluetoothStrap(page);
  const rate = (bpm) => byRole(page, 'img', new RegExp(`^Heart rate, ${bpm}`));
  await page.clock.install();
  await page.goto(`/app${CLASS_PATH}`);
  await playClass(page);
  await button(page, 'Connect your heart rate monitor').click();
  await strap.send([0, 100]);
  await see(rate(100));
  await seeNo(page.getByRole('dialog'));

  await button(page, 'Pause').click();
  for (const bpm of [170, 171, 172, 173]) {
    await page.clock.fastForward(8000);
    await strap.send([0, bpm]);
    await see(rate(bpm));
  }
  await finishAndLog(page);
  const [{ avgHr, myzoneEffortPts }] = await recordsOf(member, 'workoutLog', 1);
  assert.deepEqual([avgHr, myzoneEffortPts], [100, 0]);
});

test('after a few seconds of a live class she is asked what to log, and rejoining continues that log', async () => {
  await app.publish({ liveSessions: [liveSessionOf('Barre', -1)] });
  await goLive(app.context, 'barre', `${app.url}/sample-live/stream.m3u8`);
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({
    member,
    path: '/live/barre',
    viewport: { width: 390, height: 844 },
  });
  await videoPasses(page, 0);
  await button(page, 'Finish').click();
  await see(page, /^You played 0:\d\d of 30:00/);
  await eventually(async () => {
    const { y, height } = await button(page, 'Save workout').boundingBox();
    assert.ok(y + height > 820 && y + height < 844, 'the sheet sits on the bottom edge');
  });
  await byRole(page, 'radio', 'What I played').click();
  await fill(page, { Note: 'Door bell' });
  await saveLog(page);
  assert.equal((await recordsOf(member, 'workoutLog', 1))[0].minutes, 1);

  await page.goto('/app/live/barre');
  await finishAndLog(page, { rpe: 7 });
  await eventually(async () => {
    const logs = await storedRecords(member, 'workoutLog');
    assert.deepEqual(
      logs.map(({ minutes, note }) => [minutes, note]),
      [[30, 'Door bell']],
    );
  });
});

test('a kept workout can be logged after its class is gone', async () => {
  const member = await app.signUp({ subscribed: true });
  const kept = { ...draftAfter([0, 600]), classId: 'withdrawn', title: 'Old Favorite', day: today };
  await storeRecords(member, 'workoutDraft', [kept]);
  const page = await app.open({ member });
  await button(page, /^Resume Old Favorite/).click();
  await button(page, 'Log it').click();
  await saveLog(page);
  assert.equal((await recordsOf(member, 'workoutLog', 1))[0].minutes, 10);
});

test('workouts left on earlier days stand below today’s, and one left today above it', async () => {
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'enrollment', [enrollmentOf('method-block-1', today)]);
  const leftOn = (day, classId) => ({
    ...draftAfter([0, 70]),
    positionSec: 70,
    day,
    classId,
    title: classId,
  });
  await storeRecords(member, 'workoutDraft', [
    leftOn(addDays(today, -1), 'desk-break'),
    leftOn(today, 'plank-primer'),
  ]);
  const page = await app.open({ member });
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  assert.ok((await topOf(/^Resume plank-primer/)) < (await topOf('See program')));
  assert.ok((await topOf('See program')) < (await topOf(/^Resume desk-break/)));
});
