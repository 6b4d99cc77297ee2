import { Linking, Platform } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { Notice } from './Notice';

const OPEN_SETTINGS = {
  label: 'Open Settings',
  onPress: () => Linking.openSettings().catch(reportProblem),
};

/** Says that a permission was denied. A page can't open a browser's settings, so only phones get the link. */
export function PermissionHint({ message }) {
  const action = Platform.OS === 'web' ? undefined : OPEN_SETTINGS;
  return <Notice tone="warning" message={message} action={action} />;
}
