import { useIsFocused, useRoutePath } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { takeBrowserBack } from '@/services/device/browserBack';

/** Gives the browser's Back button to `onBack`, while there is one and this screen is in front. */
export function useBackButton(onBack) {
  const isWanted = useIsFocused() && Boolean(onBack);
  const [path] = useRoutePath().split('?');
  const handleBack = useEffectEvent(() => onBack());
  useEffect(() => (isWanted ? takeBrowserBack(path, handleBack) : undefined), [isWanted, path]);
}
