import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Row } from '@/shared/components/controls/Row';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';
import { useMoveName } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';
import { dotted, formatDay, formatLoad } from '@/shared/utils/format';
import { ExerciseSummary } from '../components/ExerciseSummary';

export function ExerciseProgressScreen({ route }) {
  const { moveId } = route.params;
  const { units } = useProfile().profile;
  const nameOf = useMoveName();
  const history = useExerciseHistories().get(moveId) ?? [];
  return (
    <ListPage
      back
      eyebrow="Your history"
      title={nameOf(moveId)}
      items={[...history].reverse()}
      renderItem={(entry) => (
        <Row
          title={formatLoad(entry, units)}
          detail={dotted(formatDay(entry.day, 'year'), `RPE ${entry.rpe}`)}
        />
      )}
      empty={<EmptyCard icon={Dumbbell} {...trainingCopy.noExerciseHistory} />}
    >
      {history.length > 0 && <ExerciseSummary history={history} />}
    </ListPage>
  );
}
