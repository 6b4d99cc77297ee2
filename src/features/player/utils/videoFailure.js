import { ReadableError } from '@/lib/ReadableError';
import { videoCopy } from '@/shared/copy/video';

export const videoFailure = (code, cause) =>
  new ReadableError(videoCopy.failure[code], { code, cause });

/** Neither a video element nor a phone's player says what the server answered, so it is asked again. */
const statusOf = (uri) =>
  fetch(uri, { method: 'HEAD', cache: 'no-store' }).then(
    ({ status }) => status,
    () => null,
  );

function reasonFor(status) {
  if (!status) return 'unreachable';
  if (status >= 500) return 'serverDown';
  if (status === 404 || status === 410) return 'missing';
  return status >= 400 ? 'refused' : 'unplayable';
}

/** What to say when the video has stood still for long, with no error. */
export function explainStall(source) {
  if (!source.isLive) return videoFailure('slow');
  return videoFailure(source.isOver() ? 'liveOver' : 'liveStalled');
}

/** Why `media` wouldn't play, as an error that she can read. */
export async function explainFailure(error, media, source) {
  if (error instanceof ReadableError) return error;
  if (source.isLive) return videoFailure(source.isOver() ? 'liveOver' : 'liveDown', error);
  if (!media) return videoFailure('unplayable', error);
  if (media.isDownload) return videoFailure('damaged', error);
  return videoFailure(reasonFor(error?.status ?? (await statusOf(media.uri))), error);
}
