import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_14 = 34;

export const canAlert = true;
export const canAlertWhenClosed = true;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// A change takes several calls to the system, so changes wait their turn.
const inTurn = pLimit(1);

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function triggerOf({ at, weekday, hour }) {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (at) return { type: DATE, date: at };
  // The library counts weekdays from Sunday, and Fourte from Monday.
  return { type: WEEKLY, weekday: (weekday % 7) + 1, hour, minute: 0 };
}

export const areAlertsAllowed = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToAlert() {
  // Android shows no prompt until the app has a channel.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** From Android 14, an app may set exact alarms only once she has allowed it in the system's settings. */
export const alertsMayBeLate = () => Platform.OS === 'android' && Platform.Version >= ANDROID_14;

export const askForExactAlerts = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');

/** Hears the `path` of each alert that she taps, also of one that launched the app. Returns what stops it. */
export function watchAlertTaps(onTap) {
  function answer(response) {
    const path = response?.notification.request.content.data?.path;
    if (!path) return;
    Notifications.clearLastNotificationResponse();
    onTap(path);
  }
  answer(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(answer);
  return () => subscription.remove();
}

/**
 * Makes `alerts` the only ones set in `group`. Each is `{id, title, body, path}`, with either `at`
 * (milliseconds on the device's clock) or a `weekday` and `hour` on which it repeats.
 */
export const replaceAlerts = (group, alerts) =>
  inTurn(async () => {
    const ahead = alerts.filter(({ at = Infinity }) => at > Date.now());
    const wanted = new Map(ahead.map((alert) => [`${group}:${alert.id}`, alert]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${group}:`) && !wanted.has(identifier)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    if (wanted.size > 0) await ensureChannel();
    for (const [identifier, { title, body, path, ...when }] of wanted) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { path } },
        trigger: { ...triggerOf(when), channelId: CHANNEL_ID },
      });
    }
  });

export const clearAlerts = () =>
  inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
