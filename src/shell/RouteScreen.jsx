import { memo } from 'react';
import { WelcomeScreen } from '@/features/account/screens/WelcomeScreen';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { ErrorBoundary } from './ErrorBoundary';
import { useSecondLoad } from './useSecondLoad';

const FIRST_SCREENS = { Welcome: WelcomeScreen, Today: TodayScreen };

function LaterScreen(props) {
  const secondLoad = useSecondLoad();
  const Screen = secondLoad.data?.[`${props.route.name}Screen`];
  if (Screen) return <Screen {...props} />;
  return (
    <Page>
      <Loaded query={secondLoad} />
    </Page>
  );
}

/** Draws the screen that a route names. */
export const RouteScreen = memo(function RouteScreen(props) {
  const Screen = FIRST_SCREENS[props.route.name] ?? LaterScreen;
  return (
    <ErrorBoundary>
      <Screen {...props} />
    </ErrorBoundary>
  );
});
