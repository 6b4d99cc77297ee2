import { countOf } from '@fourte/rules/basics/text';
import { judgeProgramFit } from '@fourte/rules/classes/recommend';
import { describeLevel } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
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
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { usePrograms } from '@/shared/state/usePrograms';
import { arrange, colors, radius, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { BlockList } from '../components/BlockList';
import { useAgenda } from '../hooks/useAgenda';
import { describeStanding, METHOD_NAME, nameOf, workoutsOf } from '../utils/programWords';

// What she is already in comes before anything that only suits her.
const STATE_RANKS = { active: -2, paused: -1 };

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
  const { query, programs, blocks, latestBlock } = usePrograms();
  const { classesById } = useClasses();
  const { profile } = useProfile();
  const agenda = useAgenda();

  const herBlock =
    agenda.enrollments.find(({ program, state }) => program.blockNumber && state in STATE_RANKS)
      ?.program ?? latestBlock;
  const otherBlocks = blocks.filter((block) => block !== herBlock).reverse();
  const rankOf = ({ enrollment, fit }) => STATE_RANKS[enrollment?.state] ?? fit?.rank ?? 0;
  const cards = programs
    .filter((program) => !program.blockNumber || program === herBlock)
    .map((program) => ({
      program,
      enrollment: agenda.enrollmentIn(program),
      fit: judgeProgramFit(program, profile, classesById),
    }))
    .reverse()
    .sort((a, b) => rankOf(a) - rankOf(b));

  return (
    <Page back width="page" eyebrow="What suits you first" title="Programs">
      <Loaded query={query}>
        {() =>
          programs.length === 0 && <EmptyCard icon={CalendarDays} {...trainingCopy.noPrograms} />
        }
      </Loaded>
      <Grid desktopColumns={4}>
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
