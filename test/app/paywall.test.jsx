import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { ReadableError } from '@/lib/ReadableError';
import { SANDBOX_PRODUCTS } from '../../dev/standIns/sandboxProducts';
import { anyPasswordServer } from './support/anyPasswordServer';
import { openApp, tap } from './support/openApp';

const nextMonth = new Date(Date.now() + 30 * DAY_MS).toISOString();
const NO_PLAN = { active: false, productId: null, expiresAt: null };
const PLAN = {
  active: true,
  productId: 'monthly',
  expiresAt: nextMonth,
  licenseExpiresAt: nextMonth,
};
const PURCHASE = { active: true, productId: 'monthly', expiresAt: nextMonth, receipt: 'r1' };

const storeWith = (methods) => ({
  getProducts: async () => SANDBOX_PRODUCTS,
  purchase: async () => null,
  restore: async () => null,
  getEntitlement: async () => null,
  getUnfinished: async () => [],
  finish: jest.fn(async () => {}),
  subscribe: jest.fn(() => () => {}),
  ...methods,
});

const serverWith = (replies) =>
  anyPasswordServer({ replies: { 'GET /entitlement': NO_PLAN, ...replies } });

const callsTo = (send, wanted) => send.calls.filter(({ route }) => route === wanted);

test('without a store the Paywall says so, and offers nothing to buy', async () => {
  const contact = { supportEmail: 'help@fourte.test', joinUrl: 'https://shop.fourte.test' };
  await openApp({ path: '/plans', send: serverWith({ 'GET /contact': contact }) });
  await screen.findByText('help@fourte.test');
  await screen.findByText('Plans can’t be bought here yet');
  expect(screen.queryByRole('button', { name: /trial|Restore|prices/ })).toBeNull();
});

test('backing out of a purchase is no error, and one approved later arrives by itself', async () => {
  const send = serverWith({ 'POST /purchases': PLAN });
  const billing = storeWith();
  await openApp({ path: '/plans', send, billing });
  await tap('Start free trial');
  await screen.findByRole('button', { name: 'Start free trial', disabled: false });
  expect(screen.queryByText(/didn’t work|charged/)).toBeNull();
  expect(callsTo(send, 'POST /purchases')).toEqual([]);

  billing.getUnfinished = async () => [PURCHASE];
  const [hearOfChange] = billing.subscribe.mock.lastCall;
  await act(hearOfChange);
  await screen.findByText('You’re all set');
  expect(billing.finish).toHaveBeenCalledWith(PURCHASE);
});

test('a purchase names her account, and is finished only once the server has confirmed it', async () => {
  const answer = jest.fn().mockRejectedValue(new ReadableError('No network.'));
  const billing = storeWith({ purchase: jest.fn(async () => PURCHASE) });
  const send = serverWith({ 'POST /purchases': answer });
  const { auth } = await openApp({ path: '/plans', send, billing });
  await tap('Start free trial');
  await screen.findByText(/You won’t be charged again/);
  expect(billing.purchase.mock.lastCall[1].accountId).toBe(auth.current().memberId);
  expect(billing.finish).not.toHaveBeenCalled();

  answer.mockResolvedValue(PLAN);
  await tap('Unlock my plan');
  await waitFor(() => expect(billing.finish).toHaveBeenCalledWith(PURCHASE));
});

test('at launch her own unfinished purchase is sent, and another member’s is left alone', async () => {
  const send = serverWith({ 'POST /purchases': PLAN });
  const anothers = { ...PURCHASE, receipt: 'r2', accountId: 'another member' };
  const billing = storeWith({ getUnfinished: async () => [anothers, PURCHASE] });
  await openApp({ path: '/plans', send, billing });
  await waitFor(() => expect(billing.finish.mock.calls).toEqual([[PURCHASE]]));
  expect(callsTo(send, 'POST /purchases').map(({ data }) => data.receipt)).toEqual(['r1']);
});

test('another subscription replaces the one that she has', async () => {
  const yearly = { ...SANDBOX_PRODUCTS[0], id: 'yearly', price: '$149.00', trialText: null };
  const billing = storeWith({
    getProducts: async () => [...SANDBOX_PRODUCTS, yearly],
    purchase: jest.fn(async () => null),
  });
  const send = serverWith({ 'GET /entitlement': { ...PLAN, renewingProductId: 'monthly' } });
  await openApp({ path: '/settings', send, billing });
  await tap('Change plan');
  await tap('Subscribe for $149.00');
  await waitFor(() =>
    expect(billing.purchase.mock.lastCall).toMatchObject(['yearly', { replaces: 'monthly' }]),
  );
});

test('a receipt that the server refuses unlocks nothing, and she can choose again', async () => {
  const message = 'The store didn’t confirm this purchase.';
  const refusal = new ReadableError(message, { status: 402, code: 'receipt_refused' });
  await openApp({
    path: '/plans',
    send: serverWith({ 'POST /purchases': () => Promise.reject(refusal) }),
    billing: storeWith({ purchase: async () => PURCHASE }),
  });
  await tap('Start free trial');
  await screen.findByText(message);
  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
});

test('a plan that runs out while the app is open is checked, and cached replies are read again', async () => {
  jest.useFakeTimers();
  const expiresAt = new Date(Date.now() + MINUTE_MS);
  const send = serverWith({
    'GET /entitlement': () => ({ ...PLAN, expiresAt, active: Date.now() < expiresAt }),
    'GET /moves': [],
  });
  await openApp({ path: '/settings', send });
  await screen.findByText(/Active through/);
  expect(callsTo(send, 'GET /moves')).toHaveLength(1);

  await act(() => jest.advanceTimersByTimeAsync(3 * MINUTE_MS));
  await screen.findByText(/Your plan ended on/);
  await waitFor(() => expect(callsTo(send, 'GET /moves')).toHaveLength(2));
});

test('Settings links to this phone’s store', async () => {
  await openApp({ path: '/settings' });
  await tap(/Manage on/);
  const host = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));
});
