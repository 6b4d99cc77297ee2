import { isLocked } from '@fourte/rules/entitlement';
import { check } from '@fourte/rules/schemas/check';
import { programDayLinkSchema } from '@fourte/rules/schemas/workoutLog';
import Lock from 'lucide-react-native/icons/lock';
import { useDownloadedClass } from '@/features/downloads';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { Loaded } from '@/shared/components/Loaded';
import { Page } from '@/shared/components/Page';
import { trainingCopy } from '@/shared/copy/training';
import { useClassQuery } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { WORKOUT_DRAFTS_KEY } from '@/shared/state/useWorkoutDrafts';
import { ClassPlayer } from '../components/ClassPlayer';

export function PlayerScreen({ route, navigation }) {
  const { classId } = route.params;
  const { values } = useMemberData();
  const { entitled } = useEntitlement();
  const query = useClassQuery(classId);
  const download = useDownloadedClass(classId);
  const lesson = query.data ?? download?.lesson;
  // A lapse never cuts off a class under way.
  const isUnderWay = values.get(WORKOUT_DRAFTS_KEY)?.some((draft) => draft.classId === classId);

  if (lesson && (isUnderWay || !isLocked(lesson, entitled))) {
    return (
      <ClassPlayer
        key={classId}
        lesson={lesson}
        download={download?.isLocked ? null : download}
        programDay={check(programDayLinkSchema, route.params).value}
      />
    );
  }
  return (
    <Page back title={lesson?.title ?? 'Class'}>
      {lesson ? (
        <EmptyCard
          icon={Lock}
          {...trainingCopy.lockedClass}
          action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
        />
      ) : (
        <Loaded query={query} />
      )}
    </Page>
  );
}
