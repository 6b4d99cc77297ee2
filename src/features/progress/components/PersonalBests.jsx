import { bestLoads } from '@fourte/rules/activity';
import { daysBetween } from '@fourte/rules/days';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState } from 'react';
import { Button } from '@/shared/components/Button';
import { CardGrid } from '@/shared/components/CardGrid';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { Loaded } from '@/shared/components/Loaded';
import { Row } from '@/shared/components/Row';
import { progressCopy } from '@/shared/copy/progress';
import { useMoves } from '@/shared/state/useCatalog';
import { colors } from '@/shared/theme';
import { dotted, formatDay, formatLoad } from '@/shared/utils/format';

const SHOWN_AT_FIRST = 6;

/** Her best load for each exercise, the most recent first. */
export function PersonalBests({ logs, units, columns }) {
  const navigation = useNavigation();
  const { query, movesById } = useMoves();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const bests = useMemo(
    () => [...bestLoads(logs).values()].sort((a, b) => daysBetween(a.day, b.day)),
    [logs],
  );

  if (bests.length === 0) return <EmptyCard icon={Trophy} {...progressCopy.noBests} />;
  if (!query.data) return <Loaded query={query} />;
  return (
    <>
      <CardGrid columns={columns}>
        {bests.slice(0, limit).map((best) => (
          <Row
            key={best.exercise}
            icon={Trophy}
            iconColor={colors.warm}
            title={movesById.get(best.exercise)?.name ?? best.exercise}
            detail={dotted(formatLoad(best, units), formatDay(best.day, 'year'))}
            onPress={() => navigation.navigate('ExerciseProgress', { moveId: best.exercise })}
          />
        ))}
      </CardGrid>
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
