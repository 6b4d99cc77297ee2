const HLS_TYPE = 'application/vnd.apple.mpegurl';

const SETTINGS = {
  startLevel: 0,
  // The first segment is fetched even before there is a video element to play it in.
  startFragPrefetch: true,
  // After a seek, hls.js would wait up to 4 s for a sharper picture. She would rather keep moving.
  maxStarvationDelay: 0.15,
  capLevelToPlayerSize: true,
  maxMaxBufferLength: 120,
  backBufferLength: 30,
};

/** Chrome also claims to play HLS but fails on some streams. `ManagedMediaSource` marks a recent Safari. */
export const playsHlsItself = () =>
  Boolean(document.createElement('video').canPlayType(HLS_TYPE)) &&
  ('ManagedMediaSource' in window || !('MediaSource' in window));

/** What a video element plays without hls.js. */
export const elementSourceOf = ({ uri, captionedUri }) => (playsHlsItself() && captionedUri) || uri;

/** An hls.js instance that has begun to load `uri`. Without `startSec`, it joins a live stream at its edge. */
export async function openStream(uri, startSec = -1) {
  const { default: Hls } = await import('hls.js');
  const hls = new Hls({ ...SETTINGS, startPosition: startSec });
  hls.loadSource(uri);
  return hls;
}
