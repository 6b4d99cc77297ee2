import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useEraseDownloads } from '@/features/downloads/hooks/useDownloadFolder';
import { reportProblem } from '@/services/reportProblem';
import { Button } from '@/shared/components/controls/Button';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { settingsCopy } from '@/shared/copy/settings';
import { useMemberData } from '@/shared/state/useMemberData';
import { useServices } from '@/shared/state/useServices';

function DeleteAccountSheet({ onClose }) {
  const { api, auth } = useServices();
  const { eraseAtSignOut } = useMemberData();
  const eraseDownloads = useEraseDownloads();
  const isUnanswered = useRef(false);

  function clearDevice() {
    eraseAtSignOut();
    eraseDownloads().catch(reportProblem);
  }

  // Her tokens end with the account, so another call can sign her out before the reply comes, if it ever does.
  const onSignOut = useEffectEvent(() => isUnanswered.current && clearDevice());
  useEffect(() => auth.subscribe(() => onSignOut()), [auth]);

  async function deleteAccount() {
    isUnanswered.current = true;
    await api.delete('/account');
    isUnanswered.current = false;
    clearDevice();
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

export function AccountButtons() {
  const { auth } = useServices();
  const [question, setQuestion] = useState(null);
  const close = () => setQuestion(null);
  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="secondary"
        onPress={() => setQuestion('signOut')}
      />
      <Button
        label="Delete account"
        icon={Trash}
        variant="danger"
        onPress={() => setQuestion('delete')}
      />
      {question === 'signOut' && (
        <ConfirmSheet {...settingsCopy.signOut} onConfirm={auth.signOut} onClose={close} />
      )}
      {question === 'delete' && <DeleteAccountSheet onClose={close} />}
    </>
  );
}
