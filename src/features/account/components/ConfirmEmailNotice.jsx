import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/shared/components/status/Notice';
import { useProfile } from '@/shared/state/useProfile';

/** Asks a member who joined before addresses were checked. Everything stays open to her meanwhile. */
export function ConfirmEmailNotice() {
  const navigation = useNavigation();
  const { email, emailConfirmed } = useProfile().profile;
  if (emailConfirmed !== false) return null;
  return (
    <Notice
      message={`Is ${email} your email? Confirm it to protect your account.`}
      action={{ label: 'Confirm or correct', onPress: () => navigation.navigate('Email') }}
    />
  );
}
