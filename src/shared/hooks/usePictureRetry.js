import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { retryDelayMs } from '@/lib/retry';
import { serverReach } from '@/services/server/serverReach';

const TIMED_RETRIES = 5;

/**
 * A picture's `source`, which is null after `onError` until it is worth trying again: a few times
 * by the clock, and whenever the connection changes or she comes back to the app.
 */
export function usePictureRetry(uri) {
  const [failure, setFailure] = useState(null);
  const { count = 0, isWaiting = false } = failure && failure.uri === uri ? failure : {};

  useEffect(() => {
    if (!isWaiting) return undefined;
    const retry = () => setFailure({ uri, count, isWaiting: false });
    const timer = count <= TIMED_RETRIES ? setTimeout(retry, retryDelayMs(count)) : undefined;
    const stops = [onlineManager, focusManager, serverReach].map((news) => news.subscribe(retry));
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [uri, count, isWaiting]);

  return {
    source: isWaiting ? null : uri,
    onError: () => setFailure({ uri, count: count + 1, isWaiting: true }),
  };
}
