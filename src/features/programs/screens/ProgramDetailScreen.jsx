import { Page } from '@/shared/components/layout/Page';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { trainingCopy } from '@/shared/copy/training';
import { usePrograms } from '@/shared/state/usePrograms';
import { ComingBlockRow } from '../components/ComingBlockRow';
import { ProgramPage } from '../components/ProgramPage';

export function ProgramDetailScreen({ route, navigation }) {
  const { query, programs } = usePrograms();
  const program = programs.find(({ id }) => id === route.params.programId);
  if (program?.released) return <ProgramPage key={program.id} program={program} />;

  const seeOthers = { label: 'See programs', onPress: () => navigation.popTo('Programs') };
  return (
    <Page back title="Program">
      <Loaded query={query}>
        {() =>
          program ? (
            <ComingBlockRow block={program} />
          ) : (
            <EmptyCard {...trainingCopy.programGone} action={seeOthers} />
          )
        }
      </Loaded>
    </Page>
  );
}
