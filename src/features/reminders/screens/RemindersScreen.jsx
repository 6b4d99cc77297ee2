import { LIVE_ALERT_LEAD_MIN, REMINDER_HOURS } from '@fourte/rules/live/reminders';
import Bell from '@lucide/icons/icons/bell';
import Radio from '@lucide/icons/icons/radio';
import { canAlert, canAlertWhenClosed } from '@/services/device/alerts';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { settingsCopy } from '@/shared/copy/settings';
import { useProfile } from '@/shared/state/useProfile';
import { useReminderChoice } from '../hooks/useReminderChoice';
import { describeReminders, formatHour } from '../utils/describeReminders';

const HOUR_LABELS = Object.fromEntries(REMINDER_HOURS.map((hour) => [hour, formatHour(hour)]));

function ReminderChoice() {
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

export function RemindersScreen({ navigation }) {
  return (
    <Page back width="form" eyebrow="Settings" title="Notifications">
      <Section title="Training days">
        {canAlertWhenClosed ? (
          <ReminderChoice />
        ) : (
          <Notice message={settingsCopy.remindersNeedApp} />
        )}
      </Section>
      {canAlert && (
        <Section title="Live classes">
          <Row
            icon={Radio}
            title="Choose from the schedule"
            detail={`“Remind me” alerts you ${LIVE_ALERT_LEAD_MIN} minutes before a class`}
            onPress={() => navigation.navigate('Live')}
          />
        </Section>
      )}
    </Page>
  );
}
