import { sumOf } from '@fourte/rules/basics/numbers';
import { inRowsOf } from '@/lib/lists';
import { ReadableError } from '@/lib/ReadableError';
import { downloadsCopy } from '@/shared/copy/downloads';
import { classPath } from '@/shared/state/useCatalog';
import {
  captionsPathOf,
  clipNameOf,
  clipPathOf,
  downloadPath,
  picturePathOf,
} from './downloadShelf';

// A class has some thirty small clips, and one by one they would mostly wait for round trips.
const CLIPS_AT_ONCE = 5;

/** The clips of a class's moves and of all their options, since she may change her move offline. */
function clipUrlsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return [value.clipUrl, ...Object.values(value).flatMap(clipUrlsIn)].filter(Boolean);
}

/**
 * Saves a download's picture, captions, clips and video, all whole or none. Resolves to the `lesson`
 * that they belong to, with their `bytes`, `clips` and `hasCaptions`. It fails with a ReadableError.
 */
export async function fetchClassFiles({ api, folder }, download, { signal, onPercent }) {
  const { classId, localPath, bytes } = download;
  const paths = [];
  let reported;

  function save(path, url, onProgress) {
    paths.push(path);
    return folder.save(path, url, { signal, onProgress });
  }

  function reportProgress(received) {
    const percent = Math.floor((100 * received) / bytes);
    if (percent !== reported) onPercent(percent);
    reported = percent;
  }

  try {
    reportProgress(0);
    // The links are asked for now, because a download can wait in line for longer than they last.
    const [{ url }, lesson] = await Promise.all([
      api.get(downloadPath(classId)),
      api.get(classPath(classId)),
    ]);
    const clipUrls = [...new Set(clipUrlsIn(lesson))];
    const sizes = [];
    await save(picturePathOf(localPath), lesson.thumbUrl);
    if (lesson.captionsUrl) sizes.push(await save(captionsPathOf(localPath), lesson.captionsUrl));
    for (const batch of inRowsOf(CLIPS_AT_ONCE, clipUrls)) {
      const saving = batch.map((clipUrl) =>
        save(clipPathOf(localPath, clipNameOf(clipUrl)), clipUrl),
      );
      // After a failure, no file may still be being written when they are removed.
      await Promise.allSettled(saving);
      sizes.push(...(await Promise.all(saving)));
    }
    const saved = await save(localPath, url, reportProgress);
    // A Wi-Fi login page also arrives as a complete reply.
    if (saved !== bytes) throw new Error(`${saved} bytes arrived in place of ${bytes}.`);
    return {
      lesson,
      bytes: bytes + sumOf(sizes, (size) => size),
      clips: clipUrls.map(clipNameOf),
      hasCaptions: Boolean(lesson.captionsUrl),
    };
  } catch (cause) {
    await Promise.all(paths.map(folder.remove));
    if (cause instanceof ReadableError) throw cause;
    // A phone words a full disk in its own language, so the free space has to tell.
    const isFull = cause.name === 'QuotaExceededError' || (await folder.freeBytes()) < bytes;
    const message = isFull ? downloadsCopy.shortage.deviceFull : downloadsCopy.interrupted;
    throw new ReadableError(message, { cause });
  }
}
