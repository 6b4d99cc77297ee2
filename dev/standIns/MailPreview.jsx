import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { serverUrl } from '@/services/server/serverUrl';
import { Chip } from '@/shared/components/controls/Chip';
import { arrange, spacing, surfaces, text } from '@/shared/theme';

const POLL_MS = 1000;

function useLatestMail(email) {
  const [mail, setMail] = useState(null);
  useEffect(() => {
    const look = () =>
      fetch(`${serverUrl}/dev/mail?to=${encodeURIComponent(email)}`)
        .then((reply) => reply.json())
        .then(setMail, () => setMail(null));
    look();
    const timer = setInterval(look, POLL_MS);
    return () => clearInterval(timer);
  }, [email]);
  return mail;
}

/** Stands in for her mail app: shows what the dev server's mailbox last got for `email`. */
export function MailPreview({ email, onCode }) {
  const mail = useLatestMail(email);
  const [code] = mail?.text.match(/\b\d{6}\b/) ?? [];
  if (!code) return null;
  return (
    <View style={styles.card}>
      <Text style={text.eyebrow}>Test inbox</Text>
      <Text style={text.label}>{mail.subject}</Text>
      <Text style={text.secondary}>{mail.text.split('\n')[0]}</Text>
      <Chip label="Fill in the code" onPress={() => onCode(code)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.dashed, ...arrange.tight, alignItems: 'flex-start', padding: spacing.md },
});
