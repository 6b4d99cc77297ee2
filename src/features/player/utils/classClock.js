import { toClockSec, toVideoSec } from '@fourte/rules/classes/classLength';
import { createListeners } from '@/lib/listeners';

export const EXTRA_REST_SEC = 15;

/**
 * A playback that can also `addRest()`. The video waits while `extraRestSec` counts down,
 * but to her the class is still playing.
 */
export function withExtraRest(playback) {
  const listeners = createListeners();
  let extraRestSec = 0;
  let timer = null;

  function endRest() {
    clearInterval(timer);
    timer = null;
    extraRestSec = 0;
    listeners.notify();
  }

  function countDown() {
    extraRestSec -= 1;
    if (extraRestSec > 0) return listeners.notify();
    playback.play();
    return endRest();
  }

  function pause() {
    endRest();
    playback.pause();
  }

  const afterRest = (seek) => (seconds) => {
    seek(seconds);
    if (timer) playback.play();
    endRest();
  };

  return {
    ...playback,
    current() {
      const state = playback.current();
      return { ...state, extraRestSec, isPlaying: state.isPlaying || timer !== null };
    },
    subscribe(listener) {
      const stops = [playback.subscribe(listener), listeners.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    pause,
    toggle: () => (timer ? pause() : playback.toggle()),
    seekTo: afterRest(playback.seekTo),
    seekBy: afterRest(playback.seekBy),
    endRest,
    addRest() {
      extraRestSec += EXTRA_REST_SEC;
      timer ??= setInterval(countDown, 1000);
      playback.pause();
      listeners.notify();
    },
  };
}

/** A playback whose `positionSec` and `seekTo` go by the clock of her version of the class. */
export const onHerClock = (playback, personal) => ({
  ...playback,
  current() {
    const state = playback.current();
    return { ...state, positionSec: toClockSec(personal, state.positionSec) };
  },
  seekTo: (clockSec) => playback.seekTo(toVideoSec(personal, clockSec)),
});
