import { act } from '@testing-library/react-native';

const tapListeners = new Set();

/** The phone's side of expo-notifications: whether she will allow them, and what is scheduled, by id. */
export const notificationCenter = {
  /** Taps the first scheduled alert, as if it had come, whether or not the app is running. */
  tapFirst() {
    const [request] = notificationCenter.scheduled.values();
    const response = { notification: { request } };
    notificationCenter.lastResponse = response;
    return act(async () => tapListeners.forEach((hear) => hear(response)));
  },
};

beforeEach(() => {
  Object.assign(notificationCenter, {
    willAllow: true,
    status: 'undetermined',
    scheduled: new Map(),
    channels: new Map(),
    lastResponse: null,
  });
});

async function getPermissionsAsync() {
  const { status } = notificationCenter;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler() {},
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => (notificationCenter.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    notificationCenter.status = notificationCenter.willAllow ? 'granted' : 'denied';
    return getPermissionsAsync();
  },
  setNotificationChannelAsync: async (id, channel) => notificationCenter.channels.set(id, channel),
  async scheduleNotificationAsync(request) {
    notificationCenter.scheduled.set(request.identifier, request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void notificationCenter.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.scheduled.clear(),
  async dismissAllNotificationsAsync() {},
};
