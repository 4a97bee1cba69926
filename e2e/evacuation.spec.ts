import { expect, expectAccessible, openApp, ORLANDO, SIESTA_KEY, TAMPA, test } from './fixtures.ts';
import { drawnIn, tapMap } from './map.ts';

const SOURCES = [
  'nws-alerts',
  'nhc-storms',
  'fdem-zones',
  'fdem-routes',
  'fdem-shelter-inventory',
  'fema-open-shelters',
  'fdot-road-events',
];
const CAUTION = 'It may be too late to drive.';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** A source is fresh a moment before its index is built. */
async function ready(server) {
  await server.sourcesReady(...SOURCES);
  const sources = async () => (await (await fetch(`${server.url}/evac?lat=27&lon=-82`)).json()).sources;
  await expect.poll(sources).toMatchObject({ zones: 'fresh', routes: 'fresh' });
}

test('Acceptance 11: Siesta Key is in the surge area, too late to drive, and Orlando is outside', async ({
  page,
  milton,
}) => {
  await ready(milton);
  await openApp(page, milton, '/evacuation', { places: [SIESTA_KEY, ORLANDO] });
  await expect(shown(page, 'In surge area')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Too late to drive' })).toBeVisible();
  await expect(page.getByText(/^Now is the time to shelter from life-threatening wind/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call 911' })).toBeInViewport();
  await expect(shown(page, 'Zone A')).toBeVisible();
  await expect(shown(page, '10-15 ft')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Siesta Key/ }).click();
  await page.getByRole('button', { name: /^Orlando/ }).click();
  await expect(shown(page, 'Outside')).toBeVisible();
  await expect(shown(page, 'Needs an address')).toBeVisible();
});

test('a shelter opens on the map, with the caution before Directions', async ({ page, milton }) => {
  await ready(milton);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(() => void (window.open = (url) => void (window.opened = url)));
  await openApp(page, milton, '/evacuation', { places: [SIESTA_KEY] });
  await page.getByRole('checkbox', { name: 'Special needs' }).click();
  await expect(
    page.getByRole('link', { name: /^Special Needs Registry Special needs shelters take/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Special needs' }).click();

  await page.getByRole('button', { name: /^Directions to Phillippi Shores/ }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(
    new RegExp(`Open.*In Zone D.*Reported by FEMA.*${CAUTION}.*Directions anyway`),
  );
  await expect
    .poll(() => drawnIn(page, 'evac-shelters-selected'))
    .toContainEqual(expect.objectContaining({ state: 'open' }));
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Directions anyway' }).click();
  expect(await page.evaluate(() => window.opened)).toContain('destination=27.28470,-82.53060');
});

test('offline, the zones are drawn from the pack, and a place that was never checked gets its zone', async ({
  page,
  context,
  milton,
}) => {
  await ready(milton);
  const neighbour = { ...SIESTA_KEY, id: 'mainland', name: 'Mainland', lat: 27.2847, lon: -82.5306 };
  await context.route(/\/evac(\/pack)?\?lat=27\.28/, (route) => route.abort());
  const kept = page.waitForResponse(/\/evac\/pack/);
  await openApp(page, milton, '/evacuation', { places: [SIESTA_KEY, neighbour] });
  await (await kept).finished();
  await page.getByRole('button', { name: /^About this zone/ }).click();
  const zonesIn = async (layer) => (await drawnIn(page, layer)).map(({ name }) => name);
  await expect.poll(() => zonesIn('evac-zones-fill')).toContain('A');

  await context.setOffline(true);
  await expect.poll(() => zonesIn('evac-saved-zones-fill')).toContain('A');
  await tapMap(page, { lat: 27.2715, lon: -82.553 });
  await expect(page.getByRole('dialog').getByRole('heading', { name: 'Zone A' })).toBeVisible();
  await page.getByRole('button', { name: 'Do I have to leave?' }).click();
  await page.getByRole('button', { name: /^Siesta Key/ }).click();
  await page.getByRole('button', { name: /^Mainland/ }).click();
  await expect(shown(page, 'Zone D')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Phillippi Shores.*0\.0 mi/ })).toBeVisible();
});

test('in the drill, a drive out of state is drawn on its highways, and offline the phone finds another', async ({
  page,
  context,
  drill,
}) => {
  await ready(drill);
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  await openApp(page, drill, '/evacuation', { places: [TAMPA] });
  await expect(
    page.getByRole('heading', { name: /Read the evacuation order|take cover now|Too late/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: /^Plan the drive/ }).click();
  await page.getByRole('textbox').fill('atlanta, georgia');
  await page.getByRole('button', { name: 'Atlanta, GA' }).click();
  await expect(page.getByRole('button', { name: /^Hurricane Warning/ }).first()).toBeVisible();
  await expect(shown(page, 'WUFT, Gainesville')).toBeVisible();
  const roads = page.getByText(/^I-275 north, I-75 north/);
  await expect(roads).toBeVisible();
  await expect(roads.getByText('I-275', { exact: true })).toHaveCSS('white-space', 'nowrap');
  await expect.poll(async () => (await drawnIn(page, 'evac-drive-line')).length).toBeGreaterThan(0);
  await expectAccessible(page);
  expect(scripts.filter((url) => url.includes('own-routing'))).toEqual([]);

  await context.route(/\/evac/, (route) => route.abort());
  await page.getByRole('button', { name: 'Change destination' }).click();
  await page.getByRole('textbox').fill('Bradenton');
  await page.getByRole('button', { name: /^Bradenton Manatee/ }).click();
  await expect(page.getByText(/Worked out on this phone/)).toBeVisible();
  await expect(shown(page, 'I-75 south').first()).toBeVisible();
  expect(scripts.filter((url) => url.includes('own-routing'))).toHaveLength(1);
});
