import { mondayOf } from '@fourte/rules/basics/days';
import { newBestsIn } from '@fourte/rules/programs/recap';
import { WEEKLY_TARGET_MINUTES, weeklyMinutes } from '@fourte/rules/workouts/activity';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, Text } from 'react-native';
import { ReminderOffer } from '@/features/reminders/components/ReminderOffer';
import { Button } from '@/shared/components/controls/Button';
import { Row } from '@/shared/components/controls/Row';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Card } from '@/shared/components/layout/Card';
import { Grid } from '@/shared/components/layout/Grid';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { ProgressBar } from '@/shared/components/status/ProgressBar';
import { useToday } from '@/shared/hooks/useToday';
import { useMoveName } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colors, text } from '@/shared/theme';
import { formatDay, formatLoad } from '@/shared/utils/format';
import { LoadAdvice } from '../components/LoadAdvice';
import { useLogTitle } from '../hooks/useLogTitle';
import { useStepOfLoad } from '../hooks/useStepOfLoad';

/** The week that a workout on `day` counts toward, which is an earlier one if she resumed it late. */
function RecapWeek({ day, logs }) {
  const today = useToday();
  const minutes = weeklyMinutes(logs, day);
  const week = mondayOf(day) === mondayOf(today) ? 'this week' : 'that week';
  return (
    <Card>
      {day !== today && (
        <Text style={text.body}>
          {`This counts on ${formatDay(day, 'weekday')}, when you started it.`}
        </Text>
      )}
      <Text style={text.secondary}>
        <Text style={text.figure}>{minutes}</Text> of {WEEKLY_TARGET_MINUTES} minutes {week}
      </Text>
      <ProgressBar
        label={`Minutes ${week}`}
        share={minutes / WEEKLY_TARGET_MINUTES}
        color={colors.success}
      />
    </Card>
  );
}

function RecapBody({ log, logs }) {
  const { units } = useProfile().profile;
  const nameOf = useMoveName();
  const stepOf = useStepOfLoad();
  const bests = newBestsIn(log, logs);
  const figures = [
    { value: log.minutes, label: 'Minutes' },
    { value: log.rpe, label: 'RPE' },
    { value: log.avgHr, label: 'Average bpm' },
    { value: log.myzoneEffortPts, label: 'Effort points' },
  ];

  return (
    <>
      <FigureTiles figures={figures.filter(({ value }) => value !== null)} />
      <RecapWeek day={log.day} logs={logs} />
      <ReminderOffer />
      {bests.length > 0 && (
        <Section title="Personal bests">
          <Grid desktopColumns={2}>
            {bests.map((load) => (
              <Row
                key={load.exercise}
                icon={Trophy}
                iconColor={colors.warm}
                title={nameOf(load.exercise)}
                detail={formatLoad(load, units)}
              />
            ))}
          </Grid>
        </Section>
      )}
      {log.loads.length > 0 && (
        <Section title="Next time">
          <Grid desktopColumns={2}>
            {log.loads.map((load) => (
              <Card key={load.exercise} style={styles.nextLoad}>
                <Text style={text.subheading}>{nameOf(load.exercise)}</Text>
                <LoadAdvice step={stepOf(load)} />
              </Card>
            ))}
          </Grid>
        </Section>
      )}
    </>
  );
}

export function WorkoutRecapScreen({ route, navigation }) {
  const { logs } = useWorkoutLogs();
  const titleOf = useLogTitle();
  const log = logs.find(({ id }) => id === route.params.logId);
  const doneButton = (
    <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Today' })} />
  );

  if (!log) {
    return (
      <Page
        title="Workout not found"
        intro="It may have been deleted, or not have synced to this device yet."
        footer={doneButton}
      />
    );
  }
  return (
    <Page eyebrow={titleOf(log)} title="Workout saved" footer={doneButton}>
      <RecapBody log={log} logs={logs} />
    </Page>
  );
}

const styles = StyleSheet.create({
  nextLoad: { ...arrange.tight, flexGrow: 1 },
});
