import { admitDownload, isStored } from '@fourte/rules/plans/downloads';
import { newId } from '@/lib/newId';
import { ReadableError } from '@/lib/ReadableError';
import { downloadsCopy } from '@/shared/copy/downloads';
import { classPath } from '@/shared/state/useCatalog';

// The list is one device value, so that two tabs can't both take its last place.
export const LIST_KEY = 'downloads';
export const PROGRESS_KEY = 'downloadProgress';
export const lessonKey = (classId) => `downloadedClass:${classId}`;

export const downloadPath = (classId) => `${classPath(classId)}/download`;
export const picturePathOf = (localPath) => `${localPath}.picture`;
export const captionsPathOf = (localPath) => `${localPath}.vtt`;
export const clipPathOf = (localPath, clipName) => `${localPath}.${clipName}`;
export const clipNameOf = (clipUrl) => new URL(clipUrl).pathname.split('/').at(-1);

export const filesOf = ({ localPath, hasCaptions, clips = [] }) => [
  localPath,
  picturePathOf(localPath),
  ...(hasCaptions ? [captionsPathOf(localPath)] : []),
  ...clips.map((clipName) => clipPathOf(localPath, clipName)),
];

/** A class as a download keeps it: its links would expire. */
export function withoutLinks({
  streamUrl,
  lightStreamUrl,
  captionsUrl,
  captionedStreamUrl,
  captionedLightStreamUrl,
  ...lesson
}) {
  return { ...lesson, videoUrl: null };
}

/** Adds to her list of downloads and removes from it. `keepDownloading` fetches what is pending there. */
export function createDownloadShelf({ api, values, folder }) {
  async function add(classId) {
    if (!folder.canSave) throw new ReadableError(downloadsCopy.cannotSave);
    const [lesson, { bytes, licenseExpiresAt }, freeBytes] = await Promise.all([
      api.get(classPath(classId)),
      api.get(downloadPath(classId)),
      folder.mayPurge ? Infinity : folder.freeBytes(),
    ]);
    // Each attempt has its own name, so that clearing up after one never touches the next.
    const localPath = `${newId()}.mp4`;
    const wanted = { classId, localPath, bytes, licenseExpiresAt, thumbUrl: lesson.thumbUrl };
    await values.update([LIST_KEY, lessonKey(classId)], (stored = [], key) => {
      if (key !== LIST_KEY) return withoutLinks(lesson);
      const { downloads, shortage } = admitDownload(stored, wanted, freeBytes);
      if (shortage) throw new ReadableError(downloadsCopy.shortage[shortage]);
      return downloads;
    });
  }

  /** Removing a download that is under way cancels it, in whichever tab is fetching it. */
  async function remove(classIds) {
    const isChosen = ({ classId }) => classIds.includes(classId);
    let files;
    await values.update([LIST_KEY, ...classIds.map(lessonKey)], (downloads = [], key) => {
      if (key !== LIST_KEY) return undefined;
      files = downloads.filter(isChosen).filter(isStored).flatMap(filesOf);
      return downloads.filter((download) => !isChosen(download));
    });
    await Promise.all(files.map(folder.remove));
  }

  return { add, remove };
}
