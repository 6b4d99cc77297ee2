import { roundTo } from '@fourte/rules/basics/numbers';
import { countOf, listOf } from '@fourte/rules/basics/text';
import { measurementTrends } from '@fourte/rules/progress/measurements';
import { awaitsUpload } from '@fourte/rules/sync';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import History from '@lucide/icons/icons/rotate-ccw-clock';
import Ruler from '@lucide/icons/icons/ruler';
import { StyleSheet } from 'react-native';
import { describeLogCount } from '@/features/workouts/utils/describeLogCount';
import { LineChart } from '@/shared/components/charts/LineChart';
import { Row } from '@/shared/components/controls/Row';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { progressCopy } from '@/shared/copy/progress';
import { RECORD_NAMES } from '@/shared/copy/records';
import { useProfile } from '@/shared/state/useProfile';
import { useUnsynced } from '@/shared/state/useRecords';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { colors } from '@/shared/theme';
import { AddMeasurementButton } from '../components/AddMeasurementButton';
import { ChartCard } from '../components/ChartCard';
import { PersonalBests } from '../components/PersonalBests';
import { WeeklyMinutesCard } from '../components/WeeklyMinutesCard';
import { useMeasurements } from '../hooks/useMeasurements';

/** Counts her changes of every kind that haven't reached the server yet. */
function SyncStatus() {
  const waiting = useUnsynced().changes.filter(awaitsUpload);
  if (waiting.length === 0) return <OfflineNotice message={progressCopy.offline} />;

  const counts = Object.entries(RECORD_NAMES).flatMap(([kind, names]) => {
    const { length } = waiting.filter((change) => change.kind === kind);
    return length > 0 ? countOf(length, ...names) : [];
  });
  return (
    <Notice
      icon={CloudUpload}
      message={`Saved on this device and waiting to sync: ${listOf(counts)}.`}
    />
  );
}

const LINE_COLORS = { weightKg: colors.lilac, waistCm: colors.warm, hipCm: colors.success };

// Plain words and no color: neither direction is the right one for everybody.
function describeChange(points, unit) {
  if (points.length === 1) return 'Your starting point';
  const change = roundTo(points.at(-1).value - points[0].value, 4);
  if (change === 0) return 'No change overall';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${unit} overall`;
}

function TrendCard({ trend: { field, label, unit, points } }) {
  return (
    <ChartCard
      title={label}
      figure={points.at(-1).value}
      unit={unit}
      note={describeChange(points, unit)}
    >
      <LineChart points={points} unit={unit} label={label} color={LINE_COLORS[field]} />
    </ChartCard>
  );
}

export function ProgressScreen({ navigation }) {
  const { logs } = useWorkoutLogs();
  const { measurements } = useMeasurements();
  const { units } = useProfile().profile;

  return (
    <Page
      back="phone"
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
        {measurements.length === 0 && (
          <EmptyCard icon={Ruler} {...progressCopy.noMeasurements} style={styles.besideChart} />
        )}
      </Grid>
      <Section title="History">
        <Grid desktopColumns={2}>
          <Row
            icon={History}
            title="Workout history"
            detail={describeLogCount(logs)}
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
        <PersonalBests units={units} />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  besideChart: { flexGrow: 1 },
});
