import { act } from '@testing-library/react-native';
import { AppState, Dimensions, Platform } from 'react-native';
import { forgetDatabases } from '../../support/sqlite';

const NEWEST_VERSIONS = { ios: '26.0', android: 36 };

const keychain = new Map();
const listeners = { network: new Set(), appState: new Set() };
let isConnected;

function addListener(kind, listener) {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
}

const announce = (kind, news) => act(async () => listeners[kind].forEach((hear) => hear(news)));

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener: (listener) => addListener('network', listener),
};

/** What a test can do to the phone that the app runs on. */
export const phone = {
  keychain,

  setOnline(isOnline) {
    isConnected = isOnline;
    return announce('network', { isConnected });
  },

  /** What Android says of a network that it has left, though another is up. */
  reportStaleLoss: () => announce('network', { isConnected: false }),

  /** @param {'active'|'background'} state - An iPhone is 'inactive' on its way to the background. */
  async setAppState(state) {
    const isLeavingIphone = Platform.OS === 'ios' && state === 'background';
    for (const step of isLeavingIphone ? ['inactive', state] : [state]) {
      AppState.currentState = step;
      await announce('appState', step);
    }
  },

  /** Takes a version for each system, as in `{ios: '16.4', android: 30}`. */
  setVersion(versions) {
    Object.defineProperty(Platform, 'Version', { value: versions[Platform.OS] });
  },

  setSize(width, height) {
    const size = { width, height, scale: 3, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
  },
};

export function resetPhone() {
  forgetDatabases();
  keychain.clear();
  Object.values(listeners).forEach((set) => set.clear());
  isConnected = true;
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => addListener('appState', listener);
  phone.setVersion(NEWEST_VERSIONS);
  phone.setSize(390, 844);
}
