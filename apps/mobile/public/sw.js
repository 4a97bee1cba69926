// Keeps the app's own files, so that it starts offline. Weather never passes through here: the app keeps that
// itself, with its age. A new version takes over once no page of the old one is open.
importScripts('offline-files.js', 'push-worker.js');

const { version, paths } = self.OFFLINE_FILES;
const CACHE = `app-${version}`;

// `addAll` stores every file or none, so a cache that has the page is whole.
const hasApp = async (cacheName) => Boolean(await caches.match('index.html', { cacheName }));

let keeping;

function keepApp() {
  const download = async () => (await hasApp(CACHE)) || (await caches.open(CACHE)).addAll(paths);
  return (keeping ??= download().finally(() => (keeping = undefined)));
}

// Pushes need only a worker, so a first one downloads nothing until a page asks. One that would replace a kept
// app must have all of the new one, or fail and leave the old in place.
self.addEventListener('install', (event) => event.waitUntil(hasApp().then((isKept) => isKept && keepApp())));

self.addEventListener('message', (event) => {
  if (event.data?.type === 'keep-app') event.waitUntil(keepApp().then(() => self.clients.claim()));
});

self.addEventListener('activate', (event) => {
  const isOlder = (name) => name.startsWith('app-') && name !== CACHE;
  const older = caches.keys().then((names) => names.filter(isOlder));
  event.waitUntil(older.then((names) => Promise.all(names.map((name) => caches.delete(name)))));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
  const kept = caches.match(request.mode === 'navigate' ? 'index.html' : request, {
    cacheName: CACHE,
    ignoreVary: true,
  });
  event.respondWith(kept.then((response) => response ?? fetch(request)));
});
