import type { Page } from '@playwright/test';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { expect, expectAccessible, openApp, ORLANDO, TAMPA, test } from './fixtures.ts';
import { drawnIn, mapCamera, mapLayers, moveMap } from './map.ts';

const press = (page, name) => page.getByRole('button', { name }).click();
const townsOn = async (page, layerId) => (await drawnIn(page, layerId)).map(({ name }) => name);

/** Plays a tile server on the app's own origin. Every tile holds one town. */
async function offerTiles(page, { url }) {
  const town = { type: 1, geometry: [[2048, 2048]], tags: { name: 'Tileville', class: 'town', rank: 1 } };
  const body = Buffer.from(fromGeojsonVt({ place: { features: [town] } }));
  const tiles = { requests: 0, status: 200 };
  await page.route(`${url}/base-map`, (route) => route.fulfill({ json: { tilesUrl: `${url}/streets` } }));
  await page.route(`${url}/streets**`, (route) => {
    tiles.requests++;
    if (route.request().url().endsWith('.pbf')) return route.fulfill({ status: tiles.status, body });
    return route.fulfill({ json: { tiles: [`${url}/streets/{z}/{x}/{y}.pbf`], maxzoom: 14 } });
  });
  return tiles;
}

test('the map needs no other host, remembers its layers and switches places', async ({ page, drill }) => {
  const hosts = new Set();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin),
  );
  await openApp(page, drill, '/', { places: [TAMPA, ORLANDO] });
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Tampa');
  await expectAccessible(page);

  await press(page, 'Layers');
  await page.getByRole('switch', { name: 'Lightning' }).click();
  await expect(page.getByRole('switch', { name: 'Lightning' })).not.toBeChecked();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await press(page, /^Tampa/);
  await press(page, /^Orlando/);
  await expect.poll(async () => (await mapCamera(page)).lon).toBeCloseTo(ORLANDO.lon, 3);

  await page.reload();
  await press(page, 'Layers');
  await expect(page.getByRole('switch', { name: 'Lightning' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'National radar' })).toBeChecked();
  expect([...hosts]).toEqual([drill.url]);
});

test('when street tiles fail, the bundled map takes over with a toast', async ({ page, drill }) => {
  const tiles = await offerTiles(page, drill);
  await openApp(page, drill);
  await expect(page.getByText('© OpenStreetMap')).toBeVisible();
  await moveMap(page, TAMPA, 10);
  await expect.poll(() => townsOn(page, 'online-towns')).toContain('Tileville');

  tiles.status = 503;
  await moveMap(page, ORLANDO, 10);
  await expect(page.getByText('Street detail could not be loaded.')).toBeVisible();
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Orlando');
  expect((await mapLayers(page)).filter(({ id }) => id.startsWith('online-'))).toEqual([]);
});

test('low-data mode asks for no street tiles', async ({ page, drill }) => {
  const tiles = await offerTiles(page, drill);
  await openApp(page, drill, '/', { saved: { 'low-data': true } });
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Tampa');
  await moveMap(page, ORLANDO, 10);
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Orlando');
  expect(tiles.requests).toBe(0);
});

/** The sign leads with what to do, and then names the worst alert. */
const warningSign = (page: Page) => page.getByRole('button', { name: /Flash Flood Warning/ });

test('with the server gone, the map is still drawn and says how old its warnings are', async ({
  page,
  milton,
}) => {
  await openApp(page, milton);
  await expect(warningSign(page)).toBeVisible();
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Tampa');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText(/^Updated .*, offline$/)).toBeVisible();
  await expect(warningSign(page)).toBeVisible();
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Tampa');
});

test("the place's warning shows even if the map's code never arrives", async ({ page, milton }) => {
  await page.route('**/loaded-map-*.js', (route) => route.abort());
  await openApp(page, milton);
  await expect(page.getByText('The map could not be drawn')).toBeVisible();
  await expect(warningSign(page)).toBeVisible();

  await page.unroute('**/loaded-map-*.js');
  await press(page, 'Try again');
  await expect.poll(() => townsOn(page, 'base-towns')).toContain('Tampa');
});
