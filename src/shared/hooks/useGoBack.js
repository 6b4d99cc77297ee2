import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to the first screen if a link opened this one. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  }, [navigation]);
}
