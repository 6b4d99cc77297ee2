import { onlineManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { Spinner } from '@/shared/components/status/Spinner';
import { ENTITLEMENT_PATH, useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useProfile } from '@/shared/state/useProfile';
import { laterPart } from '@/shared/state/useSecondLoad';
import { colors } from '@/shared/theme';
import { stackAt } from './linking';
import { MainTabs } from './MainTabs';
import { MemberFrame } from './MemberFrame';
import { Navigation } from './Navigation';
import { CONFIRMING_ROUTES, MEMBER_ROUTES, ONBOARDING_ROUTES, TAB_ROUTES } from './routes';

const ROUTES = { Tabs: { component: MainTabs, tabs: TAB_ROUTES }, ...MEMBER_ROUTES };

const BackgroundWork = laterPart((secondLoad) => secondLoad.BackgroundWork);

/** Undefined leaves it to the current address. */
function firstState(wantedPath, meetsPaywall) {
  const wanted = wantedPath ? stackAt(wantedPath, ROUTES) : undefined;
  if (!meetsPaywall) return wanted && { routes: wanted };
  // Not a second Paywall, nor a class that would play unseen.
  const beneath = wanted?.filter(({ name }) => !ROUTES[name].fullScreen) ?? [{ name: 'Tabs' }];
  return { routes: [...beneath, { name: 'Paywall' }] };
}

const PATIENCE_MS = 4000;

/** On a device that is new to her, waits a moment for her plan and history, or all would look locked and empty. */
function FirstVisit({ children }) {
  const { queryClient, sync } = useMemberData();
  const { entitlement } = useEntitlement();
  const [isWaiting, setIsWaiting] = useState(!entitlement && onlineManager.isOnline());

  useEffect(() => {
    if (!isWaiting) return undefined;
    const goOn = () => setIsWaiting(false);
    const check = queryClient.refetchQueries(
      { queryKey: [ENTITLEMENT_PATH] },
      { cancelRefetch: false },
    );
    Promise.all([check, sync().catch(reportProblem)]).then(goOn);
    const timer = setTimeout(goOn, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, queryClient, sync]);

  if (!isWaiting) return children;
  return (
    <View style={styles.screen}>
      <Spinner />
    </View>
  );
}

export function MemberNavigation({ wantedPath }) {
  const { emailConfirmed, goal, level, daysPerWeek } = useProfile().profile;
  const isOnboarded = Boolean(goal && level && daysPerWeek);
  const { entitled } = useEntitlement();
  const [wasOnboarded] = useState(isOnboarded);
  const meetsPaywall = !wasOnboarded && !entitled;
  const initialState = useMemo(
    () => firstState(wantedPath, meetsPaywall),
    [wantedPath, meetsPaywall],
  );

  if (!isOnboarded && !emailConfirmed) return <Navigation key="email" routes={CONFIRMING_ROUTES} />;
  if (!isOnboarded) return <Navigation key="onboarding" routes={ONBOARDING_ROUTES} />;
  return (
    <FirstVisit>
      <Navigation routes={ROUTES} Frame={MemberFrame} initialState={initialState} />
      <BackgroundWork />
    </FirstVisit>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
