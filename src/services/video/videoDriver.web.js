import { createListeners } from '@/lib/listeners';
import { elementSourceOf, openStream, playsHlsItself } from './hlsStream';
import { takeOpenedStream } from './opening.web';

/** Has the browser fetch a plain file around `seconds`, by seeking there in a video that is never shown. */
function fetchAround(uri, seconds) {
  const scout = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
  scout.onloadedmetadata = () => (scout.currentTime = seconds);
  scout.onseeked = () => {
    scout.removeAttribute('src');
    scout.load();
  };
}

/**
 * Works on the element inside the view at `hostRef`, because on the web expo-video has no HLS
 * library, leaves a refused `play()` uncaught, and waits for a `canplay` that WebKit may never fire.
 */
export function createVideoDriver(player, hostRef) {
  const video = hostRef.current.querySelector('video');
  const listeners = createListeners();
  const watching = new AbortController();
  let hls;
  let latestLoad;
  // A stream's failure is held back for as long as there is something left to play.
  let streamError;

  function reportStatus() {
    if (video.readyState >= video.HAVE_FUTURE_DATA && !video.seeking) {
      listeners.notify({ status: 'readyToPlay' });
    } else listeners.notify({ status: streamError ? 'error' : 'loading', error: streamError });
  }

  const on = (event, listener) => video.addEventListener(event, listener, watching);
  for (const event of ['canplay', 'playing', 'seeked', 'waiting']) on(event, reportStatus);
  on('error', () => listeners.notify({ status: 'error', error: video.error }));

  function attach(stream) {
    const { Events } = stream.constructor;
    hls = stream;
    hls.on(Events.FRAG_LOADED, () => (streamError = undefined));
    hls.on(Events.ERROR, (event, { fatal, response, error }) => {
      if (!fatal && !(response?.code >= 400)) return;
      streamError = Object.assign(error, { status: response?.code });
      reportStatus();
    });
    hls.attachMedia(video);
  }

  function detach() {
    hls?.destroy();
    hls = undefined;
    streamError = undefined;
  }

  return {
    watch: listeners.subscribe,

    async load({ uri, isStream, captionedUri }, startSec) {
      const thisLoad = Symbol();
      latestLoad = thisLoad;
      detach();
      if (!isStream || playsHlsItself()) {
        video.src = elementSourceOf({ uri, captionedUri });
        if (startSec !== undefined) video.currentTime = startSec;
        return;
      }
      const stream = takeOpenedStream(uri, startSec) ?? (await openStream(uri, startSec));
      if (latestLoad === thisLoad) attach(stream);
      else stream.destroy();
    },

    // Its other rejections mean that a pause or a new source came first, or that the error event has fired.
    play: () =>
      video.play().then(
        () => true,
        (error) => error.name !== 'NotAllowedError',
      ),

    /** Puts what a jump to `seconds` will ask for in the browser's cache. */
    async prepareJumpTo(seconds) {
      if (!hls && video.src.startsWith('http')) fetchAround(video.src, seconds);
      const segment = hls?.levels[0]?.details?.fragments.find(({ end }) => end > seconds + 0.25);
      // If this fails, so will the jump, and that says why.
      if (segment) await Promise.allSettled([fetch(segment.url).then((reply) => reply.blob())]);
    },

    release() {
      latestLoad = undefined;
      watching.abort();
      detach();
      // expo-video would keep its timer running, and the element its download.
      player.timeUpdateEventInterval = 0;
      video.removeAttribute('src');
      video.load();
    },
  };
}
