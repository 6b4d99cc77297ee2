import { breakOn, isDayOff } from '@fourte/rules/programs/breaks';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ChartLine from '@lucide/icons/icons/chart-line';
import Download from '@lucide/icons/icons/download';
import Lock from '@lucide/icons/icons/lock';
import Settings from '@lucide/icons/icons/settings';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmEmailNotice } from '@/features/account/components/ConfirmEmailNotice';
import { LifeStageCheckIn } from '@/features/profile/components/LifeStageCheckIn';
import {
  describeMinutes,
  describeWhen,
  numberOfDay,
  titleOfDay,
} from '@/features/programs/utils/programWords';
import { Chip } from '@/shared/components/controls/Chip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useAgenda } from '@/shared/state/useAgenda';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { laterPart, useSecondLoad } from '@/shared/state/useSecondLoad';
import { arrange, colors } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { BreakCard } from '../components/BreakCard';
import { LevelOffer } from '../components/LevelOffer';
import { ResumeRows } from '../components/ResumeRows';
import { StageProgramRow } from '../components/StageProgramRow';
import { TodayCard } from '../components/TodayCard';
import { TodaysProgram } from '../components/TodaysProgram';
import { WeekCard } from '../components/WeekCard';
import { WorkoutCard } from '../components/WorkoutCard';
import { usePicks } from '../hooks/usePicks';
import { scheduledWorkoutOf, todaysLessonOf } from '../utils/scheduledLessons';

const NextLiveRow = laterPart((secondLoad) => secondLoad.NextLiveRow);
const PickedClasses = laterPart((secondLoad) => secondLoad.PickedClasses);
const StrengthGain = laterPart((secondLoad) => secondLoad.StrengthGain);

const CORNER_LINKS = { Downloads: Download, Settings };
const NAMED_LINKS = { Programs: CalendarDays, Progress: ChartLine };

function describeOffline({ entitlement, entitled }) {
  if (entitled) return 'Offline. Downloads still play, and what you log syncs later.';
  return entitlement?.active
    ? 'Offline for 30 days. Connect for a moment to unlock your classes.'
    : 'Offline. What you log syncs later.';
}

/** What she can't play just now, and why. */
function AccessNotices({ hasProgram }) {
  const navigation = useNavigation();
  const access = useEntitlement();
  return (
    <>
      <OfflineNotice message={describeOffline(access)} />
      {hasProgram && access.hasLapsed && (
        <Notice
          icon={Lock}
          message="Your plan has ended. Your history and free classes stay open."
          action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
    </>
  );
}

const WORKOUTS_SHOWN = 3;

function ComingUp({ agenda: { enrollment, schedule, today } }) {
  const navigation = useNavigation();
  const later = schedule.filter(({ date }) => date > today).slice(0, WORKOUTS_SHOWN);
  if (later.length === 0) return null;
  return (
    <Section title="Coming up">
      {later.map(({ day, date, minutes }) => (
        <TrainingDayRow
          key={day.dayIndex}
          compact
          number={numberOfDay(enrollment.program, day)}
          title={titleOfDay(day)}
          detail={joinFacts(describeWhen(date, today), describeMinutes(minutes))}
          onPress={() => navigation.navigate('ProgramDetail', { programId: enrollment.programId })}
        />
      ))}
    </Section>
  );
}

/** In place of her pick, once she has trained. */
function DoneCard({ logs }) {
  const navigation = useNavigation();
  const lines = logs.map(({ title, minutes }) => joinFacts(title, describeMinutes(minutes)));
  return (
    <TodayCard
      color={colors.success}
      eyebrow="Well done"
      title="Done for today"
      detail={lines.join('\n')}
    >
      <View style={arrange.wrap}>
        <Chip
          label="See your workout"
          onPress={() => navigation.navigate('WorkoutRecap', { logId: logs.at(-1).id })}
        />
      </View>
    </TodayCard>
  );
}

/** These come after her workout, so that a small phone shows its button. */
function Questions() {
  return (
    <>
      <LifeStageCheckIn />
      <LevelOffer />
      <ConfirmEmailNotice />
    </>
  );
}

/** Wider screens have these in the side rail. */
function PhoneLinks() {
  const navigation = useNavigation();
  return (
    <View style={arrange.wrap}>
      {Object.entries(NAMED_LINKS).map(([name, icon]) => (
        <Chip
          key={name}
          icon={icon}
          label={name}
          style={styles.link}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

export function TodayScreen({ navigation }) {
  const restOfApp = useSecondLoad();
  const { isPhone } = useFormFactor();
  const agenda = useAgenda();
  const { lead, doneLogs, others, why } = usePicks(agenda);
  const [sheet, setSheet] = useState(null);
  const { profile, today } = agenda;
  const currentBreak = breakOn(profile.breaks, today);
  // Without a workout's tall card, the first column is the shorter one.
  const hasWorkoutCard = Boolean(todaysLessonOf(agenda));
  const comingUp = !isPhone && <ComingUp agenda={agenda} />;
  const isProgramBeside = !isPhone && Boolean(lead);
  const program = !isDayOff(profile.breaks, today) && (
    <TodaysProgram agenda={agenda} leads={!lead && doneLogs.length === 0} onOpenSheet={setSheet} />
  );
  // After the card with her main button, which old workouts would otherwise push out of sight.
  const leftEarlier = <ResumeRows agenda={agenda} earlier />;

  return (
    <Page
      width="page"
      eyebrow={formatDay(today, 'weekday')}
      title="Today"
      actions={
        isPhone &&
        Object.entries(CORNER_LINKS).map(([name, icon]) => (
          <RoundButton
            key={name}
            icon={icon}
            label={name}
            onPress={() => navigation.navigate(name)}
          />
        ))
      }
    >
      {isPhone && <PhoneLinks />}
      <AccessNotices hasProgram={Boolean(agenda.enrollment)} />
      <SyncProblems />
      <Columns
        first={
          <>
            <ResumeRows agenda={agenda} />
            {currentBreak && (
              <BreakCard
                current={currentBreak}
                today={today}
                onEdit={() => setSheet('currentBreak')}
              />
            )}
            <StageProgramRow agenda={agenda} />
            {lead && (
              <WorkoutCard
                workout={lead}
                eyebrow="Today’s pick"
                onAdjust={() => setSheet('adjust')}
              />
            )}
            {doneLogs.length > 0 && <DoneCard logs={doneLogs} />}
            {lead && leftEarlier}
            {!isProgramBeside && program}
            {!lead && leftEarlier}
            {!hasWorkoutCard && <Questions />}
            {!hasWorkoutCard && comingUp}
          </>
        }
        second={
          <>
            {hasWorkoutCard && <Questions />}
            <WeekCard agenda={agenda} onOpenSheet={setSheet} />
            {agenda.week.isComplete && <StrengthGain />}
            <NextLiveRow />
            {isProgramBeside && program}
            {hasWorkoutCard && comingUp}
          </>
        }
      />
      {sheet && (
        <Loaded query={restOfApp}>
          {({ TodaySheets }) => (
            <TodaySheets
              sheet={sheet}
              workout={lead ?? scheduledWorkoutOf(agenda)}
              currentBreak={currentBreak}
              agenda={agenda}
              onChange={setSheet}
            />
          )}
        </Loaded>
      )}
      <PickedClasses picks={others} why={why} />
    </Page>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
});
