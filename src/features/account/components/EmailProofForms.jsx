import { codeSchema, emailChangeSchema } from '@fourte/rules/schemas/account';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { AccountForm } from './AccountForm';
import { CodeField, EmailField, PasswordField } from './CredentialFields';

/** Asks where to send the code. Other props go to AccountForm. */
export function AddressForm({ email = '', needsPassword, onSubmit, ...page }) {
  const form = useSchemaForm({
    schema: emailChangeSchema,
    defaultValues: { email, ...(needsPassword && { password: '' }) },
    onSubmit,
  });
  return (
    <AccountForm form={form} submitLabel="Email me a code" {...page}>
      <EmailField
        control={form.control}
        label={needsPassword ? 'New email' : 'Email'}
        onSubmitEditing={form.submit}
      />
      {needsPassword && <PasswordField control={form.control} onSubmitEditing={form.submit} />}
    </AccountForm>
  );
}

/** Takes the code that went to `email`. */
export function ProofForm({ email, onSubmit, children, ...page }) {
  const form = useSchemaForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit({ email, code }),
  });
  return (
    <AccountForm
      form={form}
      title="Check your email"
      intro={`Enter the code that we sent to ${email}.`}
      submitLabel="Confirm email"
      {...page}
    >
      {children}
      <CodeField form={form} email={email} />
    </AccountForm>
  );
}
