import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { serverUrl } from '../server/serverUrl';

/**
 * Opens the phone's own new-event form, filled in and with the web address of `path`, which her laptop can open too.
 * Resolves to `saved`, `canceled` or `denied`, or on Android, which doesn't say what she did, to `done`.
 */
export async function addToCalendar({ title, notes, start, end, path }) {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

  const { action } = await createEventInCalendarAsync(
    { title, notes: `${notes}\n\n${serverUrl}/${path}`, startDate: start, endDate: end },
    { startNewActivityTask: false },
  );
  return action;
}
