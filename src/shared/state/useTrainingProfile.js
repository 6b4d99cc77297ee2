import { useMemo } from 'react';
import { useToday } from '../hooks/useToday';
import { useProfile } from './useProfile';

/** Her profile as it stands today, which is what the training rules take as `profile`. */
export function useTrainingProfile() {
  const { profile } = useProfile();
  const today = useToday();
  return useMemo(() => ({ ...profile, today }), [profile, today]);
}
