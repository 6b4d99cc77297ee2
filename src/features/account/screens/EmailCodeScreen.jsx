import { codeRequestSchema, codeSignInSchema } from '@fourte/rules/schemas/account';
import { useEffect, useState } from 'react';
import { Button } from '@/shared/components/controls/Button';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useServices } from '@/shared/state/useServices';
import { signInNote } from '@/storage/signInNote';
import { readDeviceMarks } from '@/sync/leftovers';
import { AccountForm } from '../components/AccountForm';
import { CodeField, EmailField, PasswordField } from '../components/CredentialFields';

function CodeRequestForm({ email = '', onHasCode }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email },
    async onSubmit(request) {
      await auth.requestCode(request);
      onHasCode(request);
    },
  });
  return (
    <AccountForm
      form={form}
      eyebrow="Sign in"
      title="Get a code"
      intro="We’ll email you a code that signs you in. You can set a new password with it too."
      submitLabel="Email me a code"
      after={
        <Button
          label="I already have a code"
          variant="quiet"
          onPress={() => form.handleSubmit(onHasCode)()}
        />
      }
    >
      <EmailField control={form.control} onSubmitEditing={form.submit} />
    </AccountForm>
  );
}

function CodeEntryForm({ email, onStartOver }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: codeSignInSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: async (attempt) =>
      auth.signInWithCode({ ...attempt, deviceMarks: await readDeviceMarks() }),
  });
  return (
    <AccountForm
      form={form}
      eyebrow="Sign in"
      title="Check your email"
      intro={`If ${email} has an account, a code is on its way.`}
      submitLabel="Sign in"
      after={<Button label="I didn’t get a code" variant="quiet" onPress={onStartOver} />}
    >
      <CodeField form={form} email={email} />
      <PasswordField
        control={form.control}
        isNew
        name="newPassword"
        label="New password (optional)"
        onSubmitEditing={form.submit}
      />
    </AccountForm>
  );
}

export function EmailCodeScreen() {
  const [note, setNote] = useState(signInNote.read);
  useEffect(() => {
    signInNote.write(note);
    return signInNote.clear;
  }, [note]);

  return note.hasCode ? (
    <CodeEntryForm email={note.email} onStartOver={() => setNote({ email: note.email })} />
  ) : (
    <CodeRequestForm
      email={note.email}
      onHasCode={({ email }) => setNote({ email, hasCode: true })}
    />
  );
}
