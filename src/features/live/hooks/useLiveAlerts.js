import { liveAlertTime } from '@fourte/rules/live/reminders';
import { focusManager, useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { replaceAlerts } from '@/services/device/alerts';
import { reportProblem } from '@/services/reportProblem';
import { useAlertPermission } from '@/shared/hooks/useAlertPermission';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { livePath, useLiveSchedule } from '@/shared/state/useLiveSchedule';
import { useServices } from '@/shared/state/useServices';
import { formatTime } from '@/shared/utils/format';

/** When she asked to be reminded, by live class id. */
const useAskedTimes = () => useDeviceValue('liveAlerts');

export function useLiveAlert({ id }) {
  const { api, clock } = useServices();
  const { isAllowed, ask } = useAlertPermission();
  const [askedTimes, setAskedTimes] = useAskedTimes();
  const isWanted = Boolean(askedTimes?.[id]);
  const isOn = isWanted && isAllowed === true;

  // The server mails her if the class changes while the app is closed. Offline, this call waits.
  const path = `${livePath(id)}/reminder`;
  const { mutate: tellServer } = useMutation({
    mutationFn: (wantsOne) =>
      wantsOne ? api.put(path, { timeZone: getCalendars()[0].timeZone }) : api.delete(path),
    scope: { id: path },
    retry: 2,
    onError: reportProblem,
  });

  async function toggle() {
    if (!isAllowed) await ask();
    await setAskedTimes((times) => ({ ...times, [id]: isOn ? undefined : clock.now() }));
    tellServer(!isOn);
  }

  return { isOn, isDenied: isWanted && isAllowed === false, toggle };
}

/** Keeps the device's alerts on the classes that she asked about, also when one is moved or canceled. */
export function useLiveAlertUpkeep() {
  const { clock } = useServices();
  const { isAllowed } = useAlertPermission();
  const [askedTimes] = useAskedTimes();
  const { data: schedule } = useLiveSchedule();

  useEffect(() => {
    if (!schedule || !isAllowed) return undefined;
    const alertFor = (session) => ({
      id: session.id,
      title: `Live: ${session.title}`,
      body: `Starts at ${formatTime(session.startsAt)}. Roll out your mat.`,
      path: livePath(session.id),
      at: liveAlertTime(session, askedTimes[session.id]) + Date.now() - clock.now(),
    });
    const wanted = schedule.filter(({ id, isCanceled }) => askedTimes?.[id] && !isCanceled);
    const setAlerts = () => replaceAlerts('live', wanted.map(alertFor)).catch(reportProblem);
    setAlerts();
    // On Android, an alert that was set before she allowed exact ones stays inexact.
    return focusManager.subscribe((isFocused) => isFocused && setAlerts());
  }, [schedule, askedTimes, isAllowed, clock]);
}
