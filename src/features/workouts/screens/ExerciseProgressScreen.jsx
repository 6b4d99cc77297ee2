import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Text } from 'react-native';
import { LineChart } from '@/shared/components/charts/LineChart';
import { Row } from '@/shared/components/controls/Row';
import { Card } from '@/shared/components/layout/Card';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';
import { useMoveName } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useExerciseHistories } from '@/shared/state/useWorkoutLogs';
import { text } from '@/shared/theme';
import { joinFacts, formatDay, formatLoad } from '@/shared/utils/format';
import { LoadAdvice } from '../components/LoadAdvice';
import { useStepOfLoad } from '../hooks/useStepOfLoad';

function ExerciseSummary({ history }) {
  const { show, symbol } = WEIGHT_UNITS[useProfile().profile.units];
  const stepOf = useStepOfLoad();
  const isWeighted = history.some(({ kg }) => kg > 0);
  const points = history.map(({ day, kg, reps }) => ({ day, value: isWeighted ? show(kg) : reps }));
  return (
    <>
      <Card>
        <LoadAdvice large step={stepOf(history.at(-1))} />
      </Card>
      <Card>
        <Text style={text.eyebrow}>
          {isWeighted ? `Weight per dumbbell, in ${symbol}` : 'Reps'}
        </Text>
        <LineChart
          points={points}
          label={isWeighted ? 'Weight' : 'Reps'}
          unit={isWeighted ? symbol : 'reps'}
        />
      </Card>
    </>
  );
}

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
          detail={joinFacts(formatDay(entry.day, 'year'), `RPE ${entry.rpe}`)}
        />
      )}
      empty={<EmptyCard icon={Dumbbell} {...trainingCopy.noExerciseHistory} />}
    >
      {history.length > 0 && <ExerciseSummary history={history} />}
    </ListPage>
  );
}
