import Cast from 'lucide-react-native/icons/cast';
import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { chooseTv, watchRemotePlayback } from '@/services/video/remotePlayback';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { CastFailedSheet } from './CastFailedSheet';

/** The browser's own casting of the video in `videoHost`. The element goes on steering the TV. */
function useRemotePlayback({ videoHost, media }) {
  const [state, setState] = useState({ isAvailable: false, isCasting: false });
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const video = videoHost.current?.querySelector('video');
    if (!video?.remote || !media.url) return undefined;
    return watchRemotePlayback(video, (change) => setState((now) => ({ ...now, ...change })));
  }, [videoHost, media.url]);

  function choose() {
    chooseTv(videoHost.current.querySelector('video')).catch((error) => {
      reportProblem(error);
      setHasFailed(true);
    });
  }

  return {
    canCast: Boolean(media.url) && (state.isAvailable || state.isCasting),
    isCasting: state.isCasting,
    choose,
    hasFailed,
    dismissFailure: () => setHasFailed(false),
  };
}

export function CastButton({ videoHost, media }) {
  const tv = useRemotePlayback({ videoHost, media });
  return (
    <>
      {tv.canCast && (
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
