import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../../dev/environment.js';

// The app's imports are written for Metro, so Node and a bare page need them bundled.
const bundle = (modules, options) =>
  build({
    stdin: {
      contents: modules.map((name) => `export * from './${name}';`).join('\n'),
      resolveDir: PROJECT_ROOT,
    },
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    ...options,
  });

/** The exports of these modules, such as `src/sync/records`, as a phone has them, over real SQLite. */
export async function importPhoneCode(...modules) {
  const outfile = path.join(PROJECT_ROOT, `.cache/phone-code-${randomUUID()}.js`);
  await bundle(modules, {
    outfile,
    format: 'esm',
    packages: 'external',
    alias: {
      'expo-sqlite': './test/support/sqlite.js',
      'expo-file-system': './test/support/fileSystem.js',
      'expo-crypto': 'node:crypto',
    },
  });
  return import(pathToFileURL(outfile)).finally(() => rm(outfile));
}

/** A script that puts the exports of these modules, as a browser has them, on `window.appCode`. */
export async function browserScriptOf(...modules) {
  const { outputFiles } = await bundle(modules, {
    write: false,
    globalName: 'window.appCode',
    resolveExtensions: ['.web.js', '.js'],
  });
  return outputFiles[0].text;
}
