import { liveAlertTime } from '@fourte/rules/live/reminders';
import { useEffect } from 'react';
import { replaceAlerts } from '@/services/device/alerts';
import { reportProblem } from '@/services/reportProblem';
import { useAlertPermission } from '@/shared/hooks/useAlertPermission';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useLiveSchedule } from '@/shared/state/useLiveSchedule';
import { useServices } from '@/shared/state/useServices';
import { formatTime } from '@/shared/utils/format';

/** When she asked to be reminded, by live class id. */
const useAskedTimes = () => useDeviceValue('liveAlerts');

export function useLiveAlert({ id }) {
  const { clock } = useServices();
  const { isAllowed, ask } = useAlertPermission();
  const [askedTimes, setAskedTimes] = useAskedTimes();
  const isWanted = Boolean(askedTimes?.[id]);
  const isOn = isWanted && isAllowed === true;

  async function toggle() {
    if (!isAllowed) await ask();
    await setAskedTimes((times) => ({ ...times, [id]: isOn ? undefined : clock.now() }));
  }

  return { isOn, isDenied: isWanted && isAllowed === false, toggle };
}

/** Keeps the device's alerts on the classes that she asked about, also when one is moved. */
export function useLiveAlertUpkeep() {
  const { clock } = useServices();
  const { isAllowed } = useAlertPermission();
  const [askedTimes] = useAskedTimes();
  const { data: schedule } = useLiveSchedule();

  useEffect(() => {
    if (!schedule || !isAllowed) return;
    const deviceLead = Date.now() - clock.now();
    const alerts = schedule
      .filter(({ id }) => askedTimes?.[id])
      .map((session) => ({
        id: session.id,
        title: `Live: ${session.title}`,
        body: `Starts at ${formatTime(session.startsAt)}. Roll out your mat.`,
        at: liveAlertTime(session, askedTimes[session.id]) + deviceLead,
      }));
    replaceAlerts('live', alerts).catch(reportProblem);
  }, [schedule, askedTimes, isAllowed, clock]);
}
