import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { chooseTv, watchRemotePlayback } from '@/services/video/remotePlayback';

/** The browser's own casting of the video in `videoHost`. The element goes on steering the TV. */
export function useRemotePlayback({ videoHost, media }) {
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
