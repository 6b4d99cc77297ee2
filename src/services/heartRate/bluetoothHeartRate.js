import { decodeHeartRate } from '@fourte/rules/workouts/heartRate';
import { toByteArray } from 'base64-js';
import { BleErrorCode, fullUUID } from 'react-native-ble-plx';
import { waitUntil } from '@/lib/waitUntil';
import { askForBluetooth, withBluetooth } from './bluetoothRadio';

const HEART_RATE_SERVICE = fullUUID('180d');
const MEASUREMENT = fullUUID('2a37');
const SEARCH_MS = 20_000;
const CONNECT_MS = 15_000;
const NOTHING_TO_HANG_UP = [BleErrorCode.DeviceNotConnected, BleErrorCode.OperationCancelled];

async function scan(manager, { signal, onFound }) {
  const report = ({ id, name, localName }) => onFound({ id, name: localName ?? name });
  // A strap that is already connected to the phone, as for another app, no longer advertises.
  (await manager.connectedDevices([HEART_RATE_SERVICE])).forEach(report);
  const failure = await waitUntil({
    signal,
    timeoutMs: SEARCH_MS,
    watch(done) {
      const onScan = (error, device) => (error ? done(error) : report(device));
      manager.startDeviceScan([HEART_RATE_SERVICE], null, onScan).catch(done);
      return () => manager.stopDeviceScan();
    },
  });
  if (failure) throw failure;
}

async function hangUp(manager, id) {
  try {
    await manager.cancelDeviceConnection(id);
  } catch (error) {
    if (!NOTHING_TO_HANG_UP.includes(error.errorCode)) throw error;
  }
}

async function hear(manager, id, { signal, isReturning, onReading }) {
  async function subscribe(onEnd) {
    // With no timeout, the system itself connects when the strap is back in range.
    await manager.connectToDevice(
      id,
      isReturning ? { autoConnect: true } : { timeout: CONNECT_MS },
    );
    // On Android the attempt starts late, so it can outlive the hang-up that was meant for it.
    if (signal.aborted) return hangUp(manager, id);
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    // A dropped or closed connection ends the subscription, with an error.
    manager.monitorCharacteristicForDevice(id, HEART_RATE_SERVICE, MEASUREMENT, (error, sent) => {
      if (error) return onEnd(error);
      const reading = decodeHeartRate(toByteArray(sent.value ?? ''));
      if (reading) onReading(reading);
    });
  }

  const failure = await waitUntil({
    signal,
    watch(done) {
      subscribe(done).catch(done);
      return () => hangUp(manager, id);
    },
  });
  if (failure) throw failure;
}

/** The HeartRateSource for any monitor with the standard Bluetooth service. */
export const bluetoothHeartRate = {
  async search(options) {
    await askForBluetooth();
    await withBluetooth(options.signal, (manager) => scan(manager, options));
  },
  listen: (id, options) => withBluetooth(options.signal, (manager) => hear(manager, id, options)),
};
