import { judgeProgramFit } from '@fourte/rules/classes/recommend';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Chip } from '@/shared/components/controls/Chip';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { trainingCopy } from '@/shared/copy/training';
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { usePrograms } from '@/shared/state/usePrograms';
import { BlockList } from '../components/BlockList';
import { ProgramCard } from '../components/ProgramCard';
import { usePlan } from '../hooks/usePlan';

// What she is already in comes before anything that only suits her.
const STATE_RANKS = { active: -2, paused: -1 };

export function ProgramsScreen({ navigation }) {
  const { query, programs, blocks, latestBlock } = usePrograms();
  const { classesById } = useClasses();
  const { profile } = useProfile();
  const plan = usePlan();

  const herBlock =
    plan.enrollments.find(({ program, state }) => program.blockNumber && state in STATE_RANKS)
      ?.program ?? latestBlock;
  const otherBlocks = blocks.filter((block) => block !== herBlock).reverse();
  const rankOf = ({ enrollment, fit }) => STATE_RANKS[enrollment?.state] ?? fit?.rank ?? 0;
  const cards = programs
    .filter((program) => !program.blockNumber || program === herBlock)
    .map((program) => ({
      program,
      enrollment: plan.enrollmentIn(program),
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
          <BlockList blocks={otherBlocks} plan={plan} />
        </Section>
      )}
    </Page>
  );
}
