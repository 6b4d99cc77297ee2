import Bell from '@lucide/icons/icons/bell';
import BellRing from '@lucide/icons/icons/bell-ring';
import { Text, View } from 'react-native';
import {
  alertsMayBeLate,
  askForExactAlerts,
  canAlert,
  canAlertWhenClosed,
} from '@/services/device/alerts';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Notice } from '@/shared/components/status/Notice';
import { PermissionHint } from '@/shared/components/status/PermissionHint';
import { liveCopy } from '@/shared/copy/live';
import { useAction } from '@/shared/hooks/useAction';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { arrange, text } from '@/shared/theme';
import { useLiveAlert } from '../hooks/useLiveAlerts';

const ALERT_SET = canAlertWhenClosed ? liveCopy.alertSet : liveCopy.alertSetInTab;

/** The app can't read her answer, so it asks until she has been to the system's switch once. */
function ExactAlertsOffer() {
  const [hasAsked, setHasAsked] = useDeviceValue('askedForExactAlerts');
  const ask = useAction(() => askForExactAlerts().then(() => setHasAsked(true)));
  if (hasAsked) return null;
  return (
    <Notice
      message={ask.failure ?? liveCopy.alertMayBeLate}
      action={{ label: 'Allow', onPress: ask.run }}
    />
  );
}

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
      {isOn && alertsMayBeLate() && <ExactAlertsOffer />}
      {isDenied && <PermissionHint message={liveCopy.alertsOff} />}
      <FieldError message={change.failure} />
    </>
  );
}
