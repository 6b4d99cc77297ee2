import { clamp } from '@fourte/rules/basics/numbers';
import { createListeners } from '@/lib/listeners';
import { reportProblem } from '@/services/reportProblem';
import { createRecovery } from './recovery';

const TIME_UPDATE_SEC = 0.25;

/**
 * The video's state and controls, outside React, so that a time update redraws only what subscribes to the time.
 *
 * @param findUri - `({isRetry})` to the address to play. A retry asks for a fresh one.
 */
export function createPlayback({ findUri, startSec, lengthSec, hasEnded, isLive }) {
  const listeners = createListeners();
  let state = {
    positionSec: startSec,
    isPlaying: !hasEnded,
    isBuffering: true,
    isMuted: false,
    hasEnded,
    failure: null,
    castingTo: null,
  };
  // The local `{player, driver}` while the view is mounted, and the TV while one has taken over.
  let local;
  let remote;
  let stopWatchingRemote;
  // From a new source until it is ready, the player's own time and pauses aren't hers.
  let isLoading = true;

  const recovery = createRecovery(() => load({ isRetry: true }));

  function update(changes) {
    state = { ...state, ...changes };
    listeners.notify(state);
  }

  async function startLocal() {
    if (!(await local.driver.play())) update({ isPlaying: false });
  }

  async function load({ isRetry = false } = {}) {
    isLoading = true;
    recovery.stalled();
    try {
      const uri = await findUri({ isRetry });
      await local?.driver.load(uri, { startSec: state.positionSec, isLive });
      if (local && state.isPlaying && !remote) await startLocal();
    } catch (error) {
      if (!local) return;
      reportProblem(error);
      update({ failure: error });
      recovery.failed();
    }
  }

  function followStatus({ status }) {
    if (status === 'readyToPlay') {
      isLoading = false;
      recovery.recovered();
    } else if (status === 'error') {
      isLoading = true;
      recovery.failed();
    } else if (status === 'loading') {
      recovery.stalled();
    }
    if (!remote && status !== 'idle') {
      update(
        status === 'readyToPlay' ? { isBuffering: false, failure: null } : { isBuffering: true },
      );
    }
  }

  const isLocalSteady = () => !remote && !isLoading && !state.isBuffering;

  function seekTo(seconds) {
    const positionSec = clamp(seconds, 0, lengthSec);
    update({ positionSec, hasEnded: false });
    if (remote) remote.seekTo(positionSec);
    else local.player.currentTime = positionSec;
  }

  function setPlaying(isPlaying) {
    if (isPlaying && state.hasEnded && !isLive) seekTo(0);
    update({ isPlaying });
    if (remote) return isPlaying ? remote.play() : remote.pause();
    if (!isPlaying) return local.player.pause();
    // A live class has moved on meanwhile.
    return isLive ? load() : startLocal();
  }

  return {
    current: () => state,
    subscribe: listeners.subscribe,
    seekTo,
    seekBy: (seconds) => seekTo(state.positionSec + seconds),
    pause: () => setPlaying(false),
    toggle: () => setPlaying(!state.isPlaying),

    toggleMuted() {
      update({ isMuted: !state.isMuted });
      local.player.muted = state.isMuted;
      remote?.setMuted(state.isMuted);
    },

    /** Starts playing on an expo-video player. Returns what stops it. */
    attach(player, driver) {
      local = { player, driver };
      const subscriptions = [
        player.addListener('statusChange', followStatus),
        player.addListener(
          'timeUpdate',
          () => isLocalSteady() && update({ positionSec: player.currentTime }),
        ),
        player.addListener(
          'playingChange',
          ({ isPlaying }) =>
            isLocalSteady() && player.status === 'readyToPlay' && update({ isPlaying }),
        ),
        player.addListener(
          'playToEnd',
          () => !isLoading && update({ isPlaying: false, isBuffering: false, hasEnded: true }),
        ),
      ];
      player.timeUpdateEventInterval = TIME_UPDATE_SEC;
      const stopRecovering = recovery.start();
      load();
      return () => {
        local = undefined;
        stopRecovering();
        for (const subscription of subscriptions) subscription.remove();
        driver.release();
      };
    },

    /** Hands the controls to a TV, or with null takes them back, paused where the TV was. */
    setRemote(next) {
      if (!next && !remote) return;
      stopWatchingRemote?.();
      remote = next;
      stopWatchingRemote = remote?.watch(update);
      update({
        castingTo: remote?.deviceName ?? null,
        isPlaying: Boolean(remote),
        isBuffering: false,
      });
      if (!remote && local && !isLive) seekTo(state.positionSec);
    },
  };
}
