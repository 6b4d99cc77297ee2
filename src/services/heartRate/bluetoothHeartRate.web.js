import { decodeHeartRate } from '@fourte/rules/workouts/heartRate';
import { ReadableError } from '@/lib/ReadableError';
import { waitUntil } from '@/lib/waitUntil';
import { OUT_OF_REACH } from './heartRateSource';

const BLOCKED =
  'Bluetooth is blocked for Fourte. You can allow it in your browser’s site settings.';

// A browser grants a monitor only until the page closes.
const granted = new Map();

async function search() {
  try {
    const device = await navigator.bluetooth.requestDevice({
      filters: [{ services: ['heart_rate'] }],
    });
    granted.set(device.id, device);
    return { id: device.id, name: device.name ?? null };
  } catch (cause) {
    // She closed the chooser, or the computer has no Bluetooth.
    if (cause.name === 'NotFoundError') return undefined;
    if (!['SecurityError', 'NotAllowedError'].includes(cause.name)) throw cause;
    throw new ReadableError(BLOCKED, { code: 'denied', cause });
  }
}

async function subscribe(device, { signal, onReading }) {
  function onPacket({ target: { value } }) {
    const bytes = new Uint8Array(value.buffer, value.byteOffset, value.byteLength);
    const reading = decodeHeartRate(bytes);
    if (reading) onReading(reading);
  }

  const server = await device.gatt.connect();
  const service = await server.getPrimaryService('heart_rate');
  const measurement = await service.getCharacteristic('heart_rate_measurement');
  measurement.addEventListener('characteristicvaluechanged', onPacket, { signal });
  await measurement.startNotifications();
}

async function listen(id, { signal, onReading }) {
  const device = granted.get(id);
  if (!device) throw new ReadableError(OUT_OF_REACH, { code: 'forgotten' });
  const cause = await waitUntil({
    signal,
    watch(done) {
      const listeners = new AbortController();
      device.addEventListener('gattserverdisconnected', () => done(), { signal: listeners.signal });
      subscribe(device, { signal: listeners.signal, onReading }).catch(done);
      return () => {
        listeners.abort();
        device.gatt.disconnect();
      };
    },
  });
  if (cause) throw new ReadableError(OUT_OF_REACH, { cause });
}

/** The HeartRateSource over Web Bluetooth, or undefined in a browser that has none. */
export const bluetoothHeartRate = navigator.bluetooth && { search, listen };
