const players = [];

/** expo-video's native player. It loads any source at once, and its time moves only by `playTo`. */
class VideoPlayer extends globalThis.expo.SharedObject {
  status = 'idle';
  playing = false;
  muted = false;
  duration = 0;
  timeUpdateEventInterval = 0;
  staysActiveInBackground = false;
  position = 0;
  isReleased = false;

  constructor(source) {
    super();
    players.push(this);
    if (source) this.replaceAsync(source);
  }

  get currentTime() {
    return this.unreleased().position;
  }

  set currentTime(seconds) {
    this.unreleased().position = seconds;
  }

  unreleased() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    return this;
  }

  release() {
    this.isReleased = true;
  }

  async replaceAsync(source) {
    this.unreleased().source = source;
    this.position = 0;
    this.setStatus('loading');
    await new Promise(setImmediate);
    this.emit('sourceLoad', { videoSource: source, duration: this.duration });
    this.setStatus('readyToPlay');
  }

  play() {
    this.unreleased().setPlaying(true);
  }

  pause() {
    this.unreleased().setPlaying(false);
  }

  setStatus(status, error) {
    const oldStatus = this.status;
    this.status = status;
    this.emit('statusChange', { status, oldStatus, error });
  }

  setPlaying(isPlaying) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying, oldIsPlaying: !isPlaying });
  }

  playTo(seconds) {
    this.position = seconds;
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime: seconds });
  }
}

globalThis.expo.modules.ExpoVideo = { VideoPlayer };

/** The player that the app made last. */
export const videoPlayer = () => players.at(-1);

jest.mock('react-native-blob-util', () => ({ ios: { async excludeFromBackupKey() {} } }));
