import { clamp } from '@fourte/rules/basics/numbers';
import { toClockSec, toVideoSec } from '@fourte/rules/classes/classLength';
import { createListeners } from '@/lib/listeners';
import { startLocalVideo } from './localVideo';

// The video's time may differ this much from the clock's between two reports without having jumped.
const SLACK_SEC = 1;
const SEEK_PATIENCE_MS = 5000;
const PREPARE_JUMP_SEC = 15;

/** `seconds` if it lies in one of the parts, or else the start of the next part, or the end of the last. */
function snapInto(parts, seconds) {
  const { startSec, endSec } = parts.find((part) => seconds < part.endSec) ?? parts.at(-1);
  return clamp(seconds, startSec, endSec);
}

/**
 * The class's state and controls, on this screen or on a TV. It lives outside React, so that a time
 * update redraws only what subscribes to the time. All times are the video's own, in seconds.
 *
 * `positionSec` changes a few times a second, and right as it crosses each whole second.
 * `seekCount` goes up whenever the position jumps, except across a part that her length leaves out.
 *
 * @param source - See `useClassSource`.
 */
export function createPlayback(source, { startSec = 0, hasEnded = false }) {
  const listeners = createListeners();
  const playedListeners = createListeners();
  let state = {
    positionSec: startSec,
    lengthSec: source.lengthSec,
    isPlaying: !hasEnded,
    isBuffering: true,
    isMuted: false,
    hasEnded,
    failure: null,
    castingTo: null,
    seekCount: 0,
  };
  let local;
  let remote;
  let stopWatchingRemote;
  let keptParts = null;
  let preparedPart;
  let movedAt = Date.now();
  let lastSeek = null;
  let tickTimer;

  const output = () => remote ?? local;
  const parts = () => keptParts ?? [{ startSec: 0, endSec: state.lengthSec }];
  const endSec = () => Math.min(parts().at(-1).endSec, state.lengthSec);

  function update(changes) {
    state = { ...state, ...changes };
    if (!state.isPlaying || state.isBuffering) clearTimeout(tickTimer);
    listeners.notify(state);
  }

  function end() {
    output()?.pause();
    update({ isPlaying: false, isBuffering: false, hasEnded: true });
  }

  function jumpTo(positionSec, changes) {
    clearTimeout(tickTimer);
    movedAt = Date.now();
    lastSeek = { fromSec: state.positionSec, toSec: positionSec, at: movedAt };
    output()?.seekTo(positionSec);
    update({ positionSec, ...changes });
  }

  function seekTo(seconds) {
    const positionSec = snapInto(parts(), seconds);
    jumpTo(positionSec, { hasEnded: false, seekCount: state.seekCount + 1 });
    if (positionSec >= endSec()) end();
  }

  /** A report that was already on its way when she sought still has the old time. */
  const isFromBeforeSeek = (seconds) =>
    lastSeek &&
    Date.now() < lastSeek.at + SEEK_PATIENCE_MS &&
    Math.abs(seconds - lastSeek.fromSec) < Math.abs(seconds - lastSeek.toSec);

  /** Counts what has played up to `seconds`, and then goes on, skips what is left out, or ends. */
  function advanceTo(seconds) {
    const fromSec = state.positionSec;
    const toSec = Math.min(seconds, endSec());
    const step = toSec - fromSec;
    const hasPlayed = step > 0 && step <= (Date.now() - movedAt) / 1000 + SLACK_SEC;
    const seekCount = state.seekCount + (Math.abs(step) > 2 * SLACK_SEC ? 1 : 0);
    movedAt = Date.now();
    if (hasPlayed && state.isPlaying) playedListeners.notify({ fromSec, toSec });

    const keptSec = snapInto(parts(), toSec);
    if (keptSec > toSec) jumpTo(keptSec, { seekCount });
    else update({ positionSec: toSec, seekCount });
    if (toSec === endSec() && !state.hasEnded) end();
  }

  function lookAhead(seconds) {
    clearTimeout(tickTimer);
    const wholeSec = Math.floor(state.positionSec) + 1;
    if (wholeSec - seconds < SLACK_SEC) {
      tickTimer = setTimeout(advanceTo, (wholeSec - seconds) * 1000, wholeSec);
    }

    const [part, nextPart] = parts().filter((other) => other.endSec > seconds);
    if (remote || !nextPart || nextPart === preparedPart) return;
    if (part.endSec - seconds > PREPARE_JUMP_SEC) return;
    preparedPart = nextPart;
    local.prepareJumpTo(nextPart.startSec);
  }

  function followPosition(seconds) {
    if (isFromBeforeSeek(seconds)) return;
    lastSeek = null;
    // It stands still, or is just behind a whole second that has already been announced.
    if (seconds <= state.positionSec && seconds > state.positionSec - SLACK_SEC) {
      movedAt = Date.now();
      return;
    }
    advanceTo(seconds);
    if (state.isPlaying && !state.isBuffering) lookAhead(seconds);
  }

  /** Takes in what the video or the TV says of itself. */
  function follow({ positionSec, hasEnded: isOver, ...changes }) {
    if (positionSec !== undefined) followPosition(positionSec);
    if (isOver) end();
    else if (Object.keys(changes).length > 0) update(changes);
  }

  function setPlaying(isPlaying) {
    if (isPlaying && state.hasEnded && !source.isLive) seekTo(0);
    movedAt = Date.now();
    update({ isPlaying, hasEnded: state.hasEnded && !isPlaying });
    if (isPlaying) output()?.play();
    else output()?.pause();
  }

  return {
    current: () => state,
    subscribe: listeners.subscribe,
    /** Hears `{fromSec, toSec}` for each stretch that really played. Returns what stops it. */
    onPlayed: playedListeners.subscribe,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    toggle: () => setPlaying(!state.isPlaying),
    seekTo,

    seekBy(seconds) {
      const version = { parts: parts() };
      seekTo(toVideoSec(version, toClockSec(version, state.positionSec) + seconds));
    },

    /** Loads the source again, at its newest address. */
    retry: () => output()?.reload(),
    /** Plays from an address that a TV can fetch, or with false as usual. Resolves once it has loaded. */
    shareWithTv: (isShared) => local?.shareWithTv(isShared),

    toggleMuted() {
      update({ isMuted: !state.isMuted });
      local.setMuted(state.isMuted);
      remote?.setMuted(state.isMuted);
    },

    /** Plays only these parts, each `{startSec, endSec}` and in order, or with null the whole video. */
    setParts(next) {
      keptParts = next;
      const isLeftOut = snapInto(parts(), state.positionSec) !== state.positionSec;
      if (isLeftOut && !state.hasEnded) seekTo(state.positionSec);
    },

    /** Starts playing on an expo-video player. Returns what stops it. */
    attach(player, driver) {
      local = startLocalVideo({
        player,
        driver,
        source,
        wanted: () => ({ positionSec: state.positionSec, isPlaying: state.isPlaying && !remote }),
        report: (news) => !remote && follow(news),
      });
      return () => {
        clearTimeout(tickTimer);
        local.stop();
        local = undefined;
      };
    },

    /** Hands the controls to a TV, or with null takes them back, paused where the TV was. */
    setRemote(next) {
      stopWatchingRemote?.();
      remote = next;
      stopWatchingRemote = remote?.watch(follow);
      update({
        castingTo: remote?.deviceName ?? null,
        isPlaying: Boolean(remote),
        isBuffering: false,
        failure: null,
      });
      if (remote) local?.pause();
      else if (!source.isLive) local?.reload();
    },
  };
}
