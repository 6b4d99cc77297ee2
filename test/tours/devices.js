import { addBluetoothStrap } from '../support/bluetoothStrap.js';
import { button, byRole, fill, see } from '../support/page.js';
import { playClass } from '../support/training.js';

export async function tour(app, visit) {
  const page = await app.open({ member: await app.signUp({ subscribed: true }) });
  const strap = await addBluetoothStrap(page);
  await page.goto('/app/settings/monitors');
  await see(page, 'Train by your zones');
  await visit(page, 'no-monitor');

  await button(page, 'Link Bluetooth monitor').click();
  await fill(page, { 'Birth year': '90' });
  await button(page, 'Continue').click();
  await see(page, 'Enter a year from');
  await visit(page, 'birth-year');

  await strap.failChooser('SecurityError');
  await fill(page, { 'Birth year': '1990' });
  await button(page, 'Continue').click();
  await see(page, 'Bluetooth is blocked');
  await visit(page, 'denied');

  await strap.failChooser('NotFoundError');
  await button(page, 'Search again').click();
  await see(page, 'No monitor found');
  await visit(page, 'none-found');

  await strap.failChooser(null);
  await button(page, 'Search again').click();
  await strap.send([0, 138]);
  await see(byRole(page, 'img', /^Heart rate, 138/));
  await visit(page, 'linked');
  await button(page, 'Unlink Bluetooth monitor').click();
  await see(page, 'Your past workouts keep theirs.');
  await visit(page, 'unlink');

  await page.goto('/app/classes/squat-school');
  // The lengths come with the class's moves, and push the button down.
  await see(byRole(page, 'radio', '15 min'));
  await button(page, 'Add to calendar').click();
  await visit(page, 'calendar');
  await button(page, 'Add').click();
  await see(page, 'Open the downloaded file');
  await visit(page, 'calendar-added');

  await button(page, 'Done').click();
  await playClass(page);
  await visit(page, 'player-connect');
  await button(page, 'Connect your heart rate monitor').click();
  await strap.send([0, 138]);
  await see(byRole(page, 'img', /^Heart rate, 138/));
  await visit(page, 'player-rate');
}
