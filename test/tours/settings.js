import { button, fill, see } from '../support/page.js';

export async function tour(app, visit) {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/settings' });
  await see(page, 'In your free trial');
  await visit(page, 'home');

  await button(page, /Ana/).click();
  await fill(page, { Name: 'Anastasia Featherstonehaugh-Cholmondeley' });
  await button(page, 'Save').click();
  await see(page, 'Saved');
  await visit(page, 'profile');
  await button(page, 'Back').click();
  await visit(page, 'long-name');

  await button(page, 'Notifications').click();
  await see(page, 'Training days');
  await visit(page, 'notifications');
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await see(page, 'We can’t reach Fourte.');
  await visit(page, 'delete-offline');
}
