// Keeps the app's own files, so that it starts offline. Weather never passes through here: the app keeps that
// itself, with its age. A new release takes over as soon as it is whole. A page that is still open goes on getting the
// files of its own release, and decides for itself when to reload: see src/platform/release.web.ts.
importScripts('offline-files.js', 'push-worker.js');

const { version, paths } = self.OFFLINE_FILES;
const CACHE = `app-${version}`;
/** In the cache of a release that has been replaced: the ids of the pages that were running it. */
const PAGES = 'open-pages';

// `addAll` stores every file or none, so a cache that has the page is whole.
const hasApp = async (cacheName) => Boolean(await caches.match('index.html', { cacheName }));

let keeping;

function keepApp() {
  const download = async () => (await hasApp(CACHE)) || (await caches.open(CACHE)).addAll(paths);
  return (keeping ??= download().finally(() => (keeping = undefined)));
}

/** Oldest first. `pages` is undefined for one that has only just been replaced, or that is still arriving. */
async function otherReleases() {
  const names = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== CACHE);
  const pagesOf = async (cacheName) => (await caches.match(PAGES, { cacheName }))?.json();
  return Promise.all(names.map(async (name) => ({ name, pages: await pagesOf(name) })));
}

const openPageIds = async () => (await self.clients.matchAll()).map(({ id }) => id);

async function noteOpenPages() {
  const [others, open] = [await otherReleases(), await openPageIds()];
  for (const { name, pages } of others) {
    if (!pages) await (await caches.open(name)).put(PAGES, new Response(JSON.stringify(open)));
  }
  // After a rollback, this release has been replaced before.
  if (await hasApp(CACHE)) await (await caches.open(CACHE)).delete(PAGES);
}

async function dropUnusedReleases() {
  const [others, open] = [await otherReleases(), await openPageIds()];
  for (const { name, pages } of others) {
    if (pages && !pages.some((id) => open.includes(id))) await caches.delete(name);
  }
}

async function keptFile({ request, clientId }) {
  const match = (cacheName, file = request) => caches.match(file, { cacheName, ignoreVary: true });
  // Whoever asks for the page wants the newest.
  if (request.mode === 'navigate' || request.url.endsWith('/index.html')) return match(CACHE, 'index.html');
  const own = (await otherReleases()).find(({ pages }) => pages?.includes(clientId));
  return (own && (await match(own.name))) ?? match(CACHE);
}

// Pushes need only a worker, so a first one downloads nothing until a page asks. One that would replace a kept
// app must have all of the new one, or fail and leave the old in place.
self.addEventListener('install', (event) => {
  // Chrome replaces a worker only once it is idle, which the weather's requests would keep it from being.
  const isWeather = { not: { urlPattern: `${new URL(self.registration.scope).pathname}*` } };
  event.addRoutes?.({ condition: isWeather, source: 'network' }).catch(() => {});
  const isWhole = hasApp().then((isKept) => isKept && keepApp());
  event.waitUntil(isWhole.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => event.waitUntil(noteOpenPages().then(dropUnusedReleases)));

self.addEventListener('message', (event) => {
  if (event.data?.type !== 'keep-app') return;
  event.waitUntil(Promise.all([dropUnusedReleases(), keepApp().then(() => self.clients.claim())]));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
  event.respondWith(keptFile(event).then((response) => response ?? fetch(request)));
});
