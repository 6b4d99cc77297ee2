import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { isFreeOf } from '@fourte/rules/classes/fit';
import { CATEGORIES } from '@fourte/rules/vocabulary';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, fill, see, signInAs } from '../support/page.js';
import { logOf, storeRecords } from '../support/records.js';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

const member = await app.signUp();
const classes = await member.ask('GET /classes');
const expressPilates = classes.filter(
  ({ category, durationMin }) => category === 'pilates' && durationMin < 30,
);

const cards = (page) => button(page, / \d+ min · /);
const seeCount = (page, count) => see(page, new RegExp(`^${count} class(es)?$`));
const search = (page, text) => fill(page, { 'Search classes or moves': text });

async function titlesShown(page) {
  const lines = (await cards(page).allInnerTexts()).flatMap((text) => text.split('\n'));
  return lines.filter((line) => classes.some(({ title }) => title === line));
}

test('check 4: Pilates and Express list only Pilates classes under 30 minutes, offline and from the address too', async () => {
  const page = await app.open({
    member,
    path: '/library',
    viewport: { width: 1280, height: 2000 },
  });
  await seeCount(page, classes.length);
  assert.ok((await cards(page).count()) < classes.length / 2);
  const assertListed = () =>
    eventually(async () =>
      assert.deepEqual(
        (await titlesShown(page)).sort(),
        expressPilates.map(({ title }) => title).sort(),
      ),
    );

  await page.context().setOffline(true);
  await byRole(page, 'checkbox', /^Pilates/).click();
  await byRole(page, 'checkbox', 'Express').click();
  await assertListed();
  await page.waitForURL('/app/library?categories=pilates&express=1');

  await page.context().setOffline(false);
  await page.reload();
  await assertListed();
  await byRole(page, 'tab', 'Today').click();
  await byRole(page, 'tab', 'Library').click();
  await button(page, 'Remove Pilates').click();
  await seeCount(page, classes.filter(({ isExpress }) => isExpress).length);
  await button(page, 'Clear all').click();
  await seeCount(page, classes.length);
});

test('Back returns to the same filters at the same place in the list', async () => {
  const page = await app.open({ member });
  // Chromium can put off idle callbacks for as long as the wheel turns, so the list must do without.
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 1;
  });
  await page.goto('/app/library?express=1');
  const cardInView = () =>
    page.evaluate(
      () =>
        document.elementFromPoint(180, 400).closest('button')?.innerText ??
        document.elementFromPoint(180, 420).closest('button')?.innerText,
    );
  const scrolled = () =>
    page.evaluate(() =>
      Math.max(...[...document.querySelectorAll('div')].map(({ scrollTop }) => scrollTop)),
    );
  await see(cards(page));
  await page.mouse.move(180, 400);
  // The list adds rows as the wheel turns, so it can go on turning.
  await eventually(async () => {
    await page.mouse.wheel(0, 900);
    assert.ok((await scrolled()) > 5000);
  });
  const before = await eventually(async () => {
    const top = await scrolled();
    const card = await page.evaluate(() => new Promise(requestAnimationFrame)).then(cardInView);
    assert.ok(card && top === (await scrolled()));
    return card;
  });
  const title = before.split('\n').find((line) => classes.some((lesson) => lesson.title === line));
  await page.getByText(title, { exact: true }).click();
  await see(byRole(page, 'heading', title));
  await page.goBack();
  await page.waitForURL('/app/library?express=1');
  await eventually(async () => assert.equal(await cardInView(), before));
});

test('a phone shows all nine categories and Length, the collections, and each workout once', async () => {
  const page = await app.open({ member, path: '/library' });
  const controls = [
    ...Object.values(CATEGORIES).map((name) =>
      byRole(page, 'checkbox', new RegExp(`^${name}, \\d+ classes$`)),
    ),
    button(page, 'Length'),
  ];
  for (const control of controls) {
    const { x, y, width, height } = await control.boundingBox();
    assert.ok(x + width <= 360 && y + height <= 400);
  }

  await page.goto('/app/library?sort=newest');
  const versionsShown = async () =>
    (await titlesShown(page)).filter((title) => /Lower Body: Drive/.test(title));
  await eventually(async () =>
    assert.deepEqual(await versionsShown(), ['Dumbbell Lower Body: Drive']),
  );
  await see(button(page, /Dumbbell Lower Body: Drive 35 min · Strength/));
  await search(page, 'lower body drive');
  await eventually(async () => assert.equal((await versionsShown()).length, 3));

  await page.goto('/app/library');
  await button(page, /^After a birth \d+ classes/).click();
  await seeCount(page, classes.filter(({ tags }) => tags.includes('postnatal')).length);
  await button(page, 'Remove After a birth').click();
  await byRole(page, 'checkbox', 'No jumping').click();
  await byRole(page, 'checkbox', 'Standing only').click();
  await seeCount(
    page,
    classes.filter((lesson) => isFreeOf(lesson, 'jumping') && isFreeOf(lesson, 'floor')).length,
  );
});

test('search says when it mends a typo, finds moves, and an empty result names the way out', async () => {
  const page = await app.open({ member, path: '/library' });
  for (const typed of ['squát sch', 'SQAUT  schol']) {
    await search(page, typed);
    await eventually(async () => assert.equal((await titlesShown(page))[0], 'Squat School'));
  }
  await see(page, 'Showing classes for “squat school”');
  await search(page, 'goblit');
  await seeCount(page, classes.filter(({ moveIds }) => moveIds.includes('goblet-squat')).length);
  await search(page, 'killer zumba cardio, no jumping');
  await see(page, 'Showing classes for “cardio no jumping”');
  await search(page, 'zumba');
  await see(page, 'No classes for “zumba”');

  await page.goto('/app/library?categories=pilates&express=1&search=kickboxing+basics');
  await see(page, `Remove “kickboxing basics” to see ${expressPilates.length} classes.`);
  await button(page, `Show ${expressPilates.length} classes`).click();
  await seeCount(page, expressPilates.length);
});

test('Saved, Not done yet, Free and the sorts', async () => {
  await storeRecords(member, 'workoutLog', [logOf()]);
  const page = await app.open({ member, path: '/library?saved=1' });
  await see(page, 'Open a class and tap the bookmark');
  await page.goto('/app/classes/squat-school');
  await see(page, /20 min · Effort 6\/10/);
  await byRole(page, 'checkbox', 'Save class').click();
  await button(page, 'Back').click();
  await byRole(page, 'tab', 'Library').click();
  await byRole(page, 'checkbox', 'Saved classes').click();
  await see(button(page, /^Locked Done Squat School/));
  await seeCount(page, 1);
  await button(page, 'Clear all').click();

  await button(page, 'Filter and sort').click();
  const sheet = page.getByRole('dialog');
  const freeCount = classes.filter(({ premium }) => !premium).length;
  await byRole(sheet, 'checkbox', `Not done yet, ${classes.length - 1} classes`).click();
  await byRole(sheet, 'checkbox', `Free, ${freeCount} classes`).click();
  await byRole(sheet, 'radio', 'Shortest').click();
  await button(sheet, `Show ${freeCount} classes`).click();
  await see(cards(page).first(), /^5 min/);
});

test('a failed load shows a retry row', async () => {
  const page = await app.open();
  await page.route('**/classes', (route) => route.abort());
  await signInAs(page, member);
  await byRole(page, 'tab', 'Library').click();
  // Today has a Retry of its own.
  await see(byRole(page, 'heading', 'Library'));
  await see(button(page, 'Retry'));
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await seeCount(page, classes.length);
});

test('Welcome and the Paywall show a class and the instructor, and Welcome does without the server', async () => {
  const page = await app.open();
  await see(page, 'With Nora Vale');
  await signInAs(page, member);
  await page.goto('/app/plans');
  await see(page, 'With Nora Vale');
  await see(page, new RegExp(`^${classes.length} classes$`));

  const cutOff = await app.open();
  await cutOff.route('**/showcase', (route) => route.abort());
  await cutOff.reload();
  await see(cutOff, 'Legs and glutes');
});
