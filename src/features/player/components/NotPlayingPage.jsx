import { isLocked } from '@fourte/rules/plans/entitlement';
import Lock from '@lucide/icons/icons/lock';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useNavigation } from '@react-navigation/native';
import { useDownloadedClass } from '@/features/downloads/hooks/useDownloadedClass';
import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { NotFoundCard } from '@/shared/components/status/NotFoundCard';
import { WithdrawnClassCard } from '@/shared/components/training/WithdrawnClassCard';
import { downloadsCopy } from '@/shared/copy/downloads';
import { trainingCopy } from '@/shared/copy/training';
import { useOnline } from '@/shared/hooks/useOnline';
import { useClasses, useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';

function Reason({ lesson, lock, query }) {
  const navigation = useNavigation();
  const online = useOnline();
  const { entitlement, entitled } = useEntitlement();
  const isKeptOut = lesson && isLocked(lesson, entitled);

  if (lock) {
    const Card = lock === 'lapsed' && online ? LockedCard : EmptyCard;
    return (
      <Card icon={Lock} title="This download is locked" message={downloadsCopy.locked[lock]} />
    );
  }
  if (isKeptOut && !entitlement?.active) return <LockedCard {...trainingCopy.lockedClass} />;
  if (query.error?.status === 404) return <NotFoundCard thing="class" />;
  if (online && !isKeptOut) return <Loaded query={query} />;
  return (
    <EmptyCard
      icon={WifiOff}
      title="This class isn’t downloaded"
      message="It will play as soon as you’re back online."
      action={{ label: 'See downloads', onPress: () => navigation.replace('Downloads') }}
    />
  );
}

/** In place of the Player, for a class that is locked, out of reach or still loading. */
export function NotPlayingPage({ classId, query, children }) {
  const { classesById } = useClasses();
  const download = useDownloadedClass(classId);
  const withdrawn = useWithdrawnClasses().get(classId);
  const lesson = query.data ?? download?.lesson ?? classesById.get(classId);
  return (
    <Page back title={(withdrawn ?? lesson)?.title ?? 'Class'}>
      {withdrawn ? (
        <WithdrawnClassCard withdrawn={withdrawn} />
      ) : (
        <Reason lesson={lesson} lock={download?.lock} query={query} />
      )}
      {children}
    </Page>
  );
}
