import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { NextLiveRow } from '@/features/live/components/NextLiveRow';
import { usePlan } from '@/features/programs/hooks/usePlan';
import { Chip } from '@/shared/components/controls/Chip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { SyncProblems } from '@/shared/components/status/SyncProblems';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { AccessNotices } from '../components/AccessNotices';
import { ComingUp } from '../components/ComingUp';
import { LevelOffer } from '../components/LevelOffer';
import { PickedClasses } from '../components/PickedClasses';
import { ResumeRows } from '../components/ResumeRows';
import { TodaysPlan } from '../components/TodaysPlan';
import { WeekCard } from '../components/WeekCard';

// Wider screens have these in the side rail.
const CORNER_LINKS = { Progress: ChartLine, Settings };
const CHIP_LINKS = { Programs: CalendarDays, Downloads: Download };

export function TodayScreen({ navigation }) {
  const { isPhone } = useFormFactor();
  const plan = usePlan();
  // The picks judge the whole catalog, so they wait until her workout is on the screen.
  const hasDrawnPlan = useDeferredValue(true, false);
  const linksAs = (Link, icons) =>
    Object.entries(icons).map(([name, icon]) => (
      <Link key={name} icon={icon} label={name} onPress={() => navigation.navigate(name)} />
    ));

  return (
    <Page
      width="page"
      eyebrow={formatDay(plan.today, 'weekday')}
      title="Today"
      actions={isPhone && linksAs(RoundButton, CORNER_LINKS)}
    >
      <AccessNotices hasProgram={Boolean(plan.enrollment)} />
      <SyncProblems />
      <Columns
        first={
          <>
            <ResumeRows plan={plan} />
            <TodaysPlan plan={plan} />
            <LevelOffer />
          </>
        }
        second={
          <>
            <WeekCard plan={plan} />
            <NextLiveRow />
            {isPhone ? (
              <View style={arrange.wrap}>{linksAs(Chip, CHIP_LINKS)}</View>
            ) : (
              <ComingUp plan={plan} />
            )}
          </>
        }
      />
      {hasDrawnPlan && <PickedClasses />}
    </Page>
  );
}
