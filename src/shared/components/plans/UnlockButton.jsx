import Lock from '@lucide/icons/icons/lock';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../controls/Button';

/** Takes the place of a main button that needs a plan, and opens the Paywall. */
export function UnlockButton({ label }) {
  const navigation = useNavigation();
  return <Button icon={Lock} label={label} onPress={() => navigation.navigate('Paywall')} />;
}
