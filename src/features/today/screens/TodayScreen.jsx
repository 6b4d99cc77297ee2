import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { NextLiveRow } from '@/features/live/components/NextLiveRow';
import { useAgenda } from '@/features/programs/hooks/useAgenda';
import { describeWhen, numberOfDay } from '@/features/programs/utils/programWords';
import { Chip } from '@/shared/components/controls/Chip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { Notice } from '@/shared/components/status/Notice';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { arrange } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { LevelOffer } from '../components/LevelOffer';
import { PickedClasses } from '../components/PickedClasses';
import { ResumeRows } from '../components/ResumeRows';
import { TodaysProgram } from '../components/TodaysProgram';
import { WeekCard } from '../components/WeekCard';

// Wider screens have these in the side rail.
const CORNER_LINKS = { Progress: ChartLine, Settings };
const CHIP_LINKS = { Programs: CalendarDays, Downloads: Download };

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
          title={day.title ?? `Day ${day.dayIndex}`}
          detail={joinFacts(describeWhen(date, today), `${minutes} min`)}
          onPress={() => navigation.navigate('ProgramDetail', { programId: enrollment.programId })}
        />
      ))}
    </Section>
  );
}

export function TodayScreen({ navigation }) {
  const { isPhone } = useFormFactor();
  const agenda = useAgenda();
  // The picks judge the whole catalog, so they wait until her workout is on the screen.
  const hasDrawnWorkout = useDeferredValue(true, false);
  const linksAs = (Link, icons) =>
    Object.entries(icons).map(([name, icon]) => (
      <Link key={name} icon={icon} label={name} onPress={() => navigation.navigate(name)} />
    ));

  return (
    <Page
      width="page"
      eyebrow={formatDay(agenda.today, 'weekday')}
      title="Today"
      actions={isPhone && linksAs(RoundButton, CORNER_LINKS)}
    >
      <AccessNotices hasProgram={Boolean(agenda.enrollment)} />
      <SyncProblems />
      <Columns
        first={
          <>
            <ResumeRows agenda={agenda} />
            <TodaysProgram agenda={agenda} />
            <LevelOffer />
          </>
        }
        second={
          <>
            <WeekCard agenda={agenda} />
            <NextLiveRow />
            {isPhone ? (
              <View style={arrange.wrap}>{linksAs(Chip, CHIP_LINKS)}</View>
            ) : (
              <ComingUp agenda={agenda} />
            )}
          </>
        }
      />
      {hasDrawnWorkout && <PickedClasses />}
    </Page>
  );
}
