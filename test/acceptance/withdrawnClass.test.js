import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { localDay } from '@fourte/rules/basics/days';
import { reinstate, withdraw } from '@fourte/server/features/content/withdrawals';
import { startApp } from '../support/app.js';
import { downloadClass } from '../support/downloads.js';
import { button, see, seeNo } from '../support/page.js';
import { enrollmentOf, logOf, storeRecords } from '../support/records.js';
import { playClass } from '../support/training.js';

const TAKEN_DOWN = 'The instructor has taken this class down';

const app = await startApp();
afterEach(app.closePages);
after(app.close);

test('her history keeps a withdrawn class, and her saves and downloads say what happened', async () => {
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'workoutLog', [logOf({ classId: 'desk-break' })]);
  await storeRecords(member, 'savedClass', [{ classId: 'desk-break' }]);
  const page = await app.open({ member });
  await downloadClass(page, 'desk-break');
  await withdraw(app.context, 'classes', 'desk-break', 'plank-primer');

  await page.goto('/app/library?saved=1');
  await see(page, 'The instructor has taken down Desk Break, which you had saved.');
  await button(page, 'Remove from saved').click();
  await seeNo(page, 'which you had saved');
  await page.goto('/app/workouts');
  await see(page, 'Desk Break');

  await page.goto('/app/classes/desk-break/play');
  await see(page, TAKEN_DOWN);
  assert.equal(await page.locator('video:visible').count(), 0);

  await page.goto('/app/downloads');
  await see(page, 'Taken down by the instructor');
  await page.context().setOffline(true);
  await page.getByText('Taken down by the instructor').click();
  await see(page, TAKEN_DOWN);
  await page.context().setOffline(false);
  await button(page, 'Try Plank Primer').click();
  await see(button(page, 'Play'));

  await reinstate(app.context, 'classes', 'desk-break');
  await page.goto('/app/classes/desk-break');
  await see(button(page, 'Remove download'));
  await playClass(page);
});

test('her program says that a class is gone, and then which one replaces it', async () => {
  const days = [{ dayIndex: 1, classIds: ['happy-hips'] }];
  const program = { id: 'hips', title: 'Hips', description: 'One day.', days };
  await app.publish({ programs: [{ ...program, publishedAt: new Date().toISOString() }] });
  const member = await app.signUp({ subscribed: true });
  await storeRecords(member, 'enrollment', [enrollmentOf('hips', localDay(Date.now()))]);
  const page = await app.open({ member });
  async function openDayAfterWithdrawing(replacementId) {
    await withdraw(app.context, 'classes', 'happy-hips', replacementId);
    await page.goto('/app/programs/hips');
    await button(page, /^Day 1, /).click();
  }

  await openDayAfterWithdrawing();
  await see(page, 'The instructor has taken Happy Hips down.');
  await openDayAfterWithdrawing('plank-primer');
  await see(page, 'The instructor has taken Happy Hips down, and chose this class in its place.');
  await see(page, 'Plank Primer');
});
