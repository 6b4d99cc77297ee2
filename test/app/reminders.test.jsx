import { addDays, daysBetween, localDay, MINUTE_MS } from '@fourte/rules/basics/days';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { liveSessionOf } from '../support/live';
import { programOf } from '../support/programs';
import { changeOf, enrollmentOf, logOf } from '../support/records';
import { anyPasswordServer } from './support/anyPasswordServer';
import { notificationCenter } from './support/native/notifications';
import { fill, openApp, tap } from './support/openApp';
import { phone } from './support/phone';

const triggers = () => [...notificationCenter.scheduled.values()].map(({ trigger }) => trigger);
const expectTriggers = (expected) => waitFor(() => expect(triggers()).toMatchObject(expected));

// Monday, Tuesday, Thursday and Saturday, as the library counts them.
const HER_DAYS = [2, 3, 5, 7].map((weekday) => ({ type: 'weekly', weekday }));

async function relaunch(options) {
  await screen.unmountAsync();
  return openApp(options);
}

async function turnRemindersOn(send = anyPasswordServer()) {
  await openApp({ path: '/settings', send });
  await tap('Notifications');
  await tap(/Remind me to train/, 'switch');
}

test('permission is asked after her first workout, and the offer is made once', async () => {
  const log = changeOf('workoutLog', logOf());
  const synced = { cursor: '1', changes: [log], rejected: [], serverTime: new Date() };
  const recap = {
    path: `/workouts/${log.id}/recap`,
    send: anyPasswordServer({ replies: { 'POST /sync': synced } }),
  };
  await openApp(recap);
  await screen.findByText('Want a nudge on training days?');
  expect(notificationCenter.status).toBe('undetermined');

  await tap('Remind me');
  await screen.findByText(/See you Monday, Tuesday, Thursday and Saturday at/);
  await expectTriggers(HER_DAYS);
  expect(notificationCenter.channels.has(triggers()[0].channelId)).toBe(Platform.OS === 'android');

  await relaunch(recap);
  await screen.findByRole('button', { name: 'Done' });
  expect(screen.queryByText(/Want a nudge|See you Monday/)).toBeNull();
});

test('reminders outlast the app, and follow her hour and her training days', async () => {
  await turnRemindersOn();
  await tap('7 AM', 'radio');
  await expectTriggers(HER_DAYS.map((day) => ({ ...day, hour: 7, minute: 0 })));
  await screen.unmountAsync();
  expect(triggers()).toHaveLength(4);

  const send = anyPasswordServer({ profile: { daysPerWeek: 2, weekdays: [3, 7] } });
  await openApp({ path: '/settings/notifications', send });
  await expectTriggers([
    { weekday: 4, hour: 7 },
    { weekday: 1, hour: 7 },
  ]);
  await tap(/Remind me to train/, 'switch');
  await expectTriggers([]);
});

test('no reminder comes during a break, and they are already set for after it', async () => {
  const today = localDay(Date.now());
  const ill = changeOf('break', { reason: 'ill', from: today, to: addDays(today, 9) });
  const synced = { cursor: '1', changes: [ill], rejected: [], serverTime: new Date() };
  await turnRemindersOn(anyPasswordServer({ replies: { 'POST /sync': synced } }));
  await expectTriggers(Array(32).fill({ type: 'date' }));
  expect([10, 11]).toContain(daysBetween(today, localDay(triggers()[0].date)));
});

test('a reminder moves with its workout', async () => {
  const today = localDay(Date.now());
  const enrollment = changeOf('enrollment', enrollmentOf('one-day', today));
  const move = { enrollmentId: enrollment.id, dayId: 1, from: today, to: addDays(today, 5) };
  const changes = [enrollment, changeOf('movedWorkout', move)];
  const replies = {
    'GET /programs': [programOf('one-day', ['a'], { title: 'One day' })],
    'POST /sync': { cursor: '2', changes, rejected: [], serverTime: new Date() },
  };
  await turnRemindersOn(anyPasswordServer({ replies }));
  await expectTriggers(Array(32).fill({ type: 'date' }));
  expect(localDay(triggers()[0].date)).toBe(move.to);
});

test('a denial links to the system’s settings, and allowing them there sets the reminders', async () => {
  notificationCenter.willAllow = false;
  Linking.openSettings.mockResolvedValue();
  await turnRemindersOn();
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(triggers()).toEqual([]);

  await phone.setAppState('background');
  notificationCenter.status = 'granted';
  await phone.setAppState('active');
  await expectTriggers(HER_DAYS);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test.each([
  ['Sign out', {}, 'Sign out'],
  ['Delete account', { 'Type DELETE': 'DELETE' }, 'Delete my account'],
])('%s cancels her reminders', async (action, typed, confirmation) => {
  await turnRemindersOn(anyPasswordServer({ replies: { 'DELETE /account': null } }));
  await expectTriggers(HER_DAYS);
  await tap('Back');
  await tap(action);
  await screen.findByText(/^(Sign out\?|Delete your account)$/);
  await fill(typed);
  await fireEventAsync.press(screen.getAllByRole('button', { name: confirmation }).at(-1));
  await screen.findByRole('button', { name: 'Create account' });
  await expectTriggers([]);
});

const withClass = (session) => ({
  path: '/live',
  send: anyPasswordServer({ replies: { 'GET /live': [session] } }),
});

test('a live alert comes 15 minutes early, moves with its class, and can be taken back', async () => {
  const alertFor = ({ startsAt }) => ({
    type: 'date',
    date: expect.closeTo(Date.parse(startsAt) - 15 * MINUTE_MS, -5),
  });
  const [planned, moved] = [60, 180].map((minutes) => liveSessionOf('Barre', minutes));

  await openApp(withClass(planned));
  await tap('Remind me', 'checkbox');
  await expectTriggers([alertFor(planned)]);

  await relaunch(withClass(moved));
  await expectTriggers([alertFor(moved)]);
  await tap('Remind me', 'checkbox');
  await expectTriggers([]);
});

test('a live class that was brought forward and has begun leaves no alert for its old time', async () => {
  await openApp(withClass(liveSessionOf('Barre', 180)));
  await tap('Remind me', 'checkbox');
  await expectTriggers([{ type: 'date' }]);

  await relaunch(withClass(liveSessionOf('Barre', -5)));
  await screen.findByRole('button', { name: 'Join class' });
  await expectTriggers([]);
});

test('a canceled class loses its alert when she next opens the app', async () => {
  const session = liveSessionOf('Barre', 180);
  await openApp(withClass(session));
  await tap('Remind me', 'checkbox');
  await expectTriggers([{ type: 'date' }]);
  await relaunch(withClass({ ...session, isCanceled: true }));
  await screen.findByText(/^Canceled · /);
  await expectTriggers([]);
});

test('a tapped alert opens its class, from a running app or a closed one, and only once', async () => {
  const { send, path } = withClass(liveSessionOf('Barre', 60));
  await openApp({ send, path });
  await tap('Remind me', 'checkbox');
  await expectTriggers([{ type: 'date' }]);
  await notificationCenter.tapFirst();
  await screen.findByText('Stay here, and the class will start by itself.');

  await screen.unmountAsync();
  await notificationCenter.tapFirst();
  await openApp({ send });
  await screen.findByText('Stay here, and the class will start by itself.');
  await relaunch({ send });
  await screen.findByRole('button', { name: /Live: Barre/ });
});

test('a tapped training reminder opens Today', async () => {
  await turnRemindersOn();
  await expectTriggers(HER_DAYS);
  await notificationCenter.tapFirst();
  await screen.findByRole('tab', { name: 'Today', selected: true });
});

if (Platform.OS === 'android') {
  test('Remind me leads to the switch for exact alarms, once', async () => {
    Linking.sendIntent.mockResolvedValue();
    await openApp(withClass(liveSessionOf('Barre', 60)));
    await tap('Remind me', 'checkbox');
    await tap('Allow');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
    await waitFor(() => expect(screen.queryByText(/may deliver it late/)).toBeNull());
  });
}
