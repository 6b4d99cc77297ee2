import { AppState } from 'react-native';
import {
  CastContext,
  MediaHlsSegmentFormat,
  MediaHlsVideoSegmentFormat,
  MediaPlayerIdleReason,
  MediaPlayerState,
  MediaStreamType,
} from 'react-native-google-cast';
import { createListeners } from '@/lib/listeners';
import { reportProblem } from '../reportProblem';

const PROGRESS_EVERY_SEC = 0.5;
// A TV that is playing reports far more often than this, unless the app was asleep or out of reach.
const SILENCE_MS = 4000;
const CAPTIONS_TRACK = {
  id: 1,
  type: 'text',
  subtype: 'captions',
  contentType: 'text/vtt',
  name: 'Captions',
  language: 'en-US',
};

// The native side reads every key that is present, so a missing value must have no key.
function loadRequest({ streamUrl, videoUrl, captionsUrl, title, thumbUrl, isLive }, startSec) {
  return {
    autoplay: true,
    ...(!isLive && { startTime: startSec }),
    mediaInfo: {
      contentUrl: streamUrl ?? videoUrl,
      contentType: streamUrl ? 'application/x-mpegURL' : 'video/mp4',
      streamType: isLive ? MediaStreamType.LIVE : MediaStreamType.BUFFERED,
      metadata: { type: 'generic', title, images: thumbUrl ? [{ url: thumbUrl }] : [] },
      // A receiver assumes transport streams unless it is told otherwise.
      ...(streamUrl &&
        !isLive && {
          hlsSegmentFormat: MediaHlsSegmentFormat.FMP4,
          hlsVideoSegmentFormat: MediaHlsVideoSegmentFormat.FMP4,
        }),
      ...(captionsUrl && { mediaTracks: [{ ...CAPTIONS_TRACK, contentId: captionsUrl }] }),
    },
  };
}

function playbackOf({ playerState, idleReason, streamPosition }) {
  const { PLAYING, PAUSED, BUFFERING, LOADING, IDLE } = MediaPlayerState;
  return {
    isPlaying: [PLAYING, BUFFERING, LOADING].includes(playerState),
    isBuffering: [BUFFERING, LOADING].includes(playerState),
    hasEnded: playerState === IDLE && idleReason === MediaPlayerIdleReason.FINISHED,
    // A TV that is loading or idle reports position 0, which would lose her place.
    ...([PLAYING, PAUSED].includes(playerState) && { positionSec: streamPosition }),
  };
}

/**
 * Plays through a cast session's client. Returns its `controls`, `showCaptions(isOn)` and `release()`.
 *
 * @param findMedia - Resolves to `{streamUrl, videoUrl, captionsUrl, title, thumbUrl, isLive}`.
 */
export function playOnTv(client, { findMedia, startSec, onFailure }) {
  const listeners = createListeners();
  let heard = { positionSec: startSec, isPlaying: false, at: Date.now() };
  // 'loading', 'loaded', or 'unloaded': at the end, or when stopped from its own remote.
  let phase;
  let media;
  let showsCaptions = false;
  let wakeTimer;
  let isReleased = false;

  const whileLoaded = (command) => phase === 'loaded' && command().catch(reportProblem);
  // Android's side of the library drops the active tracks of a load request, so they follow it.
  const sendCaptions = () =>
    media?.captionsUrl &&
    whileLoaded(() => client.setActiveTrackIds(showsCaptions ? [CAPTIONS_TRACK.id] : []));

  async function load(find = findMedia) {
    phase = 'loading';
    media = undefined;
    try {
      media = await find();
      // She can leave the class, or disconnect, during either wait.
      if (isReleased) return;
      await client.loadMedia(loadRequest(media, heard.positionSec));
      if (isReleased) return;
      phase = 'loaded';
      sendCaptions();
    } catch (error) {
      if (!isReleased) fail(error);
    }
  }

  /** A TV that can't play the stream gets the plain MP4 before she is told. */
  function fail(error) {
    const plain = media?.streamUrl && media.videoUrl && { ...media, streamUrl: null };
    if (plain) load(async () => plain);
    else onFailure(error);
  }

  function report(playback) {
    heard = { ...heard, ...playback, at: Date.now() };
    listeners.notify(playback);
  }

  /** iOS suspends a locked app. A TV that no longer has the class by then has played on meanwhile. */
  function catchUp() {
    const silentMs = Date.now() - heard.at;
    if (!heard.isPlaying || heard.isBuffering || silentMs < SILENCE_MS) return;
    report({ positionSec: heard.positionSec + silentMs / 1000 });
  }

  function onStatus(status) {
    const isGone = !status || (status.playerState === MediaPlayerState.IDLE && status.idleReason);
    // While loading, that is news of the video before this one, and a failure rejects the load itself.
    if (isGone && phase === 'loading') return;
    if (isGone) {
      phase = 'unloaded';
      catchUp();
    } else if (phase === 'unloaded') phase = 'loaded';
    report(playbackOf(status ?? {}));
    if (isGone && status?.idleReason === MediaPlayerIdleReason.ERROR) {
      fail(new Error('The TV could not play the video.'));
    }
  }

  // iOS starts its progress timer at the next status, so these come before the load.
  const subscriptions = [
    client.onMediaStatusUpdated(onStatus),
    client.onMediaProgressUpdated((progress) => {
      if (progress > 0) report({ positionSec: progress });
    }, PROGRESS_EVERY_SEC),
    AppState.addEventListener('change', (state) => {
      clearTimeout(wakeTimer);
      if (state === 'active') wakeTimer = setTimeout(catchUp, SILENCE_MS);
    }),
  ];
  load();

  return {
    controls: {
      play: () => (phase === 'unloaded' ? load() : whileLoaded(() => client.play())),
      pause: () => whileLoaded(() => client.pause()),
      reload: () => load(),
      seekTo(position) {
        heard = { ...heard, positionSec: position, at: Date.now() };
        whileLoaded(() => client.seek({ position }));
      },
      setMuted: (isMuted) => whileLoaded(() => client.setStreamMuted(isMuted)),
      watch: listeners.subscribe,
    },

    showCaptions(isOn) {
      showsCaptions = isOn;
      sendCaptions();
    },

    release() {
      isReleased = true;
      catchUp();
      clearTimeout(wakeTimer);
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}

/** Ends the cast session, if there is one, and clears the TV. */
export function stopCasting() {
  CastContext.getSessionManager().endCurrentSession(true).catch(reportProblem);
}
