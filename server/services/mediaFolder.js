import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/** Media files on disk. A key is a relative path such as `videos/lower-body.mp4`. */
export function createMediaFolder(folder) {
  const root = path.resolve(folder);
  // Joining to "/" first drops any ".." that would climb out of the root.
  const pathOf = (key) => path.join(root, path.join('/', key));

  return {
    locate: async (key) => pathOf(key),

    /** `write(file)` fills a temporary file, so that nobody is served half of one. */
    async save(key, write) {
      const file = pathOf(key);
      const draft = `${file}.${randomUUID()}.part`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await write(draft);
        await rename(draft, file);
      } finally {
        await rm(draft, { force: true });
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
