import { AppState } from 'react-native';
import { createListeners } from '@/lib/listeners';
import { cameWith, videoSourceOf } from './opening';

// Enough to ride out a gap in home Wi-Fi.
const BUFFER_SEC = 60;

/** Loads and starts an expo-video player. The rest of its API is the same on every platform. */
export function createVideoDriver(player) {
  const listeners = createListeners();
  // Otherwise a class, even a muted one, stops her own music.
  player.audioMixingMode = 'mixWithOthers';
  player.bufferOptions = { preferredForwardBufferDuration: BUFFER_SEC };

  const subscriptions = [
    player.addListener('statusChange', listeners.notify),
    // If the phone is locked while buffering, Android starts playing, and iOS pauses without an event.
    AppState.addEventListener('change', (state) => {
      if (state !== 'background' || player.staysActiveInBackground) return;
      listeners.notify({ status: 'interrupted' });
    }),
  ];

  return {
    /** Hears `{status, error}`. The status is one of expo-video's, or 'interrupted' when the app is left. */
    watch: listeners.subscribe,

    /** Without `startSec`, it starts where the video itself does, which for a live stream is its edge. */
    async load(media, startSec) {
      const isOpen = cameWith(player, media.uri);
      if (!isOpen) await player.replaceAsync(videoSourceOf(media));
      if (startSec !== undefined) player.currentTime = startSec;
      if (isOpen) listeners.notify({ status: player.status });
    },

    /** Resolves to whether playing was allowed. */
    async play() {
      player.play();
      return true;
    },

    /** Fetches the far side of a coming jump. A phone's player can't be asked to. */
    prepareJumpTo() {},

    release: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
}
