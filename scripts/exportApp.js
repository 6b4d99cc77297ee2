import path from 'node:path';
import { execa } from 'execa';

const ROOT = path.join(import.meta.dirname, '..');

/** The web app with the dev entry's stand-ins, which tests, screenshots and benchmarks drive. */
export const DEV_WEB_BUILD = path.join(ROOT, '.cache/web-dev');

/** Runs `expo export` in the Expo root at `project`. Both paths are from the repository's root. */
export async function exportApp({ project = '.', output, flags = ['--platform', 'web'] }) {
  await execa('expo', ['export', '--output-dir', path.resolve(ROOT, output), ...flags], {
    cwd: path.resolve(ROOT, project),
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export const exportDevWebApp = () => exportApp({ project: 'dev', output: DEV_WEB_BUILD });
