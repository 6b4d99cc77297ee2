import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { reportProblem } from '../reportProblem';

/** Tells react-query, and through it the whole app, when the device is online and the app in front. */
export function watchPresence() {
  const setOnline = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);
  addNetworkStateListener(setOnline);
  getNetworkStateAsync().then(setOnline, reportProblem);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
