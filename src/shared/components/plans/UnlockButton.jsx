import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Button } from '../controls/Button';

/** Takes the place of a main button that needs a plan, and opens the Paywall. */
export function UnlockButton({ label }) {
  const navigation = useNavigation();
  return <Button icon={Lock} label={label} onPress={() => navigation.navigate('Paywall')} />;
}
