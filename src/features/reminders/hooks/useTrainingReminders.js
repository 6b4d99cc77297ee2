import { useEffect } from 'react';
import { clearAlerts, replaceAlerts } from '@/services/device/alerts';
import { reportProblem } from '@/services/reportProblem';
import { useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';
import { useReminderChoice } from './useReminderChoice';

const WORDS = { title: 'It’s a training day', body: 'Your workout is ready when you are.' };

/** Keeps the device's reminders on her training days, and clears every alert when she is signed out. */
export function useTrainingReminders() {
  const { auth } = useServices();
  const { weekdays } = useProfile().profile;
  const { isOn, hour, isAllowed } = useReminderChoice();

  useEffect(() => {
    if (isAllowed === undefined) return;
    const days = isOn && isAllowed ? weekdays : [];
    const alerts = days.map((weekday) => ({ id: weekday, weekday, hour, path: '/', ...WORDS }));
    replaceAlerts('training', alerts).catch(reportProblem);
  }, [isOn, isAllowed, weekdays, hour]);

  // Not on unmounting, which on Android also happens when she merely closes the app.
  useEffect(() => auth.subscribe(() => clearAlerts().catch(reportProblem)), [auth]);
}
