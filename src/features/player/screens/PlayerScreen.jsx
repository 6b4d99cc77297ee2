import { sectionsOf } from '@fourte/rules/classes/timeline';
import { isLocked } from '@fourte/rules/plans/entitlement';
import { check } from '@fourte/rules/schemas/check';
import { programDayLinkSchema } from '@fourte/rules/schemas/workoutLog';
import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useDownloadedClass } from '@/features/downloads/hooks/useDownloadedClass';
import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { trainingCopy } from '@/shared/copy/training';
import { useClasses, useClassQuery } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { isUnderWay } from '@/shared/state/useWorkoutDrafts';
import { WorkoutPlayer } from '../components/WorkoutPlayer';
import { useClassSource } from '../hooks/useClassSource';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';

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
function NotPlayingPage({ classId, query }) {
  const { classesById } = useClasses();
  const lesson = query.data ?? classesById.get(classId);
  return (
    <Page back title={lesson?.title ?? 'Class'}>
      <Reason lesson={lesson} query={query} />
    </Page>
  );
}

/** @param [props.download] - Her download of it, if she has one. */
function ClassPlayer({ lesson, download, programDay }) {
  const { id, title, thumbUrl, videoUrl } = lesson;
  // The moves must be those of the video that plays, even if the class has been published anew since.
  const [played] = useState(download?.lesson ?? lesson);
  const draft = useWorkoutDraft({
    classId: id,
    liveSessionId: null,
    title,
    durationMin: played.durationMin,
    ...programDay,
  });
  const findUri = useClassSource({ lesson, download, draft });
  return (
    <WorkoutPlayer
      draft={draft}
      findUri={findUri}
      timeline={{ steps: played.moves, sections: sectionsOf(played) }}
      castMedia={{
        url: videoUrl ?? draft.current().videoUrl ?? null,
        title,
        thumbUrl,
        isLive: false,
      }}
    />
  );
}

export function PlayerScreen({ route }) {
  const { classId } = route.params;
  const { values } = useMemberData();
  const { entitled } = useEntitlement();
  const query = useClassQuery(classId);
  const download = useDownloadedClass(classId);
  const lesson = query.data ?? download?.lesson;
  // Once she is let in, a lapse doesn't cut the class off.
  const [admittedId, setAdmittedId] = useState(null);
  if (
    admittedId !== classId &&
    lesson &&
    (!isLocked(lesson, entitled) || isUnderWay(values, classId))
  ) {
    setAdmittedId(classId);
  }

  if (!lesson || admittedId !== classId) return <NotPlayingPage classId={classId} query={query} />;
  return (
    <ClassPlayer
      key={classId}
      lesson={lesson}
      download={download}
      programDay={check(programDayLinkSchema, route.params).value}
    />
  );
}
