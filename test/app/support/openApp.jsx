import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createServices } from '@/shell/createServices';
import { App } from '../../../App';
import { anyPasswordServer } from './anyPasswordServer';
import { nativeFaults } from './nativeFaults';
// Loaded here, so that compiling them doesn't count against a test's wait for its first screen.
import '@/shell/MemberNavigation';
import '@/shell/secondLoad';

const ANYONE = { email: 'ana@fourte.test', password: 'anything' };

const QUIET_CHAT = { status: () => 'online', subscribe: () => () => {}, connect: () => () => {} };

/**
 * Starts the whole app by a link to `path` under /app, signed in as `member` unless that is null.
 * Other options go to `createServices`, whose result it returns.
 */
export async function openApp({ path, member = ANYONE, ...adapters } = {}) {
  const services = createServices({ send: anyPasswordServer(), chat: QUIET_CHAT, ...adapters });
  await services.restoringAuth;
  if (member) await services.auth.signIn(member);
  Linking.getInitialURL.mockResolvedValue(path ? `fourte://app${path}` : null);
  await renderAsync(<App services={services} />);
  return services;
}

/** Waits for the enabled control with this name, taps it, and checks what that draws. */
export async function tap(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
  expect(nativeFaults()).toEqual([]);
}

export async function fill(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), value);
  }
}
