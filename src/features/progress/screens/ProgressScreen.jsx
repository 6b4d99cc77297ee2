import { measurementTrends } from '@fourte/rules/measurements';
import { countOf } from '@fourte/rules/text';
import History from 'lucide-react-native/icons/history';
import Ruler from 'lucide-react-native/icons/ruler';
import { CardGrid } from '@/shared/components/CardGrid';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { Page } from '@/shared/components/Page';
import { Row } from '@/shared/components/Row';
import { Section } from '@/shared/components/Section';
import { SyncProblems } from '@/shared/components/SyncProblems';
import { progressCopy } from '@/shared/copy/progress';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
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
  const columns = useFormFactor().isPhone ? 1 : 2;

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
      <CardGrid columns={columns}>
        <WeeklyMinutesCard logs={logs} />
        {measurementTrends(measurements, units).map((trend) => (
          <TrendCard key={trend.field} trend={trend} />
        ))}
        {measurements.length === 0 && <EmptyCard icon={Ruler} {...progressCopy.noMeasurements} />}
      </CardGrid>
      <Section title="History">
        <CardGrid columns={columns}>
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
        </CardGrid>
      </Section>
      <Section title="Personal bests">
        <PersonalBests logs={logs} units={units} columns={columns} />
      </Section>
    </Page>
  );
}
