import { passwordChangeSchema, passwordResetSchema } from '@fourte/rules/schemas/account';
import { useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProfile } from '@/shared/state/useProfile';
import { useServices } from '@/shared/state/useServices';
import { AccountForm, DonePage } from '../components/AccountForm';
import { CodeField, PasswordField } from '../components/CredentialFields';

function NewPasswordForm({ form, children, ...page }) {
  return (
    <AccountForm
      form={form}
      eyebrow="Settings"
      title="Change your password"
      submitLabel="Save password"
      {...page}
    >
      {children}
      <PasswordField
        control={form.control}
        isNew
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submit}
      />
    </AccountForm>
  );
}

function ByOldPassword({ email, onCodeSent, onDone }) {
  const { api, auth } = useServices();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: (passwords) => api.put('/account/password', passwords).then(onDone),
  });
  const asking = useAction(() => auth.requestCode({ email }).then(onCodeSent));
  return (
    <NewPasswordForm
      form={form}
      intro="This signs you out on your other devices."
      after={
        <>
          <Button
            label="Don’t know it? Email me a code"
            variant="quiet"
            busy={asking.busy}
            onPress={asking.run}
          />
          <FieldError message={asking.failure} />
        </>
      }
    >
      <PasswordField control={form.control} label="Current password" enterKeyHint="next" />
    </NewPasswordForm>
  );
}

function ByCode({ email, onStartOver, onDone }) {
  const { auth } = useServices();
  const { createdAt } = useProfile().profile;
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: (reset) => auth.signInWithCode({ ...reset, deviceMarks: [createdAt] }).then(onDone),
  });
  return (
    <NewPasswordForm
      form={form}
      intro={`Enter the code that we sent to ${email}.`}
      after={<Button label="I didn’t get a code" variant="quiet" onPress={onStartOver} />}
    >
      <CodeField form={form} email={email} />
    </NewPasswordForm>
  );
}

export function PasswordScreen({ navigation, route }) {
  const { email } = useProfile().profile;
  const [isDone, setIsDone] = useState(false);
  const onDone = () => setIsDone(true);
  // In the address, so that a reload brings her back to the code.
  const proveBy = (by) => () => navigation.setParams({ by });

  if (isDone) {
    return <DonePage title="Password changed" message="Your other devices are signed out." />;
  }
  return route.params?.by === 'code' ? (
    <ByCode email={email} onStartOver={proveBy(undefined)} onDone={onDone} />
  ) : (
    <ByOldPassword email={email} onCodeSent={proveBy('code')} onDone={onDone} />
  );
}
