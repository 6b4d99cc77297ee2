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

/** When its license ends. Starting the download was an online check, and each later one renews it. */
export function licenseEndOf(download, entitlement) {
  const renewedUntil = entitlement?.active ? Date.parse(entitlement.licenseExpiresAt) : 0;
  return Math.max(Date.parse(download.licenseExpiresAt), renewedUntil);
}

/** Why it won't play: her plan has 'lapsed', or its license has 'expired' unchecked. Null if it plays. */
export function lockOf(download, entitlement, now) {
  if (entitlement?.active === false) return 'lapsed';
  return now < licenseEndOf(download, entitlement) ? null : 'expired';
}

/**
 * The clock that licenses run by, after a look at the device's own at `now`. Setting the device
 * back wins no time: whatever it loses is added on, until the next online check renews the license.
 */
export function readLicenseClock(last, entitlement, now) {
  const license = entitlement?.licenseExpiresAt ?? null;
  const lostMs = last?.license === license ? Math.max(last.lostMs, last.time - now) : 0;
  return { license, lostMs, time: now + lostMs };
}
