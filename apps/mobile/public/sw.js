// Keeps the app's own files, so that it starts offline. Weather never passes through here: the app keeps that
// itself, with its age. A new version takes over once no page of the old one is open.
importScripts('offline-files.js', 'push-worker.js');

const { version, paths } = self.OFFLINE_FILES;
const CACHE = `app-${version}`;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(paths)));
});

self.addEventListener('activate', (event) => {
  const older = caches.keys().then((names) => names.filter((name) => name !== CACHE));
  event.waitUntil(
    older.then((names) => Promise.all([self.clients.claim(), ...names.map((name) => caches.delete(name))])),
  );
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
