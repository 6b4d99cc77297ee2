/**
 * Makes a page note each cue in `window.cues`, as `{cue, videoSec}`: "tick", or the words that it asks to be spoken.
 * Headless Chromium has neither speakers nor voices.
 */
export function recordCues(page) {
  return page.addInitScript(() => {
    window.cues = [];
    const note = (cue) =>
      window.cues.push({ cue, videoSec: document.querySelector('video').currentTime });
    speechSynthesis.speak = (utterance) => {
      note(utterance.text);
      utterance.dispatchEvent(new Event('end'));
    };
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function noteAndStart() {
      note('tick');
      start.call(this);
    };
  });
}

/** The cues since the last call. */
export const takeCues = (page) => page.evaluate(() => window.cues.splice(0));
