import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { serveWebApp } from '@fourte/server/http/webApp';
import { DEV_WEB_BUILD } from '../../scripts/exportApp.js';
import { filesIn } from '../../scripts/web/filesIn.js';
import { writeServiceWorker } from '../../scripts/web/writeServiceWorker.js';
import { startApp } from '../support/app.js';
import { eventually } from '../support/eventually.js';
import { byRole, see } from '../support/page.js';
import { openWithWorker } from '../support/worker.js';

const firstRelease = serveWebApp(DEV_WEB_BUILD);
let serveFiles = firstRelease;
let app;

before(async () => {
  app = await startApp({ samples: false, webApp: (...call) => serveFiles(...call) });
});
afterEach(() => {
  serveFiles = firstRelease;
  return app.closePages();
});
after(() => app.close());

/** Serves the same app with every script under a new hash, as after a change to all of them. */
async function releaseAgain(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'fourte-release-'));
  t.after(() => rm(folder, { recursive: true }));
  await cp(DEV_WEB_BUILD, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const rehashed = (text) => text.replace(/-([0-9a-f]{16})([0-9a-f]{16})\.js/g, '-$2$1.js');
  for (const { file } of await filesIn(folder, /\.(html|js)$/)) {
    await writeFile(file, rehashed(await readFile(file, 'utf8')));
    await rename(file, rehashed(file));
  }
  await writeServiceWorker(folder);
  serveFiles = serveWebApp(folder);
}

const entryScript = (page) => page.locator('script[src]').last().getAttribute('src');

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

const hasWaitingRelease = (page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

test('scripts go out compressed and cached for good, and the page and worker never stale', async () => {
  const [{ url: script, file }] = await filesIn(DEV_WEB_BUILD, /^\/_expo\/.*\.js$/);
  for (const encoding of ['br', 'gzip']) {
    const reply = await fetch(app.url + script, { headers: { 'Accept-Encoding': encoding } });
    assert.equal(reply.headers.get('Content-Encoding'), encoding);
    assert.equal(reply.headers.get('Cache-Control'), 'public, max-age=31536000, immutable');
    assert.equal(await reply.text(), await readFile(file, 'utf8'));
  }
  for (const address of ['/app', '/app/classes/any/play', '/service-worker.js']) {
    const { status, headers } = await fetch(app.url + address, { method: 'HEAD' });
    assert.deepEqual([status, headers.get('Cache-Control')], [200, 'no-cache']);
  }
  assert.equal((await app.call('GET /_expo/static/js/web/gone.js')).status, 404);
});

test('the page is dark before its script arrives, and has a manifest with icons', async () => {
  serveFiles = (request, response, next) =>
    request.path.endsWith('.js') ? next() : firstRelease(request, response, next);
  const page = await app.open();
  const background = await page.evaluate(
    () => getComputedStyle(document.documentElement).backgroundColor,
  );
  assert.equal(background, 'rgb(18, 14, 20)');

  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  const icon = await fetch(app.url + JSON.parse(data).icons[0].src, { method: 'HEAD' });
  assert.equal(icon.headers.get('Content-Type'), 'image/png');
});

test('the app opens at any address with a silent network or none, and no reply is cached', async () => {
  const page = await openWithWorker(app, { member: await app.signUp() });
  const violations = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });

  const neverAnswer = () => {};
  serveFiles = neverAnswer;
  await page.context().route('**', neverAnswer);
  await page.goto('/app/downloads');
  await see(byRole(page, 'heading', 'Downloads'));

  await page.context().setOffline(true);
  await page.context().unrouteAll();
  const headings = {
    '/app': 'Today',
    '/app?from=mail': 'Today',
    '/': 'Today',
    '/app/downloads': 'Downloads',
  };
  for (const [address, heading] of Object.entries(headings)) {
    await page.goto(address);
    await see(byRole(page, 'heading', heading));
  }

  const built = (await filesIn(DEV_WEB_BUILD, /./)).map(({ url }) => url);
  const notBuilt = (await cachedPaths(page)).filter((cached) => !built.includes(cached));
  assert.deepEqual(notBuilt, []);
  assert.deepEqual(violations, []);
});

test('a new release waits for a class in any tab, and leaves open tabs their scripts', async (t) => {
  const training = await openWithWorker(app, { path: '/sign-up' });
  const oldEntry = await entryScript(training);
  const oldScripts = (await cachedPaths(training)).filter((cached) => cached.endsWith('.js'));
  const browsing = await training.context().newPage();
  await browsing.goto('/app/sign-in');
  await see(browsing, 'Welcome back');

  await training.evaluate(() => {
    window.timesAsked = 0;
    navigator.serviceWorker.addEventListener('message', () => (window.timesAsked += 1));
    history.pushState(null, '', '/app/classes/squat-school/play');
  });
  await releaseAgain(t);
  await browsing.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await training.waitForFunction(() => window.timesAsked >= 1);
  await training.evaluate(() => history.pushState(null, '', '/app/live/evening-barre'));
  // Being asked a third time shows that both of the earlier answers held it back.
  await training.waitForFunction(() => window.timesAsked >= 3);
  assert.equal(await hasWaitingRelease(browsing), true);

  await training.evaluate(() => history.pushState(null, '', '/app/'));
  await eventually(async () => assert.equal(await hasWaitingRelease(browsing), false));
  await browsing.goto('/app/sign-in');
  await see(browsing, 'Welcome back');
  assert.notEqual(await entryScript(browsing), oldEntry);

  assert.equal(await entryScript(training), oldEntry);
  for (const script of oldScripts) {
    assert.equal((await app.call(`GET ${script}`)).status, 404);
    const fetchAfresh = async (url) => (await fetch(url, { cache: 'no-store' })).status;
    assert.equal(await training.evaluate(fetchAfresh, script), 200);
  }

  await training.close();
  await browsing.reload();
  await eventually(async () => assert.ok(!(await cachedPaths(browsing)).includes(oldEntry)));
});
