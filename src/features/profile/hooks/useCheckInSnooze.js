import { addDays } from '@fourte/rules/basics/days';
import { useToday } from '@/shared/hooks/useToday';
import { useDeviceValue } from '@/shared/state/useDeviceValue';

const SNOOZE_DAYS = 14;

/** After "Not yet", Today leaves her return after a birth alone for two weeks. */
export function useCheckInSnooze() {
  const today = useToday();
  const [snoozedUntil, setSnoozedUntil] = useDeviceValue('checkInSnoozedUntil');
  return {
    isSnoozed: today < snoozedUntil,
    snooze: () => setSnoozedUntil(addDays(today, SNOOZE_DAYS)),
  };
}
