import { useProfile } from '@/shared/state/useProfile';

/** A member as a reply gave her, but with her own name and photo as they are now, however old the reply. */
export function useShownMember(member) {
  const { id, displayName, avatarUrl } = useProfile().profile;
  return member?.id === id ? { ...member, displayName, avatarUrl } : member;
}
