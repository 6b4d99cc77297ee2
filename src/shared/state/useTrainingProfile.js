import { circumstancesOf } from '@fourte/rules/programs/adjustment';
import { useMemo } from 'react';
import { useToday } from '../hooks/useToday';
import { useAdjustment } from './useAdjustment';
import { useMoveChoices } from './useMoveChoices';
import { useProfile } from './useProfile';
import { useRecords } from './useRecords';

/** Her profile as it stands today, which is what the training rules take as `profile`. */
export function useTrainingProfile() {
  const { profile } = useProfile();
  const today = useToday();
  const { moveChoices, movesChosenToday } = useMoveChoices();
  const { adjustment } = useAdjustment();
  const breaks = useRecords('break').items;
  return useMemo(
    () => ({
      ...profile,
      ...circumstancesOf(profile, { adjustment, breaks, today }),
      today,
      moveChoices,
      movesChosenToday,
    }),
    [profile, adjustment, breaks, today, moveChoices, movesChosenToday],
  );
}
