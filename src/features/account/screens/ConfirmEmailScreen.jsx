import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { Notice } from '@/shared/components/status/Notice';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';
import { AddressForm, ProofForm } from '../components/EmailProofForms';
import { useEmailProof } from '../hooks/useEmailProof';

const PAGE = { back: false, eyebrow: 'One more step' };

function CodeStep({ email, proof: { isCodeOpen, requestCode, confirm }, onCorrect }) {
  const { auth } = useServices();
  const [hasResent, setHasResent] = useState(false);
  const sending = useAction(async ({ isRepeat }) => {
    setHasResent(false);
    await requestCode({ email });
    setHasResent(isRepeat);
  });

  const sendFirstCode = useEffectEvent(() => {
    if (!isCodeOpen) sending.run({ isRepeat: false });
  });
  useEffect(() => sendFirstCode(), []);

  return (
    <ProofForm
      {...PAGE}
      email={email}
      onSubmit={confirm}
      after={
        <>
          <Button
            label="Send a new code"
            variant="quiet"
            busy={sending.busy}
            onPress={() => sending.run({ isRepeat: true })}
          />
          <Button label="That isn’t my email" variant="quiet" onPress={onCorrect} />
          <Button label="Sign out" variant="quiet" onPress={auth.signOut} />
        </>
      }
    >
      {sending.failure && <Notice tone="error" message={sending.failure} />}
      {hasResent && <Notice tone="success" message="A new code is on its way." />}
    </ProofForm>
  );
}

/** Stands between sign-up and onboarding, so that nothing private is stored under a mistyped address. */
export function ConfirmEmailScreen() {
  const { profile } = useProfile();
  const proof = useEmailProof();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const email = proof.sentTo ?? profile.email;

  async function correct(request) {
    await proof.requestCode(request);
    setIsCorrecting(false);
  }

  if (!isCorrecting) {
    return <CodeStep email={email} proof={proof} onCorrect={() => setIsCorrecting(true)} />;
  }
  return (
    <AddressForm
      {...PAGE}
      title="Correct your email"
      intro="We’ll send a new code to it."
      email={email}
      onSubmit={correct}
      after={<Button label="Cancel" variant="quiet" onPress={() => setIsCorrecting(false)} />}
    />
  );
}
