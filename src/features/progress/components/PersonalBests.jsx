import { daysBetween } from '@fourte/rules/basics/days';
import { formatLoad } from '@fourte/rules/basics/units';
import { bestOf } from '@fourte/rules/loads/bests';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StrengthGain } from '@/features/workouts/components/StrengthGain';
import { useExerciseName } from '@/features/workouts/hooks/useExerciseName';
import { Row } from '@/shared/components/controls/Row';
import { FirstFew } from '@/shared/components/layout/FirstFew';
import { Grid } from '@/shared/components/layout/Grid';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { progressCopy } from '@/shared/copy/progress';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { joinFacts, formatDay } from '@/shared/utils/format';

const FIRST_SHOWN = 6;

/** How much stronger she has become, and her best load for each exercise: the most recent first, and single tries last. */
export function PersonalBests({ units }) {
  const navigation = useNavigation();
  const histories = useExerciseHistories();
  const nameOf = useExerciseName();
  const bests = useMemo(
    () =>
      [...histories]
        .map(([exercise, history]) => ({
          ...bestOf(history),
          exercise,
          isOnlyTry: history.length === 1,
        }))
        .sort((a, b) => a.isOnlyTry - b.isOnlyTry || daysBetween(a.day, b.day) || b.kg - a.kg),
    [histories],
  );

  const rowOf = (best) => (
    <Row
      key={best.exercise}
      title={nameOf(best.exercise)}
      detail={joinFacts(formatLoad(best, units), formatDay(best.day, 'year'))}
      onPress={() => navigation.navigate('ExerciseProgress', { moveId: best.exercise })}
    />
  );

  if (bests.length === 0) return <EmptyCard icon={Dumbbell} {...progressCopy.noBests} />;
  return (
    <>
      <StrengthGain />
      <FirstFew items={bests} count={FIRST_SHOWN}>
        {(shown) => <Grid desktopColumns={2}>{shown.map(rowOf)}</Grid>}
      </FirstFew>
    </>
  );
}
