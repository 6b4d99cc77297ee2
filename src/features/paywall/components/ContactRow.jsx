import Mail from '@lucide/icons/icons/mail';
import { Linking } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { useContact } from '@/shared/state/useContact';

export function ContactRow() {
  const { supportEmail } = useContact();
  const write = useAction(() => Linking.openURL(`mailto:${supportEmail}`));
  if (!supportEmail) return null;
  return (
    <>
      <Row icon={Mail} title="Contact us" detail={supportEmail} onPress={write.run} />
      <FieldError message={write.failure && 'This device has no mail app to open.'} />
    </>
  );
}
