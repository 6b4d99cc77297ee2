import { changedProfile } from '@fourte/rules/profile/changes';
import { onlineManager } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRejection, PROFILE_OUTBOX, PROFILE_PATH } from '@/sync/profileEdits';
import { useApiQuery } from './useApiQuery';
import { useDeviceValue } from './useDeviceValue';
import { useMemberData } from './useMemberData';

export { PROFILE_PATH };

const withEdit = (profile, { change, at, rejection }) =>
  rejection ? profile : changedProfile(profile, change, at);

/**
 * Her profile, with the changes that haven't reached the server yet. It is always at hand while she
 * is signed in. `changeProfile` takes only what she changed, and works offline.
 */
export function useProfile() {
  const { profileEdits } = useMemberData();
  const { data: stored } = useApiQuery(PROFILE_PATH);
  const [edits] = useDeviceValue(PROFILE_OUTBOX);
  const profile = useMemo(
    () => (stored && edits?.reduce(withEdit, stored)) ?? stored,
    [stored, edits],
  );

  // Other members read her name, so the server may refuse it. Where it can be asked, her form hears why.
  async function rename(displayName) {
    try {
      if (onlineManager.isOnline() && !edits) return await profileEdits.sendNow({ displayName });
    } catch (error) {
      if (isRejection(error)) throw error;
    }
    return profileEdits.save({ displayName });
  }

  async function changeProfile({ displayName, ...change }) {
    if (displayName !== undefined) await rename(displayName);
    if (Object.keys(change).length > 0) await profileEdits.save(change);
  }

  return { profile, changeProfile };
}

/** Her profile changes that the server doesn't have, and `discard(id)` for one that it rejected. */
export function useUnsentProfileEdits() {
  const [changes = []] = useDeviceValue(PROFILE_OUTBOX);
  return { changes, discard: useMemberData().profileEdits.discard };
}
