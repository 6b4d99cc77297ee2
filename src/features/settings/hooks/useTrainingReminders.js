import { clamp } from '@fourte/rules/numbers';
import { REMINDER_HOURS } from '@fourte/rules/reminders';
import { useEffect } from 'react';
import { clearAlerts, replaceAlerts } from '@/services/alerts';
import { reportProblem } from '@/services/reportProblem';
import { useAction } from '@/shared/hooks/useAction';
import { useAlertPermission } from '@/shared/hooks/useAlertPermission';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';

const WORDS = { title: 'It’s a training day', body: 'Your workout is ready when you are.' };

// She is first asked just after a workout, so this hour is the best guess at when she trains.
const thisHour = () => clamp(new Date().getHours(), REMINDER_HOURS[0], REMINDER_HOURS.at(-1));

/** Her choice on this device. `change` takes any of `{isOn, hour}`, and asks for permission if it must. */
export function useReminderChoice() {
  const { isAllowed, ask } = useAlertPermission();
  const [stored, store] = useDeviceValue('trainingReminders');
  const choice = stored ?? { isOn: false, hour: thisHour() };
  const { run: change, failure } = useAction(async (changed) => {
    if (changed.isOn && !isAllowed) await ask();
    await store({ ...choice, ...changed });
  });
  return { ...choice, hasChosen: stored !== undefined, isAllowed, change, failure };
}

/** Keeps the device's reminders on her training days, and clears every alert when she is signed out. */
export function useTrainingReminders() {
  const { auth } = useServices();
  const { weekdays } = useProfile().profile;
  const { isOn, hour, isAllowed } = useReminderChoice();

  useEffect(() => {
    if (isAllowed === undefined) return;
    const days = isOn && isAllowed ? weekdays : [];
    const alerts = days.map((weekday) => ({ id: weekday, weekday, hour, ...WORDS }));
    replaceAlerts('training', alerts).catch(reportProblem);
  }, [isOn, isAllowed, weekdays, hour]);

  // Not on unmounting, which on Android also happens when she merely closes the app.
  useEffect(() => auth.subscribe(() => clearAlerts().catch(reportProblem)), [auth]);
}
