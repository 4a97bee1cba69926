// The service worker's part in pushes. The page's part is src/platform/push/device.web.ts.
const openPages = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true });

async function showPush({ title, body, data, tone, tag = data.eventKey }) {
  // A browser insists that every push is shown, so a repeat replaces the first without a sound.
  const [shown] = await self.registration.getNotifications({ tag });
  const silent = tone === 'quiet' || shown?.data.pushId === data.pushId;
  await self.registration.showNotification(title, {
    body,
    tag,
    silent,
    renotify: !silent,
    requireInteraction: tone === 'warning' || tone === 'emergency',
    icon: 'icons/icon-192.png',
    badge: 'icons/badge-96.png',
    data: { ...data, shownAt: Date.now() },
  });
}

async function receivePush(content) {
  for (const page of await openPages()) page.postMessage({ type: 'push-received', content });
  await showPush(content);
}

async function openPush(data) {
  const page = (await openPages()).find(({ url }) => url.startsWith(self.registration.scope));
  if (!page) return self.clients.openWindow(`push?${new URLSearchParams(data)}`);
  page.postMessage({ type: 'push-tapped', content: data });
  return page.focus();
}

/** A browser may replace a subscription while no page is open. The page has left what the server was last told. */
async function renewSubscription({ oldSubscription, newSubscription }) {
  for (const page of await openPages()) page.postMessage({ type: 'push-token-changed', content: true });
  const kept = await (await caches.match('push-record', { cacheName: 'push' }))?.json();
  if (!kept) return;
  const subscription =
    newSubscription ?? (await self.registration.pushManager.subscribe(oldSubscription.options));
  const { endpoint, keys } = subscription.toJSON();
  const pushToken = `webpush:${JSON.stringify({ endpoint, keys })}`;
  // Naming the old token keeps the alerts in force from being pushed again.
  await fetch(kept.url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...kept.record, pushToken, previousToken: kept.record.pushToken }),
  });
}

self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(renewSubscription(event)));

self.addEventListener('push', (event) => event.waitUntil(receivePush(event.data.json())));

self.addEventListener('message', (event) => {
  if (event.data?.type === 'show-push') event.waitUntil(showPush(event.data.content));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPush(event.notification.data));
});
