import { useEffect, useRef } from 'react';
import { useEraseDownloads } from '@/features/downloads';
import { reportProblem } from '@/services/reportProblem';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { settingsCopy } from '@/shared/copy/settings';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';

export function DeleteAccountSheet({ onClose }) {
  const { api, auth } = useServices();
  const { eraseAtSignOut } = useMemberData();
  const eraseDownloads = useEraseDownloads();
  const hasConfirmed = useRef(false);

  // Her tokens end with the account, so any other call can sign her out before the reply comes,
  // if it comes at all. Clearing the device therefore follows the sign-out, not the reply.
  useEffect(
    () =>
      auth.subscribe(() => {
        if (!hasConfirmed.current) return;
        eraseAtSignOut();
        eraseDownloads().catch(reportProblem);
      }),
    [auth, eraseAtSignOut, eraseDownloads],
  );

  async function deleteAccount() {
    hasConfirmed.current = true;
    await api.delete('/account');
    await auth.signOut();
  }

  return (
    <ConfirmSheet
      destructive
      {...settingsCopy.deleteAccount}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
