import { isLocked } from '@fourte/rules/plans/entitlement';
import { useState } from 'react';
import { useDownloadedClass } from '@/features/downloads/hooks/useDownloadedClass';
import { useOnline } from '@/shared/hooks/useOnline';
import { useClassQuery, useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { keptWorkoutOf } from '@/shared/state/useWorkoutDrafts';

/** A class with her download of it, and whether she may play it. Once she is let in, a lapse doesn't cut it off. */
export function useAdmission(classId) {
  const memberData = useMemberData();
  const online = useOnline();
  const { entitled } = useEntitlement();
  const query = useClassQuery(classId);
  const download = useDownloadedClass(classId);
  const lesson = query.data ?? download?.lesson;
  const [admittedId, setAdmittedId] = useState(null);
  const isWithdrawn = useWithdrawnClasses().has(classId);
  const mayStream = lesson && !isLocked(lesson, entitled);
  const mayPlay = download ? !download.lock || (online && mayStream) : mayStream;
  const mayEnter = lesson && !isWithdrawn && (mayPlay || keptWorkoutOf(memberData, classId));
  if (mayEnter && admittedId !== classId) setAdmittedId(classId);
  return { lesson, download, query, isAdmitted: Boolean(lesson) && admittedId === classId };
}
