import {
  CastContext,
  MediaPlayerIdleReason,
  MediaPlayerState,
  MediaStreamType,
} from 'react-native-google-cast';
import { createListeners } from '@/lib/listeners';
import { reportProblem } from '../reportProblem';

const PROGRESS_EVERY_SEC = 0.5;

// The native side reads every key that is present, so a missing value must have no key.
function loadRequest({ url, title, thumbUrl, isLive }, startSec) {
  return {
    autoplay: true,
    ...(!isLive && { startTime: startSec }),
    mediaInfo: {
      contentUrl: url,
      contentType: isLive ? 'application/x-mpegURL' : 'video/mp4',
      streamType: isLive ? MediaStreamType.LIVE : MediaStreamType.BUFFERED,
      metadata: { type: 'generic', title, images: thumbUrl ? [{ url: thumbUrl }] : [] },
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

/** Plays `media` through a cast session's client. Returns its `controls`, and `release()`. */
export function playOnTv(client, { media, startSec, onFailure }) {
  const listeners = createListeners();
  let positionSec = startSec;
  // At the end, or when stopped from its own remote, a TV unloads the video and takes no more commands.
  let isUnloaded = false;

  function load() {
    isUnloaded = false;
    client.loadMedia(loadRequest(media, positionSec)).catch(onFailure);
  }

  function report(playback) {
    positionSec = playback.positionSec ?? positionSec;
    listeners.notify(playback);
  }

  function onStatus(status) {
    if (!status) return;
    isUnloaded = status.playerState === MediaPlayerState.IDLE && Boolean(status.idleReason);
    if (isUnloaded && status.idleReason === MediaPlayerIdleReason.ERROR) {
      onFailure(new Error('The TV could not play the video.'));
    }
    report(playbackOf(status));
  }

  // iOS starts its progress timer at the next status, so these come before the load.
  const subscriptions = [
    client.onMediaStatusUpdated(onStatus),
    client.onMediaProgressUpdated((progress) => {
      if (progress > 0) report({ positionSec: progress });
    }, PROGRESS_EVERY_SEC),
  ];
  load();

  const whileLoaded = (command) => !isUnloaded && command().catch(reportProblem);
  return {
    controls: {
      play: () => (isUnloaded ? load() : client.play().catch(reportProblem)),
      pause: () => whileLoaded(() => client.pause()),
      seekTo(position) {
        positionSec = position;
        whileLoaded(() => client.seek({ position }));
      },
      setMuted: (isMuted) => whileLoaded(() => client.setStreamMuted(isMuted)),
      watch: listeners.subscribe,
    },
    release: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
}

/** Ends the cast session, if there is one, and clears the TV. */
export function stopCasting() {
  CastContext.getSessionManager().endCurrentSession(true).catch(reportProblem);
}
