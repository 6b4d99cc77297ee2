import { addDays } from '@fourte/rules/basics/days';
import { isLocked } from '@fourte/rules/plans/entitlement';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useEntitlement } from '../state/useEntitlement';
import { useTrainingProfile } from '../state/useTrainingProfile';
import { useDoneClassIds } from '../state/useWorkoutLogs';

const NEW_FOR_DAYS = 14;

/** What a ClassCard needs to know about her. */
export function useClassViewer() {
  const navigation = useNavigation();
  const profile = useTrainingProfile();
  const { entitled } = useEntitlement();
  const doneIds = useDoneClassIds();
  const newSince = addDays(profile.today, 1 - NEW_FOR_DAYS);
  return useMemo(
    () => ({
      profile,
      isLocked: (lesson) => isLocked(lesson, entitled),
      isDone: ({ id }) => doneIds.has(id),
      isNew: ({ publishedAt }) => publishedAt >= newSince,
      open: ({ id }) => navigation.navigate('ClassDetail', { classId: id }),
    }),
    [profile, entitled, doneIds, newSince, navigation],
  );
}
