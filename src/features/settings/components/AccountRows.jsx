import AtSign from '@lucide/icons/icons/at-sign';
import KeyRound from '@lucide/icons/icons/key-round';
import LogOut from '@lucide/icons/icons/log-out';
import MonitorSmartphone from '@lucide/icons/icons/monitor-smartphone';
import Trash from '@lucide/icons/icons/trash';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { ConfirmSheet } from '@/shared/components/sheets/ConfirmSheet';
import { settingsCopy } from '@/shared/copy/settings';
import { useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';

export function AccountRows() {
  const navigation = useNavigation();
  const { api, auth } = useServices();
  const { emailConfirmed } = useProfile().profile;
  const [question, setQuestion] = useState(null);
  const [areOthersOut, setAreOthersOut] = useState(false);

  const answers = {
    signOut: auth.signOut,
    signOutOthers: () => api.delete('/account/other-sessions').then(() => setAreOthersOut(true)),
  };

  return (
    <>
      <Row
        icon={AtSign}
        title={emailConfirmed ? 'Change email' : 'Confirm your email'}
        onPress={() => navigation.navigate('Email')}
      />
      <Row
        icon={KeyRound}
        title="Change password"
        onPress={() => navigation.navigate('Password')}
      />
      <Row
        icon={MonitorSmartphone}
        title="Sign out other devices"
        detail={areOthersOut && 'Only this device is signed in now.'}
        onPress={() => setQuestion('signOutOthers')}
      />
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
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {question && (
        <ConfirmSheet
          {...settingsCopy[question]}
          onConfirm={answers[question]}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
