import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { AppFrame } from './AppFrame';
import { SideRail } from './SideRail';
import { useAlertTaps } from './useAlertTaps';

/** Sets the side rail beside a member's screens, from tablet width. */
export function MemberFrame({ routes, state, navigation, children }) {
  const { isPhone } = useFormFactor();
  useAlertTaps(routes, navigation);
  const hasRail = !isPhone && !routes[state.routes[state.index].name].fullScreen;
  return (
    <AppFrame rail={hasRail && <SideRail state={state} navigation={navigation} />}>
      {children}
    </AppFrame>
  );
}
