import { speak, stop } from 'expo-speech';
import { reportProblem } from '../reportProblem';

export function hush() {
  stop().catch(reportProblem);
}

/** Speaks at once. The system would otherwise queue it behind what it is still saying. */
export function say(words) {
  hush();
  speak(words, { language: 'en-US' });
}
