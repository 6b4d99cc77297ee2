import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, radius, spacing, text } from '../../theme';

/** A word on a dark pill, readable over any picture. */
export function Badge({ label, icon: Icon, color = colors.text }) {
  return (
    <View style={styles.badge}>
      {Icon && <Icon size={12} color={color} />}
      <Text style={[text.tab, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...arrange.row,
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
});
