import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline } from '../../hooks/useOnline';
import { Notice } from './Notice';

/** Shows only while the device is offline. */
export function OfflineNotice({ message = 'Offline' }) {
  return useOnline() ? null : <Notice tone="warning" icon={WifiOff} message={message} />;
}
