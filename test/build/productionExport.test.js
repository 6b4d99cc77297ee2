import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sumOf } from '@fourte/rules/basics/numbers';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins.js';
import { exportApp } from '../../scripts/exportApp.js';
import { filesIn } from '../../scripts/web/filesIn.js';
import { firstScriptsOf } from '../../scripts/web/firstScripts.js';

const PRODUCT_SOURCE = /^\/(src|rules|assets|node_modules)\/|^\/(App\.jsx|index\.js)$/;

let folder;

before(async () => {
  folder = await exportApp({
    output: '.cache/production-export',
    flags: ['--platform', 'all', '--source-maps', '--no-bytecode'],
  });
});

const read = (url) => readFile(path.join(folder, url), 'utf8');
const urlsOf = async (pattern) => (await filesIn(folder, pattern)).map(({ url }) => url);

/** The files that went into `scripts`. The bundler's own preludes are not files, and have no path. */
async function sourcesOf(scripts) {
  const maps = await Promise.all(scripts.map((script) => read(`${script}.map`)));
  return maps.flatMap((map) => JSON.parse(map).sources).filter((name) => name.startsWith('/'));
}

for (const platform of ['web', 'ios', 'android']) {
  test(`the ${platform} export holds the product, and nothing from dev/ or test/`, async () => {
    const sources = await sourcesOf(await urlsOf(new RegExp(`/js/${platform}/.*\\.js$`)));
    assert.ok(sources.includes('/src/shell/secondLoad.js'));
    assert.deepEqual(
      sources.filter((source) => !PRODUCT_SOURCE.test(source)),
      [],
    );
  });
}

test('no script holds a test login', async () => {
  const logins = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(({ email }) => email)];
  for (const script of await urlsOf(/\.js$/)) {
    const code = await read(script);
    for (const login of logins) assert.ok(!code.includes(login), `${script} holds ${login}`);
  }
});

test('Welcome and Today come in at most 330 kB of gzipped JavaScript', async (t) => {
  const scripts = await firstScriptsOf(folder);
  const names = (await sourcesOf(scripts)).map((source) => path.basename(source));
  assert.ok(names.includes('WelcomeScreen.jsx') && names.includes('TodayScreen.jsx'));

  const bytes = sumOf(await Promise.all(scripts.map(read)), (code) => gzipSync(code).length);
  t.diagnostic(`The first load is ${bytes} bytes.`);
  assert.ok(bytes <= 330_000);
});
