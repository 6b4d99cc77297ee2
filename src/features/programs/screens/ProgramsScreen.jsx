import { countOf } from '@fourte/rules/basics/text';
import { programsInOrder } from '@fourte/rules/programs/choose';
import { workoutsOf } from '@fourte/rules/programs/progress';
import { describeLevel } from '@fourte/rules/vocabulary';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Picture } from '@/shared/components/display/Picture';
import { Card } from '@/shared/components/layout/Card';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { FitNote } from '@/shared/components/training/FitNote';
import { trainingCopy } from '@/shared/copy/training';
import { useAgenda } from '@/shared/state/useAgenda';
import { usePrograms } from '@/shared/state/usePrograms';
import { arrange, colors, radius, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { BlockList } from '../components/BlockList';
import { describeStanding, METHOD_NAME, nameOf } from '../utils/programWords';

/** @param {number} props.place - Its place in the list, which picks its picture, so that neighbors differ. */
function ProgramCard({ program, fit, enrollment, place }) {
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
          {joinFacts(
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

export function ProgramsScreen({ navigation }) {
  const { query, programs, blocks } = usePrograms();
  const agenda = useAgenda();
  const cards = programsInOrder(programs, agenda);
  const otherBlocks = blocks.filter((block) => !cards.some(({ program }) => program === block));

  return (
    <Page back="phone" width="page" eyebrow="Know what to do each day" title="Programs">
      <Loaded query={query}>
        {() =>
          programs.length === 0 && <EmptyCard icon={CalendarDays} {...trainingCopy.noPrograms} />
        }
      </Loaded>
      <Grid>
        {cards.map((card, place) => (
          <ProgramCard key={card.program.id} place={place} {...card} />
        ))}
      </Grid>
      {otherBlocks.length > 0 && (
        <Section
          title="More of the method"
          action={<Chip label="How it works" onPress={() => navigation.navigate('Method')} />}
        >
          <BlockList blocks={otherBlocks} agenda={agenda} />
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.sm },
  picture: { aspectRatio: 16 / 9, borderRadius: radius.md },
  words: { ...arrange.tight, padding: spacing.sm, paddingTop: spacing.md },
  state: { ...text.eyebrow, color: colors.accent },
});
