/* global BUILD -- the build defines BUILD: its hash and the files that the app needs to open */
const CACHE = `tth-app-${BUILD.hash}`;
const PAGE = 'index.html';
const PAGE_WAIT_MS = 3_000;

async function storeAppFiles() {
  await (await caches.open(CACHE)).addAll(BUILD.files);
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter((name) => name.startsWith('tth-app-') && name !== CACHE);
  await Promise.all(others.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The network comes first, so that a new build shows at once. */
async function page(request) {
  const stored = await (await caches.open(CACHE)).match(PAGE);
  if (!stored) return fetch(request);
  const fresh = fetch(request).then((response) => (response.status < 500 ? response : stored));
  return Promise.race([fresh.catch(() => stored), new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, stored))]);
}

async function file(event) {
  const cache = await caches.open(CACHE);
  const stored = await cache.match(event.request, { ignoreVary: true });
  if (stored) return stored;
  const response = await fetch(event.request);
  if (response.status === 200) event.waitUntil(cache.put(event.request, response.clone()));
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(storeAppFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  // The API lies outside the scope, so no record or token is ever stored here.
  if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
  event.respondWith(request.mode === 'navigate' ? page(request) : file(event));
});
