import { TropicsReply } from '@storm/core/storms/tropics';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { testMirror } from '../../../test/mirror.ts';
import { testServer } from '../../../test/server.ts';
import { extendedData, kml, kmz, line, point, polygon } from '../drill/kml.ts';
import { outlookKmz } from '../drill/outlook.ts';

async function serverWithOutlook() {
  const mirror = await testMirror();
  const server = await testServer({ mirror: mirror.url });
  async function tropicsAfter(file) {
    mirror.serve('www.nhc.noaa.gov/xgtwo', file);
    await server.sources.poll('nhc-outlook');
    return TropicsReply.parse(await server.json('/tropics'));
  }
  return { ...server, tropicsAfter };
}

// prettier-ignore
const square = (west) => [[west, 10], [west + 5, 10], [west + 5, 15], [west, 15], [west, 10]];
const data = (Disturbance, twoDays, sevenDays, Discussion = '') =>
  extendedData({ Disturbance, '2day_percentage': twoDays, '7day_percentage': sevenDays, Discussion });

test('an odd area costs only what is odd about it', async () => {
  const { tropicsAfter, clock } = await serverWithOutlook();
  const { areas, freshness } = await tropicsAfter(
    outlookKmz(clock.now(), [
      polygon(square(-60)) + data(1, 'Near 0%', '70', '1. Western Caribbean Sea (AL97): Showers.'),
      line(square(-60)),
      polygon(square(-40)) + data(2, '', '900%'),
      polygon(square(-30)) + data(2, '', '900%'),
      point([-80, 20]) + data(3, 'N/A', '10%', 'Formation chance through 48 hours...low...10 percent.'),
      polygon([['x', 'y']]) + data(4, '30%', '50%'),
    ]),
  );
  expect(freshness.state).toBe('fresh');
  expect(areas).toMatchObject([
    { name: 'Western Caribbean Sea (AL97)', chance2Day: 0, chance7Day: 70, geometry: { type: 'Polygon' } },
    { name: null, chance2Day: null, chance7Day: null, geometry: { type: 'MultiPolygon' } },
    { chance2Day: 10, chance7Day: 10, geometry: { type: 'Point', coordinates: [-80, 20] } },
    { chance2Day: 30, chance7Day: 50, geometry: null },
  ]);
});

test.each([
  ['a page', '<html>Down for maintenance</html>'],
  ['a file that is cut off', outlookKmz(0).subarray(0, 300)],
  ['another product', kmz(kml('Cone', []))],
  ['another basin', kmz(kml('Graphical Tropical Weather Outlook - Eastern North Pacific basin', []))],
])('%s is never a quiet Atlantic', async (_, file) => {
  const { tropicsAfter, clock } = await serverWithOutlook();
  expect(await tropicsAfter(file)).toMatchObject({ issuedAt: null, freshness: { state: 'unavailable' } });
  await tropicsAfter(outlookKmz(clock.now()));
  expect(await tropicsAfter(file)).toMatchObject({
    areas: [{ chance7Day: 40 }],
    freshness: { state: 'stale' },
  });
});

test('an outlook that is no longer renewed is stale in season, and as it should be in winter', async () => {
  const { tropicsAfter, clock } = await serverWithOutlook();
  const stateAfter = async (issuedAt) => (await tropicsAfter(outlookKmz(issuedAt, []))).freshness.state;
  expect(await stateAfter(clock.now() - 7 * HOUR)).toBe('fresh');
  expect(await stateAfter(clock.now() - 14 * HOUR)).toBe('stale');
  clock.set('2025-02-01T12:00Z');
  expect(await stateAfter(Date.parse('2024-11-30T23:20Z'))).toBe('fresh');
});
