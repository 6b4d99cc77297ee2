import { MINUTE_MS } from '@fourte/rules/basics/days';
import { reportProblem } from '@/services/reportProblem';

function unlessMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** Streams `url` into a file. Like a phone, it gives up after a minute in which nothing arrived. */
async function streamInto(handle, url, { signal: cancelled, onProgress }) {
  const silence = new AbortController();
  const signal = AbortSignal.any([cancelled, silence.signal]);
  const startTimer = () => setTimeout(() => silence.abort(), MINUTE_MS);
  let timer = startTimer();
  let received = 0;
  const meter = new TransformStream({
    transform(chunk, output) {
      clearTimeout(timer);
      timer = startTimer();
      received += chunk.byteLength;
      onProgress?.(received);
      output.enqueue(chunk);
    },
  });
  try {
    // The HTTP cache would hold a second copy.
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`The server answered ${response.status}.`);
    await response.body.pipeThrough(meter).pipeTo(await handle.createWritable(), { signal });
  } finally {
    clearTimeout(timer);
  }
}

/** A folder in the origin's private file system, which all of its tabs share. */
export function downloadFolder(folderName) {
  const openRoot = () => navigator.storage.getDirectory();
  const openFolder = async (options) => (await openRoot()).getDirectoryHandle(folderName, options);
  const readFile = async (name) => (await (await openFolder()).getFileHandle(name)).getFile();

  return {
    // Safari can write such files only from version 26.
    canSave: Boolean(window.FileSystemFileHandle?.prototype.createWritable),
    mayPurge: false,

    async save(name, url, options) {
      // Asks the browser not to evict the files when the disk runs low. It may say no.
      navigator.storage.persist().catch(reportProblem);
      const folder = await openFolder({ create: true });
      const handle = await folder.getFileHandle(name, { create: true });
      await streamInto(handle, url, options);
      return (await handle.getFile()).size;
    },

    async open(name) {
      const uri = URL.createObjectURL(await readFile(name));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    readText: async (name) => (await readFile(name)).text(),

    async list() {
      const folder = await openFolder().catch(unlessMissing);
      return folder ? Array.fromAsync(folder.keys()) : [];
    },

    remove: (name) =>
      openFolder()
        .then((folder) => folder.removeEntry(name))
        .catch(unlessMissing),

    erase: async () =>
      (await openRoot()).removeEntry(folderName, { recursive: true }).catch(unlessMissing),

    async freeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    inTurn: (work) => navigator.locks.request(folderName, work),
  };
}
