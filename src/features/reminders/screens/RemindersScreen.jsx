import { LIVE_ALERT_LEAD_MIN } from '@fourte/rules/live/reminders';
import Radio from 'lucide-react-native/icons/radio';
import { canAlert, canAlertWhenClosed } from '@/services/device/alerts';
import { Row } from '@/shared/components/controls/Row';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { Notice } from '@/shared/components/status/Notice';
import { settingsCopy } from '@/shared/copy/settings';
import { ReminderChoice } from '../components/ReminderChoice';

export function RemindersScreen({ navigation }) {
  return (
    <Page back eyebrow="Settings" title="Notifications">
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
