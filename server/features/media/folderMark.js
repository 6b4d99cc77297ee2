import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { SetupError } from '../../settings.js';

// The database remembers the server's media folder by a mark that is kept in it. A path wouldn't do:
// another machine can mount the same folder elsewhere, or have another folder at the same path.
const MARK = '.fourte-media';

async function readMark(media) {
  const file = await media.locate(MARK);
  return existsSync(file) ? readFile(file, 'utf8') : null;
}

/** Makes this context's media folder the one that commands must use. */
export async function markMediaFolder({ db, media, log }) {
  await mkdir(media.root, { recursive: true });
  // Of processes that start together, the first one's mark stays.
  await writeFile(await media.locate(MARK), randomUUID(), { flag: 'wx' }).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  const folder = { id: await readMark(media), path: media.root };
  await db.MediaFolder.upsert(folder);
  for (const former of await db.MediaFolder.findAll()) {
    if (former.id === folder.id) continue;
    log.warn(
      `The media folder was ${former.path}, and is now ${folder.path}. Run "npm run admin -- check".`,
    );
    await former.destroy();
  }
}

/** Refuses a MEDIA_DIR that isn't the server's, where files would be stored and never served. */
export async function requireMarkedFolder(context) {
  const marked = await context.db.MediaFolder.findOne();
  if (!marked) return markMediaFolder(context);
  if (marked.id !== (await readMark(context.media))) {
    throw new SetupError(
      `MEDIA_DIR is ${context.media.root}, which isn’t the folder that the server uses (${marked.path} on its machine). ` +
        'If the server is to use this one, restart it with this setting first.',
    );
  }
}
