import { isLocked } from '@fourte/rules/plans/entitlement';
import { useNavigation } from '@react-navigation/native';
import { useEntitlement } from '../state/useEntitlement';
import { useMemberData } from '../state/useMemberData';
import { keptWorkoutOf } from '../state/useWorkoutDrafts';
import { useOnline } from './useOnline';

/** Returns `play(lesson, programDay?)`, which opens the Player, or the Paywall for a locked class. */
export function usePlayClass() {
  const navigation = useNavigation();
  const online = useOnline();
  const { entitlement, entitled, hasLapsed } = useEntitlement();
  const memberData = useMemberData();
  // A member whose plan only needs checking, or who can't renew it offline, is told so by the Player.
  const mayBuy = !entitlement?.active && (online || !hasLapsed);
  return (lesson, programDay) => {
    if (mayBuy && isLocked(lesson, entitled) && !keptWorkoutOf(memberData, lesson.id)) {
      navigation.navigate('Paywall');
    } else navigation.navigate('Player', { classId: lesson.id, ...programDay });
  };
}
