import { useEffect, useState } from 'react';
import { createListeners } from '@/lib/listeners';

function createLiveSource({ title, streamUrl: firstUrl }) {
  const listeners = createListeners();
  let streamUrl = firstUrl;
  return {
    isLive: true,
    lengthSec: Infinity,
    hasCaptions: false,
    // A browser hands a TV only what it plays by itself, without hls.js.
    find: async ({ isForTv }) => ({ uri: streamUrl, isStream: !isForTv }),
    findForTv: async () => ({ streamUrl, title, isLive: true }),
    onMoved: listeners.subscribe,
    moveTo(url) {
      if (!url || url === streamUrl) return;
      streamUrl = url;
      listeners.notify();
    },
  };
}

/** A live class as a source for `usePlayback`. It follows the instructor to another stream. */
export function useLiveSource(session) {
  const [source] = useState(() => createLiveSource(session));
  useEffect(() => source.moveTo(session.streamUrl), [source, session.streamUrl]);
  return source;
}
