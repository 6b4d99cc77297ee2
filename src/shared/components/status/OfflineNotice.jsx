import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useServerReach } from '../../hooks/useServerReach';
import { Notice } from './Notice';

/** Shows only while the device is offline, or the server doesn't answer. */
export function OfflineNotice({ message = 'Offline' }) {
  return useServerReach() ? null : <Notice tone="warning" icon={WifiOff} message={message} />;
}
