import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { changeOf } from '../support/records';
import { anyPasswordServer } from './support/anyPasswordServer';
import { radio, strap } from './support/native/bluetooth';
import { fill, openApp, tap } from './support/openApp';
import { phone } from './support/phone';

function openMonitors({ birthYear = 1990, replies } = {}) {
  const send = anyPasswordServer({ profile: { birthYear }, replies });
  return openApp({ path: '/settings/monitors', send });
}

async function linkStrap() {
  await tap('Link Bluetooth monitor');
  await tap('Pulse H10');
  await waitFor(() => expect(strap.listener).toBeTruthy());
}

const send = (bytes) => act(async () => strap.send(bytes));
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('asks for her birth year and for Bluetooth only when she links a monitor', async () => {
  await openMonitors({ birthYear: null });
  await tap('Link Bluetooth monitor');
  await fill({ 'Birth year': ' 1990 ' });
  expect(radio.prompts).toEqual([]);

  await tap('Continue');
  await tap('Pulse H10');
  await screen.findByText('Peak');
  expect(radio.isScanning).toBe(false);
  expect(radio.prompts).toEqual(
    Platform.select({
      ios: ['NSBluetoothAlwaysUsageDescription'],
      android: ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'],
    }),
  );
});

test('shows the strap’s rate, a dash after ten silent seconds, and reconnects by itself', async () => {
  jest.useFakeTimers();
  await openMonitors();
  await linkStrap();
  await send([0x07, 100, 0]);
  await send([0x04, 255]);
  strap.isInRange = false;
  strap.disconnect();
  await pass(9_900);
  expect(screen.getByText('100')).toBeOnTheScreen();
  await pass(200);
  expect(screen.getByText('—')).toBeOnTheScreen();

  // No time passes here, as none does for a locked Android phone's timers.
  strap.comeInRange();
  await pass(0);
  await send([0, 141]);
  expect(screen.getByText('141')).toBeOnTheScreen();
});

test('unlinking lets go of the strap', async () => {
  await openMonitors();
  await linkStrap();
  await tap('Unlink Bluetooth monitor');
  await tap('Unlink');
  await screen.findByText('Link Bluetooth monitor');
  expect(strap.isConnected).toBe(false);
});

test('a denied permission shows a hint that opens Settings', async () => {
  radio.willAllow = false;
  Linking.openSettings.mockResolvedValue();
  await openMonitors();
  await tap('Link Bluetooth monitor');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(radio.isScanning).toBe(false);
});

test('says that Bluetooth is off, and finds the strap once it is on', async () => {
  radio.state = 'PoweredOff';
  await openMonitors();
  await tap('Link Bluetooth monitor');
  await screen.findByText(/Bluetooth is off/);
  radio.state = 'PoweredOn';
  await tap('Search again');
  expect(await screen.findByText('Pulse H10')).toBeOnTheScreen();
});

test('a strap that she linked on another device brings no prompt until she connects it here', async () => {
  const linkedAt = '2027-01-04T09:00:00.000Z';
  const changes = [changeOf('device', { kind: 'ble_hr', externalId: 'from-a-browser', linkedAt })];
  await openMonitors({
    replies: { 'POST /sync': { cursor: '1', changes, rejected: [], serverTime: new Date() } },
  });
  await screen.findByText('Linked on another device');
  expect(radio.prompts).toEqual([]);

  await tap('Connect your heart rate monitor');
  await tap('Pulse H10');
  await waitFor(() => expect(strap.isConnected).toBe(true));
});

test('without a Myzone source, the screen says so and offers no link', async () => {
  await openMonitors();
  await screen.findByText(/Myzone isn’t available yet/);
  expect(screen.queryByText('Link Myzone belt')).toBeNull();
});

if (Platform.OS === 'android') {
  test('before Android 12, finding a strap takes the location permission', async () => {
    phone.setVersion({ android: 30 });
    await openMonitors();
    await linkStrap();
    expect(radio.prompts).toEqual(['android.permission.ACCESS_FINE_LOCATION']);
  });
}
