import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { reportProblem } from '@/services/reportProblem';
import { keepOutOfBackup } from './keepOutOfBackup';

const CANCEL_PATIENCE_MS = 300;

const inTurn = pLimit(1);

function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

/**
 * A folder of downloaded files, known by name only, because iOS moves an app's documents at each update.
 * The browser's twin has the same interface:
 * - `save(name, url, {signal, onProgress})` resolves to the file's size. A failure can leave part of it.
 * - `open(name)` resolves to `{uri, release()}`.
 * - `readText(name)`, `list()`, `remove(name)`, `erase()` and `freeBytes()`.
 * - `canSave`, and `mayPurge`: whether the system can make more room than `freeBytes()` says.
 * - `inTurn(work)` runs work that must not overlap.
 */
export function downloadFolder(folderName) {
  const folder = new Directory(Paths.document, folderName);
  // Classes can be fetched again, and would fill her iCloud storage.
  const leaveOutOfBackup = () => keepOutOfBackup(folder.uri).catch(reportProblem);

  return {
    canSave: true,
    mayPurge: process.env.EXPO_OS === 'ios',

    async save(name, url, { signal, onProgress }) {
      folder.create({ idempotent: true });
      leaveOutOfBackup();
      // A task, unlike File.downloadFileAsync, goes on while an iPhone is locked.
      const task = File.createDownloadTask(url, new File(folder, name), {
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
      const file = await new Promise((resolve, reject) => {
        // On Android, a task that is cancelled between two reads never settles.
        const giveUp = () => reject(new Error('The download was cancelled.'));
        signal.addEventListener('abort', () => setTimeout(giveUp, CANCEL_PATIENCE_MS));
        task.downloadAsync().then(resolve, reject);
      });
      return file.size;
    },

    /** This runs at each launch, so it also marks a folder that was made before that was done. */
    async list() {
      if (!folder.exists) return [];
      leaveOutOfBackup();
      return folder.list().map(({ name }) => name);
    },

    open: async (name) => ({ uri: new File(folder, name).uri, release() {} }),
    readText: (name) => new File(folder, name).text(),
    remove: async (name) => deleteIfThere(new File(folder, name)),
    erase: async () => deleteIfThere(folder),
    // iOS gives null when it can't tell.
    freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
    inTurn,
  };
}
