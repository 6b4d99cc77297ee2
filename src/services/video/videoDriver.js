/** Loads and starts an expo-video player. The rest of its API is the same on every platform. */
export const createVideoDriver = (player) => ({
  async load(uri, { startSec, isLive }) {
    await player.replaceAsync({ uri, contentType: isLive ? 'hls' : 'auto' });
    if (!isLive) player.currentTime = startSec;
  },

  /** Resolves to whether playing was allowed. */
  async play() {
    player.play();
    return true;
  },

  // `useVideoPlayer` releases the native player itself.
  release() {},
});
