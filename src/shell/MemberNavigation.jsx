import { useMemo, useState } from 'react';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useProfile } from '@/shared/state/useProfile';
import { FirstVisit } from './FirstVisit';
import { stackAt } from './linking';
import { MainTabs } from './MainTabs';
import { Navigation } from './Navigation';
import { MEMBER_ROUTES, ONBOARDING_ROUTES, TAB_ROUTES } from './routes';
import { useSecondLoad } from './useSecondLoad';

const ROUTES = { Tabs: { component: MainTabs, tabs: TAB_ROUTES }, ...MEMBER_ROUTES };

/** Undefined leaves it to the current address. */
function firstState(wantedPath, meetsPaywall) {
  const wanted = wantedPath ? stackAt(wantedPath, ROUTES) : undefined;
  if (!meetsPaywall) return wanted && { routes: wanted };
  // Not a second Paywall, nor a class that would play unseen.
  const beneath = wanted?.filter(({ name }) => !ROUTES[name].fullScreen) ?? [{ name: 'Tabs' }];
  return { routes: [...beneath, { name: 'Paywall' }] };
}

export function MemberNavigation({ wantedPath }) {
  const { goal, level, daysPerWeek } = useProfile().profile;
  const isOnboarded = Boolean(goal && level && daysPerWeek);
  const { entitled } = useEntitlement();
  const [wasOnboarded] = useState(isOnboarded);
  const meetsPaywall = !wasOnboarded && !entitled;
  const initialState = useMemo(
    () => firstState(wantedPath, meetsPaywall),
    [wantedPath, meetsPaywall],
  );
  const BackgroundWork = useSecondLoad().data?.BackgroundWork;

  if (!isOnboarded) return <Navigation key="onboarding" routes={ONBOARDING_ROUTES} />;
  return (
    <FirstVisit>
      <Navigation routes={ROUTES} initialState={initialState} />
      {BackgroundWork && <BackgroundWork />}
    </FirstVisit>
  );
}
