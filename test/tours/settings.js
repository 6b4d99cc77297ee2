import { button, fill, see } from '../support/page.js';

export async function tour(app, visit) {
  const member = await app.signUp({ subscribed: true });
  const page = await app.open({ member, path: '/settings' });
  await see(page, 'In your free trial');
  await visit(page, 'home');

  await button(page, /Ana/).click();
  await fill(page, { Name: 'Anastasia Featherstonehaugh-Cholmondeley' });
  await button(page, 'Back').click();
  await see(page, 'Leave without saving?');
  await visit(page, 'unsaved');
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await see(page, 'Saved');
  await visit(page, 'profile');
  await button(page, 'Back').click();
  await visit(page, 'long-name');

  await button(page, 'Notifications').click();
  await see(page, 'Training days');
  await visit(page, 'notifications');
  await button(page, 'Back').click();

  for (const [row, state, title] of [
    ['Download your data', 'data', 'For a spreadsheet'],
    ['Change email', 'email', 'Change your email'],
    ['Change password', 'password', 'Change your password'],
  ]) {
    await button(page, row).click();
    await see(page, title);
    await visit(page, state);
    await button(page, 'Back').click();
  }
  await visit(page, 'account');
  await button(page, 'Sign out').click();
  await visit(page, 'sign-out');
  await button(page, 'Cancel').click();

  await page.context().setOffline(true);
  await button(page, 'Delete account').click();
  await fill(page, { 'Type DELETE': 'DELETE' });
  await button(page, 'Delete my account').click();
  await see(page, 'nothing was deleted');
  await visit(page, 'delete-offline');
}
