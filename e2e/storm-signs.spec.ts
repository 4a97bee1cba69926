import { MINUTE } from '@storm/core/time';
import { probSevereFile } from '../apps/server/src/cells/drill/formats.ts';
import { stormWestOfTampa } from '../apps/server/test/storm-signs.ts';
import { expect, expectAccessible, openApp, TAMPA, test } from './fixtures.ts';
import { drawnIn, mapLayers, tapMap } from './map.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const ONLY_SIGNS = { 'map-layers': { nationalRadar: false, warnings: false, stormTracks: false } };

test('Acceptance 8: with the lightning layer on, positive strikes have their own marker', async ({
  page,
  drill,
}) => {
  await drill.sourcesReady('baron-lightning');
  const { strikes } = await (await page.request.get(`${drill.url}/lightning`)).json();
  const { lat, lon } = strikes.find(({ polarity }) => polarity === 'positive');
  await openApp(page, drill, '/', {
    places: [{ ...TAMPA, lat, lon }],
    saved: { 'map-layers': { ...ONLY_SIGNS['map-layers'], lightning: false } },
  });
  await page.getByRole('button', { name: 'Layers' }).click();
  expect(await drawnIn(page, 'lightning-positive')).toEqual([]);
  await page.getByRole('switch', { name: /Lightning/ }).click();
  await page.getByRole('button', { name: 'Key', exact: true }).click();
  await expect(page.getByText('Positive', { exact: true })).toBeAttached();
  await page.getByRole('button', { name: 'Close' }).click();

  const polarityOf = new Map(strikes.map(({ id, polarity }) => [id, polarity]));
  const drawnPolarities = async (layer) => [
    ...new Set((await drawnIn(page, layer)).flatMap(({ id }) => polarityOf.get(id) ?? [])),
  ];
  await expect.poll(() => drawnPolarities('lightning-positive')).toEqual(['positive']);
  await expect.poll(() => drawnPolarities('lightning-other')).toEqual(['negative']);
  const icons = (await mapLayers(page)).filter(({ id }) => id.startsWith('lightning-'));
  expect(icons.map(({ layout }) => layout['icon-image'])).toEqual(['bolt', 'plus']);
  await expect(page.getByRole('button', { name: /^Forecast: .*Lightning within 1 mi/ })).toBeVisible();
});

test('a storm bound for Tampa is announced, told in words, and lists the towns in its path', async ({
  page,
  ownMilton,
}) => {
  const storm = stormWestOfTampa(30, { chances: { severe: 60, hail: 40, wind: 55, tornado: 2 } });
  const server = await ownMilton({
    whole: true,
    arrange(upstream) {
      upstream.clear('unidata-nexrad-level3.s3.amazonaws.com/');
      upstream.clear('noaa-mrms-pds.s3.amazonaws.com/CONUS');
      const key = 'ProbSevere/20241009/MRMS_PROBSEVERE_20241009_204900.json';
      upstream.put(`noaa-mrms-pds.s3.amazonaws.com/${key}`, probSevereFile([storm], NOW - MINUTE));
    },
  });
  await server.sourcesReady('probsevere', 'glm');
  await openApp(page, server, '/', { saved: ONLY_SIGNS });
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('button', { name: 'Key', exact: true }).click();
  await expect(page.getByText('Polarity unknown')).toBeAttached();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect.poll(() => drawnIn(page, 'cells-centre')).toMatchObject([{ id: 'ps-1', label: 'Hail' }]);
  await tapMap(page, storm);
  await expect(page.getByText('Moving east at 31 mph')).toBeVisible();
  await expect(page.getByText('Clearwater', { exact: true })).toBeAttached();
  await expect(page.getByText('5:19 PM').first()).toBeAttached();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Forecast: Strong storm in about (25|30) minutes/ }).click();
  await expect(page.getByRole('heading', { name: 'Could not check for rain' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Strong storm 1\d mi west.*Reaches Tampa in about/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('the next hour is told in words from the real nowcast', async ({ page, drill }) => {
  await drill.sourcesReady('probsevere', 'nowcast');
  const { cells } = await (await page.request.get(`${drill.url}/cells`)).json();
  const { lat, lon } = cells.sort((a, b) => b.maxDbz - a.maxDbz)[0];
  await openApp(page, drill, '/nearby', { places: [{ ...TAMPA, lat, lon }], saved: { appearance: 'dark' } });
  await expect(page.getByRole('heading', { name: 'Heavy rain now' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Now: Heavy rain\./ })).toBeVisible();
  await expectAccessible(page);
});
