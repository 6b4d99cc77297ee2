import { describeSuspension, isSuspended } from '@fourte/rules/community/suspension';
import { useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';

/** What to tell her in place of a field to write in, if a moderator has suspended her. */
export function useSuspension() {
  const { profile } = useProfile();
  const now = useServices().clock.now();
  return isSuspended(profile, now) ? describeSuspension(profile, now) : null;
}
