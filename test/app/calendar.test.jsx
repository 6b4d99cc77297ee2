import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import { AddToCalendarButton } from '@/features/calendar/components/AddToCalendarButton';
import { classOf } from '../support/content';
import { openApp, tap } from './support/openApp';
import { phone } from './support/phone';
import { pickMoment } from './support/pickMoment';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

jest.mock('@/services/server/serverUrl', () => ({ serverUrl: 'https://fourte.test' }));

async function addClassToCalendar({ action }) {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 20) });
  createEventInCalendarAsync.mockReset().mockResolvedValue({ action, id: null });
  requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
  await renderAsync(<AddToCalendarButton lesson={classOf()} />, { wrapper: NavigationContainer });
  await tap('Add to calendar');
  await pickMoment('Day: Thursday, Jan 7', new Date(2027, 0, 8, 12));
  await pickMoment(/^Time: 10:00\sAM/, new Date(2027, 0, 7, 18, 30));
  await tap('Add');
}

test('opens the phone’s new-event form at her day and time, asking for no permission', async () => {
  await addClassToCalendar({ action: Platform.select({ ios: 'saved', android: 'done' }) });
  await waitFor(() => expect(screen.queryByLabelText(/^Time/)).toBeNull());
  expect(createEventInCalendarAsync.mock.calls[0][0]).toEqual({
    title: 'Fourte: Squat School',
    notes: 'Learn the squat.\n\nhttps://fourte.test/app/classes/squat-school',
    startDate: new Date(2027, 0, 8, 18, 30),
    endDate: new Date(2027, 0, 8, 18, 50),
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('a web address like the event’s opens its screen in the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('https://fourte.test/app/legal/privacy');
  await openApp();
  await screen.findByText('What we keep');
});

if (Platform.OS === 'ios') {
  test('canceling the phone’s form keeps what she chose', async () => {
    await addClassToCalendar({ action: 'canceled' });
    expect(createEventInCalendarAsync).toHaveBeenCalled();
    expect(screen.getByLabelText(/^Time: 6:30\sPM/)).toBeOnTheScreen();
  });

  test('before iOS 17 it asks first, and a refusal shows a hint', async () => {
    phone.setVersion({ ios: '16.4' });
    await addClassToCalendar({ action: 'saved' });
    await screen.findByText('Open Settings');
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
  });
}
