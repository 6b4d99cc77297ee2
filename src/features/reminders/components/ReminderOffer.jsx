import Bell from '@lucide/icons/icons/bell';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { canAlertWhenClosed } from '@/services/device/alerts';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { settingsCopy } from '@/shared/copy/settings';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';
import { useReminderChoice } from '../hooks/useReminderChoice';
import { describeReminders } from '../utils/describeReminders';

/** Offers reminders after a workout, until she has answered once. */
export function ReminderOffer() {
  const { weekdays } = useProfile().profile;
  const { hasChosen, isOn, hour, isAllowed, change, failure } = useReminderChoice();
  const [hadChosen] = useState(hasChosen);
  const times = describeReminders(weekdays, hour);

  if (!canAlertWhenClosed || hadChosen || (hasChosen && !isOn)) return null;
  if (hasChosen && !isAllowed) return <PermissionHint message={settingsCopy.alertsOff} />;
  if (hasChosen) return <Notice tone="success" icon={Bell} message={`See you ${times}.`} />;
  return (
    <Card>
      <View style={arrange.tight}>
        <Text style={text.subheading}>Want a nudge on training days?</Text>
        <Text style={text.secondary}>{times}. You can change it in Settings.</Text>
      </View>
      <View style={arrange.wrap}>
        <Chip label="Remind me" icon={Bell} onPress={() => change({ isOn: true })} />
        <Chip label="No thanks" onPress={() => change({ isOn: false })} />
      </View>
      <FieldError message={failure} />
    </Card>
  );
}
