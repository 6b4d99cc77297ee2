import { copyFile, mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@fourte/rules/basics/days';
import { HASHED_NAME } from '@fourte/server/http/webApp';
import { filesIn } from './filesIn.js';

/** Open tabs still load chunks of the last build, and of those made in this long before it. */
const KEPT_MS = 30 * DAY_MS;

async function replace(target, source) {
  await mkdir(path.dirname(target), { recursive: true });
  await copyFile(source, `${target}.part`);
  await rename(`${target}.part`, target);
}

const isHashed = ({ url }) => HASHED_NAME.test(path.basename(url));
const isPage = ({ url }) => url === '/index.html';

/** Copies a build into the `folder` that is being served, so that at every moment the page there can load. */
export async function putInPlace(build, folder) {
  const entries = await filesIn(build, /./);
  const kinds = await Promise.all(entries.map(({ file }) => stat(file)));
  const files = entries.filter((entry, index) => kinds[index].isFile());
  await mkdir(folder, { recursive: true });
  const [page] = await filesIn(folder, /^\/index\.html$/);
  const lastBuiltAt = page ? (await stat(page.file)).mtimeMs : 0;

  for (const { file } of (await filesIn(folder, HASHED_NAME)).filter(isHashed)) {
    if ((await stat(file)).mtimeMs < lastBuiltAt - KEPT_MS) await rm(file);
  }
  // The page and the service worker name the hashed files, so they come after them.
  // A running server lists the folder again when the page changes, so that is the very last.
  files.sort((a, b) => isHashed(b) - isHashed(a) || isPage(a) - isPage(b));
  for (const { file, url } of files) await replace(path.join(folder, url), file);
}
