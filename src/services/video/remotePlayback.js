import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '../reportProblem';

/** Reports `{isAvailable}` and `{isCasting}` for a browser's video element, and returns how to stop. */
export function watchRemotePlayback({ remote }, onChange) {
  const watching = new AbortController();
  const onState = () => onChange({ isCasting: remote.state !== 'disconnected' });
  for (const event of ['connecting', 'connect', 'disconnect']) {
    remote.addEventListener(event, onState, { signal: watching.signal });
  }

  const watchId = remote
    .watchAvailability((isAvailable) => onChange({ isAvailable }))
    // NotSupportedError means that the browser looks for TVs only once she asks.
    .catch((error) => onChange({ isAvailable: error.name === 'NotSupportedError' }));

  return () => {
    watching.abort();
    watchId.then((id) => id && remote.cancelWatchAvailability(id)).catch(reportProblem);
  };
}

/** Opens the browser's list of TVs, where she can also disconnect. It must follow a tap. */
export async function chooseTv({ remote }) {
  try {
    await remote.prompt();
  } catch (cause) {
    const wasDismissed = cause.name === 'NotAllowedError';
    if (!wasDismissed) throw new ReadableError('We couldn’t find a TV.', { cause });
  }
}
