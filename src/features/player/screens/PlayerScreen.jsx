import { isLocked } from '@fourte/rules/plans/entitlement';
import { check } from '@fourte/rules/schemas/check';
import { programDayLinkSchema } from '@fourte/rules/schemas/workoutLog';
import { useState } from 'react';
import { useDownloadedClass } from '@/features/downloads/hooks/useDownloadedClass';
import { useClassQuery } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { isUnderWay } from '@/shared/state/useWorkoutDrafts';
import { ClassPlayer } from '../components/ClassPlayer';
import { NotPlayingPage } from '../components/NotPlayingPage';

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
