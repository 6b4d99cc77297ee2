import { StyleSheet, Text, View } from 'react-native';
import { sizes, spacing, surfaces, text } from '../../theme';
import { Chip } from '../controls/Chip';
import { Disc } from '../display/Disc';

/**
 * Says why there is nothing here and what to do next.
 *
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function EmptyCard({ icon, title, message, action }) {
  return (
    <View style={styles.card}>
      {icon && <Disc icon={icon} />}
      <Text style={styles.title}>{title}</Text>
      <Text style={styles.message}>{message}</Text>
      {action && <Chip {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.dashed, alignItems: 'center', gap: sizes.rowGap, padding: spacing.lg },
  title: { ...text.subheading, textAlign: 'center' },
  message: { ...text.secondary, textAlign: 'center' },
});
