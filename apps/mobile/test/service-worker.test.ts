import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

const source = (name) => readFileSync(join(__dirname, '../public', name), 'utf8');

/** Runs the worker's scripts on `kept`, which is `{ cache: { path: content } }`. */
function startWorker(kept, { isOnline = true, pages = [] } = {}) {
  const [listeners, posts] = [[], []];
  const caches = {
    keys: async () => Object.keys(kept),
    delete: async (name) => delete kept[name],
    match: async (path, { cacheName }) =>
      (cacheName ? [kept[cacheName]] : Object.values(kept)).find((cache) => cache?.[path])?.[path],
    async open(name) {
      const cache = (kept[name] ??= {});
      return {
        put: async (path, response) => (cache[path] = response),
        delete: async (path) => delete cache[path],
        async addAll(paths) {
          if (!isOnline) throw new Error('offline');
          for (const path of paths) cache[path] = 'new';
        },
      };
    },
  };
  const self = {
    OFFLINE_FILES: { version: 2, paths: ['index.html'] },
    addEventListener: (type, listener) => listeners.push({ type, listener }),
    clients: { claim: async () => {}, matchAll: async () => pages.map((id) => ({ id, postMessage() {} })) },
    skipWaiting: jest.fn(),
    registration: {
      scope: 'https://storm.example/app/',
      pushManager: { subscribe: async () => ({ toJSON: () => ({ endpoint: 'next' }) }) },
    },
  };
  const fetch = async (url, { body }) => posts.push([url, JSON.parse(body)]);
  function Response(text) {
    this.json = async () => JSON.parse(text);
  }
  const globals = { self, caches, fetch, Response, URL, importScripts() {} };
  runInNewContext(source('push-worker.js') + source('sw.js'), globals);
  function send(wanted, event) {
    const work = [];
    for (const { type, listener } of listeners)
      if (type === wanted) listener({ ...event, waitUntil: (promise) => work.push(promise) });
    return Promise.all(work);
  }
  return { send, posts, self };
}

test('a first worker installs without downloading, and keeps the app when asked', async () => {
  const kept = {};
  const { send } = startWorker(kept);
  await send('install');
  await send('activate');
  expect(kept).toEqual({});
  await send('message', { data: { type: 'keep-app' } });
  expect(kept).toEqual({ 'app-2': { 'index.html': 'new' } });
});

test('an update replaces a kept app only with a whole one', async () => {
  const kept = { 'app-1': { 'index.html': 'old' }, push: {} };
  await expect(startWorker(kept, { isOnline: false }).send('install')).rejects.toThrow('offline');
  expect(kept['app-1']).toEqual({ 'index.html': 'old' });
  const { send } = startWorker(kept);
  await send('install');
  await send('activate');
  expect(kept).toEqual({ 'app-2': { 'index.html': 'new' }, push: {} });
});

test('an update takes over at once, and the old files stay until their last page has gone', async () => {
  const [kept, pages] = [{ 'app-1': { 'index.html': 'old' } }, ['a', 'b']];
  const { send, self } = startWorker(kept, { pages });
  await send('install');
  expect(self.skipWaiting).toHaveBeenCalled();
  await send('activate');
  for (const [open, caches] of [
    [
      ['b', 'reloaded'],
      ['app-1', 'app-2'],
    ],
    [['reloaded'], ['app-2']],
  ]) {
    pages.splice(0, Infinity, ...open);
    await send('message', { data: { type: 'keep-app' } });
    expect(Object.keys(kept)).toEqual(caches);
  }
});

test('a subscription that the browser replaces is registered with the same places', async () => {
  const record = { pushToken: 'old', locations: [{ id: 'tampa' }] };
  const { send, posts } = startWorker({
    push: { 'push-record': { json: async () => ({ url: '/devices', record }) } },
  });
  await send('pushsubscriptionchange', { oldSubscription: { options: {} } });
  expect(posts).toEqual([
    ['/devices', { ...record, pushToken: 'webpush:{"endpoint":"next"}', previousToken: 'old' }],
  ]);
});
