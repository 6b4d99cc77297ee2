import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '../reportProblem';

/** A download, and a stream that hls.js plays, have an address that only this page can read. */
export const hasPrivateAddress = (video) => video.src.startsWith('blob:');

/** Reports `{isAvailable}` and `{isCasting}` for a browser's video element, and returns how to stop. */
export function watchRemotePlayback(video, onChange) {
  const { remote } = video;
  const watching = new AbortController();
  const onState = () => onChange({ isCasting: remote.state !== 'disconnected' });
  for (const event of ['connecting', 'connect', 'disconnect']) {
    remote.addEventListener(event, onState, watching);
  }

  let seesTv = false;
  // A browser finds no TV for a private address, so then she may always look for one.
  function reportAvailability(isSeen = seesTv) {
    seesTv = isSeen;
    onChange({ isAvailable: seesTv || hasPrivateAddress(video) });
  }
  video.addEventListener('loadstart', () => reportAvailability(), watching);
  const watchId = remote
    .watchAvailability(reportAvailability)
    // NotSupportedError means that the browser looks for TVs only once she asks.
    .catch((error) => reportAvailability(error.name === 'NotSupportedError'));

  return () => {
    watching.abort();
    watchId.then((id) => id && remote.cancelWatchAvailability(id)).catch(reportProblem);
  };
}

/** Shows or hides the captions in Safari's stream, also after it loads again. Returns how to stop. */
export function showStreamCaptions({ textTracks }, isShown) {
  function apply() {
    const [track] = [...textTracks].filter(({ kind }) => kind === 'subtitles');
    if (track) track.mode = isShown ? 'showing' : 'disabled';
  }
  apply();
  // Safari also turns a track on by itself, for someone whose system asks for captions.
  const watching = new AbortController();
  for (const event of ['addtrack', 'change']) textTracks.addEventListener(event, apply, watching);
  return () => watching.abort();
}

/**
 * Opens the browser's list of TVs, where she can also disconnect. It must follow a tap.
 * Resolves to whether she chose anything.
 */
export async function chooseTv({ remote }) {
  try {
    await remote.prompt();
    return true;
  } catch (cause) {
    if (cause.name === 'NotAllowedError') return false;
    throw new ReadableError('We couldn’t find a TV.', { cause });
  }
}
