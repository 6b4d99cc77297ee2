import { daysBetween } from '@fourte/rules/basics/days';
import { bestLoads } from '@fourte/rules/workouts/activity';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import { Row } from '@/shared/components/controls/Row';
import { FirstFew } from '@/shared/components/layout/FirstFew';
import { Grid } from '@/shared/components/layout/Grid';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { progressCopy } from '@/shared/copy/progress';
import { useMoveName } from '@/shared/state/useCatalog';
import { colors } from '@/shared/theme';
import { joinFacts, formatDay, formatLoad } from '@/shared/utils/format';

const FIRST_SHOWN = 6;

/** Her best load for each exercise, the most recent first. */
export function PersonalBests({ logs, units }) {
  const navigation = useNavigation();
  const nameOf = useMoveName();
  const bests = useMemo(
    () => [...bestLoads(logs).values()].sort((a, b) => daysBetween(a.day, b.day)),
    [logs],
  );

  const rowOf = (best) => (
    <Row
      key={best.exercise}
      icon={Trophy}
      iconColor={colors.warm}
      title={nameOf(best.exercise)}
      detail={joinFacts(formatLoad(best, units), formatDay(best.day, 'year'))}
      onPress={() => navigation.navigate('ExerciseProgress', { moveId: best.exercise })}
    />
  );

  if (bests.length === 0) return <EmptyCard icon={Trophy} {...progressCopy.noBests} />;
  return (
    <FirstFew items={bests} count={FIRST_SHOWN}>
      {(shown) => <Grid desktopColumns={2}>{shown.map(rowOf)}</Grid>}
    </FirstFew>
  );
}
