import { sumOf } from '../basics/numbers.js';

// A download is `{classId, localPath, bytes, downloadedAt, licenseExpiresAt, state}`.
// Once stored, it may also have `clips` (their file names) and `hasCaptions`.
// Its state is pending, stored or failed. A failed one has no file: it is only there to be retried.

export const MAX_DOWNLOADS = 20;
export const MAX_DOWNLOAD_BYTES = 5e9;

export const isPending = (download) => download?.state === 'pending';
export const isStored = (download) => download?.state === 'stored';
export const takesRoom = (download) => isPending(download) || isStored(download);

export function roomUsed(downloads) {
  const counted = downloads.filter(takesRoom);
  return { count: counted.length, bytes: sumOf(counted, ({ bytes }) => bytes) };
}

/** Why there is no room for `bytes` more: 'tooMany', 'tooLarge' or 'deviceFull'. Null if there is. */
function shortageFor(downloads, bytes, freeBytes) {
  const used = roomUsed(downloads);
  if (used.count >= MAX_DOWNLOADS) return 'tooMany';
  if (used.bytes + bytes > MAX_DOWNLOAD_BYTES) return 'tooLarge';
  const yetToArrive = roomUsed(downloads.filter(isPending)).bytes;
  return yetToArrive + bytes > freeBytes ? 'deviceFull' : null;
}

/** The list with `wanted` pending at its end, or the same list and the `shortage` that kept it out. */
export function admitDownload(downloads, wanted, freeBytes) {
  const earlier = downloads.find(({ classId }) => classId === wanted.classId);
  if (takesRoom(earlier)) return { downloads, shortage: null };
  const shortage = shortageFor(downloads, wanted.bytes, freeBytes);
  if (shortage) return { downloads, shortage };
  const others = downloads.filter((download) => download !== earlier);
  return { downloads: [...others, { ...wanted, state: 'pending' }], shortage: null };
}

export const lacksExtras = (download) =>
  isStored(download) && !(download.hasCaptions && download.clips?.length > 0);

/** Whether a class still has the video that it had when it was `kept`, so that its captions and timings suit that. */
export function isSameCut(kept, lesson) {
  if (kept.lengthSec) return Math.abs(kept.lengthSec - lesson.lengthSec) < 1;
  // Version 1.0 didn't know a video's length, and converting one changes its size.
  const starts = (lesson.moves ?? []).map(({ startSec }) => startSec);
  const isStillThere = ({ startSec }) => starts.includes(startSec);
  return kept.durationMin === lesson.durationMin && (kept.moves ?? []).every(isStillThere);
}
