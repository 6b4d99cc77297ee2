import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormFactor } from '../../hooks/useFormFactor';
import { arrange, spacing } from '../../theme';

/** A row that scrolls sideways to a phone's edges, and wraps on wider screens. */
export function Shelf({ children }) {
  if (!useFormFactor().isPhone) return <View style={arrange.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
