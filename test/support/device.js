import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { importPhoneCode } from './appCode.js';

export const appCode = await importPhoneCode(
  ...['api', 'auth', 'httpClient', 'serverClock'].map((name) => `src/services/server/${name}`),
  'src/lib/ReadableError',
  'src/storage/recordStore',
  'test/support/sqlite',
  ...['keepSyncing', 'openRecords', 'queryCache'].map((name) => `src/sync/${name}`),
);

// What a network does to a call. `carry()` takes it to the server and brings the reply.
export const WORKING = (carry) => carry();
export const OFFLINE = () =>
  Promise.reject(new appCode.ReadableError('No network.', { code: 'unreachable' }));
export const LOSING_REPLIES = (carry) => carry().then(OFFLINE, OFFLINE);

/**
 * A phone without its screens: the app's own sign-in, API client, store and sync engine, calling `url`.
 * It syncs only when told to. A test may set its `network` and `clockErrorMs`.
 */
export async function startDevice(url, { member, now = Date.now } = {}) {
  const serial = randomUUID();
  const overHttp = appCode.createHttpClient(url);

  function send(config) {
    device.calls.push(config.url);
    return device.network(() => overHttp(config), config);
  }

  async function openHerStore() {
    const { memberId } = device.auth.current();
    const clock = appCode.createServerClock(() => now() + device.clockErrorMs);
    const store = await appCode.openRecordStore(device.storeNameOf(memberId));
    Object.assign(
      device,
      await appCode.openRecords(store, { api: device.api.onlyAs(memberId), clock }),
    );
  }

  const device = {
    network: WORKING,
    clockErrorMs: 0,
    calls: [],
    keychain: {},
    storeNameOf: (memberId) => `${serial}-${memberId}`,

    /** Starts the app, which then knows only what it had stored. */
    async launch() {
      device.auth = appCode.createAuth(send, {
        read: async () => device.keychain,
        async write(session) {
          device.keychain = session;
        },
        inTurn: pLimit(1),
        watch() {},
      });
      device.api = appCode.createApi(send, device.auth);
      await device.auth.restore();
      if (device.auth.current()) await openHerStore();
    },

    async signIn({ email, password }) {
      await device.auth.signIn({ email, password });
      await openHerStore();
    },

    /** Holds back the next reply from `path`. Resolves, once the server has sent it, to what lets it through. */
    holdReplyFrom: (path) =>
      new Promise((onHeld) => {
        device.network = async (carry, config) => {
          if (config.url !== path) return carry();
          device.network = WORKING;
          return carry().finally(() => new Promise(onHeld));
        };
      }),
  };

  await device.launch();
  if (member) await device.signIn(member);
  return device;
}
