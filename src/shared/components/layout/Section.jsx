import { StyleSheet, Text, View } from 'react-native';
import { arrange, spacing, text } from '../../theme';

/** A group under a small capital heading, with an optional `action` beside it. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={arrange.spread}>
        <Text role="heading" aria-level={2} style={text.eyebrow}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...arrange.stack, marginTop: spacing.sm },
});
