import type { Page } from '@playwright/test';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { contains, pathsOf, toLatLon } from '@storm/core/geo/geometry';
import { DESKTOP } from './browser.ts';
import { expect, expectAccessible, openApp, ORLANDO, TAMPA, test } from './fixtures.ts';
import { drawnIn, mapCamera, mapLayers, mapShare, moveMap, onScreen, tapMap } from './map.ts';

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

  const { lon } = await mapCamera(page);
  await press(page, /^Tampa/);
  await press(page, /^Orlando/);
  await expect.poll(async () => (await mapCamera(page)).lon).toBeGreaterThan(lon + 0.3);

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

const isOverMap = (page, { x, y }) =>
  page.evaluate(([left, top]) => document.elementFromPoint(left, top)?.tagName === 'CANVAS', [x, y]);

test('in Milton most of a phone is map, with the controls in reach and the forecast a pull away', async ({
  page,
  milton,
}) => {
  // The recording's lightning and cells soon age, and the tags that say so are no part of the layout.
  await openApp(page, milton, '/', { saved: { 'map-layers': { lightning: false, cells: false } } });
  await expect(warningSign(page)).toBeVisible();
  await expect(page.getByRole('slider')).toBeVisible();
  await expect.poll(() => mapShare(page)).toBeGreaterThanOrEqual(0.7);
  expect((await page.getByRole('slider').boundingBox()).height).toBeLessThanOrEqual(48);
  await expect(page.getByRole('button', { name: 'Prepare' })).toHaveText('Prepare');

  await press(page, 'Layers');
  await page.getByRole('switch', { name: /^Local/ }).click();
  for (const name of ['Wind', 'Nearest'])
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('switch').last()).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');

  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => mapShare(page)).toBeGreaterThanOrEqual(0.5);

  const line = await page.getByRole('button', { name: /^Forecast: / }).boundingBox();
  await page.mouse.move(line.x + 100, line.y + 30);
  await page.mouse.down();
  await page.mouse.move(line.x + 100, line.y - 60, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole('dialog', { name: 'Forecast' })).toBeVisible();
  await page.keyboard.press('Escape');

  await page.setViewportSize(DESKTOP.viewport);
  const list = page.getByRole('region', { name: 'Tampa', exact: true });
  await expect(list).toContainText('Hurricane Warning');
  const [beside, map] = [await list.boundingBox(), await page.getByTestId('map').boundingBox()];
  expect(beside.x + beside.width).toBeLessThanOrEqual(map.x);
});

test('the map opens on the tornado warning, and a tap on the storm within it reaches the warning', async ({
  page,
  drill,
}) => {
  const { shapes } = await (await page.request.get(`${drill.url}/alerts/shapes`)).json();
  const warning = shapes.find(
    ({ hazard, level, geometry }) => hazard === 'tornado' && level !== 'watch' && contains(geometry, TAMPA),
  );
  await page.route('**/lightning', async (route) => {
    const json = await (await route.fetch()).json();
    const strike = {
      ...TAMPA,
      id: 'here',
      time: json.freshness.checkedAt,
      polarity: 'negative',
      cloudToGround: true,
    };
    await route.fulfill({ json: { ...json, strikes: [strike] } });
  });
  await openApp(page, drill);
  await expect.poll(async () => (await mapCamera(page)).zoom).toBeGreaterThan(8.5);
  await expect.poll(() => drawnIn(page, 'lightning-other')).not.toEqual([]);
  for (const corner of pathsOf(warning.geometry).flat())
    await expect.poll(async () => isOverMap(page, await onScreen(page, toLatLon(corner)))).toBe(true);

  await tapMap(page, TAMPA);
  await expect(page.getByRole('dialog', { name: 'Alert' })).toContainText(/Tornado (Warning|Emergency)/);
  await expect
    .poll(async () => (await drawnIn(page, 'alerts-mark-edge'))[0])
    .toEqual({ eventKey: warning.eventKey });
  await press(page, 'Also here: Lightning');
  await expect(page.getByRole('dialog', { name: 'Lightning' })).toBeVisible();
  await expect.poll(() => drawnIn(page, 'lightning-mark')).not.toEqual([]);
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

test('without the later code a warning can still be read, and other screens say what they lack', async ({
  page,
  milton,
}) => {
  await page.route('**/later-code-*.js', (route) => route.abort());
  await openApp(page, milton, '/settings');
  await expect(page.getByText('This part of the app has not arrived')).toBeVisible();
  await page.getByRole('button', { name: 'Alerts' }).click();
  await page
    .getByRole('button', { name: /Hurricane Warning/ })
    .last()
    .click();
  await expect(page.getByRole('heading', { name: 'Full message' })).toBeVisible();
});
