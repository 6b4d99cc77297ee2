import { signInSchema } from '@fourte/rules/schemas/account';
import { Button } from '@/shared/components/controls/Button';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useServices } from '@/shared/state/useServices';
import { signInNote } from '@/storage/signInNote';
import { AccountForm } from '../components/AccountForm';
import { EmailField, PasswordField } from '../components/CredentialFields';

export function SignInScreen({ navigation }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: auth.signIn,
  });

  function askForCode() {
    signInNote.write({ email: form.getValues('email') });
    navigation.navigate('EmailCode');
  }

  return (
    <AccountForm
      form={form}
      eyebrow="Welcome back"
      title="Sign in"
      submitLabel="Sign in"
      after={<Button label="Forgot it? Email me a code" variant="quiet" onPress={askForCode} />}
    >
      <EmailField control={form.control} />
      <PasswordField control={form.control} onSubmitEditing={form.submit} />
    </AccountForm>
  );
}
