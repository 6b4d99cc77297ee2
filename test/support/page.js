// Screens behind the open one stay in the page, so these find only what is visible.

export const byRole = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const button = (scope, name) => byRole(scope, 'button', name);

export const words = (scope, text) => scope.getByText(text).filter({ visible: true });

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Waits until `text` shows within `scope`, or without `text` until `scope` itself does. */
export const see = (scope, text) => (text ? words(scope, text) : scope).first().waitFor();

export const seeNo = (scope, text) =>
  (text ? words(scope, text) : scope).first().waitFor({ state: 'hidden' });

export async function fill(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await field(scope, label).fill(value);
}

/** Signs in from Welcome and waits for it to give way. */
export async function signInAs(page, { email, password }) {
  await button(page, 'Sign in').click();
  await fill(page, { Email: email, Password: password });
  await button(page, 'Sign in').click();
  await seeNo(field(page, 'Password'));
  await see(page.getByRole('heading', { level: 1 }));
}

/** Confirms her address with the code in the dev server's mailbox. */
export async function confirmEmail(page) {
  await button(page, 'Fill in the code').click();
  await button(page, 'Confirm email').click();
}

/** Signs out from Settings, and waits for Welcome. */
export async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await see(button(page, 'Create account'));
}
