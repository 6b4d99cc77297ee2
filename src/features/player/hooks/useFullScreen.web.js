import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';

export function useFullScreen() {
  const [isFilled, setIsFilled] = useState(false);

  // The whole page goes full screen, not the video, so that sheets still show. An iPhone's browser can't.
  useEffect(() => {
    if (!isFilled || !document.fullscreenEnabled) return undefined;
    const followBrowser = () => setIsFilled(document.fullscreenElement !== null);
    document.addEventListener('fullscreenchange', followBrowser);
    document.documentElement.requestFullscreen().catch(reportProblem);
    return () => {
      document.removeEventListener('fullscreenchange', followBrowser);
      if (document.fullscreenElement) document.exitFullscreen().catch(reportProblem);
    };
  }, [isFilled]);

  return [isFilled, () => setIsFilled(!isFilled)];
}
