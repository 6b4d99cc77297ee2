import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { endOf } from '@fourte/rules/classes/timeline';
import { startApp } from '../support/app.js';
import { recordCues, takeCues } from '../support/cues.js';
import { downloadClass } from '../support/downloads.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo, words } from '../support/page.js';
import { storedRecords, storeRecords } from '../support/records.js';
import {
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

const CLASS_PATH = '/classes/squat-school';
const lesson = await (await app.signUp()).ask(`GET ${CLASS_PATH}`);
const [squats, secondSquats] = lesson.moves.filter(({ move }) => move.id === 'goblet-squat');
const afterSquats = lesson.moves[lesson.moves.indexOf(squats) + 1];

const heading = (page, name) => byRole(page, 'heading', name);

async function play(answers, path = CLASS_PATH) {
  const member = await app.signUp({ subscribed: true, answers });
  const page = await app.open({ member });
  await recordCues(page);
  await page.goto(`/app${path}`);
  await playClass(page);
  return { member, page };
}

/** Goes to a second of the video, and stays there. */
async function pauseAt(page, seconds) {
  if (await button(page, 'Pause').count()) await button(page, 'Pause').click();
  await classVideo(page).evaluate((video, mark) => (video.currentTime = mark), seconds);
}

test('her move, load, countdown and next move are in view on every screen, also in full screen', async () => {
  const { page } = await play();
  await pauseAt(page, squats.startSec);
  const parts = [
    heading(page, 'Goblet squat'),
    words(page, /^\d+ kg × 12$/),
    page.getByRole('timer'),
    words(page, afterSquats.move.name),
  ];
  const shareInView = (element) =>
    new Promise((resolve) =>
      new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio)).observe(element),
    );

  for (const [width, height] of [
    [360, 640],
    [640, 360],
    [390, 844],
    [820, 1100],
    [1920, 1080],
  ]) {
    await eventually(() => page.setViewportSize({ width, height }));
    for (const toggle of ['Full screen', 'Leave full screen']) {
      for (const part of parts) {
        await eventually(async () =>
          assert.ok(
            (await part.first().evaluate(shareInView)) > 0.99,
            `${part} at ${width} × ${height}`,
          ),
        );
      }
      await button(page, toggle).click();
    }
  }
});

test('a rest is counted in with a sound and a flash, her next move is named once, and each has a switch', async () => {
  const { page } = await play();
  await page.getByTestId('countdown-flash').evaluate((flash) => {
    window.flashes = 0;
    new MutationObserver(() => (window.flashes += Number(flash.style.opacity > 0.5))).observe(
      flash,
      { attributes: true },
    );
  });
  async function cuesIntoRest() {
    await pauseAt(page, endOf(squats) - 5);
    await see(page.getByRole('timer'), /^5$/);
    await takeCues(page);
    await page.evaluate(() => (window.flashes = 0));
    await button(page, 'Play').click();
    await videoPasses(page, endOf(squats) + 1);
    await see(page, 'How did that feel?');
    const cues = (await takeCues(page)).map(({ cue }) => cue);
    const spoken = cues.filter((cue) => cue !== 'tick');
    return {
      spoken,
      hasTicked: cues.includes('tick'),
      hasFlashed: await page.evaluate(() => window.flashes > 0),
    };
  }

  const { spoken, ...counted } = await cuesIntoRest();
  assert.deepEqual(counted, { hasTicked: true, hasFlashed: true });
  assert.match(
    spoken.join(),
    new RegExp(`^Rest. Next: ${afterSquats.move.name}, \\d+ kilos, \\d+ reps.$`),
  );

  await button(page, 'Sound and cues').click();
  for (const name of [/^Voice/, /^3-2-1 sound/, /^3-2-1 flash/]) {
    await byRole(page, 'switch', name).click();
  }
  await button(page, 'Close').click();
  await seeNo(page.getByRole('dialog'));
  assert.deepEqual(await cuesIntoRest(), { spoken: [], hasTicked: false, hasFlashed: false });
});

test('+15 s rest holds the video, and the class goes on by itself', async () => {
  const { page } = await play();
  await pauseAt(page, afterSquats.startSec - 5);
  await page.clock.install();
  await button(page, '+15 s rest').click();
  await see(page.getByRole('timer'), /^(1\d|20)$/);
  await see(button(page, 'Pause'));
  assert.equal(await videoTime(page), afterSquats.startSec - 5);
  await page.clock.runFor(15_000);
  await videoPasses(page, afterSquats.startSec - 4);
});

test('in a rest she corrects her set and says how it felt, which changes her next round', async () => {
  const { page, member } = await play({ dumbbellsKg: [6, 10, 12] });
  await pauseAt(page, endOf(squats));
  await see(page, 'How did that feel?');
  await button(page, 'Edit set').click();
  await fill(page, { 'Goblet squat weight': '10', 'Goblet squat reps': '' });
  await button(page, 'Save set').click();
  await see(page, 'Enter up to 200 whole reps.');
  await fill(page, { 'Goblet squat reps': '12' });
  await button(page, 'Save set').click();
  await byRole(page, 'radio', 'Too easy').click();
  await see(page, 'Next round: 12 kg × 8');

  await pauseAt(page, secondSquats.startSec);
  await see(page, /^12 kg × 8$/);
  await finishAndLog(page);
  await eventually(async () => {
    const [{ kg, reps, askedReps }] = (await storedRecords(member, 'workoutLog'))[0].loads;
    assert.deepEqual([kg, reps, askedReps], [12, 8, 8]);
  });
});

test('Too easy is answered also while her loads are held', async () => {
  const { page } = await play({ goEasyOn: ['pregnancy'] });
  await pauseAt(page, endOf(squats));
  await byRole(page, 'radio', 'Too easy').click();
  await see(page, 'Stay with this for today');
});

test('It hurt offers another move at once, and her other devices remember the one that she picks', async () => {
  const { page, member } = await play();
  await pauseAt(page, endOf(squats));
  await byRole(page, 'radio', 'It hurt').click();
  await see(page, /stop if it goes on/);
  await byRole(page, 'radio', /^Chair squat/).click();
  await seeNo(page.getByRole('dialog'));
  await seekVideo(page, secondSquats.startSec);
  await see(heading(page, 'Chair squat'));
  await finishAndLog(page);
  await eventually(async () => {
    const { loads } = (await storedRecords(member, 'workoutLog'))[0];
    const feltOf = (name) => loads.find((load) => load.name === name).felt;
    assert.deepEqual(['Goblet squat', 'Chair squat'].map(feltOf), ['hurt', null]);
  });

  const laptop = await app.open({ member, path: CLASS_PATH, size: 'desktop' });
  await button(laptop, /^\d+ Chair squat/)
    .first()
    .click();
  await byRole(laptop, 'radio', /^Goblet squat/).click();
  await see(heading(laptop, 'Goblet squat'));
});

test('she can sit out a move that hurts, and later take it up again', async () => {
  const { page } = await play();
  await pauseAt(page, endOf(squats));
  await byRole(page, 'radio', 'It hurt').click();
  await byRole(page, 'radio', /^Sit it out/).click();
  await seeNo(page.getByRole('dialog'));
  await pauseAt(page, secondSquats.startSec + 1);
  await see(page, 'You chose to sit out Goblet squat.');
  await button(page, 'Change move').click();
  await byRole(page, 'radio', /^Chair squat/).click();
  await see(heading(page, 'Chair squat'));
});

test('her shorter version skips what it leaves out and ends where it ends, also from a download', async () => {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member });
  await downloadClass(page, lesson.id);
  await page.route('**/media/**', (media) => media.abort());
  await byRole(page, 'radio', '15 min').click();
  await playClass(page);
  const { parts, lengthSec } = personalClass(lesson, await member.ask('GET /profile'), 15);
  assert.equal(await page.getByRole('slider').getAttribute('aria-valuemax'), String(lengthSec));
  await classVideo(page).evaluate((video, mark) => (video.currentTime = mark), parts[0].endSec - 1);
  await videoPasses(page, parts[1].startSec);
  await classVideo(page).evaluate(
    (video, mark) => (video.currentTime = mark),
    parts.at(-1).endSec - 1,
  );
  await byRole(page, 'radio', 'The whole class').click();
  await eventually(async () =>
    assert.equal(await field(page, 'Minutes').inputValue(), String(Math.round(lengthSec / 60))),
  );
});

const PREGNANT = { goEasyOn: ['pregnancy'], birthYear: 1992 };
const bridge = lesson.moves.find(({ move }) => move.id === 'weighted-bridge');
const squeezeCue = bridge.move.swaps.find(({ id }) => id === 'standing-glute-squeeze').cue;

test('in pregnancy her own move plays over the class, with no zone, and the stop signs are a tap away', async () => {
  const { page, member } = await play(PREGNANT);
  await storeRecords(member, 'device', [
    { kind: 'myzone', externalId: 'belt', linkedAt: new Date().toISOString() },
  ]);
  await byRole(page, 'switch', 'Captions').click();
  await seekVideo(page, bridge.startSec);
  const clip = byRole(page, 'img', 'Standing glute squeeze, demonstrated').locator('video');
  await eventually(async () => assert.ok(await clip.evaluate((video) => video.currentTime > 0)));
  await videoPasses(page, (await videoTime(page)) + 0.5);
  await see(page, 'Adapted for you');
  await seeNo(page.getByTestId('captions'));
  assert.doesNotMatch((await takeCues(page)).map(({ cue }) => cue).join(), /bridge/i);

  await button(page, 'Stop signs').click();
  await see(page.getByRole('dialog'), /bleeding/i);
  await button(page, 'Close').click();
  await see(byRole(page, 'img', /^Heart rate, \d+$/));
});

test('where her clip can’t play, her move’s name and cue cover the picture', async () => {
  const member = await app.signUp({ subscribed: true, answers: PREGNANT });
  const page = await app.open({ member, path: CLASS_PATH });
  await page.route('**/media/clips/**', (clip) => clip.abort());
  await playClass(page);
  await seekVideo(page, bridge.startSec);
  await see(page, squeezeCue);
});

test('while her clip loads, her move’s name and cue stand in for it', async () => {
  const member = await app.signUp({ subscribed: true, answers: PREGNANT });
  const page = await app.open({ member, path: CLASS_PATH });
  let sendClips;
  const sending = new Promise((resolve) => (sendClips = resolve));
  await page.route('**/media/clips/**', (clip) => sending.then(() => clip.continue()));
  await playClass(page);
  await seekVideo(page, bridge.startSec);
  const cover = byRole(page, 'img', 'Standing glute squeeze, demonstrated').locator('..');
  await see(cover, squeezeCue);

  sendClips();
  await seeNo(cover, squeezeCue);
  assert.ok(await cover.locator('video').evaluate((video) => video.videoWidth > 0));
});

test('a class without timings offers short classes, plays by its chapters and logs its exercises', async () => {
  const member = await app.signUp({ subscribed: true });
  const { chapters, exercises } = await member.ask('GET /classes/strong-together-replay');
  const page = await app.open({ member, path: '/classes/strong-together-replay' });
  await see(page, 'Less time today?');
  await see(page, /^A mat and your 6\skg dumbbells/);
  assert.equal(await byRole(page, 'radio', '15 min').count(), 0);
  await playClass(page);
  await see(
    byRole(page, 'list', 'Your weights and reps').getByRole('listitem').first(),
    '6 kg × 12',
  );
  await button(page, 'Next section').click();
  await see(page.getByRole('heading', { name: chapters[1].name }));
  await videoPasses(page, chapters[1].startSec);
  await finishAndLog(page);
  await eventually(async () => {
    const [{ loads }] = await storedRecords(member, 'workoutLog');
    assert.deepEqual(
      loads.map(({ name }) => name),
      exercises.map(({ name }) => name),
    );
  });
});
