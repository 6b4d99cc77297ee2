import { clamp } from '@fourte/rules/basics/numbers';
import { REMINDER_HOURS } from '@fourte/rules/live/reminders';
import { useAction } from '@/shared/hooks/useAction';
import { useAlertPermission } from '@/shared/hooks/useAlertPermission';
import { useDeviceValue } from '@/shared/state/useDeviceValue';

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
