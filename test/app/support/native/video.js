const players = [];

/** expo-video's native player. It loads any source at once, and its time moves only by `playTo`. */
class VideoPlayer extends globalThis.expo.SharedObject {
  status = 'idle';
  playing = false;
  muted = false;
  duration = 0;
  timeUpdateEventInterval = 0;
  staysActiveInBackground = false;
  isExternalPlaybackActive = false;
  availableSubtitleTracks = [];
  subtitleTrack = null;
  position = 0;
  isReleased = false;
  wantsToPlay = false;
  loadCount = 0;
  // On Android, each read of `currentTime` waits for the main thread.
  blockingReads = 0;

  constructor(source) {
    super();
    players.push(this);
    if (source) this.replaceAsync(source);
  }

  get currentTime() {
    this.blockingReads += 1;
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
    this.loadCount += 1;
    this.position = 0;
    this.subtitleTrack = null;
    this.setStatus('loading');
    await new Promise(setImmediate);
    this.setStatus('readyToPlay');
    // iOS reads the tracks in a task of its own, once the video is ready.
    const availableSubtitleTracks = source.uri.includes('/captioned/') ? [{ language: 'en' }] : [];
    Object.assign(this, { availableSubtitleTracks });
    this.emit('sourceLoad', { videoSource: source, duration: this.duration });
    this.emit('availableSubtitleTracksChange', { availableSubtitleTracks });
  }

  setAirPlay(isExternalPlaybackActive) {
    Object.assign(this, { isExternalPlaybackActive });
    this.emit('isExternalPlaybackActiveChange', { isExternalPlaybackActive });
  }

  play() {
    this.wantsToPlay = true;
    this.unreleased().setPlaying(true);
  }

  pause() {
    this.wantsToPlay = false;
    this.unreleased().setPlaying(false);
  }

  /** Both systems say "loading" and then "not playing", though she hasn't paused. */
  runDry() {
    this.setStatus('loading');
    this.setPlaying(false);
  }

  fillUp() {
    this.setStatus('readyToPlay');
    this.setPlaying(this.wantsToPlay);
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

/** The last player that the app made for a class. Those that loop are her moves' clips. */
export const videoPlayer = () => players.findLast(({ loop }) => !loop);
