import Cast from '@lucide/icons/icons/cast';
import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import {
  chooseTv,
  hasPrivateAddress,
  showStreamCaptions,
  watchRemotePlayback,
} from '@/services/video/remotePlayback';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useOnline } from '@/shared/hooks/useOnline';
import { useCaptionsSwitch } from '@/shared/state/useVideoSettings';
import { CastFailedSheet } from './CastFailedSheet';

const giveTvAnAddress = (video, playback) => hasPrivateAddress(video) && playback.shareWithTv(true);

/** The browser's own casting of the class's video. The element goes on steering the TV. */
function useRemotePlayback({ hostRef, playback }) {
  const [state, setState] = useState({ isAvailable: false, isCasting: false });
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const video = hostRef.current?.querySelector('video');
    if (!video?.remote) return undefined;
    return watchRemotePlayback(video, (change) => {
      setState((now) => ({ ...now, ...change }));
      // She can also start casting from the browser's own menu.
      if (change.isCasting) giveTvAnAddress(video, playback);
      else if (change.isCasting === false) playback.shareWithTv(false);
    });
  }, [hostRef, playback]);

  async function choose() {
    const video = hostRef.current.querySelector('video');
    try {
      await giveTvAnAddress(video, playback);
      if (!(await chooseTv(video)) && !state.isCasting) playback.shareWithTv(false);
    } catch (error) {
      reportProblem(error);
      setHasFailed(true);
      // If changing the address outlasted her tap, the address stays, so that her next tap works at once.
      if (error.cause?.name !== 'InvalidAccessError') playback.shareWithTv(false);
    }
  }

  return { ...state, choose, hasFailed, dismissFailure: () => setHasFailed(false) };
}

export function CastButton({ hostRef, playback, source, hideCaptions }) {
  const online = useOnline();
  const tv = useRemotePlayback({ hostRef, playback });
  const [wantsCaptions] = useCaptionsSwitch();
  const captionsTv = tv.isCasting && wantsCaptions && !hideCaptions;
  useEffect(() => {
    const video = hostRef.current?.querySelector('video');
    return video && source.hasCaptions ? showStreamCaptions(video, captionsTv) : undefined;
  }, [hostRef, source, captionsTv]);

  return (
    <>
      {((online && tv.isAvailable) || tv.isCasting) && (
        <RoundButton
          icon={Cast}
          label={tv.isCasting ? 'Stop casting' : 'Cast to a TV'}
          active={tv.isCasting}
          onPress={tv.choose}
        />
      )}
      {tv.hasFailed && <CastFailedSheet onClose={tv.dismissFailure} />}
    </>
  );
}
