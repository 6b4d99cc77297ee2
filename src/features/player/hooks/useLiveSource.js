import { useEffect, useState } from 'react';
import { createListeners } from '@/lib/listeners';
import { liveCopy } from '@/shared/copy/live';

function createLiveSource({ title, streamUrl: firstUrl }) {
  const listeners = createListeners();
  let streamUrl = firstUrl;
  let isOver = false;
  return {
    isLive: true,
    lengthSec: Infinity,
    hasCaptions: false,
    // A browser hands a TV only what it plays by itself, without hls.js.
    find: async ({ isForTv }) => ({ uri: streamUrl, isStream: !isForTv }),
    findForTv: async () => ({ streamUrl, title, isLive: true }),
    onMoved: listeners.subscribe,
    isOver: () => isOver,
    follow(session) {
      isOver = session.state in liveCopy.closed;
      if (session.streamUrl === streamUrl) return;
      streamUrl = session.streamUrl;
      listeners.notify();
    },
  };
}

/** A live class as a source for `usePlayback`. It follows the instructor to another stream. */
export function useLiveSource(session) {
  const [source] = useState(() => createLiveSource(session));
  useEffect(() => source.follow(session), [source, session]);
  return source;
}
