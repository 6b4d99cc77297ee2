// The service worker's entry. The build fills in `self.RELEASE`: its `id`, and the `files` to keep.
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, getCacheKeyForURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { WORKER_MESSAGES } from '@/services/offlineApp/workerMessages';

const APP_ADDRESS = /^\/app($|[/?])/;
const BUILT_FILE = /^\/(_expo|assets)\//;
const THUMBNAIL = /^\/media\/thumbnails\//;
const RELEASE_CACHE = { prefix: 'release', precache: 'app' };
const MAX_THUMBNAILS = 500;
const ANSWER_PATIENCE_MS = 2000;

const ownPath = (pattern) => (request) => request.sameOrigin && pattern.test(request.url.pathname);

// Each release has a cache to itself, so that taking over removes nothing that an open tab needs.
setCacheNameDetails({ ...RELEASE_CACHE, suffix: self.RELEASE.id });
clientsClaim();

// What no route matches, such as every API call, goes to the network untouched.
registerRoute(ownPath(/^\/$/), async () => Response.redirect('/app/'));
precacheAndRoute(self.RELEASE.files);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { allowlist: [APP_ADDRESS] }),
);
registerRoute(
  ownPath(BUILT_FILE),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
registerRoute(
  ownPath(THUMBNAIL),
  new CacheFirst({
    cacheName: 'thumbnails',
    plugins: [new ExpirationPlugin({ maxEntries: MAX_THUMBNAILS, purgeOnQuotaError: true })],
  }),
);

async function openTabs() {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  return windows.filter(({ url }) => APP_ADDRESS.test(new URL(url).pathname));
}

/** A tab that doesn't answer is loading or frozen, and may well be in a class. */
function mayBeInClass(tab) {
  const { port1, port2 } = new MessageChannel();
  tab.postMessage(null, [port2]);
  return new Promise((resolve) => {
    port1.onmessage = ({ data: isInClass }) => resolve(isInClass);
    setTimeout(resolve, ANSWER_PATIENCE_MS, true);
  });
}

async function takeOverBetweenClasses() {
  const answers = await Promise.all((await openTabs()).map(mayBeInClass));
  if (!answers.includes(true)) self.skipWaiting();
}

/** Drops the other releases once the only tab runs this one, and no newer one is on its way. */
async function dropUnusedReleases({ scripts }) {
  const others = (await caches.keys()).filter(
    (name) => name.startsWith(RELEASE_CACHE.prefix) && name !== cacheNames.precache,
  );
  const isOnlyTab = (await openTabs()).length === 1;
  const { installing, waiting } = self.registration;
  if (!isOnlyTab || !scripts?.every(getCacheKeyForURL) || installing || waiting) return;
  await Promise.all(others.map((name) => caches.delete(name)));
}

self.addEventListener('message', (event) => {
  const { type } = event.data;
  if (type === WORKER_MESSAGES.takeOver) event.waitUntil(takeOverBetweenClasses());
  if (type === WORKER_MESSAGES.running) event.waitUntil(dropUnusedReleases(event.data));
});
