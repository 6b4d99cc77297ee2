/** The phone's side of expo-notifications: whether she will allow them, and what is scheduled, by id. */
export const notificationCenter = {};

beforeEach(() => {
  Object.assign(notificationCenter, {
    willAllow: true,
    status: 'undetermined',
    scheduled: new Map(),
    channels: new Map(),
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
