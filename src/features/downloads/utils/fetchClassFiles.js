import { ReadableError } from '@/lib/ReadableError';
import { downloadsCopy } from '@/shared/copy/downloads';
import { downloadPath, filesOf, picturePathOf } from './downloadShelf';

/** Saves a download's picture and video, both whole or neither. It fails with a ReadableError. */
export async function fetchClassFiles({ api, folder }, download, { signal, onPercent }) {
  const { classId, localPath, thumbUrl, bytes } = download;
  let reported;

  function onProgress(received) {
    const percent = Math.floor((100 * received) / bytes);
    if (percent !== reported) onPercent(percent);
    reported = percent;
  }

  try {
    onProgress(0);
    // The link is asked for now, because a download can wait in line for longer than one lasts.
    const { url } = await api.get(downloadPath(classId));
    await folder.save(picturePathOf(localPath), thumbUrl, { signal });
    const saved = await folder.save(localPath, url, { signal, onProgress });
    // A Wi-Fi login page also arrives as a complete reply.
    if (saved !== bytes) throw new Error(`${saved} bytes arrived in place of ${bytes}.`);
  } catch (cause) {
    await Promise.all(filesOf(download).map(folder.remove));
    if (cause instanceof ReadableError) throw cause;
    // A phone words a full disk in its own language, so the free space has to tell.
    const isFull = cause.name === 'QuotaExceededError' || (await folder.freeBytes()) < bytes;
    const message = isFull ? downloadsCopy.shortage.deviceFull : downloadsCopy.interrupted;
    throw new ReadableError(message, { cause });
  }
}
