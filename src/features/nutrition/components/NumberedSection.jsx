import { StyleSheet, Text, View } from 'react-native';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { Section } from '@/shared/components/layout/Section';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';

/** @param {(string | null)[]} [props.notes] - What to say under each line. `children` go above the list. */
export function NumberedSection({ title, lines, notes = [], children }) {
  return (
    <Section title={title}>
      {children}
      <Card role="list" style={styles.card}>
        {lines.map((line, index) => (
          <View key={index} role="listitem" style={styles.line}>
            <Disc number={index + 1} size={spacing.xl} />
            <View style={styles.words}>
              <Text style={text.body}>{line}</Text>
              {notes[index] && <Text style={styles.note}>{notes[index]}</Text>}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: sizes.rowGap },
  words: { ...arrange.fill, gap: spacing.xs, paddingTop: spacing.xs },
  note: { ...text.captionStrong, color: colors.accent },
});
