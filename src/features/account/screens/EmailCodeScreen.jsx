import { codeRequestSchema } from '@fourte/rules/schemas/account';
import { useState } from 'react';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useServices } from '@/shared/state/useServices';
import { AccountForm } from '../components/AccountForm';
import { CodeEntryForm } from '../components/CodeEntryForm';
import { EmailField } from '../components/CredentialFields';

export function EmailCodeScreen() {
  const { auth } = useServices();
  const [sentTo, setSentTo] = useState(null);
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: '' },
    async onSubmit(request) {
      await auth.requestCode(request);
      setSentTo(request.email);
    },
  });

  if (sentTo) return <CodeEntryForm email={sentTo} onStartOver={() => setSentTo(null)} />;
  return (
    <AccountForm
      form={form}
      eyebrow="Sign in"
      title="Get a code"
      intro="We’ll email you a code that signs you in. You can set a new password with it too."
      submitLabel="Email me a code"
    >
      <EmailField control={form.control} onSubmitEditing={form.submit} />
    </AccountForm>
  );
}
