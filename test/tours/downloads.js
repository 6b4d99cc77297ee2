import { downloadClass, seeProgress, stallVideos, startDownload } from '../support/downloads.js';
import { button, see } from '../support/page.js';

export async function tour(app, visit) {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/downloads' });
  await see(page, 'No downloads yet');
  await visit(page, 'empty');

  const detail = await page.context().newPage();
  for (const classId of ['desk-break', 'three-standing-poses']) {
    await downloadClass(detail, classId);
  }
  const cutLink = await stallVideos(detail);
  await startDownload(detail, 'plank-primer');
  await seeProgress(detail, 40);
  await button(detail, 'Cancel download').scrollIntoViewIfNeeded();
  await visit(detail, 'class');
  await visit(page, 'under-way');

  await page.context().setOffline(true);
  await cutLink();
  await see(page, 'The download stopped.');
  await visit(page, 'failed-offline');

  await app.context.entitlements.revoke(member.id);
  await page.context().setOffline(false);
  await page.reload();
  await see(page, 'Your plan has ended.');
  await visit(page, 'locked');

  await button(page, 'Remove Desk Break').click();
  await see(page, 'Remove this download?');
  await visit(page, 'remove');
  await button(page, 'Cancel').click();
  await button(page, 'Clear all').click();
  await see(page, 'Clear all downloads?');
  await visit(page, 'clear');
}
