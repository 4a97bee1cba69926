import { expect, expectAccessible, openApp, test } from './fixtures.ts';
import { drawnIn, mapLayers, moveMap, tapMap } from './map.ts';

const slider = (page) => page.getByRole('slider', { name: 'Radar time' });
const button = (page, name) => page.getByRole('button', { name });
const radarLayers = async (page) => (await mapLayers(page)).filter(({ id }) => id.startsWith('radar-'));
const seenLayers = async (page) =>
  (await radarLayers(page)).filter(({ paint }) => paint['raster-opacity'] > 0).map(({ id }) => id);

async function openRadar(page, server, saved = {}) {
  const frames = async () => (await (await fetch(`${server.url}/radar`)).json()).frames.length;
  await expect.poll(frames, { timeout: 90_000 }).toBe(13 + 13 + 49);
  const tiles = [];
  page.on('request', (request) => request.url().includes('/radar/tiles/') && tiles.push(request.url()));
  await openApp(page, server, '/', { saved });
  return tiles;
}

/** What the slider says at each of its next steps. */
const nextSteps = (page, count) =>
  slider(page).evaluate(
    (element, wanted) =>
      new Promise((resolve) => {
        const said = [];
        const note = () => said.push(element.getAttribute('aria-valuetext')) === wanted && resolve(said);
        new MutationObserver(note).observe(element, { attributeFilter: ['aria-valuenow'] });
      }),
    count,
  );

/** Runs in the page: whether the offline copy of a reply has reached the disk. */
async function isStored(key) {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const db = await done(indexedDB.open('rxdb-dexie-storm--0--cache'));
  return (await done(db.transaction('docs').objectStore('docs').count(key))) > 0;
}

test('Acceptance 7: the past loop covers 60 minutes, the future reaches +48 h, and pause holds the frame', async ({
  page,
  milton,
}) => {
  const tiles = await openRadar(page, milton);
  await expect(slider(page)).toHaveAttribute('aria-valuetext', /^4:48 PM, \d+ min ago, National$/);
  await expect.poll(() => seenLayers(page)).toHaveLength(1);

  const firstPass = nextSteps(page, 13);
  await button(page, 'Play radar').click();
  expect((await firstPass).map((said) => said.split(' ')[0]).join(' ')).toBe(
    '3:48 3:54 4:00 4:04 4:10 4:14 4:20 4:24 4:30 4:34 4:40 4:44 4:48',
  );
  expect(new Set(tiles.map((url) => url.split('/')[5])).size).toBe(13);
  const loaded = tiles.length;
  await nextSteps(page, 13);
  expect(tiles.length, 'a loaded loop asks for no tile').toBe(loaded);

  await page.getByRole('radio', { name: 'Future' }).click();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', /, in \d+ min, /);
  await nextSteps(page, 2);
  await button(page, 'Pause radar').click();
  await expect(page.getByText('Loading radar')).toBeHidden();
  const held = [await slider(page).getAttribute('aria-valuenow'), await seenLayers(page)];
  // The accessibility check takes several frames' time, in which a loop that still played would move.
  await expectAccessible(page);
  expect([await slider(page).getAttribute('aria-valuenow'), await seenLayers(page)]).toEqual(held);

  const { x, y, width, height } = await slider(page).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + height / 2, { steps: 2 });
  await page.mouse.up();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', 'Fri 5:00 PM, in 48 hr, RRFS model');
  await expect.poll(() => seenLayers(page)).toEqual([expect.stringContaining('radar-future')]);
});

test('a frame whose tiles are slow does not blank the map', async ({ page, milton }) => {
  await openRadar(page, milton);
  await expect.poll(() => seenLayers(page)).toHaveLength(1);
  await expect(page.getByText(/min ago, National/)).toBeVisible();
  const newest = await seenLayers(page);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/radar/tiles/**', (route) => released.then(() => route.continue()));

  await slider(page).press('Home');
  await expect(page.getByText('Loading radar')).toBeVisible();
  expect(await seenLayers(page)).toEqual(newest);
  release();
  await expect.poll(() => seenLayers(page)).not.toEqual(newest);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('tiles that fail are never shown as a dry map, and are asked for again', async ({ page, milton }) => {
  const faults = [429, 500, 404, 'stopped'];
  let fault = faults[0];
  await page.clock.install();
  await page.route('**/radar/tiles/**', (route) => {
    if (!fault) return route.continue();
    return fault === 'stopped' ? route.abort() : route.fulfill({ status: fault });
  });
  await openRadar(page, milton);
  const isAtRest = () => page.getByTestId('map').evaluate(({ map }) => map.loaded());
  await expect.poll(() => seenLayers(page)).toHaveLength(1);
  for (const next of [...faults.slice(1), undefined]) {
    await expect.poll(isAtRest).toBe(true);
    await expect(page.getByText('Did not load')).toBeVisible();
    await expect(page.getByText(/min ago, National/)).toBeHidden();
    fault = next;
    const retried = page.waitForRequest('**/radar/tiles/**');
    await page.clock.fastForward(45_000);
    await retried;
  }
  await expect(page.getByText(/min ago, National/)).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('local radar has a site picker and wind, and a press reads the dBZ', async ({ page, milton }) => {
  const tiles = await openRadar(page, milton, {
    'map-layers': { localRadar: true, warnings: false, stormTracks: false },
    'radar-palette': 'colorblind',
  });
  await expect(slider(page)).toHaveAttribute('aria-valuetext', /Tampa Bay$/);
  const puntaGorda = { lat: 26.9278, lon: -82.0454 };
  await moveMap(page, puntaGorda, 12);
  await tapMap(page, puntaGorda);
  await expect(page.getByRole('group', { name: 'Radar at this spot' })).toContainText(
    /Heavy rainTampa Bay radar, \d+ min ago4\d dBZ/,
  );

  await button(page, 'Close').click();
  await button(page, 'Layers').click();
  await page.getByRole('radio', { name: 'Wind' }).click();
  await page.getByRole('radio', { name: 'Miami (down)' }).click();
  await expect(page.getByText('The Miami radar is down. Showing Tampa Bay.')).toBeVisible();
  await expect.poll(() => tiles.at(-1)).toMatch(/tbw-velocity.*palette=colorblind$/);
});

test('low-data mode loads radar only when asked, and the last picture outlives the connection', async ({
  page,
  milton,
}) => {
  const tiles = await openRadar(page, milton, { 'low-data': true });
  await expect(page.getByText('Radar is off in low-data mode.')).toBeVisible();
  await expect.poll(async () => (await mapLayers(page)).length).toBeGreaterThan(1);
  expect([await radarLayers(page), tiles]).toEqual([[], []]);
  await button(page, 'Load radar').click();
  await expect.poll(() => page.evaluate(isStored, '/radar/sketch')).toBe(true);
  await expect(page.getByText(/min ago, National/)).toBeVisible();

  await page.route(/\/radar[/?]/, (route) => route.abort());
  await page.reload();
  await button(page, 'Load radar').click();
  await expect(page.getByText('Saved picture, 4:48 PM')).toBeVisible();
  await expect.poll(async () => (await drawnIn(page, 'radar-sketch')).length).toBeGreaterThan(3);
});
