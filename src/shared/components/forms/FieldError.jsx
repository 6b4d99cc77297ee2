import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, text } from '../../theme';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { ...text.secondary, color: colors.danger },
});
