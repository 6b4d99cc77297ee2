import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDays, HOUR_MS, localDay } from '@fourte/rules/basics/days';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo } from '../support/page.js';
import { logOf, storedRecords, storeRecords } from '../support/records.js';
import {
  chooseWholeClass,
  classVideo,
  finishAndLog,
  playClass,
  seekVideo,
  videoPasses,
  videoTime,
} from '../support/training.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const { moves: steps } = await (await app.signUp()).ask('GET /classes/squat-school');
const squatStep = steps.find(({ move }) => move.id === 'goblet-squat');

async function openSquatSchool(answers, device) {
  const member = await app.signUp({ subscribed: true, answers });
  return { member, page: await app.open({ member, path: '/classes/squat-school', ...device }) };
}

/** A time zone where it is noon, and so still today eight hours on. Etc zones count hours west. */
function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

const videoHas = (page, property, value) =>
  page.waitForFunction(
    ([name, wanted]) => document.querySelector('video')[name] === wanted,
    [property, value],
  );

const savedLog = (member) =>
  eventually(async () => {
    const logs = await storedRecords(member, 'workoutLog');
    assert.equal(logs.length, 1);
    return logs[0];
  });

test('buttons, keys, the scrub bar and the move list all move the video, and the guide keeps step', async () => {
  const { page } = await openSquatSchool({ goEasyOn: ['knees'] });
  await playClass(page);
  await page.keyboard.press('Space');
  await videoHas(page, 'paused', true);

  await button(page, 'Move list').click();
  await button(page, new RegExp(`^${squatStep.move.easier.name} Round 1`)).click();
  await videoHas(page, 'currentTime', squatStep.startSec);
  await see(byRole(page, 'heading', squatStep.move.easier.name));
  await see(page, /^Instead of Goblet squat/);
  await button(page, 'Forward 10 seconds').click();
  await see(page.getByRole('timer'), String(squatStep.lengthSec - 10));
  await button(page, 'Next move').click();
  await videoHas(page, 'currentTime', steps[steps.indexOf(squatStep) + 1].startSec);
  await page.keyboard.press('p');
  await page.keyboard.press('ArrowLeft');
  await videoHas(page, 'currentTime', squatStep.startSec - 10);
  await page.getByRole('slider').click();
  await videoHas(page, 'currentTime', 600);
  await see(page, '10:00 left');
  await page.keyboard.press('m');
  await videoHas(page, 'muted', true);
  await button(page, 'Play').click();
  await videoPasses(page, 600);

  await button(page, 'Next move').click();
  const skippedTo = await videoTime(page);
  await page.keyboard.press('Space');
  await videoHas(page, 'paused', true);
  assert.ok((await videoTime(page)) < steps.find(({ startSec }) => startSec > skippedTo).startSec);
});

test('a killed app resumes at 12:00 with her weights, and after a lapse for as long as its link lasts', async (context) => {
  const { page, member } = await openSquatSchool({}, { timezoneId: zoneAtNoon() });
  await playClass(page);
  await seekVideo(page, squatStep.startSec);
  await button(page, 'Edit set').click();
  await fill(page, { 'Goblet squat weight': '7,5' });
  await button(page, 'Save set').click();
  await see(page, '7.5 kg × 12');
  await seekVideo(page, 720);

  const reopened = await page.context().newPage();
  await reopened.goto('/app/');
  const resume = button(reopened, /^Resume Squat School At 12:\d\d of 20:00/);
  await see(resume);
  await page.close();
  await app.context.entitlements.revoke(member.id);
  await reopened.reload();
  await resume.click();
  await videoPasses(reopened, 720);
  assert.ok((await videoTime(reopened)) < 780);

  context.after(() => app.shiftClock(0));
  app.shiftClock(8 * HOUR_MS);
  await reopened.route('**/media/videos/**', (uncached) => uncached.continue());
  await reopened.goto('/app/classes/squat-school');
  await button(reopened, /^Resume at 12:/).click();
  await see(reopened, 'This class needs an active plan.');
  await button(reopened, 'Finish').click();
  assert.equal(await field(reopened, 'Goblet squat weight').inputValue(), '7.5');
});

test('the video’s end opens the Log sheet, which loses nothing and saves once what it shows', async () => {
  const { page, member } = await openSquatSchool({ units: 'imperial' });
  await playClass(page);
  await seekVideo(page, 1199.5);
  await see(page, 'How did it feel?');
  await eventually(async () =>
    assert.ok((await storedRecords(member, 'workoutDraft'))[0].hasEnded),
  );
  await page.goto('/app/classes/squat-school');
  await button(page, 'Log this workout').click();
  await button(page, 'Save workout').click();
  await see(page, 'Choose how much of the class to log.');
  await see(page, 'Choose how it felt, from 1 to 10.');
  await chooseWholeClass(page);
  await byRole(page, 'radio', 'RPE 8').click();
  await button(page, 'Remove Romanian deadlift').click();
  await button(page, 'Add an exercise').click();
  await fill(page, { 'Find an exercise': 'burpe' });
  await button(page, 'Burpee').click();
  await button(page, 'Burpee reps, more').click();
  await fill(page, { 'Goblet squat weight': '900', Minutes: '18', Note: '<b>Felt "good"</b>' });
  await button(page, 'Save workout').click();
  await see(page, /^Enter a weight up to/);

  await button(page, 'Close').click();
  await button(page, 'Finish').click();
  await fill(page, { 'Goblet squat weight': '15' });
  await button(page, 'Save workout').evaluate((save) => [save.click(), save.click()]);
  await see(page, 'Workout saved');
  const { rpe, minutes, note, loads } = await savedLog(member);
  assert.deepEqual(
    [rpe, minutes, note, loads[0].kg],
    [8, 18, '<b>Felt "good"</b>', 15 * 0.45359237],
  );
  assert.deepEqual([loads.at(-1).exercise, loads.at(-1).reps], ['burpee', 11]);
  assert.ok(loads.every(({ exercise }) => exercise !== 'romanian-deadlift'));
});

test('the usual log is two taps, filled with her practical load, and she can correct it later', async () => {
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'workoutLog', [
    logOf({
      day: addDays(localDay(Date.now()), -3),
      loads: [{ exercise: 'goblet-squat', kg: 10, reps: 12, targetReps: 12 }],
    }),
  ]);
  const page = await app.open({ member, path: '/classes/squat-school' });
  await see(page, '10 kg × 14');
  await playClass(page);
  await seekVideo(page, squatStep.startSec);
  await see(page, /^Suggested 10\.5 kg/);
  await finishAndLog(page, { rpe: 7 });
  await see(page, 'You did 10 kg × 14');
  await see(page, /^10 kg × 16$/);

  await page.goto('/app/workouts');
  await button(page, /Effort 7/).click();
  await button(page, 'Goblet squat weight, more').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await seeNo(page.getByRole('dialog'));
  await page.goto('/app/exercises/goblet-squat');
  await see(page, /^12 kg × 14$/);
});

test('closing asks whether to keep it for later or discard it', async () => {
  const { page, member } = await openSquatSchool();
  await playClass(page);
  await seekVideo(page, 300);
  await see(page, /^5:0\d$/);
  await button(page, 'Leave class').click();
  await button(page, 'Keep for later').click();
  await button(page, /^Resume at 5:/).click();
  await videoPasses(page, 300);
  await button(page, 'Leave class').click();
  await button(page, 'Discard').click();
  await see(page, 'You’ll need');
  await see(button(page, 'Play'));
  assert.deepEqual(await storedRecords(member, 'workoutLog'), []);
});

test('a dropped network and an expired link both recover at the same position', async (context) => {
  const { page } = await openSquatSchool();
  // Short replies keep the browser from holding the whole file before the fault.
  let isCutOff = false;
  await page.route('**/media/videos/**', async (route) => {
    if (isCutOff) return route.abort();
    const from = Number(route.request().headers().range.match(/\d+/)[0]);
    await route.fulfill({
      response: await route.fetch({ headers: { range: `bytes=${from}-${from + 300_000}` } }),
    });
  });
  await playClass(page);

  isCutOff = true;
  await page.context().setOffline(true);
  await page.getByRole('slider').click();
  await see(page, /^(Buffering|Offline\. We’ll pick up)/);
  isCutOff = false;
  await page.context().setOffline(false);
  await videoPasses(page, 600);
  assert.ok((await videoTime(page)) < 660);

  const linkOf = () => classVideo(page).evaluate((video) => video.src);
  const firstLink = await linkOf();
  context.after(() => app.shiftClock(0));
  app.shiftClock(8 * HOUR_MS);
  await page.getByRole('slider').click({ position: { x: 287, y: 20 } });
  await videoPasses(page, 1050);
  assert.notEqual(await linkOf(), firstLink);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a refused autoplay shows Play', async () => {
  const { page } = await openSquatSchool();
  // The driver's own calls count as gestures, so the browser's refusal is played back here.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException('No gesture yet', 'NotAllowedError'));
    addEventListener('pointerdown', () => (HTMLMediaElement.prototype.play = play), true);
  });
  await page.goto('/app/classes/squat-school/play');
  await see(button(page, 'Play'));
  assert.equal(await videoTime(page), 0);
  await playClass(page);
});
