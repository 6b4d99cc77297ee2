import { formatLoad } from '@fourte/rules/basics/units';
import { recapEnrollment } from '@fourte/rules/programs/recap';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/shared/components/controls/Row';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Grid } from '@/shared/components/layout/Grid';
import { Section } from '@/shared/components/layout/Section';
import { useMoveName } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { colors } from '@/shared/theme';

export function EnrollmentRecap({ title, enrollment }) {
  const navigation = useNavigation();
  const { units } = useProfile().profile;
  const nameOfMove = useMoveName();
  const { workouts, minutes, risenLifts } = recapEnrollment(enrollment, useWorkoutLogs().logs);
  return (
    <Section title={title}>
      <FigureTiles
        figures={[
          { value: workouts, label: 'Workouts' },
          { value: minutes, label: 'Minutes' },
          { value: risenLifts.length, label: 'Stronger lifts' },
        ]}
      />
      <Grid>
        {risenLifts.map(({ exercise, from, to }) => (
          <Row
            key={exercise}
            icon={TrendingUp}
            iconColor={colors.success}
            title={nameOfMove(exercise)}
            detail={`From ${formatLoad(from, units)} to ${formatLoad(to, units)}`}
            onPress={() => navigation.navigate('ExerciseProgress', { moveId: exercise })}
          />
        ))}
      </Grid>
    </Section>
  );
}
