import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { serveWebApp } from '@fourte/server/http/webApp';
import { precompress } from '../../scripts/web/precompress.js';
import { putInPlace } from '../../scripts/web/putInPlace.js';
import { writeAppLinks } from '../../scripts/web/writeAppLinks.js';
import { startServer } from '../support/server.js';

const chunkOf = (release) => `app-${String(release).repeat(32)}.js`;

test('a build leaves the served app whole and compressed, and drops only long-outdated chunks', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'fourte-deploy-'));
  const dist = path.join(folder, 'dist');
  async function deploy(release) {
    const build = path.join(folder, `build-${release}`);
    await mkdir(build);
    await writeFile(path.join(build, 'index.html'), chunkOf(release));
    await writeFile(path.join(build, chunkOf(release)), 'code');
    await precompress(build);
    await putInPlace(build, dist);
  }
  await deploy(1);
  const server = await startServer({ webApp: serveWebApp(dist) });
  t.after(() => server.close().then(() => rm(folder, { recursive: true })));
  const read = async (address) => (await fetch(`${server.url}/${address}`)).text();

  for (const name of await readdir(dist)) await utimes(path.join(dist, name), 0, 0);
  let isDeployed = false;
  deploy(2).then(() => (isDeployed = true));
  while (!isDeployed) assert.equal(await read(await read('app/')), 'code');
  assert.deepEqual([await read('app/'), await read(chunkOf(1))], [chunkOf(2), 'code']);

  await deploy(3);
  assert.deepEqual(
    await readdir(dist),
    [chunkOf(2), chunkOf(3), 'index.html'].flatMap((name) => [name, `${name}.br`, `${name}.gz`]),
  );
  for (const [release, expected] of [
    [1, [404, null]],
    [3, [200, 'br']],
  ]) {
    const reply = await fetch(`${server.url}/${chunkOf(release)}`, {
      headers: { 'Accept-Encoding': 'br' },
    });
    assert.deepEqual([reply.status, reply.headers.get('Content-Encoding')], expected);
  }
});

test('phones find out that the web app’s links may open the app', async (t) => {
  const dist = await mkdtemp(path.join(tmpdir(), 'fourte-deploy-'));
  await writeFile(path.join(dist, 'index.html'), '');
  await writeAppLinks(dist, { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: 'aa:01, BB:02' });
  const server = await startServer({ webApp: serveWebApp(dist) });
  t.after(() => server.close().then(() => rm(dist, { recursive: true })));

  const { applinks } = await server.ask('GET /.well-known/apple-app-site-association');
  assert.deepEqual(applinks.details[0].appIDs, ['ABCDE12345.app.fourte']);
  const [{ target }] = await server.ask('GET /.well-known/assetlinks.json');
  assert.deepEqual(target.sha256_cert_fingerprints, ['AA:01', 'BB:02']);
});
