import { isLocked } from '@fourte/rules/plans/entitlement';
import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { trainingCopy } from '@/shared/copy/training';
import { useClasses } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';

function Reason({ lesson, query }) {
  const navigation = useNavigation();
  const { entitled } = useEntitlement();
  if (lesson && isLocked(lesson, entitled)) return <LockedCard {...trainingCopy.lockedClass} />;
  if (!query.isPaused) return <Loaded query={query} />;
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
export function NotPlayingPage({ classId, query }) {
  const { classesById } = useClasses();
  const lesson = query.data ?? classesById.get(classId);
  return (
    <Page back title={lesson?.title ?? 'Class'}>
      <Reason lesson={lesson} query={query} />
    </Page>
  );
}
