import { createRecovery } from './recovery';
import { explainFailure, explainStall } from './videoFailure';

const TIME_UPDATE_SEC = 0.25;
// Between two time updates, a step longer than this is a jump and no sign of playing.
const LONGEST_STEP_SEC = 2;

/**
 * The video on this device's own screen, with the same controls as a TV. It keeps itself going
 * through failures, and tells `report` what happens.
 *
 * @param wanted - Returns `{positionSec, isPlaying}`: where she is, and whether it should be playing here.
 */
export function startLocalVideo({ player, driver, source, wanted, report }) {
  // 'loading' a new source, 'ready', 'waiting' for more of it, or 'failed'.
  let phase;
  // The latest load, as `{media, startSec, settle}`. An earlier one that finishes late is dropped.
  let attempt;
  let lastTime = null;
  let isExplained = false;
  let isForTv = false;

  const recovery = createRecovery({
    reload: () => load({ isRetry: true }),
    onOverdue() {
      // An iPhone's browser loads nothing until she presses Play.
      if (isExplained || !wanted().isPlaying) return;
      report({ failure: explainStall(source) });
    },
  });

  async function play() {
    if (phase === 'loading' || phase === 'waiting') recovery.stalled();
    if (!(await driver.play())) report({ isPlaying: false });
  }

  async function open(mine, isRetry) {
    mine.media = await source.find({ isRetry, isForTv });
    if (attempt !== mine) return;
    phase = 'loading';
    lastTime = null;
    recovery.stalled();
    report({ isBuffering: true });
    if (!source.isLive) mine.startSec = wanted().positionSec;
    await driver.load(mine.media, mine.startSec);
    if (attempt === mine && wanted().isPlaying) await play();
  }

  /** Resolves once the video is ready or has failed, or a newer load has taken its place. */
  function load({ isRetry = false } = {}) {
    attempt?.settle();
    recovery.stalled();
    return new Promise((settle) => {
      const mine = { settle };
      attempt = mine;
      open(mine, isRetry).catch((error) => attempt === mine && fail(error));
    });
  }

  async function fail(error) {
    const { media, settle } = attempt;
    phase = 'failed';
    settle();
    report({ isBuffering: true });
    recovery.failed();
    if (!recovery.hasRetried()) return;
    const failure = await explainFailure(error, media, source);
    if (!attempt || phase === 'ready') return;
    isExplained = true;
    report({ failure });
  }

  function seekTo(seconds) {
    lastTime = null;
    player.currentTime = seconds;
  }

  function becomeReady() {
    const wasLoading = phase === 'loading';
    phase = 'ready';
    isExplained = false;
    attempt.settle();
    recovery.recovered();
    if (wasLoading && !source.isLive) {
      // She may have skipped while it loaded.
      if (wanted().positionSec !== attempt.startSec) seekTo(wanted().positionSec);
      if (player.duration > 0) report({ lengthSec: player.duration });
    }
    report({ isBuffering: false, failure: null });
  }

  function followStatus({ status, error }) {
    if (status === 'interrupted') {
      player.pause();
      report({ isPlaying: false });
    } else if (status === 'readyToPlay' && phase && phase !== 'ready') {
      becomeReady();
    } else if (status === 'error' && phase !== 'failed') {
      fail(error);
    } else if (status === 'loading' && phase === 'ready') {
      phase = 'waiting';
      lastTime = null;
      recovery.stalled();
      report({ isBuffering: true });
    }
  }

  // The event's own time is used, because reading the player's blocks on Android's main thread.
  function followTime({ currentTime }) {
    // A player that is changing its source says 0, which would lose her place.
    if (!currentTime) return;
    const step = currentTime - (lastTime ?? currentTime);
    lastTime = currentTime;
    // WebKit can go from waiting to playing without saying so.
    if (phase && phase !== 'ready' && step > 0 && step < LONGEST_STEP_SEC) becomeReady();
    if (phase === 'ready') report({ positionSec: currentTime });
  }

  const subscriptions = [
    player.addListener('timeUpdate', followTime),
    // Her headphones or a call can pause it too. A phone also says "not playing" when it runs dry.
    player.addListener(
      'playingChange',
      ({ isPlaying }) =>
        phase === 'ready' && player.status === 'readyToPlay' && report({ isPlaying }),
    ),
    player.addListener(
      'playToEnd',
      () => (phase === 'ready' || phase === 'waiting') && report({ hasEnded: true }),
    ),
  ];
  const stopWatching = driver.watch(followStatus);
  player.timeUpdateEventInterval = TIME_UPDATE_SEC;
  load();

  return {
    // A live class has moved on while she paused.
    play: () => (source.isLive ? load() : play()),
    pause: () => player.pause(),
    seekTo,
    prepareJumpTo: driver.prepareJumpTo,
    setMuted: (isMuted) => (player.muted = isMuted),

    reload() {
      isExplained = false;
      recovery.recovered();
      report({ failure: null, isBuffering: true });
      load({ isRetry: true });
    },

    async shareWithTv(isShared) {
      if (isShared === isForTv) return;
      isForTv = isShared;
      await load();
    },

    stop() {
      attempt = undefined;
      recovery.stop();
      stopWatching();
      for (const subscription of subscriptions) subscription.remove();
      driver.release();
    },
  };
}
