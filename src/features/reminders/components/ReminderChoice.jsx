import { REMINDER_HOURS } from '@fourte/rules/live/reminders';
import Bell from 'lucide-react-native/icons/bell';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { FieldError } from '@/shared/components/forms/FieldError';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { settingsCopy } from '@/shared/copy/settings';
import { useProfile } from '@/shared/state/useProfile';
import { useReminderChoice } from '../hooks/useReminderChoice';
import { describeReminders, formatHour } from '../utils/describeReminders';

const HOUR_LABELS = Object.fromEntries(REMINDER_HOURS.map((hour) => [hour, formatHour(hour)]));

export function ReminderChoice() {
  const { weekdays } = useProfile().profile;
  const { isOn, hour, isAllowed, change, failure } = useReminderChoice();
  return (
    <>
      <OptionRow
        role="switch"
        icon={Bell}
        title="Remind me to train"
        detail={isOn ? describeReminders(weekdays, hour) : 'On the days in your training profile'}
        selected={isOn}
        onPress={() => change({ isOn: !isOn })}
      />
      <FieldError message={failure} />
      {isOn && isAllowed === false && <PermissionHint message={settingsCopy.alertsOff} />}
      {isOn && (
        <ChipChoice
          label="Time of day"
          options={HOUR_LABELS}
          value={String(hour)}
          onChange={(chosen) => change({ hour: Number(chosen) })}
        />
      )}
    </>
  );
}
