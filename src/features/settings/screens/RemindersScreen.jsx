import { LIVE_ALERT_LEAD_MIN } from '@fourte/rules/reminders';
import Radio from 'lucide-react-native/icons/radio';
import { canAlert, canAlertWhenClosed } from '@/services/alerts';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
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
