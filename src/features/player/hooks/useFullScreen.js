import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';

/** `[isFilled, toggle]`. The native full screen would force its own controls, so the Player fills the screen itself. */
export function useFullScreen() {
  const [isFilled, setIsFilled] = useState(false);

  // Sideways even if she has locked her phone's rotation.
  useEffect(() => {
    if (!isFilled) return undefined;
    lockAsync(OrientationLock.LANDSCAPE).catch(reportProblem);
    return () => {
      unlockAsync().catch(reportProblem);
    };
  }, [isFilled]);

  return [isFilled, () => setIsFilled(!isFilled)];
}
