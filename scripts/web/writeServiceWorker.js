import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { filesIn } from './filesIn.js';

// React Navigation's header icons are exported too, but the app draws its own headers.
const KEPT_OFFLINE = /^(?!.*@react-navigation).*\.(html|js|css|woff2|png|ico|webmanifest)$/;

/** Bundles the service worker with the list of the files that are in `folder` now. */
export async function writeServiceWorker(folder) {
  const outfile = path.join(folder, 'service-worker.js');
  const kept = (await filesIn(folder, KEPT_OFFLINE)).filter(({ file }) => file !== outfile);
  const files = await Promise.all(
    kept.map(async ({ file, url }) => ({
      url,
      revision: null,
      // While servers are being updated one by one, this keeps two releases from being mixed.
      integrity: `sha256-${hash('sha256', await readFile(file), 'base64')}`,
    })),
  );
  await build({
    entryPoints: [path.join(import.meta.dirname, '../../src/shell/serviceWorker.js')],
    outfile,
    bundle: true,
    minify: true,
    define: {
      'process.env.NODE_ENV': '"production"',
      'self.RELEASE': JSON.stringify({ id: hash('sha256', JSON.stringify(files)), files }),
    },
  });
}
