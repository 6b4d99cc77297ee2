import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { arrange, text } from '@/shared/theme';

/** A chart under its title, its latest `figure` and a short `note`. */
export function ChartCard({ title, figure, unit, note, children }) {
  return (
    <Card style={styles.card}>
      <View style={arrange.tight}>
        <Text role="heading" aria-level={2} style={text.eyebrow}>
          {title}
        </Text>
        <View style={styles.figures}>
          <Text style={text.figure}>
            {figure} <Text style={styles.unit}>{unit}</Text>
          </Text>
          <Text style={styles.note}>{note}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  figures: { ...arrange.spread, alignItems: 'baseline', rowGap: 0 },
  unit: { ...text.secondary, letterSpacing: 0 },
  note: { ...text.caption, ...arrange.shrink },
});
