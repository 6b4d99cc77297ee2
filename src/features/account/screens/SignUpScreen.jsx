import { signUpSchema } from '@fourte/rules/schemas/account';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { LegalLinks } from '@/shared/components/plans/LegalLinks';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useServices } from '@/shared/state/useServices';
import { text } from '@/shared/theme';
import { AccountForm } from '../components/AccountForm';
import { EmailField, NameField, PasswordField } from '../components/CredentialFields';

export function SignUpScreen({ navigation }) {
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: auth.signUp,
  });
  return (
    <AccountForm
      form={form}
      eyebrow="Welcome to Fourte"
      title="Create your account"
      intro="Other members see only your name and photo."
      submitLabel="Create account"
      after={
        <>
          <Text style={styles.terms}>By creating an account, you agree to the Terms.</Text>
          <LegalLinks />
          <Button
            label="I already have an account"
            variant="quiet"
            onPress={() => navigation.replace('SignIn')}
          />
        </>
      }
    >
      <NameField control={form.control} />
      <EmailField control={form.control} />
      <PasswordField control={form.control} isNew onSubmitEditing={form.submit} />
    </AccountForm>
  );
}

const styles = StyleSheet.create({
  terms: { ...text.caption, textAlign: 'center' },
});
