// The native half of react-native-ble-plx, as its src/BleModule.js describes it, with one strap nearby.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';
const DEVICE = { id: 'C4:7C:8D:6A:11:02', name: 'Pulse H10', localName: null };
const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  disconnected: 201,
  notConnected: 205,
  noService: 302,
};

const failure = (name) => new Error(JSON.stringify({ errorCode: ERROR_CODES[name] }));

/** The phone's Bluetooth. `prompts` lists the permissions that she has been asked for. */
export const radio = {};

export const strap = {
  send(bytes) {
    const value = Buffer.from(bytes).toString('base64');
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, strap.listener.transactionId]);
  },
  comeInRange() {
    strap.isInRange = true;
    strap.onInRange?.();
  },
  disconnect() {
    strap.listener?.reject(failure('disconnected'));
    Object.assign(strap, { isConnected: false, isDiscovered: false, listener: null });
  },
};

beforeEach(() => {
  Object.assign(radio, { state: 'PoweredOn', willAllow: true, prompts: [], isScanning: false });
  Object.assign(strap, { isInRange: true, isConnected: false, listener: null });
});

afterEach(async () => {
  if (radio.hasClient) await new (require('react-native-ble-plx').BleManager)().destroy();
});

PermissionsAndroid.requestMultiple = async (permissions) => radio.prompts.push(...permissions);
PermissionsAndroid.check = async (name) => radio.willAllow && radio.prompts.includes(name);

NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener() {},
  removeListeners() {},

  createClient() {
    radio.hasClient = true;
    if (Platform.OS !== 'ios') return;
    // An iPhone's state is unknown until she has answered its prompt.
    const answered = radio.willAllow ? radio.state : 'Unauthorized';
    radio.prompts.push('NSBluetoothAlwaysUsageDescription');
    radio.state = 'Unknown';
    setImmediate(() => DeviceEventEmitter.emit('StateChangeEvent', (radio.state = answered)));
  },
  destroyClient: async () => void (radio.hasClient = false),
  state: async () => radio.state,

  connectedDevices: async () => [],
  async startDeviceScan(services) {
    radio.isScanning = true;
    if (!strap.isInRange || !services.includes(HEART_RATE_SERVICE)) return;
    for (let count = 0; count < 3; count += 1) DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);
  },
  stopDeviceScan: async () => void (radio.isScanning = false),

  isDeviceConnected: async () => strap.isConnected,
  async connectToDevice(id, { autoConnect, timeout }) {
    const isPatient = !timeout && (autoConnect || Platform.OS === 'ios');
    if (!strap.isInRange && isPatient) await new Promise((resolve) => (strap.onInRange = resolve));
    if (!strap.isInRange || id !== DEVICE.id) throw failure('timedOut');
    strap.isConnected = true;
    return DEVICE;
  },
  async cancelDeviceConnection() {
    if (!strap.isConnected) throw failure(Platform.OS === 'ios' ? 'cancelled' : 'notConnected');
    strap.disconnect();
    return DEVICE;
  },

  async discoverAllServicesAndCharacteristicsForDevice() {
    strap.isDiscovered = true;
    return DEVICE;
  },
  servicesForDevice: async () => [{ uuid: HEART_RATE_SERVICE }],
  async monitorCharacteristicForDevice(id, service, characteristic, transactionId) {
    const isKnown = service === HEART_RATE_SERVICE && characteristic === MEASUREMENT;
    if (!strap.isDiscovered || !isKnown) throw failure('noService');
    await new Promise((resolve, reject) => (strap.listener = { transactionId, reject }));
  },
};
