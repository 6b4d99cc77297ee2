import Lock from '@lucide/icons/icons/lock';
import { useNavigation } from '@react-navigation/native';
import { EmptyCard } from '../status/EmptyCard';

/** Stands where premium content would, and opens the Paywall. */
export function LockedCard({ icon = Lock, title, message }) {
  const navigation = useNavigation();
  return (
    <EmptyCard
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
