import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** The files under `folder` whose address on the web matches `pattern`, each as `{file, url}`. */
export async function filesIn(folder, pattern) {
  return (await readdir(folder, { recursive: true }))
    .sort()
    .map((name) => ({ file: path.join(folder, name), url: `/${name.replaceAll(path.sep, '/')}` }))
    .filter(({ url }) => pattern.test(url));
}
