import { reminderDates } from '@fourte/rules/programs/breaks';
import { useEffect } from 'react';
import { clearAlerts, replaceAlerts } from '@/services/device/alerts';
import { reportProblem } from '@/services/reportProblem';
import { useServices } from '@/shared/state/useServices';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useReminderChoice } from './useReminderChoice';

const WORDS = { title: 'It’s a training day', body: 'Your workout is ready when you are.' };

/** Keeps the device's reminders on her training days outside breaks, and clears every alert when she is signed out. */
export function useTrainingReminders() {
  const { auth } = useServices();
  const { weekdays, breaks, today } = useTrainingProfile();
  const { isOn, hour, isAllowed } = useReminderChoice();

  useEffect(() => {
    if (isAllowed === undefined) return;
    const days = isOn && isAllowed ? weekdays : [];
    const times =
      reminderDates({ weekdays: days, breaks, today })?.map((date) => ({
        id: date,
        at: new Date(`${date}T12:00`).setHours(hour),
      })) ?? days.map((weekday) => ({ id: weekday, weekday, hour }));
    const alerts = times.map((time) => ({ ...time, path: '/', ...WORDS }));
    replaceAlerts('training', alerts).catch(reportProblem);
  }, [isOn, isAllowed, weekdays, breaks, today, hour]);

  // Not on unmounting, which on Android also happens when she merely closes the app.
  useEffect(() => auth.subscribe(() => clearAlerts().catch(reportProblem)), [auth]);
}
