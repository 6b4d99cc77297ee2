import { codeSignInSchema } from '@fourte/rules/schemas/account';
import { Button } from '@/shared/components/controls/Button';
import { FormField } from '@/shared/components/forms/FormField';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useServices } from '@/shared/state/useServices';
import { AccountForm } from './AccountForm';
import { PasswordField } from './CredentialFields';

export function CodeEntryForm({ email, onStartOver }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: codeSignInSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: auth.signInWithCode,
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
      <FormField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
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
