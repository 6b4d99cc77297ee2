import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const WHOLLY = { recursive: true, force: true };

/** Media files on disk. A key is a relative path such as `videos/lower-body.mp4`. */
export function createMediaFolder(folder) {
  const root = path.resolve(folder);
  // Joining to "/" first drops any ".." that would climb out of the root.
  const pathOf = (key) => path.join(root, path.join('/', key));

  return {
    root,

    locate: async (key) => pathOf(key),

    /** An empty file counts as lost. */
    has: async (key) => statSync(pathOf(key), { throwIfNoEntry: false })?.size > 0,

    /** `write(file)` makes a temporary file or folder, so that nobody is served half of one. */
    async save(key, write) {
      const file = pathOf(key);
      const draft = `${file}.${randomUUID()}.part`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await write(draft);
        // A folder can't take the place of one that has lost some of its files.
        if ((await stat(draft)).isDirectory()) await rm(file, WHOLLY);
        await rename(draft, file);
      } finally {
        await rm(draft, WHOLLY);
      }
    },

    remove: (key) => rm(pathOf(key), WHOLLY),
  };
}
