import { newBestsIn } from '@fourte/rules/programs/recap';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, Text } from 'react-native';
import { ReminderOffer } from '@/features/reminders/components/ReminderOffer';
import { Row } from '@/shared/components/controls/Row';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Card } from '@/shared/components/layout/Card';
import { Grid } from '@/shared/components/layout/Grid';
import { Section } from '@/shared/components/layout/Section';
import { useMoveName } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, colors, text } from '@/shared/theme';
import { formatLoad } from '@/shared/utils/format';
import { useStepOfLoad } from '../hooks/useStepOfLoad';
import { LoadAdvice } from './LoadAdvice';
import { RecapWeek } from './RecapWeek';

export function RecapBody({ log, logs }) {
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

const styles = StyleSheet.create({
  nextLoad: { ...arrange.tight, flexGrow: 1 },
});
