import { sumOf } from '@fourte/rules/basics/numbers';
import { isSameCut } from '@fourte/rules/plans/downloads';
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
const FILES_AT_ONCE = 5;

/** The clips of a class's moves and of all their options, since she may change her move offline. */
function clipUrlsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return [value.clipUrl, ...Object.values(value).flatMap(clipUrlsIn)].filter(Boolean);
}

/** The captions and clips of `lesson` that a download lacks, each as `{path, url}`, and what it will then have. */
function extrasFor({ localPath, hasCaptions = false, clips = [] }, lesson) {
  const clipUrls = [...new Set(clipUrlsIn(lesson))].filter(
    (url) => !clips.includes(clipNameOf(url)),
  );
  const files = clipUrls.map((url) => ({ path: clipPathOf(localPath, clipNameOf(url)), url }));
  if (lesson.captionsUrl && !hasCaptions) {
    files.push({ path: captionsPathOf(localPath), url: lesson.captionsUrl });
  }
  return {
    files,
    clips: [...clips, ...clipUrls.map(clipNameOf)],
    hasCaptions: hasCaptions || Boolean(lesson.captionsUrl),
  };
}

/** Resolves to `lesson`, with the download's new `bytes`, `clips` and `hasCaptions`. */
async function saveExtras(download, lesson, save) {
  const { files, ...held } = extrasFor(download, lesson);
  const sizes = [];
  for (const batch of inRowsOf(FILES_AT_ONCE, files)) {
    const saving = batch.map(({ path, url }) => save(path, url));
    // After a failure, no file may still be being written when they are removed.
    await Promise.allSettled(saving);
    sizes.push(...(await Promise.all(saving)));
  }
  return { lesson, bytes: download.bytes + sumOf(sizes, (size) => size), ...held };
}

/**
 * Saves a download's picture, captions, clips and video, all whole or none. Resolves as `saveExtras`
 * does, and fails with a ReadableError.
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
    await save(picturePathOf(localPath), lesson.thumbUrl);
    const extras = await saveExtras(download, lesson, save);
    const saved = await save(localPath, url, reportProgress);
    // A Wi-Fi login page also arrives as a complete reply.
    if (saved !== bytes) throw new Error(`${saved} bytes arrived in place of ${bytes}.`);
    return extras;
  } catch (cause) {
    await Promise.all(paths.map(folder.remove));
    if (cause instanceof ReadableError) throw cause;
    // A phone words a full disk in its own language, so the free space has to tell.
    const isFull = cause.name === 'QuotaExceededError' || (await folder.freeBytes()) < bytes;
    const message = isFull ? downloadsCopy.shortage.deviceFull : downloadsCopy.interrupted;
    throw new ReadableError(message, { cause });
  }
}

/**
 * Saves the captions and clips that a stored download's class has gained since it was `kept`.
 * Resolves as `saveExtras` does, or to null if there are none that suit its video.
 */
export async function topUpClassFiles({ api, folder }, download, { kept, signal }) {
  const lesson = await api.get(classPath(download.classId));
  if (!isSameCut(kept, lesson) || extrasFor(download, lesson).files.length === 0) return null;
  return saveExtras(download, lesson, (path, url) => folder.save(path, url, { signal }));
}
