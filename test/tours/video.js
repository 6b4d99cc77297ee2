import { downloadClass } from '../support/downloads.js';
import { button, byRole, see } from '../support/page.js';
import { playClass, videoPasses } from '../support/training.js';

export async function tour(app, visit) {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/classes/squat-school' });
  await playClass(page);
  await videoPasses(page, 2);
  await button(page, 'Pause').click();
  await byRole(page, 'switch', 'Captions').click();
  await see(page.getByTestId('captions'));
  await visit(page, 'captions');

  await downloadClass(page, 'desk-break');
  await page.route('**/media/videos/**', (route) => route.fulfill({ status: 500 }));
  await page.goto('/app/classes/squat-school/play');
  await see(button(page, 'Retry'));
  await visit(page, 'failed');

  await app.context.entitlements.revoke(member.id);
  await page.goto('/app/downloads');
  await button(page, /^Desk Break.*Locked/).click();
  await page.context().setOffline(true);
  await button(page, 'Play').click();
  await see(page, 'unlock when you renew');
  await visit(page, 'locked-download');
}
