import { countOf } from '@fourte/rules/basics/text';
import { awaitsUpload } from '@fourte/rules/sync';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo, useState } from 'react';
import { Row } from '@/shared/components/controls/Row';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { dotted, formatDay } from '@/shared/utils/format';
import { EditLogSheet } from '../components/EditLogSheet';
import { useLogTitle } from '../hooks/useLogTitle';

function describeLog(log) {
  const { day, minutes, rpe, avgHr, myzoneEffortPts } = log;
  return dotted(
    formatDay(day, 'year'),
    `${minutes} min`,
    `RPE ${rpe}`,
    avgHr && `${avgHr} bpm`,
    myzoneEffortPts && countOf(myzoneEffortPts, 'effort point'),
    awaitsUpload(log) && 'Waiting to sync',
  );
}

export function WorkoutHistoryScreen() {
  const { logs } = useWorkoutLogs();
  const titleOf = useLogTitle();
  const [openLog, setOpenLog] = useState(null);
  return (
    <ListPage
      back
      eyebrow={countOf(logs.length, 'workout')}
      title="Your workouts"
      items={useMemo(() => [...logs].reverse(), [logs])}
      renderItem={(log) => (
        <Row title={titleOf(log)} detail={describeLog(log)} onPress={() => setOpenLog(log)} />
      )}
      empty={<EmptyCard icon={Dumbbell} {...trainingCopy.noWorkouts} />}
    >
      {openLog && (
        <EditLogSheet log={openLog} title={titleOf(openLog)} onClose={() => setOpenLog(null)} />
      )}
    </ListPage>
  );
}
