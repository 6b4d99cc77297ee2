import { countOf } from '@fourte/rules/basics/text';
import { measurementTrends } from '@fourte/rules/progress/measurements';
import History from 'lucide-react-native/icons/history';
import Ruler from 'lucide-react-native/icons/ruler';
import { Row } from '@/shared/components/controls/Row';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { progressCopy } from '@/shared/copy/progress';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { AddMeasurementButton } from '../components/AddMeasurementButton';
import { PersonalBests } from '../components/PersonalBests';
import { SyncStatus } from '../components/SyncStatus';
import { TrendCard } from '../components/TrendCard';
import { WeeklyMinutesCard } from '../components/WeeklyMinutesCard';
import { useMeasurements } from '../hooks/useMeasurements';

export function ProgressScreen({ navigation }) {
  const { logs } = useWorkoutLogs();
  const { measurements } = useMeasurements();
  const { units } = useProfile().profile;

  return (
    <Page
      back
      width="page"
      eyebrow="Week by week"
      title="Progress"
      footer={<AddMeasurementButton />}
    >
      <SyncProblems />
      <SyncStatus />
      <Grid desktopColumns={2}>
        <WeeklyMinutesCard logs={logs} />
        {measurementTrends(measurements, units).map((trend) => (
          <TrendCard key={trend.field} trend={trend} />
        ))}
        {measurements.length === 0 && <EmptyCard icon={Ruler} {...progressCopy.noMeasurements} />}
      </Grid>
      <Section title="History">
        <Grid desktopColumns={2}>
          <Row
            icon={History}
            title="Workout history"
            detail={countOf(logs.length, 'workout')}
            onPress={() => navigation.navigate('WorkoutHistory')}
          />
          <Row
            icon={Ruler}
            title="Measurements"
            detail={countOf(measurements.length, 'entry', 'entries')}
            onPress={() => navigation.navigate('Measurements')}
          />
        </Grid>
      </Section>
      <Section title="Personal bests">
        <PersonalBests logs={logs} units={units} />
      </Section>
    </Page>
  );
}
