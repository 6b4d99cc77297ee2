import { storeHistory } from '../support/history.js';
import { button, fill, see } from '../support/page.js';

export async function tour(app, visit) {
  const member = await app.signUp();
  const page = await app.open({ member, path: '/progress' });
  await see(page, 'No measurements yet');
  await visit(page, 'empty');

  await page.context().setOffline(true);
  await button(page, 'Add measurement').click();
  await fill(page, { 'Weight (kg)': '642', 'Waist (cm)': '7.4.5' });
  await button(page, 'Save measurement').click();
  await see(page, 'Enter just a number');
  await visit(page, 'form-errors');
  await fill(page, { 'Weight (kg)': '64,2', 'Waist (cm)': '' });
  await button(page, 'Save measurement').click();
  await see(page, 'waiting to sync');
  await visit(page, 'one-point-offline');

  await storeHistory(member, { logs: 50, measurements: 999 });
  await page.context().setOffline(false);
  await see(page, '1000 entries');
  await visit(page, 'thousand-points');
  await button(page, /^Show all/).scrollIntoViewIfNeeded();
  await visit(page, 'personal-bests');
  await button(page, /^Measurements/).click();
  await see(button(page, /^Edit/));
  await visit(page, 'measurements');
  await button(page, /^Delete/)
    .first()
    .click();
  await see(page, 'Delete this measurement?');
  await visit(page, 'delete-measurement');
}
