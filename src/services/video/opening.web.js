import { useVideoPlayer } from 'expo-video';
import { elementSourceOf, openStream, playsHlsItself } from './hlsStream';

let opening = null;

export function dropOpening() {
  opening?.hls?.destroy();
  opening?.video?.removeAttribute('src');
  opening?.video?.load();
  opening = null;
}

export async function fetchOpening({ uri, isStream, captionedUri, startSec }) {
  if (opening?.uri === uri && opening.startSec === startSec) return;
  dropOpening();
  const mine = { uri, startSec };
  opening = mine;

  if (!isStream || playsHlsItself()) {
    // What one element has fetched, the browser's cache gives to the next.
    mine.video = Object.assign(document.createElement('video'), {
      preload: 'metadata',
      src: elementSourceOf({ uri, captionedUri }),
      currentTime: startSec,
    });
    return;
  }

  const hls = await openStream(uri, startSec);
  if (opening !== mine) {
    hls.destroy();
    return;
  }
  mine.hls = hls;
  hls.once(hls.constructor.Events.ERROR, () => opening === mine && dropOpening());
}

/** Hands over the hls.js instance that has fetched this very opening, if there is one. */
export function takeOpenedStream(uri, startSec) {
  const hls = opening?.uri === uri && opening.startSec === startSec && opening.hls;
  if (hls) opening = null;
  else dropOpening();
  return hls || null;
}

export const usePlayerFor = () => useVideoPlayer(null);
