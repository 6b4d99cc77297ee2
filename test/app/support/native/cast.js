// The native half of react-native-google-cast, as its src/api files call it, with one TV.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const SESSION = { id: 'session-1' };

const emit = (event, body) => act(async () => DeviceEventEmitter.emit(event, body));

/** A Chromecast. `commands` lists what the app has told it, as `[name, argument]`. */
export const tv = {
  appear: () => emit('CAST_STATE_CHANGED', (tv.castState = 'notConnected')),
  async connect() {
    tv.castState = 'connected';
    await emit('SESSION_STARTED', { session: SESSION });
  },
  async disconnect() {
    tv.castState = 'notConnected';
    await emit('SESSION_ENDED', { session: SESSION });
  },
  suspend: () => emit('SESSION_SUSPENDED', { session: SESSION }),
  resume: () => emit('SESSION_RESUMED', { session: SESSION }),
  /** Both systems follow the status of an idle TV with an empty progress. */
  async reportStatus(status) {
    await emit('MEDIA_STATUS_UPDATED', status);
    if (!status || status.playerState === 'idle') await tv.reportProgress(null);
  },
  reportProgress: (seconds) => emit('MEDIA_PROGRESS_UPDATED', [seconds, 1200]),
};

beforeEach(() => {
  Object.assign(tv, { castState: 'noDevicesAvailable', commands: [] });
});

const command = (name) => async (argument) => void tv.commands.push([name, argument]);

const nativeModule = (events, methods) => ({
  addListener() {},
  removeListeners() {},
  ...Object.fromEntries(events.map((event) => [event, event])),
  ...methods,
});

Object.assign(NativeModules, {
  RNGCCastContext: nativeModule(['CAST_STATE_CHANGED'], { getCastState: async () => tv.castState }),
  RNGCCastSession: { getCastDevice: async () => ({ friendlyName: 'Living Room TV' }) },
  RNGCSessionManager: nativeModule(
    ['SESSION_STARTED', 'SESSION_SUSPENDED', 'SESSION_RESUMED', 'SESSION_ENDED'],
    {
      getCurrentCastSession: async () => (tv.castState === 'connected' ? SESSION : null),
      endCurrentSession: command('endCurrentSession'),
    },
  ),
  RNGCRemoteMediaClient: nativeModule(['MEDIA_STATUS_UPDATED', 'MEDIA_PROGRESS_UPDATED'], {
    loadMedia: command('loadMedia'),
    play: command('play'),
    pause: command('pause'),
    seek: command('seek'),
    setActiveTrackIds: command('setActiveTrackIds'),
    setStreamMuted: command('setStreamMuted'),
    async setProgressUpdateInterval() {},
  }),
});
