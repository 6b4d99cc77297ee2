import { addDays, localDay } from '@fourte/rules/basics/days';
import { button, byRole, see } from '../support/page.js';
import { logOf, storeRecords } from '../support/records.js';
import { chooseWholeClass, playClass, videoPasses, videoTime } from '../support/training.js';
import { draftAfter } from '../support/workouts.js';

export async function tour(app, visit) {
  const member = await app.signUp({ subscribed: true });
  const squats = (kg, daysAgo) =>
    logOf({
      day: addDays(localDay(Date.now()), -daysAgo),
      loads: [{ exercise: 'goblet-squat', kg, reps: 12, targetReps: 12 }],
    });
  await storeRecords(member, 'workoutLog', [squats(6, 9), squats(10, 2)]);
  const page = await app.open({ member, path: '/classes/squat-school' });
  await playClass(page);

  await button(page, 'Move list').click();
  await visit(page, 'moves');
  await button(page, /^Goblet squat/)
    .first()
    .click();
  await videoPasses(page, await videoTime(page));
  await visit(page, 'playing');
  await button(page, 'Pause').click();

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await visit(page, 'turned');
  await page.setViewportSize({ width, height });
  await button(page, 'Full screen').click();
  await visit(page, 'filled');
  await button(page, 'Leave full screen').click();

  for (const [label, state] of [
    ['Change move', 'change'],
    ['How to', 'how-to'],
    ['Edit set', 'set'],
    ['Sound and cues', 'sound'],
  ]) {
    await button(page, label).click();
    await visit(page, state);
    await button(page, 'Close').click();
  }
  await button(page, 'Next move').click();
  await button(page, 'Back 10 seconds').click();
  await byRole(page, 'radio', 'Just right').click();
  await visit(page, 'rest');
  await button(page, 'Leave class').click();
  await visit(page, 'leave');
  await button(page, 'Log it').click();
  await chooseWholeClass(page);
  await byRole(page, 'radio', 'RPE 6').click();
  await visit(page, 'log');
  await button(page, 'Save workout').click();
  await see(page, 'Next time');
  await visit(page, 'recap');

  await page.goto('/app/exercises/goblet-squat');
  await see(page, 'Weight per dumbbell');
  await visit(page, 'exercise');
  await page.goto('/app/workouts');
  await see(page, 'Squat School');
  await visit(page, 'history');
  await button(page, /^Squat School/)
    .last()
    .click();
  await visit(page, 'edit-log');

  const expecting = await app.signUp({ subscribed: true, answers: { goEasyOn: ['pregnancy'] } });
  const yesterday = addDays(localDay(Date.now()), -1);
  await storeRecords(expecting, 'workoutDraft', [
    { ...draftAfter([0, 70]), positionSec: 70, day: yesterday },
  ]);
  const hers = await app.open({ member: expecting, path: '/classes/squat-school' });
  await button(hers, /^\d+ Goblet squat/).click();
  await visit(hers, 'move-sheet');
  await button(hers, 'Close').click();
  await button(hers, /^Resume at/).click();
  await see(button(hers, 'Start over'));
  await visit(hers, 'kept');
  await button(hers, 'Start over').click();
  await button(hers, 'Move list').click();
  await button(hers, /^Standing glute squeeze/)
    .first()
    .click();
  await see(hers, 'Adapted for you');
  await visit(hers, 'swap');
  await button(hers, 'Stop signs').click();
  await visit(hers, 'stop-signs');
  await hers.goto('/app/classes/strong-together-replay');
  await playClass(hers);
  await visit(hers, 'untimed');
  await button(hers, 'Section list').click();
  await visit(hers, 'sections');
  await hers.close();

  const guest = await app.open({ member: await app.signUp(), path: '/classes/squat-school/play' });
  await see(button(guest, 'See plans'));
  await visit(guest, 'locked');
  await guest.goto('/app/workouts');
  await see(guest, 'No workouts yet');
  await visit(guest, 'no-history');
}
