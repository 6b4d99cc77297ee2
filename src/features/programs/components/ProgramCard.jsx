import { countOf } from '@fourte/rules/basics/text';
import { describeLevel } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { Picture } from '@/shared/components/display/Picture';
import { Card } from '@/shared/components/layout/Card';
import { FitNote } from '@/shared/components/training/FitNote';
import { arrange, colors, radius, spacing, text } from '@/shared/theme';
import { dotted } from '@/shared/utils/format';
import { describeStanding, METHOD_NAME, nameOf, workoutsOf } from '../utils/programWords';

/** @param {number} props.place - Its place in the list, which picks its picture, so that neighbors differ. */
export function ProgramCard({ program, fit, enrollment, place }) {
  const navigation = useNavigation();
  const length = program.blockNumber ? nameOf(program) : countOf(program.lengthDays, 'day');
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
    >
      <Picture uri={fit?.lessons[place % fit.lessons.length].thumbUrl} style={styles.picture} />
      <View style={styles.words}>
        {enrollment && <Text style={styles.state}>{describeStanding(enrollment)}</Text>}
        <Text style={text.heading}>{program.blockNumber ? METHOD_NAME : program.title}</Text>
        <Text style={text.secondary}>
          {dotted(
            length,
            countOf(workoutsOf(program.days).length, 'workout'),
            describeLevel(program),
          )}
        </Text>
        {fit && <FitNote brief fit={fit} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.sm },
  picture: { aspectRatio: 16 / 9, borderRadius: radius.md },
  words: { ...arrange.tight, padding: spacing.sm, paddingTop: spacing.md },
  state: { ...text.eyebrow, color: colors.accent },
});
