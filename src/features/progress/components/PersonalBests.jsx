import { bestLoads } from '@fourte/rules/activity';
import { daysBetween } from '@fourte/rules/days';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState } from 'react';
import { Button } from '@/shared/components/Button';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { Grid } from '@/shared/components/Grid';
import { Row } from '@/shared/components/Row';
import { progressCopy } from '@/shared/copy/progress';
import { useMoveName } from '@/shared/state/useCatalog';
import { colors } from '@/shared/theme';
import { dotted, formatDay, formatLoad } from '@/shared/utils/format';

const SHOWN_AT_FIRST = 6;

/** Her best load for each exercise, the most recent first. */
export function PersonalBests({ logs, units }) {
  const navigation = useNavigation();
  const nameOf = useMoveName();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const bests = useMemo(
    () => [...bestLoads(logs).values()].sort((a, b) => daysBetween(a.day, b.day)),
    [logs],
  );

  if (bests.length === 0) return <EmptyCard icon={Trophy} {...progressCopy.noBests} />;
  return (
    <>
      <Grid desktopColumns={2}>
        {bests.slice(0, limit).map((best) => (
          <Row
            key={best.exercise}
            icon={Trophy}
            iconColor={colors.warm}
            title={nameOf(best.exercise)}
            detail={dotted(formatLoad(best, units), formatDay(best.day, 'year'))}
            onPress={() => navigation.navigate('ExerciseProgress', { moveId: best.exercise })}
          />
        ))}
      </Grid>
      {bests.length > limit && (
        <Button
          label={`Show all ${bests.length}`}
          variant="quiet"
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
  );
}
