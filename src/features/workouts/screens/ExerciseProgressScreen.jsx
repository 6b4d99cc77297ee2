import { formatLoad, WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { bestOf } from '@fourte/rules/loads/bests';
import { comparableEntries } from '@fourte/rules/loads/history';
import { FEELINGS } from '@fourte/rules/workouts/logAnswers';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import { Text } from 'react-native';
import { LineChart } from '@/shared/components/charts/LineChart';
import { Row } from '@/shared/components/controls/Row';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Card } from '@/shared/components/layout/Card';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { trainingCopy } from '@/shared/copy/training';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { NextTimeAdvice } from '../components/LoadAdvice';
import { useExerciseName } from '../hooks/useExerciseName';
import { useNextWorkoutProfile } from '../hooks/useNextWorkoutProfile';

function ExerciseSummary({ exercise, history, units }) {
  const { show, symbol } = WEIGHT_UNITS[units];
  const profile = useNextWorkoutProfile();
  const entries = comparableEntries(history);
  const { seconds } = entries.at(-1);
  // While her weight hasn't changed, her progress is all in the reps.
  const chartsWeight = Boolean(seconds) || entries.some(({ kg }) => kg !== entries[0].kg);
  const points = entries.map(({ day, kg, reps }) => ({
    day,
    value: chartsWeight ? show(kg) : reps,
  }));
  return (
    <>
      <Card style={arrange.tight}>
        <Text style={text.eyebrow}>Next time</Text>
        <NextTimeAdvice large exercise={exercise} seconds={seconds} profile={profile} />
      </Card>
      <FigureTiles
        figures={[
          { value: formatLoad(history[0], units), label: 'First' },
          { value: formatLoad(bestOf(history), units), label: 'Best' },
          { value: history.length, label: history.length === 1 ? 'Workout' : 'Workouts' },
        ]}
      />
      {entries.length > 1 && (
        <Card>
          <Text style={text.eyebrow}>
            {chartsWeight ? `Weight per dumbbell, in ${symbol}` : 'Reps'}
          </Text>
          <LineChart
            points={points}
            label={chartsWeight ? 'Weight' : 'Reps'}
            unit={chartsWeight ? symbol : 'reps'}
          />
        </Card>
      )}
    </>
  );
}

export function ExerciseProgressScreen({ route }) {
  const { moveId } = route.params;
  const { units } = useProfile().profile;
  const name = useExerciseName()(moveId);
  const history = useExerciseHistories().get(moveId) ?? [];
  return (
    <ListPage
      back
      eyebrow="Your history"
      title={name}
      items={[...history].reverse()}
      renderItem={(entry) => (
        <Row
          title={formatLoad(entry, units)}
          detail={joinFacts(
            formatDay(entry.day, 'year'),
            FEELINGS[entry.felt] ?? `Effort ${entry.effort}/10`,
            entry.eased && 'A lighter day',
            entry.name && entry.name !== name && `As ${entry.name}`,
          )}
        />
      )}
      empty={<EmptyCard icon={Dumbbell} {...trainingCopy.noExerciseHistory} />}
    >
      {history.length > 0 && <ExerciseSummary exercise={moveId} history={history} units={units} />}
    </ListPage>
  );
}
