/** What the phone was asked to sound: its audio `mode`, and in `heard` each "tick" and all that was spoken. */
export const speaker = {};

beforeEach(() => {
  Object.assign(speaker, { mode: null, heard: [] });
});

export const audio = {
  setAudioModeAsync: async (mode) => void (speaker.mode = mode),
  createAudioPlayer: () => ({
    seekTo: async () => {},
    play: () => speaker.heard.push('tick'),
    release() {},
  }),
};

export const speech = {
  speak: (words) => speaker.heard.push(words),
  stop: async () => {},
};
