import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { settingsCopy } from '@/shared/copy/settings';
import { useServices } from '@/shared/state/useServices';
import { DeleteAccountSheet } from './DeleteAccountSheet';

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
