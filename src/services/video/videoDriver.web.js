const HLS_TYPE = 'application/vnd.apple.mpegurl';

/**
 * Works on the element inside the view at `hostRef`, because on the web expo-video
 * has no HLS library and leaves a refused `play()` uncaught.
 */
export function createVideoDriver(player, hostRef) {
  const video = hostRef.current.querySelector('video');
  let hls;
  let isReleased = false;

  return {
    async load(uri, { startSec, isLive }) {
      const Hls = isLive && !video.canPlayType(HLS_TYPE) && (await import('hls.js')).default;
      if (isReleased) return;
      hls?.destroy();
      if (Hls) {
        hls = new Hls();
        hls.loadSource(uri);
        hls.attachMedia(video);
      } else {
        video.src = uri;
        if (!isLive) video.currentTime = startSec;
      }
    },

    // Its other rejections mean that a pause or a new source came first, or that the error event has fired.
    play: () =>
      video.play().then(
        () => true,
        (error) => error.name !== 'NotAllowedError',
      ),

    release() {
      isReleased = true;
      hls?.destroy();
      // expo-video would keep its timer running, and the element its download.
      player.timeUpdateEventInterval = 0;
      video.removeAttribute('src');
      video.load();
    },
  };
}
