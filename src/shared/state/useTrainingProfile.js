import { useMemo } from 'react';
import { useToday } from '../hooks/useToday';
import { useMoveChoices } from './useMoveChoices';
import { useProfile } from './useProfile';

/** Her profile as it stands today, which is what the training rules take as `profile`. */
export function useTrainingProfile() {
  const { profile } = useProfile();
  const today = useToday();
  const { moveChoices, movesChosenToday } = useMoveChoices();
  return useMemo(
    () => ({ ...profile, today, moveChoices, movesChosenToday }),
    [profile, today, moveChoices, movesChosenToday],
  );
}
