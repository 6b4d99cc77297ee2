import { useEffect, useEffectEvent, useState } from 'react';
import { useCastDevice, useRemoteMediaClient } from 'react-native-google-cast';
import { reportProblem } from '@/services/reportProblem';
import { playOnTv, stopCasting } from '@/services/video/chromecast';

// Otherwise locking the phone would look like the end of the session.
const THROUGH_LOCKS = { ignoreSessionUpdatesInBackground: true };

/** Moves the class to the Chromecast that she picks, for as long as the session and the class last. */
export function useChromecast({ player, media, readPosition, onRemoteChange }) {
  const client = useRemoteMediaClient(THROUGH_LOCKS);
  const deviceName = useCastDevice(THROUGH_LOCKS)?.friendlyName;
  const [hasFailed, setHasFailed] = useState(false);
  const isCasting = Boolean(client && deviceName && media.url);

  const announce = useEffectEvent(onRemoteChange);
  const leave = useEffectEvent(() => client && stopCasting());
  const start = useEffectEvent(() => {
    player.pause();
    return playOnTv(client, {
      media,
      startSec: readPosition(),
      onFailure(error) {
        reportProblem(error);
        setHasFailed(true);
        stopCasting();
      },
    });
  });

  useEffect(() => {
    if (!isCasting) return undefined;
    const { controls, release } = start();
    announce({ deviceName, ...controls });
    return () => {
      release();
      announce(null);
    };
  }, [isCasting, client, deviceName]);

  useEffect(() => () => leave(), []);

  return { isCasting, hasFailed, dismissFailure: () => setHasFailed(false) };
}
