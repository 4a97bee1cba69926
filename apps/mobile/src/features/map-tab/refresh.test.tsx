import { MINUTE, SECOND } from '@storm/core/time';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';
import { evacOf, statusOf } from '../../../test/alerts.mjs';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const QUIET = {
  '/alerts/shapes': { shapes: [] },
  '/storms': { storms: [], outlook: null },
  '/radar': { frames: [], nowcast: [], site: null, workingSites: [] },
  '/radar/point': { national: { dbz: null, validTime: NOW }, local: null, nowcast: [] },
  '/lightning': { strikes: [], provider: 'glm' },
  '/cells': { cells: [], dismissed: [] },
};

test('a quiet Map renews all that it shows in three requests', async () => {
  const { requests } = await openApp('/', {
    routes: {
      ...Object.fromEntries(
        Object.entries(QUIET).map(([path, reply]) => [path, { ...reply, freshness: FRESH }]),
      ),
      '/status': statusOf(),
      '/evac': evacOf(),
      '/batch': ({ body }) => ({ parts: body.reads.map(() => ({})) }),
    },
  });
  // The stand-in server gives no headers, and only a reply that says it is JSON is renewed in a batch.
  const bare = globalThis.fetch;
  globalThis.fetch = async (...request) =>
    new Response(JSON.stringify(await (await bare(...request)).json()), {
      headers: { 'content-type': 'application/json' },
    });
  await wait(3 * MINUTE);

  act(() => focusManager.setFocused(false));
  await wait(6 * MINUTE);
  requests.length = 0;
  act(() => focusManager.setFocused(true));
  await wait(SECOND);
  // The routes that this server lacks have nothing to renew, and are asked again alone.
  const answered = requests.filter(({ path }) => !['/conditions', '/forecast', '/tropics'].includes(path));
  expect(answered.map(({ path }) => path).sort()).toEqual(['/batch', '/info', '/status']);
  const batched = answered
    .find(({ path }) => path === '/batch')
    .body.reads.map(({ path }) => path.split('?')[0]);
  expect(batched).toEqual(expect.arrayContaining(Object.keys(QUIET)));
  expect(screen.queryByText(/^Could not check:/)?.props.children).toBeUndefined();
});
