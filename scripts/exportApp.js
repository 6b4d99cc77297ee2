import path from 'node:path';
import { execa } from 'execa';
import { completePage } from './web/completePage.js';
import { hintEagerCompilation, listMemberScripts } from './web/firstScripts.js';
import { precompress } from './web/precompress.js';
import { writeServiceWorker } from './web/writeServiceWorker.js';

const ROOT = path.join(import.meta.dirname, '..');

/** The web app with the dev entry's stand-ins, which tests, screenshots and benchmarks drive. */
export const DEV_WEB_BUILD = path.join(ROOT, '.cache/web-dev');

/**
 * Runs `expo export` in the Expo root at `project`, and returns the folder that it filled.
 * Both paths are from the repository's root.
 */
export async function exportApp({ project = '.', output, flags = ['--platform', 'web'] }) {
  const folder = path.resolve(ROOT, output);
  await execa('expo', ['export', '--output-dir', folder, ...flags], {
    cwd: path.resolve(ROOT, project),
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return folder;
}

/** Exports the web app and makes it ready to serve. `quick` only compresses it less. */
export async function buildWebApp({ project, output, quick }) {
  const folder = await exportApp({ project, output });
  await completePage(folder);
  await listMemberScripts(folder);
  await hintEagerCompilation(folder);
  await writeServiceWorker(folder);
  await precompress(folder, { quick });
  return folder;
}

export const exportDevWebApp = () =>
  buildWebApp({ project: 'dev', output: DEV_WEB_BUILD, quick: true });
