import { isLocked } from '@fourte/rules/plans/entitlement';
import { useNavigation } from '@react-navigation/native';
import { useEntitlement } from '../state/useEntitlement';
import { useMemberData } from '../state/useMemberData';
import { isUnderWay } from '../state/useWorkoutDrafts';

/** Returns `play(lesson, programDay?)`, which opens the Player, or the Paywall for a locked class. */
export function usePlayClass() {
  const navigation = useNavigation();
  const { entitled } = useEntitlement();
  const { values } = useMemberData();
  return (lesson, programDay) => {
    if (isLocked(lesson, entitled) && !isUnderWay(values, lesson.id)) {
      navigation.navigate('Paywall');
    } else navigation.navigate('Player', { classId: lesson.id, ...programDay });
  };
}
