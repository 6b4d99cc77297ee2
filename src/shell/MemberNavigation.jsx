import { useState } from 'react';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';
import { MainTabs } from './MainTabs';
import { Navigation } from './Navigation';
import { MEMBER_ROUTES, ONBOARDING_ROUTES, TAB_ROUTES } from './routes';
import { useSecondLoad } from './useSecondLoad';

const ROUTES = { Tabs: { component: MainTabs, tabs: TAB_ROUTES }, ...MEMBER_ROUTES };

const PAYWALL_OVER_TODAY = { routes: [{ name: 'Tabs' }, { name: 'Paywall' }] };

export function MemberNavigation() {
  const { goal, level, daysPerWeek } = useProfile().profile;
  const isOnboarded = Boolean(goal && level && daysPerWeek);
  const { entitled } = useEntitlement();
  const [wasOnboarded] = useState(isOnboarded);
  const BackgroundWork = useSecondLoad().data?.BackgroundWork;

  if (!isOnboarded) return <Navigation key="onboarding" routes={ONBOARDING_ROUTES} />;
  return (
    <>
      <Navigation
        routes={ROUTES}
        initialState={wasOnboarded || entitled ? undefined : PAYWALL_OVER_TODAY}
      />
      {BackgroundWork && <BackgroundWork />}
    </>
  );
}
