import { onStopSignal } from '../lifecycle.js';
import { SetupError } from '../settings.js';

const PRINT_EVERY_MS = 5000;

function describeWait(seconds) {
  const minutes = Math.round(seconds / 60);
  if (minutes < 1) return 'under a minute';
  return minutes < 60
    ? `about ${minutes} min`
    : `about ${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function describeProgress({ step, done, total, name, share, secondsLeft }) {
  if (!name) return `${step} files: ${done} of ${total}`;
  const left = `${describeWait(secondsLeft)} left${total > 1 ? ' in all' : ''}`;
  return `${step} ${name} (${done + 1} of ${total}): ${Math.floor(share * 100)}%, ${left}`;
}

/** The `onProgress` and `signal` of a slow command. Ctrl-C ends it with the message `whenStopped`. */
export function watchProgress(whenStopped) {
  const stop = new AbortController();
  onStopSignal(() => stop.abort(new SetupError(whenStopped)));
  let printed = { at: Date.now() };

  function onProgress(progress) {
    const isNews = progress.done === progress.total || progress.name !== printed.name;
    if (!isNews && Date.now() - printed.at < PRINT_EVERY_MS) return;
    printed = { at: Date.now(), name: progress.name };
    console.error(describeProgress(progress));
  }
  return { onProgress, signal: stop.signal };
}
