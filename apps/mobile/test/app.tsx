import { renderRouter, screen } from 'expo-router/testing-library';
import { database } from '@/data/database.ts';
import { loadStoredData } from '@/data/load.ts';
import { queryClient } from '@/data/query-client.ts';
import { forgetReplies } from '@/data/reply-cache.ts';
import { loadLaterCode } from '@/shell/later.tsx';
import { savedWith } from './places.mjs';

export const NOW = '2024-10-09T20:50:00.000Z';
export const FRESH = { state: 'fresh', checkedAt: NOW };

const REFUSAL = Symbol('refusal');

/** A reply for `serve` with an error's status and headers. Like a proxy's, its body is not JSON. */
export const refusal = (status, headers = {}) => ({
  [REFUSAL]: {
    ok: false,
    status,
    headers: new Map(Object.entries(headers)),
    json: async () => JSON.parse('<html>'),
  },
});

/**
 * Stands in for the server: `{ '/route': reply }`, where a reply is JSON or `({ query, body }) =>` JSON.
 * Any other route fails as if offline. Change the returned `routes` to change the answers.
 */
export function serve(given = {}) {
  const routes = { '/info': { mode: 'live', now: NOW, reachesSources: true }, ...given };
  const requests = [];
  globalThis.fetch = async (address, { method, body } = {}) => {
    const [path, search] = address.replace(/^https?:\/\/[^/]+/, '').split('?');
    // The phones' maps ask whether a tile is there. Set `routes['/radar/tiles']` to refuse them all.
    if (path.startsWith('/radar/tiles/')) return routes['/radar/tiles']?.[REFUSAL] ?? { ok: true };
    const request = { method, path, query: new URLSearchParams(search), body: body && JSON.parse(body) };
    requests.push(request);
    if (!(path in routes)) throw new TypeError('Network request failed');
    const reply = typeof routes[path] === 'function' ? await routes[path](request) : routes[path];
    if (reply?.[REFUSAL]) return reply[REFUSAL];
    return {
      ok: true,
      status: reply === undefined ? 204 : 200,
      headers: new Map(),
      json: async () => JSON.parse(JSON.stringify(reply)),
    };
  };
  return { routes, requests };
}

/** Opens the whole app on a phone that holds only `{ places, saved }`, with `routes` for its server. */
export async function openApp(initialUrl, { routes, ...phone } = {}) {
  jest.useRealTimers();
  await Promise.all([loadStoredData(), loadLaterCode()]);
  const { saved } = await database();
  await saved.find().remove();
  await saved.bulkUpsert(savedWith(phone));
  await forgetReplies();
  queryClient.clear();
  const server = serve(routes);
  renderRouter('./src/app', { initialUrl });
  jest.setSystemTime(new Date(NOW));
  await screen.findAllByText(/./, {}, { timeout: 30_000 });
  return server;
}
