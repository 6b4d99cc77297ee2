import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { Text } from 'react-native';
import { LineChart } from '@/shared/components/charts/LineChart';
import { Card } from '@/shared/components/layout/Card';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';
import { useStepOfLoad } from '../hooks/useStepOfLoad';
import { LoadAdvice } from './LoadAdvice';

export function ExerciseSummary({ history }) {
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
