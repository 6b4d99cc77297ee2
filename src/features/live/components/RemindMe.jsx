import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Text, View } from 'react-native';
import { canAlert, canAlertWhenClosed } from '@/services/device/alerts';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { liveCopy } from '@/shared/copy/live';
import { useAction } from '@/shared/hooks/useAction';
import { arrange, text } from '@/shared/theme';
import { useLiveAlert } from '../hooks/useLiveAlerts';

const ALERT_SET = canAlertWhenClosed ? liveCopy.alertSet : liveCopy.alertSetInTab;

/** The switch for a class's alert, where the device can give one. `children` stand beside it. */
export function RemindMe({ session, children }) {
  const { isOn, isDenied, toggle } = useLiveAlert(session);
  const change = useAction(toggle);
  return (
    <>
      <View style={arrange.wrap}>
        {canAlert && (
          <Chip
            label="Remind me"
            icon={isOn ? BellRing : Bell}
            selected={isOn}
            onPress={change.run}
          />
        )}
        {children}
      </View>
      {isOn && <Text style={text.caption}>{ALERT_SET}</Text>}
      {isDenied && <PermissionHint message={liveCopy.alertsOff} />}
      <FieldError message={change.failure} />
    </>
  );
}
