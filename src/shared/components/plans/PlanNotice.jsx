import Lock from '@lucide/icons/icons/lock';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../status/Notice';

/** Stands in the place of something that needs a plan. */
export function PlanNotice({ message, tone }) {
  const navigation = useNavigation();
  const action = { label: 'See plans', onPress: () => navigation.navigate('Paywall') };
  return <Notice tone={tone} icon={Lock} message={message} action={action} />;
}
