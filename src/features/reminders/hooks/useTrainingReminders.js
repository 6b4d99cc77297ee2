import { reminderDates } from '@fourte/rules/live/reminders';
import { useEffect } from 'react';
import { clearAlerts, replaceAlerts } from '@/services/device/alerts';
import { reportProblem } from '@/services/reportProblem';
import { useServices } from '@/shared/state/useServices';
import { useReminderChoice } from './useReminderChoice';

const WORDS = { title: 'It’s a training day', body: 'Your workout is ready when you are.' };

/** Keeps the device's reminders on the days that her agenda has her train. */
export function useTrainingReminders({ schedule, extra, profile: { weekdays, breaks, today } }) {
  const { isOn, hour, isAllowed } = useReminderChoice();

  useEffect(() => {
    if (isAllowed === undefined) return;
    const times =
      reminderDates({ schedule, extra }, { weekdays, breaks, today })?.map((date) => ({
        id: date,
        at: new Date(`${date}T12:00`).setHours(hour),
      })) ?? weekdays.map((weekday) => ({ id: weekday, weekday, hour }));
    const alerts = times.map((time) => ({ ...time, path: '/', ...WORDS }));
    replaceAlerts('training', isOn && isAllowed ? alerts : []).catch(reportProblem);
  }, [isOn, isAllowed, schedule, extra, weekdays, breaks, today, hour]);
}

export function useAlertsEndAtSignOut() {
  const { auth } = useServices();
  // Not on unmounting, which on Android also happens when she merely closes the app.
  useEffect(() => auth.subscribe(() => clearAlerts().catch(reportProblem)), [auth]);
}
