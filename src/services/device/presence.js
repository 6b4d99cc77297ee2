import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { reportProblem } from '../reportProblem';

const RECHECK_MS = 5000;

/** Tells react-query, and through it the whole app, when the device is online and the app in front. */
export function watchPresence() {
  let recheckTimer;
  const check = () => getNetworkStateAsync().then(setOnline, reportProblem);

  // Android can tell an app in the background that it is offline, and never take that back.
  function setOnline({ isConnected }) {
    clearTimeout(recheckTimer);
    if (isConnected === false) recheckTimer = setTimeout(check, RECHECK_MS);
    onlineManager.setOnline(isConnected !== false);
  }

  addNetworkStateListener(setOnline);
  check();
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !onlineManager.isOnline()) check();
  });
}
