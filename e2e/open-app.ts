import { savedWith } from '../apps/mobile/test/places.mjs';

/** Runs in the page: writes documents where RxDB keeps them, once the app has made its database. */
async function writeSaved(entries) {
  const name = 'rxdb-dexie-storm--0--saved';
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = request.oncomplete = () => resolve(request.result)));
  const giveUpAt = performance.now() + 30_000;
  while (!(await indexedDB.databases()).some((known) => known.name === name)) {
    if (performance.now() > giveUpAt) throw new Error('The app made no database');
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
  const db = await done(indexedDB.open(name));
  const transaction = db.transaction('docs', 'readwrite');
  for (const entry of entries) {
    transaction
      .objectStore('docs')
      .put({ ...entry, _deleted: '0', _attachments: {}, _meta: { lwt: Date.now() }, _rev: '1-test' });
  }
  await done(transaction);
  db.close();
}

/**
 * Opens `path` as someone who has been through onboarding. `places` are saved locations (Tampa by default),
 * and `saved` sets any other saved value by its key, such as `{ language: 'es', 'text-scale': 2 }`.
 */
export async function openApp(page, server, path = '/', phone = {}) {
  await page.goto(`${server.url}/app/onboarding`);
  await page.evaluate(writeSaved, savedWith(phone));
  await page.goto(`${server.url}/app${path}`);
}
