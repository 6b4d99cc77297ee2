import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchAlertTaps } from '@/services/device/alerts';
import { stackAt } from './linking';

/** Opens the screen that a tapped alert is about. A tap waits until the member's own screens are up. */
export function useAlertTaps(routes, navigation) {
  useEffect(() => {
    return watchAlertTaps((path) => {
      const { name, params, state } = stackAt(`/app${path}`, routes)?.at(-1) ?? {};
      if (state) navigation.dispatch(StackActions.popTo(name, { screen: state.routes[0].name }));
      else if (name) navigation.navigate(name, params);
    });
  }, [routes, navigation]);
}
