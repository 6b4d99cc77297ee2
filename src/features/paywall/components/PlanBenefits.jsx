import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Radio from 'lucide-react-native/icons/radio';
import Salad from 'lucide-react-native/icons/salad';
import { StyleSheet, Text, View } from 'react-native';
import { Disc } from '@/shared/components/display/Disc';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, sizes, spacing, text, trainingColors } from '@/shared/theme';

const BENEFITS = [
  { icon: Dumbbell, title: 'The four-day method', detail: 'New workouts every two weeks' },
  {
    icon: Radio,
    title: 'Every class, live or on demand',
    detail: 'And the 21-day glute challenge',
  },
  { icon: Salad, title: 'Recipes and meal plans', detail: 'With guides and templates' },
  { icon: Download, title: 'Downloads and community', detail: 'Train offline, post and message' },
];

export function PlanBenefits() {
  const { isPhone } = useFormFactor();
  return (
    <View role="list" style={isPhone ? styles.close : styles.roomy}>
      {BENEFITS.map(({ icon, title, detail }, index) => (
        <View key={title} role="listitem" style={styles.benefit}>
          <Disc icon={icon} color={trainingColors[index]} size={isPhone ? spacing.xl : undefined} />
          <View style={arrange.fill}>
            <Text style={isPhone ? text.label : text.subheading}>{title}</Text>
            <Text style={isPhone ? text.caption : text.secondary}>{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  close: { gap: spacing.sm, marginBottom: spacing.xs },
  roomy: { gap: spacing.md, marginTop: spacing.sm },
  benefit: { ...arrange.row, gap: sizes.rowGap },
});
