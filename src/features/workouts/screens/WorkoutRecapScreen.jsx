import { mondayOf } from '@fourte/rules/basics/days';
import { formatLoad, WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { isSet } from '@fourte/rules/classes/timeline';
import { firstsIn } from '@fourte/rules/loads/bests';
import { WEEKLY_TARGET_MINUTES, weeklyMinutes } from '@fourte/rules/workouts/activity';
import { isLowDay } from '@fourte/rules/workouts/logAnswers';
import Trophy from '@lucide/icons/icons/trophy';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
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
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { arrange, colors, text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { AddedWeightsNotice } from '../components/AddedWeightsNotice';
import { NextTimeAdvice } from '../components/LoadAdvice';
import { useExerciseName } from '../hooks/useExerciseName';
import { useLogTitle } from '../hooks/useLogTitle';
import { useNextWorkoutProfile } from '../hooks/useNextWorkoutProfile';

/** The week that a workout on `day` counts toward, which is an earlier one if she logged it late. */
function RecapWeek({ day, logs }) {
  const today = useToday();
  const minutes = weeklyMinutes(logs, day);
  const week = mondayOf(day) === mondayOf(today) ? 'this week' : 'that week';
  return (
    <Card>
      {day !== today && (
        <Text style={text.body}>{`This counts on ${formatDay(day, 'weekday')}.`}</Text>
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

function Firsts({ log, logs }) {
  const { format } = WEIGHT_UNITS[useProfile().profile.units];
  const nameOf = useExerciseName();
  const { workoutNumber, loads } = useMemo(() => firstsIn(log, logs), [log, logs]);
  const firsts = loads.map(({ exercise, kg }) => ({
    title: nameOf(exercise),
    detail: `Your first time with ${format(kg)}`,
  }));
  if (workoutNumber) {
    firsts.unshift({
      title: `Your ${workoutNumber === 1 ? 'first' : `${workoutNumber}th`} workout`,
    });
  }
  if (firsts.length === 0) return null;
  return (
    <Section title="Firsts">
      <Grid desktopColumns={2}>
        {firsts.map((first) => (
          <Row
            key={first.title}
            icon={Trophy}
            iconColor={colors.warm}
            style={styles.cell}
            {...first}
          />
        ))}
      </Grid>
    </Section>
  );
}

function NextTime({ loads, log }) {
  const isLighter = useClasses().classesById.get(log.classId)?.isLighter;
  const profile = useNextWorkoutProfile();
  const nameOf = useExerciseName();
  return (
    <Section title={isLighter ? 'In your next full workout' : 'Next time'}>
      {isLowDay(log) && (
        <Text style={text.secondary}>
          A lighter day won’t set you back. Your usual moves return in your next workout.
        </Text>
      )}
      <Grid desktopColumns={2}>
        {loads.map((load) => (
          <Card key={load.exercise} style={[arrange.tight, styles.cell]}>
            <View style={styles.lift}>
              <Text style={text.label}>{load.name ?? nameOf(load.exercise)}</Text>
              <Text style={text.caption}>{`You did ${formatLoad(load, profile.units)}`}</Text>
            </View>
            <NextTimeAdvice exercise={load.exercise} seconds={load.seconds} profile={profile} />
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

function RecapBody({ log, logs }) {
  // Firsts and advice read her whole history, so they wait until she has seen that it is saved.
  const hasDrawnFigures = useDeferredValue(true, false);
  const lifted = log.loads.filter(isSet);
  const figures = [
    { value: log.minutes, label: log.minutes === 1 ? 'Minute' : 'Minutes' },
    { value: log.rpe && `${log.rpe}/10`, label: 'Effort' },
    { value: log.avgHr, label: 'Average bpm' },
    { value: log.myzoneEffortPts, label: 'Effort points' },
  ];

  return (
    <>
      <FigureTiles figures={figures.filter(({ value }) => value !== null)} />
      <AddedWeightsNotice logId={log.id} />
      <RecapWeek day={log.day} logs={logs} />
      {hasDrawnFigures && (
        <>
          <Firsts log={log} logs={logs} />
          <ReminderOffer />
          {lifted.length > 0 && <NextTime loads={lifted} log={log} />}
        </>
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
  cell: { flexGrow: 1 },
  lift: { ...arrange.spread, rowGap: 0 },
});
