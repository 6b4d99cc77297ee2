import { StyleSheet, Text, View } from 'react-native';
import { arrange, sizes, spacing, surfaces, text } from '../../theme';
import { Chip } from '../controls/Chip';
import { Disc } from '../display/Disc';

/**
 * Says why there is nothing here and what to do next.
 *
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function EmptyCard({ icon, title, message, action, style }) {
  return (
    <View style={[styles.card, style]}>
      {icon && <Disc icon={icon} />}
      <Text style={styles.title}>{title}</Text>
      <Text style={styles.message}>{message}</Text>
      {action && <Chip {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.dashed, ...arrange.center, gap: sizes.rowGap, padding: spacing.lg },
  title: { ...text.subheading, textAlign: 'center' },
  message: { ...text.secondary, maxWidth: 400, textAlign: 'center' },
});
