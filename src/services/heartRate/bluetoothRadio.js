import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { ReadableError } from '@/lib/ReadableError';
import { waitUntil } from '@/lib/waitUntil';
import { OUT_OF_REACH } from './heartRateSource';

const DENIED = {
  code: 'denied',
  message: 'Fourte needs your permission to find monitors nearby. You can allow it in Settings.',
};
const TURNED_OFF = { message: 'Bluetooth is off. Turn it on and try again.' };

const STATE_PROBLEMS = {
  [State.Unauthorized]: DENIED,
  [State.PoweredOff]: TURNED_OFF,
  [State.Unsupported]: { message: 'This device can’t connect to Bluetooth monitors.' },
};

const ERROR_PROBLEMS = {
  [BleErrorCode.BluetoothUnauthorized]: DENIED,
  [BleErrorCode.BluetoothPoweredOff]: TURNED_OFF,
  [BleErrorCode.DeviceNotFound]: { message: OUT_OF_REACH, code: 'forgotten' },
  [BleErrorCode.LocationServicesDisabled]: {
    message: 'This phone finds monitors only while Location is on. Turn it on and try again.',
  },
};

const readable = ({ message, code }, cause) => new ReadableError(message, { code, cause });

function androidPermissions() {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const isFromAndroid12 = Platform.Version >= 31;
  return isFromAndroid12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

/** Shows Android's prompt. iOS shows its own when the first BleManager is made. */
export async function askForBluetooth() {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(androidPermissions());
}

function settledState(manager, signal) {
  return waitUntil({
    signal,
    watch(done) {
      const onState = (state) => ![State.Unknown, State.Resetting].includes(state) && done(state);
      return manager.onStateChange(onState, true).remove;
    },
  });
}

/** Runs `work(manager)` once the phone's Bluetooth is on and allowed, and words its failures for her. */
export async function withBluetooth(signal, work) {
  for (const permission of androidPermissions()) {
    if (!(await PermissionsAndroid.check(permission))) throw readable(DENIED);
  }
  // Every call returns the library's one shared manager.
  const manager = new BleManager();
  const state = await settledState(manager, signal);
  if (signal.aborted) return;
  if (state !== State.PoweredOn) throw readable(STATE_PROBLEMS[state]);
  try {
    await work(manager);
  } catch (error) {
    if (!(error instanceof BleError)) throw error;
    throw readable(ERROR_PROBLEMS[error.errorCode] ?? { message: OUT_OF_REACH }, error);
  }
}
