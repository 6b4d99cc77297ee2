import { goalOf } from '@fourte/rules/profile/lifeStage';
import { GOALS, LEVELS } from '@fourte/rules/vocabulary';
import Bell from '@lucide/icons/icons/bell';
import Download from '@lucide/icons/icons/download';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import FileDown from '@lucide/icons/icons/file-down';
import FileText from '@lucide/icons/icons/file-text';
import HeartPulse from '@lucide/icons/icons/heart-pulse';
import Shield from '@lucide/icons/icons/shield';
import UserX from '@lucide/icons/icons/user-x';
import { ContactRow } from '@/features/paywall/components/ContactRow';
import { Row } from '@/shared/components/controls/Row';
import { Avatar } from '@/shared/components/display/Avatar';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { Loaded } from '@/shared/components/status/Loaded';
import { useApiQuery } from '@/shared/state/useApiQuery';
import { ENTITLEMENT_PATH } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';
import { joinFacts } from '@/shared/utils/format';
import { AccountRows } from '../components/AccountRows';
import { PlanRows } from '../components/PlanRows';
import { VideoRows } from '../components/VideoRows';

export function SettingsScreen({ navigation }) {
  const { profile } = useProfile();
  const entitlementQuery = useApiQuery(ENTITLEMENT_PATH);
  const { displayName, email, level } = profile;
  const opens = (screen, params) => () => navigation.navigate(screen, params);

  const aboutHer = (
    <>
      <Section title="Profile">
        <Row
          leading={<Avatar member={profile} />}
          title={displayName}
          detail={email}
          onPress={opens('EditProfile')}
        />
        <Row
          icon={Dumbbell}
          title="Training profile"
          detail={joinFacts(GOALS[goalOf(profile)], LEVELS[level])}
          onPress={opens('TrainingProfile')}
        />
      </Section>
      <Section title="Your plan">
        <Loaded query={entitlementQuery}>
          {(entitlement) => <PlanRows entitlement={entitlement} />}
        </Loaded>
      </Section>
      <Section title="Devices">
        <Row icon={Bell} title="Notifications" onPress={opens('Reminders')} />
        <Row icon={HeartPulse} title="Heart rate monitors" onPress={opens('Monitors')} />
        <Row icon={Download} title="Downloads" onPress={opens('Downloads')} />
        <VideoRows />
      </Section>
    </>
  );
  const aboutTheAccount = (
    <>
      <Section title="Privacy and help">
        <Row icon={UserX} title="Blocked members" onPress={opens('BlockedMembers')} />
        <Row icon={FileDown} title="Download your data" onPress={opens('YourData')} />
        <Row icon={Shield} title="Privacy" onPress={opens('Legal', { page: 'privacy' })} />
        <Row icon={FileText} title="Terms of use" onPress={opens('Legal', { page: 'terms' })} />
        <ContactRow />
      </Section>
      <Section title="Account">
        <AccountRows />
      </Section>
    </>
  );

  return (
    <Page back="phone" width="page" eyebrow="Your account" title="Settings">
      <Columns first={aboutHer} second={aboutTheAccount} />
    </Page>
  );
}
