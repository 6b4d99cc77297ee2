import WifiOff from '@lucide/icons/icons/wifi-off';
import { failures } from '../../copy/failures';
import { useServerReach } from '../../hooks/useServerReach';
import { Notice } from './Notice';

/** Shows only while the device is offline, or the server doesn't answer. */
export function OfflineNotice({ message = failures.readOnly }) {
  return useServerReach() ? null : <Notice tone="warning" icon={WifiOff} message={message} />;
}
