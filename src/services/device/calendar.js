import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * Opens the phone's own new-event form, filled in and with a link to the app's screen at `path`.
 * Resolves to `saved`, `canceled` or `denied`, or on Android, which doesn't say what she did, to `done`.
 */
export async function addToCalendar({ title, notes, start, end, path }) {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

  const { action } = await createEventInCalendarAsync(
    { title, notes: `${notes}\n\n${createURL(path)}`, startDate: start, endDate: end },
    { startNewActivityTask: false },
  );
  return action;
}
