import { reportProblem } from '../reportProblem';

const PITCH_HZ = 880;
const LENGTH_SEC = 0.18;

/** Web Audio, because an audio element starts late, and on a phone takes the sound from her music. */
export function openCountdownSound() {
  const audio = new AudioContext();
  // Safari lets sound start only from a tap.
  const wake = () => audio.resume().catch(reportProblem);
  document.addEventListener('click', wake, true);
  return {
    async play() {
      // Until she has touched the page, a beat would wait and then sound at the wrong time.
      if (audio.state !== 'running') return audio.resume();
      const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
      const volume = new GainNode(audio);
      const end = audio.currentTime + LENGTH_SEC;
      volume.gain.setValueAtTime(0.5, audio.currentTime).exponentialRampToValueAtTime(0.005, end);
      tone.connect(volume).connect(audio.destination);
      tone.start();
      return tone.stop(end);
    },
    close() {
      document.removeEventListener('click', wake, true);
      audio.close().catch(reportProblem);
    },
  };
}
