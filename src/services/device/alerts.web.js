import { createListeners } from '@/lib/listeners';

const CHECK_EVERY_MS = 10_000;

// A page can't leave an alert with the system, so it must still be running. Mobile browsers suspend it.
export const canAlert = 'Notification' in window && !/Android|Mobile/.test(navigator.userAgent);
export const canAlertWhenClosed = false;

const timers = new Map();
const tapListeners = createListeners();

function show({ id, title, body, path }) {
  // The tag makes one alert of several tabs' copies.
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    tapListeners.notify(path);
  };
}

export const watchAlertTaps = tapListeners.subscribe;

export const alertsMayBeLate = () => false;
export async function askForExactAlerts() {}

export const areAlertsAllowed = async () => canAlert && Notification.permission === 'granted';

export const askToAlert = async () => (await Notification.requestPermission()) === 'granted';

export async function replaceAlerts(group, alerts) {
  clearInterval(timers.get(group));
  const waiting = new Set(alerts.filter(({ at }) => at > Date.now()));
  if (waiting.size === 0) return;
  // One long timeout would stand still while the computer sleeps.
  const timer = setInterval(() => {
    for (const alert of waiting) if (alert.at <= Date.now() && waiting.delete(alert)) show(alert);
  }, CHECK_EVERY_MS);
  timers.set(group, timer);
}

export async function clearAlerts() {
  for (const timer of timers.values()) clearInterval(timer);
}
