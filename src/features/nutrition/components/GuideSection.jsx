import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Text, View } from 'react-native';
import { Card } from '@/shared/components/layout/Card';
import { arrange, sizes, text } from '@/shared/theme';

export function GuideSection({ section: { heading, body, points }, color }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} style={text.heading}>
        {heading}
      </Text>
      {Boolean(body) && <Text style={text.body}>{body}</Text>}
      {points.map((point, index) => (
        <View key={index} style={styles.point}>
          <Check size={text.body.lineHeight} color={color} />
          <Text style={styles.words}>{point}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: sizes.rowGap },
  words: { ...text.body, ...arrange.fill },
});
