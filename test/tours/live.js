import { publishLiveSchedule } from '../../dev/seed/live.js';
import { liveSessionOf } from '../support/live.js';
import { button, byRole, see } from '../support/page.js';
import { videoPasses, videoTime } from '../support/training.js';

export async function tour(app, visit) {
  await publishLiveSchedule(app.context);
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/live', permissions: ['notifications'] });
  await byRole(page, 'checkbox', 'Remind me').first().click();
  await see(page, 'Keep Fourte open');
  await visit(page, 'schedule');

  await page.context().setOffline(true);
  await see(page, 'The schedule may have changed.');
  await visit(page, 'offline');
  await page.context().setOffline(false);

  // The schedule is every member's, so these states are staged in this browser alone.
  async function stage(state, path, reply, words) {
    await page.route(app.url + path, (route) => route.fulfill(reply));
    await page.goto(`/app${path}`);
    await see(page, words);
    await visit(page, state);
  }
  const ended = { ...liveSessionOf('Evening Barre', -90), replayClassId: 'squat-school' };
  await stage('countdown', '/live/soon', { json: liveSessionOf('Evening Barre', 10) }, 'Starts in');
  await stage('waiting', '/live/late', { json: liveSessionOf('Evening Barre', -1) }, 'any moment');
  await stage('ended', '/live/over', { json: ended }, 'Watch the replay');
  const canceled = { ...liveSessionOf('Evening Barre', 60), isCanceled: true };
  await stage('canceled', '/live/off', { json: canceled }, 'This class was canceled');
  await stage('changed', '/live', { json: [canceled, liveSessionOf('Core', 200)] }, /^Canceled/);

  const onAir = (file) => ({
    ...liveSessionOf('Barre', -1),
    streamUrl: `${app.url}/sample-live/${file}`,
  });
  await page.route('**/presence', (route) => route.fulfill({ json: { otherCount: 23 } }));
  await stage('in-class', '/live/on', { json: onAir('stream.m3u8') }, '23 others are training');
  await videoPasses(page, (await videoTime(page)) + 1);
  await button(page, 'Leave class').click();
  await button(page, 'Keep for later').click();
  await see(page, 'Now and next');
  await page.goto('/app/');
  await see(button(page, /^Log Barre/));
  await visit(page, 'kept');
  await button(page, /^Log Barre/).click();
  await see(page, 'haven’t logged it yet');
  await visit(page, 'log');
  await stage('trouble', '/live/down', { json: onAir('gone.m3u8') }, 'lost the instructor’s');
  await stage('empty', '/live', { json: [] }, 'No live classes scheduled');

  await page.goto('/app/live/unknown');
  await see(page, 'We couldn’t find that live class');
  await visit(page, 'error');
  await button(page, 'See the schedule').click();
  await see(page, 'Now and next');
}
