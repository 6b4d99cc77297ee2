import { StyleSheet, Text, View } from 'react-native';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { arrange, sizes, spacing, text } from '@/shared/theme';

export function NumberedSection({ title, lines }) {
  return (
    <Section title={title}>
      <Card role="list" style={styles.card}>
        {lines.map((line, index) => (
          <View key={index} role="listitem" style={styles.line}>
            <Disc number={index + 1} size={spacing.xl} />
            <Text style={styles.words}>{line}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: sizes.rowGap },
  words: { ...text.body, ...arrange.fill, paddingTop: spacing.xs },
});
