import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { useProfile } from '@/shared/state/useProfile';
import { DonePage } from '../components/AccountForm';
import { AddressForm, ProofForm } from '../components/EmailProofForms';
import { useEmailProof } from '../hooks/useEmailProof';

/** Confirms the address that she has, or moves her account to another. */
export function EmailScreen({ navigation }) {
  const { email, emailConfirmed } = useProfile().profile;
  const { sentTo, isCodeOpen, requestCode, confirm, forget } = useEmailProof();
  const [isDone, setIsDone] = useState(false);

  if (isDone) {
    return <DonePage title="Email confirmed" message={`You sign in with ${email}.`} />;
  }
  if (isCodeOpen) {
    return (
      <ProofForm
        eyebrow="Settings"
        email={sentTo}
        onSubmit={(proof) => confirm(proof).then(() => setIsDone(true))}
        after={<Button label="I didn’t get a code" variant="quiet" onPress={forget} />}
      />
    );
  }
  if (!emailConfirmed) {
    return (
      <AddressForm
        key="confirm"
        eyebrow="Settings"
        title="Confirm your email"
        intro="Check that it’s right, and correct it if it isn’t. It’s how you get back in if you forget your password."
        email={email}
        onSubmit={requestCode}
      />
    );
  }
  return (
    <AddressForm
      needsPassword
      eyebrow="Settings"
      title="Change your email"
      intro={`You sign in with ${email}. We’ll send a code to the new address.`}
      onSubmit={requestCode}
      after={
        <Button
          label="Forgot your password?"
          variant="quiet"
          onPress={() => navigation.navigate('Password')}
        />
      }
    />
  );
}
