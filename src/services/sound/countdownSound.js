import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import TICK from '../../../assets/tick.wav';
import { reportProblem } from '../reportProblem';

/** The beat of the 3-2-1. It sounds over her own music, and with the phone on silent, as the video does. */
export function openCountdownSound() {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    reportProblem,
  );
  // Otherwise iOS ends the audio session after each beat, which interrupts the video.
  const player = createAudioPlayer(TICK, { keepAudioSessionActive: true });
  return {
    async play() {
      await player.seekTo(0);
      player.play();
    },
    close: () => player.release(),
  };
}
